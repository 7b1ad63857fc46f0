import type {Replica} from './changes';
import {liveRecord, type RowChange, type Row} from '../records/rows';

export const isUndone = (row?: Row) =>
  Boolean(row?.record.deleted && row.record.undone);

/**
 * Another device may undo an import without knowing that we have edited one of
 * its entries. If that deleted the entry's group, this is the group to restore.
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
