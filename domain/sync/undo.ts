import {remotePathOf} from '../media/names';
import {liveRecord, type Located, type Row} from '../rows';
import type {Replica} from './changes';

export const isUndone = ({record}: Row) =>
  record.deleted && record.undone === true;

const isDiarists = (row: Row) => !row.imported && !isUndone(row);

/**
 * An undo spares an edited entry's photos and group, but may not have heard of
 * the edit. This is our record to set against its tombstone, if it is such a one.
 */
export function sparedFromUndo(
  replica: Replica,
  {collection, id, row}: Located,
) {
  const {record: tombstone} = row;
  if (!tombstone.deleted || !tombstone.undone) return undefined;

  if (collection === 'groups') {
    const inUse = replica
      .rows('entries')
      .some(entry => isDiarists(entry) && liveRecord(entry)?.groupId === id);
    return inUse ? liveRecord(replica.row('groups', id)) : undefined;
  }

  // Without removedAt, the server has no file to come back to.
  if (collection !== 'attachments' || !tombstone.removedAt) return undefined;
  const ours = liveRecord(replica.row('attachments', id));
  const entry = ours && replica.row('entries', ours.entryId);
  return entry &&
    isDiarists(entry) &&
    entry.record.updatedAt > tombstone.updatedAt
    ? {...ours, remotePath: remotePathOf(ours.userId, ours, 'full')}
    : undefined;
}
