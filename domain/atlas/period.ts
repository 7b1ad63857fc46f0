import {yearOf, yearTextOf} from '../calendar';
import {daysBetween} from '../dates';
import {lastDayOf} from '../entry';
import type {Entry} from '../records/schemas';

/** A year, as YYYY, or all time. */
export type Period = string;

export const ALL_TIME: Period = 'all';

export const namePeriod = (period: Period) =>
  period === ALL_TIME ? 'All time' : period;

export const MONTHS = Array.from({length: 12}, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

export const monthOf = (date: string) => date.slice(5, 7);

/** A stay over New Year belongs to both years. */
export function periodsOf(entry: Entry) {
  const periods = [ALL_TIME];
  const last = yearOf(lastDayOf(entry));
  for (let year = yearOf(entry.localDate); year <= last; year++)
    periods.push(String(year));
  return periods;
}

export const isIn = (period: Period, entry: Entry) =>
  period === ALL_TIME ||
  (yearTextOf(entry.localDate) <= period &&
    period <= yearTextOf(lastDayOf(entry)));

/** The part of an entry that lies in one of its periods. A night is its evening's. */
export function visitIn(period: Period, entry: Entry) {
  let first = entry.localDate;
  let last = lastDayOf(entry);
  if (first === last) return {first, last, nights: 0};

  const inYear = period !== ALL_TIME;
  const staysOn = inYear && yearTextOf(last) > period;
  if (inYear && yearTextOf(first) < period) first = `${period}-01-01`;
  if (staysOn) last = `${period}-12-31`;
  return {first, last, nights: daysBetween(first, last) + (staysOn ? 1 : 0)};
}

/** Of the years, which are newest first, the latest. In January, the one that has just ended. */
export const yearToReview = (years: Period[], today: string) =>
  years.find(year => `${year}-02` < today) ?? years.at(0) ?? ALL_TIME;
