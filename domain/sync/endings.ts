import {groupBy} from '../lists';
import {KEPT_MS} from './recentlyDeleted';
import type {Collection} from '../records/schemas';

/** All that the server reads of a record in order to end it. */
export type ClearFields = {
  userId: string;
  updatedAt: number;
  deleted: boolean;
  undone?: true;
  entryId?: string;
  entry?: {id: string};
  reason?: string;
  removedAt?: number | null;
  expiresAt?: number;
};

export const CLEAR_FIELDS = [
  'userId',
  'updatedAt',
  'deleted',
  'undone',
  'entryId',
  'entry.id',
  'reason',
  'removedAt',
  'expiresAt',
];

export type StoredDocument = {
  collection: Collection;
  id: string;
  seq: number;
  /** By the server's own clock. */
  writtenAt: number;
  data: ClearFields;
};

/** The document becomes the tombstone, or else gains or loses its `expiresAt`. */
type Ending = {
  document: StoredDocument;
  tombstone?: ClearFields & {id: string};
  expiresAt?: number;
};

export const entryIdOf = ({collection, id, data}: StoredDocument) =>
  collection === 'entries' ? id : (data.entryId ?? data.entry?.id);

// The released app left `removedAt` on an undone import's tombstones, to keep their files.
const holdsSomething = ({data}: StoredDocument) =>
  !data.deleted || Boolean(data.removedAt);

/** Whether it ends by itself, though its entry lives. */
export const isTemporary = ({data}: StoredDocument) =>
  data.reason === 'edited' || Boolean(data.removedAt);

const expiryTime = ({data, writtenAt}: StoredDocument) =>
  data.expiresAt ?? writtenAt + KEPT_MS;

/** Gives when each of an entry's versions and attachments ends, if ever. */
function findExpiry(
  entry: StoredDocument | undefined,
  others: StoredDocument[],
) {
  if (!entry?.data.deleted)
    return (each: StoredDocument) =>
      isTemporary(each) ? expiryTime(each) : undefined;

  // A device deletes for good only the versions that it has seen. If it has
  // missed one, there are words left to restore, and they keep their photos.
  const versions = others.filter(({collection}) => collection === 'versions');
  const isDeletedForGood =
    !versions.some(holdsSomething) &&
    versions.some(({seq}) => seq >= entry.seq);
  if (isDeletedForGood) return () => 0;

  const together = others.filter(
    each => holdsSomething(each) && !each.data.removedAt,
  );
  const last = Math.max(...[entry, ...together].map(expiryTime));
  return (each: StoredDocument) =>
    together.includes(each) ? last : expiryTime(each);
}

function tombstoneFor({collection, id, data}: StoredDocument) {
  const {userId, updatedAt, undone, entryId, removedAt} = data;
  const wentWithEntry = collection === 'attachments' && !removedAt;
  return {
    id,
    userId,
    // Not dated now, so that any edit made since still wins.
    updatedAt,
    deleted: true,
    ...(undone && {undone}),
    ...(wentWithEntry && {entryId}),
  };
}

/**
 * What the server must write, for expiry and "Delete for good" alike. Of each
 * entry that they name, the documents must be all that there are.
 */
export function planEndings(documents: StoredDocument[], now: number) {
  const byEntry = groupBy(documents, document => entryIdOf(document) ?? '');

  const endings: Ending[] = [];
  for (const ofEntry of byEntry.values()) {
    const entry = ofEntry.find(({collection}) => collection === 'entries');
    const others = ofEntry.filter(each => each !== entry);
    const expiryOf = findExpiry(entry, others);
    for (const document of others.filter(holdsSomething)) {
      const expiresAt = expiryOf(document);
      if (expiresAt !== undefined && expiresAt <= now)
        endings.push({document, tombstone: tombstoneFor(document)});
      else if (expiresAt !== document.data.expiresAt)
        endings.push({document, expiresAt});
    }
  }
  return endings;
}
