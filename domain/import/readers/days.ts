import {createMonthFinder} from './monthNames';
import {yearOf} from '../../calendar';
import {dateOf, DAY_MS, MINUTE_MS} from '../../dates';

/** The dates, as YYYY-MM-DD, that a text may mean: none, one, or day first and month first. */
export type Days = string[];

const CLOCK = /(?:T|\s+|^)(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)?/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function dayOf(year: number, month: number, day: number): Days {
  const wall = new Date(Date.UTC(year, month - 1, day));
  const exists = wall.getUTCMonth() === month - 1 && wall.getUTCDate() === day;
  return exists && year >= 1000 && year <= 9999 ? [dateOf(+wall)] : [];
}

/**
 * Reads dates as people and spreadsheets write them. `texts` are all those of a
 * file, which show its language, and whether its days or its months come first.
 */
export function createDayReader(texts: readonly string[], today: string) {
  const withoutClock = (text: string) => text.split(CLOCK)[0].trim();
  const findMonth = createMonthFinder(texts.map(withoutClock));
  const thisYear = yearOf(today);
  const fullYear = (year: number) =>
    year < 100 ? thisYear - ((thisYear - year) % 100) : year;

  function readings(
    whole: string,
  ): [dayFirst: Days, monthFirst: Days] | [Days] {
    const text = withoutClock(whole);
    if (/^\d{5}([.,]\d+)?$/.test(text))
      return [[dateOf(SPREADSHEET_EPOCH + parseInt(text) * DAY_MS)]];

    const digits =
      /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
    const [a, b, c] = digits.map(Number);
    const yearFirst = digits[0]?.length === 4;
    const month = digits.length === 2 && findMonth(text);
    if (month)
      return [yearFirst ? dayOf(a, month, b) : dayOf(fullYear(b), month, a)];
    if (digits.length !== 3) return [[]];
    return yearFirst
      ? [dayOf(a, b, c)]
      : [dayOf(fullYear(c), b, a), dayOf(fullYear(c), a, b)];
  }

  // A date that exists in only one order speaks for that order.
  const proven = new Set<number>();
  for (const text of new Set(texts)) {
    const [dayFirst, monthFirst] = readings(text);
    if (monthFirst && dayFirst.length !== monthFirst.length)
      proven.add(dayFirst.length ? 0 : 1);
  }

  return (text: string): Days => {
    const days = [...new Set(readings(text).flat())];
    return days.length > 1 && proven.size === 1 ? [days[[...proven][0]]] : days;
  };
}

const AFTERNOON = /p\.?\s?m|午後|下午|晚上|오후/i;
const MORNING = /a\.?\s?m|午前|上午|오전/i;

/** "20:39" or "8:39 PM", as milliseconds past midnight. NaN if it is no time. */
export function readClock(text: string) {
  // A spreadsheet's fraction of a day.
  if (/^\d*[.,]\d{3,}$|^0[.,]\d+$/.test(text))
    return (
      Math.round((Number(text.replace(',', '.')) % 1) * 24 * 60) * MINUTE_MS
    );

  const [, hours, minutes] = (
    /(\d\d?):(\d\d)/.exec(text) ??
    /^\D*(\d\d?)\s?[.h]\s?(\d\d)/.exec(text) ??
    []
  ).map(Number);
  const half = AFTERNOON.test(text) ? 12 : MORNING.test(text) ? 0 : undefined;
  const hour = half === undefined ? hours : (hours % 12) + half;
  return hours < 24 && minutes < 60 ? (hour * 60 + minutes) * MINUTE_MS : NaN;
}

/** The time of day that follows a date, if one does. */
export function clockAfterDate(text: string) {
  const at = text.search(CLOCK);
  return at < 0 ? NaN : readClock(text.slice(at));
}
