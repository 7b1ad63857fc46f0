import {WEATHER_LOOKS} from '@/constants/looks';

import {wallTime} from '../dates';
import {hasPlace, placeLabel} from '../entry';
import {causeOf, isDiskFull} from '../failure';
import type {Formats} from '../formats';
import type {Omission} from '../import/found';
import {labelOf} from '../import/parts';
import {kindLabel} from '../kindLabel';
import type {Attachment, Entry, Group} from '../records/schemas';
import type {AttachmentsByEntry} from '../story/covers';
import {Cancelled} from '../transfer/job';
import {describeLength} from '../walks/describeLength';

/** What goes into an archive or a book, as it stood when that began. */
export type Selection = {
  title: string;
  /** Oldest first. */
  entries: readonly Entry[];
  groups: ReadonlyMap<string | null, Group>;
  attachments: AttachmentsByEntry;
  formats: Formats;
};

export const attachmentsOf = ({attachments}: Selection, {id}: Entry) =>
  attachments.get(id) ?? [];

export const dateLine = ({formats}: Selection, entry: Entry) =>
  `${formats.fullDate(entry.localDate)} · ${formats.time(wallTime(entry))}`;

/** Place, kind, weather and group, in words. */
export function factsOf({formats, groups}: Selection, entry: Entry) {
  const {kind, lastDate, distanceM, weather} = entry;
  const until = lastDate ? ` until ${formats.longDate(lastDate)}` : '';
  return [
    (entry.placeName || hasPlace(entry)) && placeLabel(entry),
    kind !== 'moment' && kindLabel(entry) + until,
    distanceM !== null && describeLength(entry, formats),
    weather && WEATHER_LOOKS[weather].label,
    groups.get(entry.groupId)?.name,
  ].filter(Boolean) as string[];
}

/** Lists a file that cannot be had. Rethrows whatever must end the export. */
export function toOmission(
  error: unknown,
  {kind}: Attachment,
  entry: Entry,
): Omission {
  if (error instanceof Cancelled || isDiskFull(error)) throw error;
  return {kind, name: labelOf(entry), cause: causeOf(error)};
}

/** A part of the diary must not give away the names of the other groups. */
export function withOwnGroups(selection: Selection): Selection {
  const used = new Set(selection.entries.map(({groupId}) => groupId));
  const groups = new Map([...selection.groups].filter(([id]) => used.has(id)));
  return {...selection, groups};
}
