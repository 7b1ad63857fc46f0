import {lastOfMonth} from '../calendar';
import {entriesOfYear} from '../entrySet';
import type {Mood} from '../records/schemas';
import {chooseCoverPhotos, type AttachmentsByEntry} from '../story/covers';
import {metresTravelled, stopsOf} from '../story/stops';
import {entriesBetween, type Timeline} from '../timeline';
import type {AtlasPage} from './atlas';
import {MONTHS} from './period';

/** A year at a glance. It reads that year's entries only. */
export function reviewYear(
  timeline: Timeline,
  attachments: AttachmentsByEntry,
  year: string,
) {
  const entries = entriesOfYear(timeline, year);
  /** Each day written, with the last mood that was chosen on it. */
  const days = new Map<string, Mood | null>();
  for (const {localDate, mood} of entries)
    days.set(localDate, days.get(localDate) ?? mood);

  const months = MONTHS.map(number => {
    const month = `${year}-${number}`;
    const written = entriesBetween(entries, month, lastOfMonth(`${month}-01`));
    const photo = chooseCoverPhotos(written, attachments, 1).at(0);
    return {month, entries: written, photo};
  });
  return {days, months, metres: metresTravelled(stopsOf(entries))};
}

export type YearReview = ReturnType<typeof reviewYear>;

/** The one month, as MM, that had the mood most often, and more than once. */
export function peakMonthOf(page: AtlasPage, mood: Mood) {
  const [top, second] = MONTHS.map(month => ({
    month,
    count: page.month.get(month)?.countOf(mood) ?? 0,
  })).sort((a, b) => b.count - a.count);
  return top.count > Math.max(1, second.count) ? top.month : undefined;
}
