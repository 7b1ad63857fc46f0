import {yearOf} from './calendar';
import {shiftDate} from './dates';
import type {Entry} from './records/schemas';
import {entriesBetween, type Timeline} from './timeline';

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
  return byYear.flatMap(day => day.reverse()).filter(entry => entry.resurface);
}
