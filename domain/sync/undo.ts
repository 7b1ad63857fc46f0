import type {Replica} from './changes';
import {liveRecord, type RowChange, type Row} from '../records/rows';

export const isUndone = (row?: Row) =>
  Boolean(row?.record.deleted && row.record.undone);

/**
 * An undo spares an edited entry's group, but may not have heard of the edit.
 * This is our record to set against its tombstone, if it is such a group.
 */
export function findSparedGroup(
  replica: Replica,
  {collection, id, row}: RowChange,
) {
  if (collection !== 'groups' || !isUndone(row)) return undefined;
  const inUse = replica
    .rows('entries')
    .some(entry => !entry.imported && liveRecord(entry)?.groupId === id);
  return inUse ? liveRecord(replica.row('groups', id)) : undefined;
}
