import {editParts, keepAsVersion, planEdit, type Replica} from './changes';
import {losesAnything, losesMuch} from './losses';
import {differingParts, partsOf, takeParts} from './parts';
import {hasSameContent} from './revisions';
import {latestOf} from './times';
import {liveRecord, toChange, type Change} from '../records/rows';
import type {Attachment, Entry} from '../records/schemas';

/** How the diarist treats an entry today, which its earlier words do not change. */
const OUTLAST_A_RESTORE = ['resurface', 'starred'] satisfies (keyof Entry)[];

/** Restoring deletes the version, so these count as edited: a conflict then keeps them. */
const WORDED_PARTS = ['words', 'place', 'kind'];

/** When each entry was last deleted, by its versions: the tombstone may be gone. */
function deletionTimes(replica: Replica) {
  const times = new Map<string, number>();
  for (const {entry, updatedAt} of replica.records('versions'))
    times.set(
      entry.id,
      latestOf(replica, [updatedAt, times.get(entry.id) ?? 0]),
    );
  return times;
}

/** An editor knows nothing of an upload or a removal that came while it was open. */
function planAttachmentSave(replica: Replica, attachment: Attachment) {
  const row = replica.row('attachments', attachment.id);
  const stored = liveRecord(row);
  if (stored)
    return planEdit(replica, 'attachments', {
      ...takeParts(attachment, stored, ['file']),
      removedAt: attachment.removedAt ?? stored.removedAt,
    });
  // Whether one that has been deleted since can return is for the sweeper to say.
  const isNew = !row && !attachment.remotePath && !attachment.removedAt;
  return isNew ? planEdit(replica, 'attachments', attachment) : [];
}

function keepReplaced(
  replica: Replica,
  stored: Entry,
  opened: Entry | null,
  next: Entry,
) {
  const unseen = opened ? differingParts(stored, opened) : partsOf(stored);
  if (losesAnything(takeParts(next, stored, unseen), next))
    return keepAsVersion(replica, stored, 'conflict');
  return losesMuch(stored, next)
    ? keepAsVersion(replica, stored, 'edited')
    : [];
}

/** What to store when an editor saves: the parts that changed in it, and no others. */
export function planSave(
  replica: Replica,
  entry: Entry,
  opened: Entry | null,
  attachments: Attachment[],
): Change[] {
  const media = attachments.flatMap(each => planAttachmentSave(replica, each));
  const stored = liveRecord(replica.row('entries', entry.id));
  const before = stored ?? opened;
  if (!before) return [...media, planEdit(replica, 'entries', entry)];

  const typed = opened ? differingParts(entry, opened) : partsOf(entry);
  const next = takeParts(before, entry, typed);
  if (!stored) next.updatedAt = deletionTimes(replica).get(entry.id) ?? 0;
  else if (!media.length && !differingParts(next, stored).length) return [];
  return [
    ...keepReplaced(replica, before, opened, next),
    ...media,
    planEdit(replica, 'entries', next, before),
  ];
}

/** Gives the plan that brings an earlier state back. What it replaces becomes a version. */
export function restorePlanner(replica: Replica) {
  const deletedAt = deletionTimes(replica);
  return (entry: Entry): Change[] => {
    const row = replica.row('entries', entry.id);
    const current = liveRecord(row);
    const next = {
      ...takeParts(entry, current ?? entry, OUTLAST_A_RESTORE),
      updatedAt: deletedAt.get(entry.id) ?? entry.updatedAt,
    };
    // Its parts keep an old date, so that another device's later edit wins. One
    // millisecond on, they count as unseen there, so they are kept as a version.
    const returning = {...entry, updatedAt: entry.updatedAt + 1};
    if (!row || !current)
      return [planEdit(replica, 'entries', next, returning)];
    return [
      ...(hasSameContent(current, next)
        ? []
        : keepAsVersion(replica, current, 'replaced')),
      toChange('entries', editParts(replica, row, next, WORDED_PARTS)),
    ];
  };
}
