import {dateOf, shiftDate, startOf} from './dates';

// Every date here is YYYY-MM-DD, and none depends on the device's zone.

export const yearTextOf = (date: string) => date.slice(0, 4);

export const yearOf = (date: string) => Number(yearTextOf(date));

export const dayOfMonth = (date: string) => Number(date.slice(8));

/** The first day of the date's month, or of one so many months later. */
export const firstOfMonth = (date: string, later = 0) =>
  dateOf(Date.UTC(yearOf(date), Number(date.slice(5, 7)) - 1 + later));

export const lastOfMonth = (date: string) =>
  shiftDate(firstOfMonth(date, 1), -1);

export const daysFrom = (first: string, length: number) =>
  Array.from({length}, (_, index) => shiftDate(first, index));

export const daysOfMonth = (date: string) =>
  daysFrom(firstOfMonth(date), dayOfMonth(lastOfMonth(date)));

/** The seven days around a date. Weekdays count from 0, for Sunday. */
export function weekOf(date: string, firstWeekday: number) {
  const elapsed = (new Date(startOf(date)).getUTCDay() - firstWeekday + 7) % 7;
  return daysFrom(shiftDate(date, -elapsed), 7);
}
