import type {Collection} from '@/domain/records/schemas';
import {isUndone} from '@/domain/sync/undo';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';

const BATCH = 500;

/**
 * Every record of an import carries its time, and an edit replaces that. So no
 * list of ids is needed, and an undo that was cut short can be run again.
 * Resolves to the number of entries removed.
 */
export async function undoImport(diary: Diary, importedAt: number, job: Job) {
  const {store} = diary;
  const untouched = <C extends Collection>(collection: C) =>
    store.records(collection).filter(({updatedAt}) => updatedAt === importedAt);

  async function undo(collection: Collection, records: {id: string}[]) {
    for (let start = 0; start < records.length; start += BATCH) {
      const ids = records.slice(start, start + BATCH).map(({id}) => id);
      await diary.undoImported(collection, ids, importedAt);
      await job.advance(ids.length);
    }
  }

  const entries = untouched('entries');
  job.begin(entries.length + untouched('attachments').length);
  await undo('entries', entries);

  // An entry that was edited, or waits in Recently deleted, keeps its photos and group.
  const staying = [
    ...store.records('entries'),
    ...store.records('versions').map(({entry}) => entry),
  ];
  const ids = new Set(staying.map(({id}) => id));
  // Media may also have been added to an older entry, which then stays without them.
  const older = new Set(
    store
      .records('entries')
      .filter(({updatedAt}) => updatedAt < importedAt)
      .map(({id}) => id),
  );
  const groupIds = new Set(staying.map(({groupId}) => groupId));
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
  await undo(
    'groups',
    untouched('groups').filter(({id}) => !groupIds.has(id)),
  );
  return entries.filter(({id}) => !ids.has(id)).length;
}
