import type {PlannedEntry} from './parts';
import type {Plan} from './plan';
import type {Collection} from '../records/schemas';
import type {Job} from '../transfer/job';

export type ChooseId = (collection: Collection, id: string) => string;

/** The same plan under other ids. Its pins name entries of the diary, and stay. */
export async function replaceIds(plan: Plan, chooseId: ChooseId, job: Job) {
  const replaceIn = (planned: PlannedEntry): PlannedEntry => ({
    ...planned,
    ifMonthFirst: planned.ifMonthFirst && replaceIn(planned.ifMonthFirst),
    parts: planned.parts.map(({entry, media}) => ({
      entry: {
        ...entry,
        id: chooseId('entries', entry.id),
        groupId: entry.groupId && chooseId('groups', entry.groupId),
      },
      media: media.map(one => ({...one, id: chooseId('attachments', one.id)})),
    })),
  });

  const entries: PlannedEntry[] = [];
  for (const planned of plan.entries) {
    entries.push(replaceIn(planned));
    await job.advance(0);
  }
  const groups = plan.groups.map(group => ({
    ...group,
    id: chooseId('groups', group.id),
  }));
  return {...plan, entries, groups};
}
