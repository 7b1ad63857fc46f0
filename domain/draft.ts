import {dequal} from 'dequal';
import * as v from 'valibot';

import {inZone, shiftDate, wallAtOffset, wallInZone, type When} from './dates';
import {hasPlace, nightsOf} from './entry';
import {describeExcess, LIMITS} from './limits';
import type {Capture} from './media/capture';
import {PointSchema, type Attachment, type Entry} from './records/schemas';
import {isBlank, wellFormed} from './text';

export type DraftContent = {entry: Entry; attachments: readonly Attachment[]};

export type Draft = DraftContent & {
  isNew: boolean;
  /** As the editor found it. */
  opened: DraftContent;
  /** By attachment, for those added here: a stored file no longer says. */
  captures?: Record<string, Capture>;
  /** Of the map on which the pin was placed, which tells what city was meant. */
  pinZoom?: number;
  /** The name that the pin's spot usually gets, once it has been applied or passed over. */
  usualName?: string | null;
};

export type DraftErrors = Partial<
  Record<'placeName' | 'when' | 'title' | 'body', string>
>;

export const isChanged = ({entry, attachments, opened}: Draft) =>
  !dequal({entry, attachments}, opened);

/** What the app fills in goes into `opened` too, so that it never counts as a change. */
export const applyAutomatic = (
  {entry, opened}: Draft,
  fields: Partial<Entry>,
): Partial<Draft> => ({
  entry: {...entry, ...fields},
  opened: {...opened, entry: {...opened.entry, ...fields}},
});

export const FUTURE_MESSAGE = 'The date and time cannot be in the future.';

/**
 * A new entry takes the device's zone, unless a photo has given it another. An
 * edit keeps the entry's own offset, so that travelling never moves a memory.
 */
export const followsDevice = ({isNew, entry}: Draft, zone: string) =>
  isNew && inZone(entry.occurredAt, zone).tzOffsetMin === entry.tzOffsetMin;

export const redate = (draft: Draft, wall: number, zone: string) =>
  followsDevice(draft, zone)
    ? wallInZone(wall, zone)
    : wallAtOffset(wall, draft.entry.tzOffsetMin);

/** The fields that change with the date. A stay keeps its number of nights. */
export const moveDate = (entry: Entry, when: When): Partial<Entry> => ({
  ...when,
  lastDate: entry.lastDate && shiftDate(when.localDate, nightsOf(entry)),
});

const tidy = (text: string | null) =>
  text === null || isBlank(text) ? null : wellFormed(text).trim();

/** The entry to store. A draft keeps what another kind needed, in case of a stray tap. */
export function finishEntry({entry}: Draft): Entry {
  const isWalk = entry.kind === 'walk';
  return {
    ...entry,
    placeName: tidy(entry.placeName),
    title: tidy(entry.title),
    body: wellFormed(entry.body),
    lastDate:
      entry.kind === 'stay' ? (entry.lastDate ?? entry.localDate) : null,
    route: isWalk ? entry.route : null,
    distanceM: isWalk ? entry.distanceM : null,
    ...(!(isWalk && entry.route) && {riddenM: 0, rides: null}),
  };
}

/** The attachments that were added, moved or taken off. */
export function changedAttachments(
  {attachments, opened}: Draft,
  now: number,
): Attachment[] {
  const placed = attachments.map((attachment, order) => ({
    ...attachment,
    order,
  }));
  return [
    ...placed.filter(
      ({id, order}) =>
        !opened.attachments.some(old => old.id === id && old.order === order),
    ),
    ...opened.attachments
      .filter(old => !placed.some(({id}) => id === old.id))
      .map(old => ({...old, removedAt: now})),
  ];
}

const isEmpty = ({entry, attachments}: DraftContent) =>
  isBlank(entry.body) && !attachments.length && !entry.route;

/** Words for an entry that has none, from its mood or where it was a stay. */
export function suggestWords({body, kind, placeName, autoNamed, mood}: Entry) {
  if (!isBlank(body)) return '';
  const place = kind === 'stay' && tidy(placeName);
  return [
    place && `Stayed ${autoNamed ? 'in' : 'at'} ${place}.`,
    mood && `Feeling ${mood}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function checkDraft(draft: Draft, now: number): DraftErrors {
  const entry = finishEntry(draft);
  const errors: DraftErrors = {};

  for (const field of ['placeName', 'title', 'body'] as const) {
    const excess = describeExcess(entry[field]?.length ?? 0, LIMITS[field]);
    if (excess) errors[field] = excess;
  }
  // An import can bring an entry that is only a place, or only a title.
  const cameEmpty = !draft.isNew && isEmpty(draft.opened);
  if (isEmpty({...draft, entry}) && !cameEmpty)
    errors.body = 'Write something, or add a photo or video.';
  if (draft.isNew && !hasPlace(entry))
    errors.placeName = 'Add a pin to say where this was.';
  if (hasPlace(entry) && !v.is(PointSchema, entry))
    errors.placeName = 'This point is not on the map. Move the pin.';

  // A date that came from an import or a faster clock must not block a typo's fix.
  const dateIsOurs =
    draft.isNew || entry.occurredAt !== draft.opened.entry.occurredAt;
  if (dateIsOurs && entry.occurredAt > now) errors.when = FUTURE_MESSAGE;
  if (entry.lastDate && entry.lastDate < entry.localDate)
    errors.when = 'The last day cannot be before the first.';
  return errors;
}
