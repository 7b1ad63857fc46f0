import {yearTextOf} from '@/domain/calendar';
import {findAmendments, type Amendment} from '@/domain/import/amendments';
import type {Omission} from '@/domain/import/found';
import {
  mediaOmission,
  type Part,
  type PlannedEntry,
} from '@/domain/import/parts';
import {foundIn, type Plan} from '@/domain/import/plan';
import {LIMITS} from '@/domain/limits';
import {countBy} from '@/domain/lists';
import {FULL_MESSAGE} from '@/domain/media/refusal';
import type {Job} from '@/domain/transfer/job';
import type {Diary} from '@/services/diary/diary';

import type {Restoration} from './restoration';

/** What a plan would add to the diary. */
export type Preview = Plan & {
  found: number;
  /** Or deleted from the diary, which only our own archive can undo. */
  alreadyHere: number;
  /** Entries that are here, with the media that an earlier file lacked. */
  completed: Part[];
  /** Such media that their entry has no room for. */
  noRoom: Omission[];
  amendments: Amendment[];
  restoration?: Restoration;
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
  const isNew = (collection: 'entries' | 'attachments', id: string) =>
    diary.canImport(collection, id) && !gone.has(id);
  const held = countBy(
    diary.store.records('attachments'),
    ({entryId, removedAt}) => (removedAt === null ? entryId : null),
  );

  const preview: Preview = {
    ...plan,
    entries: [],
    groups: plan.groups.filter(({id}) => !gone.has(id)),
    found: foundIn(plan),
    alreadyHere: 0,
    completed: [],
    noRoom: [],
    amendments: findAmendments(plan, id => diary.store.row('entries', id)),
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
    const parts = planned.parts.filter(({entry}) => isNew('entries', entry.id));
    if (parts.length) count(preview, {...planned, parts});
    preview.alreadyHere += planned.parts.length - parts.length;

    for (const {entry, media} of planned.parts) {
      if (!diary.store.record('entries', entry.id)) continue;
      const room = Math.max(0, LIMITS.attachments - (held.get(entry.id) ?? 0));
      const lacking = media.filter(({id}) => isNew('attachments', id));
      for (const one of lacking.splice(room))
        preview.noRoom.push(mediaOmission(one, entry, FULL_MESSAGE));
      if (lacking.length) preview.completed.push({entry, media: lacking});
      countMedia(preview, lacking);
    }
    await job.advance(0);
  }
  return {
    ...preview,
    leftOut: [...preview.leftOut, ...preview.noRoom, ...plan.unread],
  };
}

export function countMedia(
  totals: Pick<Preview, 'photos' | 'videos'>,
  media: {kind: 'photo' | 'video'}[],
) {
  for (const {kind} of media) totals[`${kind}s`]++;
}

function count(preview: Preview, planned: PlannedEntry) {
  const {parts, leftOut, undatedIn} = planned;
  const [{entry}] = parts;
  preview.entries.push(planned);
  for (const omission of leftOut) preview.leftOut.push(omission);
  for (const {media} of parts) countMedia(preview, media);
  if (entry.lat === null) preview.placeless++;
  if (parts.length > 1) preview.continued++;
  if (undatedIn) return void preview.undated++;

  const year = yearTextOf(entry.localDate);
  if (!preview.firstYear || year < preview.firstYear) preview.firstYear = year;
  if (year > preview.lastYear) preview.lastYear = year;
}
