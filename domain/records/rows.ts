import type {Attachment, Collection, Records, Tombstone} from './schemas';
import type {Part} from '../sync/parts';
import type {Revision} from '../sync/revisions';

export const SYNC_STATES = ['pending', 'synced', 'error'] as const;
export const ORIGINS = ['edit', 'automatic', 'import'] as const;

/** A record as this device holds it. */
export type Row<C extends Collection = Collection> = {
  record: Records[C] | Tombstone;
  syncState: (typeof SYNC_STATES)[number];
  /** What made the unsynced change. Only an edit can win a conflict. */
  origin?: (typeof ORIGINS)[number];
  /** The parts that changed here, each with the states that it was made on top of. */
  unsentParts?: Record<Part, Revision[]>;
  /** The states that an unsent delete, or a return from one, was made on top of. */
  baseRevisions?: Revision[];
  /** When each part was last edited (domain/sync/times). It goes up with the record. */
  editTimes?: string;
  /** Imported, and not edited since. It goes up with the record. */
  imported?: true;
  /** When the server will end the record. Only the server sets it. */
  expiresAt?: number;
  /** An attachment's tombstone, whose files may still be on this device. */
  unswept?: true;
  /** The attachment that such a tombstone ended, in case its entry is back. */
  returnable?: Attachment;
  /** A version that the diarist has yet to be told of. */
  unread?: true;
};

/** A row to store, or with `row: null` to drop. */
export type Change = {collection: Collection; id: string; row: Row | null};

export type RowChange = Change & {row: Row};

export const liveRecord = <C extends Collection>(row?: Row<C> | null) =>
  row && !row.record.deleted ? (row.record as Records[C]) : undefined;

export const toChange = (collection: Collection, row: Row): RowChange => ({
  collection,
  id: row.record.id,
  row,
});

export const tombstoneOf = ({
  id,
  userId,
  updatedAt,
}: Pick<Tombstone, 'id' | 'userId' | 'updatedAt'>): Tombstone => ({
  id,
  userId,
  updatedAt,
  deleted: true,
});

/** As opposed to undone with its import, or gone with its entry. */
export const wasDeletedByHand = ({undone, entryId}: Partial<Tombstone>) =>
  !undone && !entryId;
