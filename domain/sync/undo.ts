import type {Replica} from './changes';
import {remotePathOf} from '../media/names';
import {liveRecord, type RowChange, type Row} from '../records/rows';
import type {Attachment} from '../records/schemas';

export const isUndone = ({record}: Row) =>
  record.deleted && record.undone === true;

/** Whether an undo took this attachment, and the server still has its files. */
export const serverRetainsFiles = (row?: Row) =>
  Boolean(row?.record.deleted && row.record.removedAt);

export const withRemotePath = (attachment: Attachment): Attachment => ({
  ...attachment,
  remotePath: remotePathOf(attachment.userId, attachment, 'full'),
});

const isEditedByHand = (row: Row) => !row.imported && !isUndone(row);

/**
 * An undo spares an edited entry's photos and group, but may not have heard of
 * the edit. This is our record to set against its tombstone, if it is such a one.
 */
export function findSparedByUndo(
  replica: Replica,
  {collection, id, row}: RowChange,
) {
  if (!isUndone(row)) return undefined;

  if (collection === 'groups') {
    const inUse = replica
      .rows('entries')
      .some(
        entry => isEditedByHand(entry) && liveRecord(entry)?.groupId === id,
      );
    return inUse ? liveRecord(replica.row('groups', id)) : undefined;
  }

  if (collection !== 'attachments' || !serverRetainsFiles(row))
    return undefined;
  const ours = liveRecord(replica.row('attachments', id));
  const entry = ours && replica.row('entries', ours.entryId);
  return entry &&
    isEditedByHand(entry) &&
    entry.record.updatedAt > row.record.updatedAt
    ? withRemotePath(ours)
    : undefined;
}
