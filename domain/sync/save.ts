import {planEdit, keepAsVersion, type Replica} from './changes';
import {hasSameContent} from './revisions';
import {serverRetainsFiles} from './undo';
import {liveRecord, type Change} from '../records/rows';
import type {Attachment, Entry} from '../records/schemas';

/** Dates entries after their deletes, by the versions: the tombstones may be gone. */
function dateAfterDelete(replica: Replica, entries: Entry[]) {
  const dated = new Map(entries.map(entry => [entry.id, entry]));
  for (const {
    entry: {id},
    updatedAt,
  } of replica.records('versions')) {
    const entry = dated.get(id);
    if (entry && updatedAt > entry.updatedAt)
      dated.set(id, {...entry, updatedAt});
  }
  return [...dated.values()];
}

/** One that was saved before and is now gone has lost its file too. */
function stillExists(
  replica: Replica,
  {id, remotePath, removedAt}: Attachment,
) {
  const row = replica.row('attachments', id);
  return row
    ? !row.record.deleted || serverRetainsFiles(row)
    : !remotePath && removedAt === null;
}

/** What to store when an editor saves. */
export function planSave(
  replica: Replica,
  entry: Entry,
  opened: Entry | null,
  attachments: Attachment[],
): Change[] {
  const media = attachments
    .filter(attachment => stillExists(replica, attachment))
    .map(attachment => planEdit(replica, 'attachments', attachment));
  const planWrite = (next: Entry) => [
    ...media,
    planEdit(replica, 'entries', next),
  ];

  const stored = liveRecord(replica.row('entries', entry.id));
  if (!stored)
    return planWrite(opened ? dateAfterDelete(replica, [entry])[0] : entry);
  // An editor in which no word changed has none to set against another device's.
  if (hasSameContent(entry, opened))
    return media.length ? planWrite(stored) : [];

  const changedUnderEditor =
    !hasSameContent(stored, opened) && !hasSameContent(stored, entry);
  return [
    ...(changedUnderEditor ? keepAsVersion(replica, stored, 'conflict') : []),
    ...planWrite({...stored, ...entry}),
  ];
}

/** Brings versions' entries back. What each replaces becomes a version in turn. */
export const planRestore = (replica: Replica, entries: Entry[]): Change[] =>
  dateAfterDelete(replica, entries).flatMap(entry => {
    const current = liveRecord(replica.row('entries', entry.id));
    const replaces = current && !hasSameContent(current, entry);
    return [
      ...(replaces ? keepAsVersion(replica, current, 'replaced') : []),
      planEdit(replica, 'entries', entry),
    ];
  });
