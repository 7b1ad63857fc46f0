import {wallTime} from '@/domain/dates';
import {nightsOf} from '@/domain/entry';
import {kindLabel} from '@/domain/kindLabel';
import type {Entry} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {describeLength} from '@/domain/walks/describeLength';
import {formats} from '@/services/formats';

/** "Stay · 3 nights". Empty for a moment, which needs no saying. */
export const describeKind = (entry: Entry) =>
  joinWithDots(
    entry.kind !== 'moment' && kindLabel(entry),
    entry.kind === 'stay' && formats.count(nightsOf(entry), 'night'),
    entry.distanceM !== null && describeLength(entry, formats),
  );

/** By how much of it the list around a card has already said. */
export const DESCRIBE_WHEN = {
  time: (entry: Entry) => formats.time(wallTime(entry)),
  day: (entry: Entry) => formats.dayAndMonth(entry.localDate),
  date: (entry: Entry) => formats.shortDate(entry.localDate),
};
