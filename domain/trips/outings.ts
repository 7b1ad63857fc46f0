import {daysBetween} from '../dates';
import {lastDayAmong, lastDayOf, type PlacedEntry} from '../entry';
import {metresBetween} from '../geo';
import {createAreaFinder} from './areas';
import {LONGEST_SILENCE_DAYS, type Homes} from './homes';

/** Entries written away with no return home between them, oldest first. */
export type Outing = {
  entries: PlacedEntry[];
  last: string;
  furthest: PlacedEntry;
  reachM: number;
  /** When the next entry at home was written. */
  returnedAt?: number;
};

/** How far apart two entries of one outing may be. The further from home, the longer. */
const GAP = {minDays: 4, maxDays: 30, metresPerDay: 300_000};
/** Further than people go and come back from in a day. */
const DAY_TRIP_M = 300_000;
/** So many outings to one area, each soon after the last, are a habit. */
const ROUTINE = {outings: 3, withinDays: 15};

/** Collects outings from pinned entries, which are added oldest first. */
export function createOutingLog(homes: Homes<PlacedEntry>) {
  const outings: Outing[] = [];

  function longestGap({entries, last}: Outing, next: PlacedEntry) {
    const home = homes.homeOn(next.localDate);
    if (!home) return LONGEST_SILENCE_DAYS;
    const fromHomeM = Math.min(
      metresBetween(home, entries[entries.length - 1]),
      metresBetween(home, next),
    );
    const days = Math.max(
      GAP.minDays,
      fromHomeM / GAP.metresPerDay,
      daysBetween(entries[0].localDate, last) / 2,
    );
    return Math.min(GAP.maxDays, days);
  }

  // By instants, since a flight over the date line lands before it took off.
  const continues = (outing: Outing, next: PlacedEntry) =>
    next.occurredAt < (outing.returnedAt ?? Infinity) &&
    (next.localDate <= outing.last ||
      daysBetween(outing.last, next.localDate) <= longestGap(outing, next));

  function add(entry: PlacedEntry) {
    const outing = outings.at(-1);
    if (!homes.isAway(entry)) {
      if (outing) outing.returnedAt ??= entry.occurredAt;
      return;
    }
    const last = lastDayOf(entry);
    const reachM = metresBetween(homes.baseOn(entry.localDate) ?? entry, entry);
    if (!outing || !continues(outing, entry)) {
      outings.push({entries: [entry], last, furthest: entry, reachM});
      return;
    }
    outing.entries.push(entry);
    if (last > outing.last) outing.last = last;
    if (reachM > outing.reachM)
      Object.assign(outing, {furthest: entry, reachM});
  }

  return {outings, add};
}

/** Leaves out days out and commutes, also a commute on the eve of a real journey. */
export function keepJourneys(outings: Outing[]): Outing[] {
  const areaOf = createAreaFinder();
  const latest = new Map<object, {count: number; last: string}>();
  const series = outings.map(({entries, furthest, last}) => {
    const before = latest.get(areaOf(furthest));
    const own =
      before &&
      daysBetween(before.last, entries[0].localDate) <= ROUTINE.withinDays
        ? Object.assign(before, {count: before.count + 1, last})
        : {count: 1, last};
    latest.set(areaOf(furthest), own);
    return own;
  });
  const isRoutine = (at: number) => series[at].count >= ROUTINE.outings;
  const routineAreas = new Set(
    outings.filter((_, at) => isRoutine(at)).map(each => areaOf(each.furthest)),
  );

  function trim(outing: Outing): Outing {
    const isJourney = outing.entries
      .map(areaOf)
      .map(area => !routineAreas.has(area) || area === areaOf(outing.furthest));
    const entries = outing.entries.slice(
      isJourney.indexOf(true),
      isJourney.lastIndexOf(true) + 1,
    );
    const last = lastDayAmong(entries);
    return {...outing, entries, last};
  }

  return outings
    .filter((_, at) => !isRoutine(at))
    .map(trim)
    .filter(
      ({entries, last, reachM}) =>
        last > entries[0].localDate || reachM > DAY_TRIP_M,
    );
}
