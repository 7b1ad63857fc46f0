import type {Collection, Records, Tombstone} from './schemas';
import type {RevisionHash} from '../sync/revisions';

export const SYNC_STATES = ['pending', 'synced', 'error'] as const;
export const ORIGINS = ['edit', 'automatic', 'import'] as const;

/** A record as this device holds it. */
export type Row<C extends Collection = Collection> = {
  record: Records[C] | Tombstone;
  syncState: (typeof SYNC_STATES)[number];
  /** What made the unsynced change. Only an edit can win a conflict. */
  origin?: (typeof ORIGINS)[number];
  /** The states of an entry that its unsynced edits were made on top of. */
  baseRevisions?: RevisionHash[];
  /** Imported, and not edited since. This alone goes up with the record. */
  imported?: true;
  /** An attachment back from Recently deleted, of which the server knows nothing. */
  restored?: true;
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
