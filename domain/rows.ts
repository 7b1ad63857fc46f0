import type {Collection, Records, Tombstone} from './records';

/** A record as this device holds it. Only `record` goes to the server. */
export type Row<C extends Collection = Collection> = {
  record: Records[C] | Tombstone;
  syncState: 'pending' | 'synced' | 'error';
  /** What made the unsynced change. Only an edit can win a conflict. */
  origin?: 'edit' | 'automatic' | 'import';
};

/** A row to store, or with `row: null` to drop. */
export type Change = {collection: Collection; id: string; row: Row | null};

export const liveRecord = <C extends Collection>(row?: Row<C> | null) =>
  row && !row.record.deleted ? (row.record as Records[C]) : undefined;
