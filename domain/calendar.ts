import {UTCDateMini} from '@date-fns/utc/date/mini';
import type {Day} from 'date-fns';
import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';

import {dateOf, shiftDate, startOf} from './dates';

// Every date here is YYYY-MM-DD. date-fns gets it in UTC, so that no result
// depends on the device's zone.
const inUtc = (date: string) => new UTCDateMini(startOf(date));

export const yearTextOf = (date: string) => date.slice(0, 4);

export const yearOf = (date: string) => Number(yearTextOf(date));

export const dayOfMonth = (date: string) => Number(date.slice(8));

/** The first day of the date's month, or of one so many months later. */
export const firstOfMonth = (date: string, later = 0) =>
  dateOf(+addMonths(startOfMonth(inUtc(date)), later));

export const lastOfMonth = (date: string) =>
  dateOf(+lastDayOfMonth(inUtc(date)));

export const daysFrom = (first: string, length: number) =>
  Array.from({length}, (_, index) => shiftDate(first, index));

export const daysOfMonth = (date: string) =>
  daysFrom(firstOfMonth(date), getDaysInMonth(inUtc(date)));

/** The seven days around a date. Weekdays count from 0, for Sunday. */
export function weekOf(date: string, firstWeekday: number) {
  const start = startOfWeek(inUtc(date), {weekStartsOn: firstWeekday as Day});
  return daysFrom(dateOf(+start), 7);
}
