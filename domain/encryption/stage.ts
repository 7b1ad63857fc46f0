import * as v from 'valibot';

import type {UserRecord} from '../records/userRecord';

export const KeyIdSchema = v.pipe(v.string(), v.regex(/^[\da-f]{16}$/));

/** What a device remembers of encryption, since servers and key stores both forget. */
export const EncryptionNoteSchema = v.object({
  keyId: v.string(),
  /** The server's diary, as last heard of. Null after Start over, until the next is. */
  diaryId: v.nullable(v.string()),
  /** `starting`: the server has no key id yet. `undone`: it has gone back from `on`. */
  stage: v.picklist(['starting', 'converting', 'on', 'undone']),
});

type EncryptionNote = v.InferOutput<typeof EncryptionNoteSchema>;

/** `locked`: the backup has a key that this device lacks. */
export type EncryptionStatus =
  EncryptionNote['stage'] | 'unknown' | 'off' | 'locked';

/** From then on, whatever is not sealed cannot be the diarist's. */
export const wasConverted = (status?: EncryptionStatus) =>
  status === 'on' || status === 'undone';

export const holdsKey = (status: EncryptionStatus) =>
  status === 'starting' || status === 'converting' || wasConverted(status);

/** Whether this device and the server agree on the key, or on having none. */
export const isAgreed = (status: EncryptionStatus) =>
  status === 'off' || status === 'converting' || status === 'on';

function stageOf(head: UserRecord, before: EncryptionNote | null) {
  if (head.keyId && !head.converting) return 'on';
  if (wasConverted(before?.stage) && before?.diaryId === head.diaryId)
    return 'undone';
  return head.keyId ? 'converting' : 'starting';
}

/** What to remember after reading the head. */
export function noteHead(
  head: UserRecord,
  before: EncryptionNote | null,
  heldKeyId?: string,
): EncryptionNote | null {
  const keyId = head.keyId ?? before?.keyId ?? heldKeyId;
  if (!keyId) return null;
  return {keyId, diaryId: head.diaryId, stage: stageOf(head, before)};
}
