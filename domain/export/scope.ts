import {entriesBetween, type Timeline} from '../timeline';

/** Which entries to export. */
export type Scope = 'diary' | 'search' | `year:${string}` | `group:${string}`;

export const entriesOfYear = (timeline: Timeline, year: string) =>
  entriesBetween(timeline, `${year}-01-01`, `${year}-12-31`);

/** The years that have entries, newest first. */
export function yearsOf(timeline: Timeline) {
  const years: string[] = [];
  for (let index = 0; index < timeline.length;) {
    const year = timeline[index].localDate.slice(0, 4);
    years.push(year);
    index += entriesOfYear(timeline, year).length || 1;
  }
  return years;
}
