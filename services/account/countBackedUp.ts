import type {Account} from './openAccount';

/** What the backup is known to hold of the diary, leaving out Recently deleted. */
export function countBackedUp({diary: {store}, media}: Account) {
  const {unsent} = media.state.getState();
  const counts = {entries: 0, files: 0, filesElsewhere: 0};
  for (const {record, syncState} of store.rows('entries'))
    if (!record.deleted && syncState === 'synced') counts.entries++;
  for (const {id, entryId, removedAt, remotePath} of store.records(
    'attachments',
  )) {
    if (removedAt || !store.record('entries', entryId)) continue;
    if (remotePath) counts.files++;
    else if (!unsent.has(id)) counts.filesElsewhere++;
  }
  return counts;
}
