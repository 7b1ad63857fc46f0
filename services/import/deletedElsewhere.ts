import type {Plan} from '@/domain/import/plan';
import {chunk} from '@/domain/lists';
import {wasDeletedByHand} from '@/domain/records/rows';
import {isSourceId} from '@/domain/sourceId';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';
import type {SyncServer} from '@/services/sync/server';

const IDS_AT_ONCE = 300;

/**
 * Our own archive keeps the app's ids, whose tombstones a device drops. This
 * asks the server which were deleted, so that the receipt is right at once.
 * Offline it answers as far as it got, and sync takes the rest out again.
 */
export async function findDeletedElsewhere(
  plan: Plan,
  diary: Diary,
  server: SyncServer,
  job: Job,
) {
  const deleted: string[] = [];
  for (const [collection, records] of [
    ['groups', plan.groups],
    ['entries', plan.entries.map(({parts}) => parts[0].entry)],
    ['attachments', plan.entries.flatMap(({parts}) => parts[0].media)],
  ] as const) {
    const ids = records
      .map(({id}) => id)
      .filter(id => !isSourceId(id) && diary.canImport(collection, id));
    for (const some of chunk(ids, IDS_AT_ONCE)) {
      const documents = await job.wait(
        server.readDocuments(collection, some).catch(() => null),
      );
      if (!documents) return deleted;
      for (const {id, data} of documents)
        if (data.deleted && wasDeletedByHand(data)) deleted.push(id);
    }
  }
  return deleted;
}
