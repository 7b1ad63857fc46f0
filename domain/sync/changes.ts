import type {Collection, Entry, Version} from '../records';
import {
  liveRecord,
  located,
  type Change,
  type Located,
  type Row,
} from '../rows';
import {isSourceId, sourceId} from '../sourceId';
import {withAutomatic} from './automatic';
import {sightingOf} from './words';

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
export function edited(
  replica: Replica,
  collection: Collection,
  record: Row['record'],
): Located {
  const stored = replica.row(collection, record.id);
  const replaced = entryIn(collection, stored);
  const previous = Math.max(record.updatedAt, stored?.record.updatedAt ?? 0);
  // A slow clock must not date an edit before the one that it replaces.
  const updatedAt = Math.max(replica.now(), previous + 1);
  return located(collection, {
    record: {...withAutomatic(collection, record, stored?.record), updatedAt},
    syncState: 'pending',
    origin: 'edit',
    seen: replaced
      ? [...(stored?.seen ?? []), sightingOf(replaced)]
      : stored?.seen,
  });
}

/**
 * Keeps an entry as a version. The id comes from the content, so a merge that
 * is repeated after a crash, or a delete made on two devices, leaves only one.
 */
export function kept(
  replica: Replica,
  entry: Entry,
  reason: Version['reason'],
): Change[] {
  const id = sourceId(`${reason}/${sightingOf(entry)}`);
  if (liveRecord(replica.row('versions', id))) return [];
  const {userId, updatedAt} = entry;
  const {row} = edited(replica, 'versions', {
    id,
    userId,
    updatedAt,
    deleted: false,
    reason,
    keptAt: replica.now(),
    entry,
  });
  return [
    located('versions', reason === 'conflict' ? {...row, unread: true} : row),
  ];
}

/**
 * The row once the server is known to hold it. A tombstone is then dropped,
 * but for an imported record's, which stops the next import reviving it.
 */
export function confirmed({collection, id, row}: Located): Change {
  const {origin, seen, restored, ...lasting} = row;
  const stays =
    !row.record.deleted || (collection !== 'versions' && isSourceId(id));
  return {
    collection,
    id,
    row: stays ? {...lasting, syncState: 'synced'} : null,
  };
}
