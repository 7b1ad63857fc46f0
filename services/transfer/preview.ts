import type {Omission} from '@/domain/transfer/found';
import type {Job} from '@/domain/transfer/job';
import type {Planned} from '@/domain/transfer/parts';
import {foundIn, type Plan} from '@/domain/transfer/plan';
import type {Diary} from '@/services/diary/diary';

/** A plan held against the diary. */
export type Preview = Plan & {
  found: number;
  /** Or deleted from the diary, which an import never undoes. */
  alreadyHere: number;
  photos: number;
  videos: number;
  placeless: number;
  undated: number;
  /** Entries that need more than one of ours. */
  continued: number;
  leftOut: Omission[];
  /** Of the dated entries; empty if there are none. */
  firstYear: string;
  lastYear: string;
};

/** `deleted` are ids that only the server still knows to be deleted. */
export async function previewImport(
  plan: Plan,
  diary: Diary,
  job: Job,
  deleted: string[] = [],
) {
  const gone = new Set(deleted);
  for (const {entry} of diary.store.records('versions')) gone.add(entry.id);

  const preview: Preview = {
    ...plan,
    entries: [],
    groups: plan.groups.filter(({id}) => !gone.has(id)),
    found: foundIn(plan),
    alreadyHere: 0,
    photos: 0,
    videos: 0,
    placeless: 0,
    undated: 0,
    continued: 0,
    leftOut: [],
    firstYear: '',
    lastYear: '',
  };
  for (const planned of plan.entries) {
    const parts = planned.parts.filter(
      ({entry: {id}}) => diary.canImport('entries', id) && !gone.has(id),
    );
    if (parts.length) count(preview, {...planned, parts});
    else preview.alreadyHere++;
    await job.advance(0);
  }
  return preview;
}

function count(preview: Preview, planned: Planned) {
  const {parts, leftOut, undatedIn} = planned;
  const [{entry}] = parts;
  preview.entries.push(planned);
  for (const omission of leftOut) preview.leftOut.push(omission);
  for (const {media} of parts)
    for (const {kind} of media)
      preview[kind === 'photo' ? 'photos' : 'videos']++;
  if (entry.lat === null) preview.placeless++;
  if (parts.length > 1) preview.continued++;
  if (undatedIn) return void preview.undated++;

  const year = entry.localDate.slice(0, 4);
  if (!preview.firstYear || year < preview.firstYear) preview.firstYear = year;
  if (year > preview.lastYear) preview.lastYear = year;
}
