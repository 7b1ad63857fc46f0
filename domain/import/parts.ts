import * as v from 'valibot';

import {atOffset, noonOn, type When} from '../dates';
import {createEntry} from '../entry';
import {LIMITS} from '../limits';
import {checkDuration, checkSize, MediaRefusal} from '../media/refusal';
import {EntrySchema, type Attachment, type Entry} from '../records/schemas';
import {excerpt, wellFormed} from '../text';
import {
  idFrom,
  type FoundEntry,
  type FoundMedia,
  type MediaFile,
  type Omission,
} from './found';
import {parseOrRefuse} from './readers/fields';
import {shorten, splitText} from './splitText';
import {tagLine} from './tagLine';

export type PlannedMedia = Pick<Attachment, 'id' | 'kind'> & {
  name: string;
  file: MediaFile;
};

export type Part = {entry: Entry; media: PlannedMedia[]};

/** One of the source's entries, as one or more of ours. */
export type PlannedEntry = Pick<FoundEntry, 'optional' | 'moodName'> & {
  parts: Part[];
  leftOut: Omission[];
  undatedIn?: string;
  ifMonthFirst?: PlannedEntry;
};

const LABEL_LENGTH = 40;

/** Stands in until the diarist has named a date. */
const UNDATED = atOffset(LIMITS.earliest, 0);

/** Names an entry on a receipt. */
export function labelOf({
  occurredAt,
  localDate,
  title,
  body,
  placeName,
}: Entry) {
  const words =
    title ||
    excerpt(body.trimStart().slice(0, 2 * LABEL_LENGTH)) ||
    placeName ||
    'No words';
  const date = occurredAt === UNDATED.occurredAt ? '' : `${localDate} · `;
  return date + shorten(words, LABEL_LENGTH);
}

export const mediaOmission = (
  {kind, name}: Pick<FoundMedia, 'kind' | 'name'>,
  entry: Entry,
  cause: string,
): Omission => ({
  kind,
  name: `${labelOf(entry)} (${shorten(name, LABEL_LENGTH)})`,
  cause,
});

function whyLeftOut({kind, file, durationSec}: FoundMedia) {
  if (kind !== 'photo' && kind !== 'video')
    return 'An entry holds only photos and videos.';
  try {
    if (kind === 'video' && durationSec) checkDuration(durationSec);
    if (!file) return 'Missing from the file.';
    checkSize(file.size);
  } catch (error) {
    return (error as MediaRefusal).message;
  }
}

/** A title or place that is too long for its field stays whole in the text. */
function textOf({
  fields: {title, placeName, body = ''},
  tags = [],
}: FoundEntry) {
  return [
    title && title.length > LIMITS.title && title,
    body,
    placeName && placeName.length > LIMITS.placeName && placeName,
    tagLine(tags, body),
  ]
    .filter(Boolean)
    .join('\n\n');
}

const fitToLimit = (text: string | null | undefined, limit: number) =>
  text == null ? null : shorten(wellFormed(text), limit);

function titleOfPart(title: string | null | undefined, index: number) {
  if (!index) return fitToLimit(title, LIMITS.title);
  const ending = ` (part ${index + 1})`;
  return (
    fitToLimit(title || 'Continued', LIMITS.title - ending.length) + ending
  );
}

// A millisecond apart, by which a timeline knows the parts and their order.
const whenOfPart = (when: When, index: number) =>
  index ? atOffset(when.occurredAt + index, when.tzOffsetMin) : when;

/** A walk's length and a stay's nights must count once. */
const CONTINUATION: Partial<Entry> = {
  kind: 'moment',
  lastDate: null,
  route: null,
  distanceM: null,
  riddenM: 0,
  rides: null,
};

/** A source can state any date and offset. All else has been checked, or cut to fit. */
const WhenSchema = v.pick(v.object(EntrySchema.entries), [
  'occurredAt',
  'tzOffsetMin',
]);

function entryOfPart(
  {id, fields}: FoundEntry,
  {
    userId,
    when,
    body,
    index,
  }: {userId: string; when: When; body: string; index: number},
) {
  const {occurredAt, tzOffsetMin, localDate} = whenOfPart(when, index);
  const own = {
    id: index ? idFrom(id, 'part', index) : id,
    userId,
    occurredAt,
    tzOffsetMin,
    localDate,
    createdAt: fields.createdAt ?? when.occurredAt,
    title: titleOfPart(fields.title, index),
    placeName: fitToLimit(fields.placeName, LIMITS.placeName),
    city: fitToLimit(fields.city, LIMITS.placeName),
    body,
  };
  const entry: Entry = Object.assign(
    createEntry(own),
    fields,
    index && CONTINUATION,
    own,
  );
  parseOrRefuse(WhenSchema, entry);
  return entry;
}

/** By name and not by position, which a later export may have changed. */
function withIds(entryId: string, media: FoundMedia[]) {
  const uses = new Map<string, number>();
  return media.map(one => {
    const name = one.name.toLowerCase();
    uses.set(name, (uses.get(name) ?? 0) + 1);
    return {...one, id: one.id ?? idFrom(entryId, name, uses.get(name))};
  });
}

/** Fits an entry to the diary's limits without losing any of it. */
export function planEntry(found: FoundEntry, userId: string): PlannedEntry {
  const {id, media = [], details, optional, moodName} = found;
  const undatedIn =
    'undatedIn' in found.when ? found.when.undatedIn : undefined;
  const when = 'undatedIn' in found.when ? UNDATED : found.when;

  const causes = media.map(whyLeftOut);
  const kept = withIds(id, media).filter(
    (_, index) => !causes[index],
  ) as PlannedMedia[];
  const bodies = splitText(wellFormed(textOf(found)), LIMITS.body);
  while (bodies.length * LIMITS.attachments < kept.length) bodies.push('');

  const parts = bodies.map((body, index) => {
    const entry = entryOfPart(found, {userId, when, body, index});
    const first = index * LIMITS.attachments;
    return {entry, media: kept.slice(first, first + LIMITS.attachments)};
  });

  const leftOut: Omission[] = causes.flatMap((cause, index) =>
    cause ? mediaOmission(media[index], parts[0].entry, cause) : [],
  );
  if (details?.length)
    leftOut.push({
      kind: 'details',
      name: labelOf(parts[0].entry),
      cause: 'Inkmile has no field for these.',
      details,
    });
  const ifMonthFirst =
    found.ifMonthFirst &&
    planEntry(
      {...found, ...found.ifMonthFirst, ifMonthFirst: undefined},
      userId,
    );
  return {parts, leftOut, undatedIn, optional, moodName, ifMonthFirst};
}

/** An entry without a date is put at noon on the day that the diarist names. */
export function partsOn({parts, undatedIn}: PlannedEntry, date: string) {
  if (!undatedIn) return parts;
  const noon = noonOn(date, undatedIn);
  return parts.map(({entry, media}, index) => ({
    entry: {...entry, ...whenOfPart(noon, index), createdAt: noon.occurredAt},
    media,
  }));
}
