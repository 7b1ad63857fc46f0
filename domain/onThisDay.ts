import {yearOf} from './calendar';
import {shiftDate} from './dates';
import type {Entry} from './records/schemas';
import {entriesBetween, oldestFirst, type Timeline} from './timeline';

/**
 * What was written on this month and day in earlier years. The latest year
 * comes first, and each day reads from its morning.
 */
export function memoriesOf(timeline: Timeline, date: string) {
  const monthAndDay = date.slice(5);
  // In a year with no 29 February, the 28th stands for both.
  const through = shiftDate(date, 1).endsWith('03-01') ? '02-29' : monthAndDay;
  const firstYear = yearOf(timeline.at(-1)?.localDate ?? date);

  const byYear: Entry[][] = [];
  for (let year = yearOf(date) - 1; year >= firstYear; year--)
    byYear.push(
      entriesBetween(timeline, `${year}-${monthAndDay}`, `${year}-${through}`),
    );
  return byYear.flatMap(oldestFirst).filter(entry => entry.resurface);
}

const NEAREST = 3;
const HALF_A_YEAR = 182;

/** A few memories of the dates closest to this one, the closest first. */
export function nearestMemories(timeline: Timeline, date: string) {
  const found: Entry[] = [];
  for (let days = 1; days <= HALF_A_YEAR && found.length < NEAREST; days++)
    for (const side of [-1, 1])
      found.push(...memoriesOf(timeline, shiftDate(date, side * days)));
  return found.slice(0, NEAREST);
}
