import {chunk} from '@/domain/lists';
import type {Collection} from '@/domain/records/schemas';
import {isUndone} from '@/domain/sync/undo';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';

const BATCH = 500;

/**
 * Every record of an import carries its time, and an edit replaces that. So no
 * list of ids is needed, and an undo that was cut short can be run again.
 */
export const findUntouched = <C extends Collection>(
  {store}: Diary,
  collection: C,
  importedAt: number,
) =>
  store.records(collection).filter(({updatedAt}) => updatedAt === importedAt);

/** An entry that was edited, or waits in Recently deleted, keeps its photos and group. */
const findStaying = ({store}: Diary) => [
  ...store.records('entries'),
  ...store.records('versions').map(({entry}) => entry),
];

export function undoUnusedGroups(diary: Diary, importedAt: number) {
  const used = new Set(findStaying(diary).map(({groupId}) => groupId));
  const ids = findUntouched(diary, 'groups', importedAt).flatMap(({id}) =>
    used.has(id) ? [] : id,
  );
  return diary.undoImported('groups', ids, importedAt);
}

/** Moves those of an import's entries that have words to Recently deleted, and counts them. */
export async function deleteWorded(diary: Diary, importedAt: number) {
  const ids = findUntouched(diary, 'entries', importedAt).flatMap(
    ({id, body}) => (body ? id : []),
  );
  await diary.deleteEntries(ids);
  return ids.length;
}

/** Resolves to the number of entries removed. */
export async function undoImport(diary: Diary, importedAt: number, job: Job) {
  const {store} = diary;
  const untouched = <C extends Collection>(collection: C) =>
    findUntouched(diary, collection, importedAt);

  async function undo(collection: Collection, records: {id: string}[]) {
    for (const batch of chunk(records, BATCH)) {
      const ids = batch.map(({id}) => id);
      await diary.undoImported(collection, ids, importedAt);
      await job.advance(ids.length);
    }
  }

  const entries = untouched('entries');
  job.begin(entries.length + untouched('attachments').length);
  await undo('entries', entries);

  const ids = new Set(findStaying(diary).map(({id}) => id));
  // Media may also have been added to an older entry, which then stays without them.
  const older = new Set(
    store
      .records('entries')
      .filter(({updatedAt}) => updatedAt < importedAt)
      .map(({id}) => id),
  );
  // What has gone up waits with its undone entry, as with a deleted one, in case
  // an edit is on its way. The server ends it.
  await undo(
    'attachments',
    untouched('attachments').filter(
      ({entryId, remotePath}) =>
        older.has(entryId) ||
        !(
          ids.has(entryId) ||
          (remotePath && isUndone(store.row('entries', entryId)))
        ),
    ),
  );
  await undoUnusedGroups(diary, importedAt);
  return entries.filter(({id}) => !ids.has(id)).length;
}
