import {isUntouched, type Amendment} from '@/domain/import/amendments';
import {chunk, groupBy} from '@/domain/lists';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';

const BATCH = 500;

/** As automatic writes, which never beat an edit that is still on its way. */
export async function applyAmendments(
  amendments: Amendment[],
  {diary, job, importedAt}: {diary: Diary; job: Job; importedAt: number},
  onApplied: (batch: Amendment[]) => void,
) {
  for (const batch of chunk(amendments, BATCH)) {
    await job.advance(0);
    const byId = groupBy(batch, ({id}) => id);
    const applied: Amendment[] = [];
    await diary.amend('entries', [...byId.keys()], ({id}) => {
      const row = diary.store.row('entries', id);
      const due = byId
        .get(id)!
        .filter(({part}) => isUntouched(row, part, importedAt));
      applied.push(...due);
      return Object.assign({}, ...due.map(({fields}) => fields));
    });
    onApplied(applied);
  }
}
