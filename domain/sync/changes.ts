import {
  liveRecord,
  toChange,
  tombstoneOf,
  type Change,
  type RowChange,
  type Row,
} from '../records/rows';
import type {Collection, Entry, Version} from '../records/schemas';
import {isSourceId, sourceId} from '../sourceId';
import {withAutomatic} from './automatic';
import {hashRevision} from './revisions';

/** A device's rows and clock, as a change finds them. */
export type Replica = {
  row<C extends Collection>(collection: C, id: string): Row<C> | undefined;
  rows(collection: 'entries'): Row<'entries'>[];
  records(collection: 'versions'): Version[];
  now(): number;
};

export const entryIn = (collection: Collection, row?: Row) =>
  collection === 'entries' ? liveRecord(row as Row<'entries'>) : undefined;

/** The diarist's own change to a record. */
export function planEdit(
  replica: Replica,
  collection: Collection,
  record: Row['record'],
): RowChange {
  const stored = replica.row(collection, record.id);
  const replaced = entryIn(collection, stored);
  const previous = Math.max(record.updatedAt, stored?.record.updatedAt ?? 0);
  // A slow clock must not date an edit before the one that it replaces.
  const updatedAt = Math.max(replica.now(), previous + 1);
  return toChange(collection, {
    record: {...withAutomatic(collection, record, stored?.record), updatedAt},
    syncState: 'pending',
    origin: 'edit',
    baseRevisions: replaced
      ? [...(stored?.baseRevisions ?? []), hashRevision(replaced)]
      : stored?.baseRevisions,
  });
}

/** Deletes records for good. */
export const planRemoval = (
  replica: Replica,
  collection: Collection,
  ids: readonly string[],
) =>
  ids.flatMap(id => {
    const record = liveRecord(replica.row(collection, id));
    if (!record) return [];
    const change = planEdit(replica, collection, tombstoneOf(record));
    // Not dated now, so that it loses to a restore that has yet to arrive.
    if (collection === 'attachments')
      change.row.record.updatedAt = record.updatedAt + 1;
    return change;
  });

/**
 * Keeps an entry as a version. The id comes from the content, so a merge that
 * is repeated after a crash, or a delete made on two devices, leaves only one.
 */
export function keepAsVersion(
  replica: Replica,
  entry: Entry,
  reason: Version['reason'],
): Change[] {
  const id = sourceId(`${reason}/${hashRevision(entry)}`);
  if (liveRecord(replica.row('versions', id))) return [];
  const {userId, updatedAt} = entry;
  const {row} = planEdit(replica, 'versions', {
    id,
    userId,
    updatedAt,
    deleted: false,
    reason,
    keptAt: replica.now(),
    entry,
  });
  return [
    toChange('versions', reason === 'conflict' ? {...row, unread: true} : row),
  ];
}

/**
 * The row once the server is known to hold it. A tombstone is then dropped,
 * but for an imported record's, which stops the next import reviving it.
 */
export function markSynced({collection, id, row}: RowChange): Change {
  const {origin, baseRevisions, restored, ...lasting} = row;
  const stays =
    !row.record.deleted || (collection !== 'versions' && isSourceId(id));
  return {
    collection,
    id,
    row: stays ? {...lasting, syncState: 'synced'} : null,
  };
}
