import {remotePathOf} from '../media/names';
import type {Attachment} from '../records';
import {liveRecord, type Located, type Row} from '../rows';
import type {Replica} from './changes';

export const isUndone = ({record}: Row) =>
  record.deleted && record.undone === true;

/** Whether an undo took this attachment, and the server still has its files. */
export const filesWait = (row?: Row) =>
  Boolean(row?.record.deleted && row.record.removedAt);

export const withItsFiles = (attachment: Attachment): Attachment => ({
  ...attachment,
  remotePath: remotePathOf(attachment.userId, attachment, 'full'),
});

const isDiarists = (row: Row) => !row.imported && !isUndone(row);

/**
 * An undo spares an edited entry's photos and group, but may not have heard of
 * the edit. This is our record to set against its tombstone, if it is such a one.
 */
export function sparedFromUndo(
  replica: Replica,
  {collection, id, row}: Located,
) {
  if (!isUndone(row)) return undefined;

  if (collection === 'groups') {
    const inUse = replica
      .rows('entries')
      .some(entry => isDiarists(entry) && liveRecord(entry)?.groupId === id);
    return inUse ? liveRecord(replica.row('groups', id)) : undefined;
  }

  if (collection !== 'attachments' || !filesWait(row)) return undefined;
  const ours = liveRecord(replica.row('attachments', id));
  const entry = ours && replica.row('entries', ours.entryId);
  return entry &&
    isDiarists(entry) &&
    entry.record.updatedAt > row.record.updatedAt
    ? withItsFiles(ours)
    : undefined;
}
