import type {Attachment, Entry} from '../records';
import {liveRecord, type Change} from '../rows';
import {edited, kept, type Replica} from './changes';
import {filesWait} from './undo';
import {sameWords} from './words';

/** Dates an entry after its delete, by the versions: the tombstone may be gone. */
const revived = (replica: Replica, entry: Entry): Entry => ({
  ...entry,
  updatedAt: replica
    .records('versions')
    .filter(version => version.entry.id === entry.id)
    .reduce((last, {updatedAt}) => Math.max(last, updatedAt), entry.updatedAt),
});

/** One that was saved before and is now gone has lost its file too. */
function stillExists(
  replica: Replica,
  {id, remotePath, removedAt}: Attachment,
) {
  const row = replica.row('attachments', id);
  return row
    ? !row.record.deleted || filesWait(row)
    : !remotePath && removedAt === null;
}

/** What to store when an editor saves. */
export function saved(
  replica: Replica,
  entry: Entry,
  opened: Entry | null,
  attachments: Attachment[],
): Change[] {
  const media = attachments
    .filter(attachment => stillExists(replica, attachment))
    .map(attachment => edited(replica, 'attachments', attachment));
  const writing = (next: Entry) => [...media, edited(replica, 'entries', next)];

  const stored = liveRecord(replica.row('entries', entry.id));
  if (!stored) return writing(opened ? revived(replica, entry) : entry);
  // An editor in which no word changed has none to set against another device's.
  if (sameWords(entry, opened)) return media.length ? writing(stored) : [];

  const changedUnderEditor =
    !sameWords(stored, opened) && !sameWords(stored, entry);
  return [
    ...(changedUnderEditor ? kept(replica, stored, 'conflict') : []),
    ...writing({...stored, ...entry}),
  ];
}

/** Brings a version's entry back. What it replaces becomes a version in turn. */
export function restored(replica: Replica, entry: Entry): Change[] {
  const current = liveRecord(replica.row('entries', entry.id));
  const replaces = current && !sameWords(current, entry);
  return [
    ...(replaces ? kept(replica, current, 'replaced') : []),
    edited(replica, 'entries', revived(replica, entry)),
  ];
}
