import {daysBetween} from '../dates';
import type {EntrySet, TitledEntries} from '../entrySet';
import {oldestFirst} from '../timeline';
import type {AttachmentsByEntry} from './covers';
import {metresTravelled, stopsOf} from './stops';
import {summarise} from './summary';

/** Some entries as they are read, oldest first. Undefined if there are none. */
export function composeStory(
  {title, entries}: TitledEntries,
  attachments: AttachmentsByEntry,
) {
  if (!entries.length) return undefined;
  const stops = stopsOf(entries);
  return {
    title,
    entries: oldestFirst(entries),
    stops,
    metres: metresTravelled(stops),
    ...summarise(entries, attachments),
  };
}

export type Story = NonNullable<ReturnType<typeof composeStory>>;

/** A trip, or a group that was written in on most days, as one kept from a trip is. */
export const isJourney = ({days, daysWritten}: Story, set: EntrySet) =>
  set.startsWith('trip:') ||
  (set.startsWith('group:') &&
    days > 1 &&
    days <= 366 &&
    daysWritten * 2 >= days);

/** "Day 5" of a journey. */
export const nameDay = ({first}: Story, date: string) =>
  `Day ${daysBetween(first, date) + 1}`;
