/**
 * A wall time is a clock's reading counted as if the clock stood in UTC.
 * Working in wall times keeps the device's zone, which Hermes caches until the
 * app restarts, out of every sum.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** The time of day given to an entry of which only the date is known. */
export const NOON_MS = 12 * HOUR_MS;

export type When = {occurredAt: number; tzOffsetMin: number; localDate: string};

export const wallTime = (when: Omit<When, 'localDate'>) =>
  when.occurredAt + when.tzOffsetMin * MINUTE_MS;

/** YYYY-MM-DD of a wall time. */
export const dateOf = (wall: number) =>
  new Date(wall).toISOString().slice(0, 10);

/** The wall time at which a YYYY-MM-DD begins. */
export const startOf = (date: string) => Date.parse(`${date}T00:00:00Z`);

export const shiftDate = (date: string, days: number) =>
  dateOf(startOf(date) + days * DAY_MS);

export const daysBetween = (first: string, last: string) =>
  (startOf(last) - startOf(first)) / DAY_MS;

export function atOffset(occurredAt: number, offsetMin: number): When {
  // Firestore takes -0 for a float, which the rules refuse.
  const tzOffsetMin = offsetMin || 0;
  return {
    occurredAt,
    tzOffsetMin,
    localDate: dateOf(wallTime({occurredAt, tzOffsetMin})),
  };
}

export const wallAtOffset = (wall: number, offsetMin: number) =>
  atOffset(wall - offsetMin * MINUTE_MS, offsetMin);

const clocks = new Map<string, Intl.DateTimeFormat>();

// Reads the zone's clock, since Hermes lacks the 'longOffset' zone name that
// date-fns' zone package relies on.
function readOffset(instant: number, timeZone: string) {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    clocks.set(timeZone, clock);
  }
  const [month, day, year, hour, minute] = clock
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

const WEEK_MS = 7 * DAY_MS;
const weeklyOffsets = new Map<string, Map<number, number>>();

function offsetOfWeek(week: number, timeZone: string) {
  const known = weeklyOffsets.get(timeZone) ?? new Map<number, number>();
  if (!known.has(week))
    weeklyOffsets.set(
      timeZone,
      known.set(week, readOffset(week * WEEK_MS, timeZone)),
    );
  return known.get(week)!;
}

/** Asking Intl is slow, and a week that ends on the offset it began with kept it. */
function offsetAt(instant: number, timeZone: string) {
  const week = Math.floor(instant / WEEK_MS);
  const offset = offsetOfWeek(week, timeZone);
  return offset === offsetOfWeek(week + 1, timeZone)
    ? offset
    : readOffset(instant, timeZone);
}

/** Throws a RangeError for a zone that is not an IANA name. */
export const inZone = (instant: number, timeZone: string) =>
  atOffset(instant, offsetAt(instant, timeZone));

/** The moment at which the zone's clocks showed this wall time. */
export function wallInZone(wall: number, timeZone: string) {
  const nearby = wall - offsetAt(wall, timeZone) * MINUTE_MS;
  return wallAtOffset(wall, offsetAt(nearby, timeZone));
}

export const noonOn = (date: string, timeZone: string) =>
  wallInZone(startOf(date) + NOON_MS, timeZone);
