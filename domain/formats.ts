import {startOf} from './dates';
import {MB} from './limits';

type Conventions = {
  locale: string;
  uses24HourClock?: boolean | null;
  miles?: boolean;
};

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

/** Dates are YYYY-MM-DD and times are wall times, shown as they were lived. */
export function createFormats({locale, uses24HourClock, miles}: Conventions) {
  // Each is made on first use, since making one is slow on Hermes.
  const clock = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (wall: number) =>
      (format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      })).format(wall);
  };
  const calendar = (options: Intl.DateTimeFormatOptions) => {
    const format = clock(options);
    return (date: string) => format(startOf(date));
  };
  const numbers = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});
  const number = (value: number) => numbers.format(value);

  const figure = (amount: number, one: string, many = `${one}s`) => ({
    value: number(amount),
    unit: amount === 1 ? one : many,
  });
  function count(amount: number, one: string, many?: string) {
    const {value, unit} = figure(amount, one, many);
    return `${value} ${unit}`;
  }

  // Hermes has no formatRange.
  const range = (options: Intl.DateTimeFormatOptions) => {
    const whole = calendar({day: 'numeric', month: 'long', ...options});
    const start = calendar({day: 'numeric', month: 'short'});
    const end = calendar({day: 'numeric', month: 'short', ...options});
    return (first: string, last: string) => {
      if (first === last) return whole(first);
      if (first.slice(0, 4) !== last.slice(0, 4))
        return `${end(first)} – ${end(last)}`;
      // Around a day that cannot be taken for a month, to find where days stand.
      const around = whole(`${first.slice(0, 8)}28`).split(/\b28\b/);
      return first.slice(0, 7) === last.slice(0, 7) && around.length === 2
        ? around.join(`${Number(first.slice(8))}–${Number(last.slice(8))}`)
        : `${start(first)} – ${end(last)}`;
    };
  };

  return {
    number,
    /** 1–14 December 2026 */
    dateRange: range({year: 'numeric'}),
    /** 1–14 December */
    dayRange: range({}),
    weekdayAndDay: calendar({weekday: 'long', day: 'numeric', month: 'long'}),
    time: clock({
      hour: 'numeric',
      minute: '2-digit',
      ...(uses24HourClock != null && {
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
    }),
    dayAndMonth: calendar({day: 'numeric', month: 'short'}),
    shortDate: calendar({day: 'numeric', month: 'short', year: 'numeric'}),
    longDate: calendar({day: 'numeric', month: 'long', year: 'numeric'}),
    fullDate: calendar({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    monthAndYear: calendar({month: 'long', year: 'numeric'}),
    month: calendar({month: 'short'}),
    longMonth: calendar({month: 'long'}),
    monthLetter: calendar({month: 'narrow'}),
    weekdayLetter: calendar({weekday: 'narrow'}),
    /** A count with its number and its noun apart. */
    figure,
    count,
    entries: (amount: number) => count(amount, 'entry', 'entries'),
    megabytes: (bytes: number) => `${number(Math.max(0.1, bytes / MB))} MB`,
    /** 0:07, 12:30 or 1:05:00. */
    duration(seconds: number) {
      const whole = Math.round(seconds);
      const clock = new Date(whole * 1000).toISOString().slice(14, 19);
      return whole < 3600
        ? clock.replace(/^0/, '')
        : `${Math.floor(whole / 3600)}:${clock}`;
    },
    /** The metres in the longest round distance up to this one, for a map's scale. */
    roundDistance(metres: number) {
      const imperial =
        metres < 0.1 * METRES_PER_MILE ? METRES_PER_FOOT : METRES_PER_MILE;
      const unit = miles ? imperial : 1;
      const power = unit * 10 ** Math.floor(Math.log10(metres / unit));
      return power * ([5, 2].find(step => step * power <= metres) ?? 1);
    },
    distance(metres: number) {
      const long = metres / (miles ? METRES_PER_MILE : 1000);
      if (miles && long < 0.1)
        return `${number(Math.round(metres / METRES_PER_FOOT))} ft`;
      if (!miles && long < 1) return `${number(Math.round(metres))} m`;
      return `${number(long < 100 ? long : Math.round(long))} ${miles ? 'mi' : 'km'}`;
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
