import * as v from 'valibot';

import {EncryptionNoteSchema} from '../encryption/stage';
import {COLLECTIONS} from '../records/schemas';
import {upgradeCheckpoint} from '../records/upgrade';

const PositionSchema = v.object({seq: v.number(), id: v.string()});

/** How far this device has followed the server. */
const CheckpointSchema = v.object({
  /** The diary that the cursor counts in. Null before the first sync. */
  diaryId: v.nullable(v.string()),
  /** Every batch up to this seq has been merged. */
  cursor: v.number(),
  /** No synced row comes from beyond the batch with this mark. */
  mark: v.optional(v.nullable(v.string()), null),
  /** Where an unfinished pull had come to in each collection. */
  reached: v.record(v.picklist(COLLECTIONS), PositionSchema),
  /** Entries fetched so far, while the whole diary is being fetched. */
  firstPullCount: v.nullable(v.number()),
  syncedAt: v.nullable(v.number()),
  /** When the records were last held against what the media server has. */
  filesCheckedAt: v.optional(v.number(), 0),
  /** A time that the server's clock has passed. */
  serverTime: v.optional(v.number(), 0),
  encryption: v.optional(v.nullable(EncryptionNoteSchema), null),
  /** Of every key that the diary has had, since imported ids outlast their words. */
  importSalts: v.optional(v.array(v.string()), []),
  /** The pages that have been written, so that a lost one is noticed. */
  pages: v.optional(v.array(v.string()), []),
  /** The pages and rows that could not be read while the cursor came this far. */
  damaged: v.array(v.string()),
  damageDismissed: v.boolean(),
});

export type Position = v.InferOutput<typeof PositionSchema>;
export type Checkpoint = v.InferOutput<typeof CheckpointSchema>;

export const REWOUND = {
  cursor: 0,
  mark: null,
  reached: {},
  firstPullCount: null,
  filesCheckedAt: 0,
};

const FIRST: Checkpoint = {
  ...REWOUND,
  diaryId: null,
  syncedAt: null,
  serverTime: 0,
  encryption: null,
  importSalts: [],
  pages: [],
  damaged: [],
  damageDismissed: false,
};

const StoredCheckpointSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.transform(upgradeCheckpoint),
    CheckpointSchema,
  ),
  FIRST,
);

export const parseCheckpoint = (json: string | null): Checkpoint =>
  v.parse(StoredCheckpointSchema, json);

export const hasWholeDiary = ({diaryId, firstPullCount}: Checkpoint) =>
  diaryId !== null && firstPullCount === null;

/** Whether the device has heard that the diary which its rows were synced to is gone. */
export const wasReplaced = ({diaryId, encryption}: Checkpoint) =>
  diaryId !== null && encryption !== null && encryption.diaryId !== diaryId;

/**
 * A page that stops reading takes its rows with it, and one that reads again
 * brings back stale ones. Either way, the whole diary is pulled anew. Null if
 * the damage is what the checkpoint knows of.
 */
export function rewindForDamage(checkpoint: Checkpoint, damaged: string[]) {
  if (checkpoint.damaged.join() === damaged.join()) return null;
  const firstPullCount = checkpoint.diaryId === null ? null : 0;
  return {...REWOUND, firstPullCount, damaged, damageDismissed: false};
}
