import type {Amendment} from '@/domain/import/amendments';
import {chunk} from '@/domain/lists';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';

const BATCH = 500;

/** As automatic writes, which never beat an edit that is still on its way. */
export async function applyAmendments(
  amendments: Amendment[],
  {diary, job}: {diary: Diary; job: Job},
  onApplied: (batch: Amendment[]) => void,
) {
  for (const batch of chunk(amendments, BATCH)) {
    await job.advance(0);
    const byId = new Map<string, Amendment['fields']>();
    for (const {id, fields} of batch)
      byId.set(id, {...byId.get(id), ...fields});
    await diary.amend('entries', [...byId.keys()], ({id}) => byId.get(id)!);
    onApplied(batch);
  }
}
