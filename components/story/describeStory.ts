import {yearOf} from '@/domain/calendar';
import type {EntrySet} from '@/domain/entrySet';
import type {Entry} from '@/domain/records/schemas';
import {isJourney, nameDay, type Story} from '@/domain/story/story';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';

/** "Day 5 · Saturday 5 December · Hakone" */
export function describeDay(
  story: Story,
  set: EntrySet,
  {localDate, city}: Entry,
) {
  const numbered = isJourney(story, set);
  return joinWithDots(
    numbered && nameDay(story, localDate),
    numbered || yearOf(story.first) === yearOf(story.last)
      ? formats.weekdayAndDay(localDate)
      : formats.fullDate(localDate),
    city,
  );
}
