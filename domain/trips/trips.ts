import {yearTextOf} from '../calendar';
import {daysBetween} from '../dates';
import {hasPlace, type PlacedEntry} from '../entry';
import type {Entry} from '../records/schemas';
import {positionOf, type Timeline} from '../timeline';
import {findHomes, type Homes} from './homes';
import {createOutingLog, keepJourneys, type Outing} from './outings';

/** A run of days away from the home of that time. Both dates are included. */
export type Trip = {
  first: string;
  last: string;
  entries: Timeline;
  homeCountry: string | null;
};

const ENTRIES_PER_STEP = 200;

/** Adds the entries with no pin that were written on the way. */
function toTrip(
  timeline: Timeline,
  {entries: pinned, last}: Outing,
  homes: Homes<PlacedEntry>,
): Trip {
  const first = pinned[0].localDate;
  const home = homes.homeOn(first);

  // Beyond the pinned days, only a clock that is not home's shows that one was away.
  function reach(edge: Entry, step: 1 | -1) {
    const isAbroad =
      Math.abs(edge.tzOffsetMin - (home?.tzOffsetMin ?? Infinity)) > 60;
    let at = positionOf(timeline, edge);
    for (
      let next;
      (next = timeline[at + step]) && !hasPlace(next);
      at += step
    ) {
      const {localDate, tzOffsetMin} = next;
      const adjoins =
        isAbroad &&
        tzOffsetMin === edge.tzOffsetMin &&
        Math.abs(daysBetween(timeline[at].localDate, localDate)) <= 1;
      if (!adjoins && (localDate < first || localDate > last)) break;
    }
    return at;
  }

  const entries = timeline
    .slice(reach(pinned[pinned.length - 1], -1), reach(pinned[0], 1) + 1)
    .filter(entry => !hasPlace(entry) || homes.isAway(entry));
  return {
    first: entries[entries.length - 1].localDate,
    last: entries[0].localDate > last ? entries[0].localDate : last,
    entries,
    homeCountry: home?.countryCode ?? null,
  };
}

/** Returns the trips, newest first. It yields often, so that it can run between frames. */
function* searchForTrips(timeline: Timeline, today: string) {
  const pinned: PlacedEntry[] = [];
  // The last pin of each day, which is the nearest to where one slept.
  const evenings: PlacedEntry[] = [];
  for (let at = timeline.length - 1; at >= 0; at--) {
    const entry = timeline[at];
    if (at % ENTRIES_PER_STEP === 0) yield;
    if (!hasPlace(entry)) continue;
    pinned.push(entry);
    if (evenings.at(-1)?.localDate === entry.localDate) evenings.pop();
    evenings.push(entry);
  }

  const homes = findHomes(evenings, today);
  const log = createOutingLog(homes);
  for (let at = 0; at < pinned.length; at++) {
    if (at % ENTRIES_PER_STEP === 0) yield;
    log.add(pinned[at]);
  }

  const trips: Trip[] = [];
  for (const outing of keepJourneys(log.outings).reverse()) {
    yield;
    trips.push(toTrip(timeline, outing, homes));
  }
  return trips;
}

/** A search that can be taken a step at a time, and finished whenever it is needed. */
export function beginTripSearch(timeline: Timeline, today: string) {
  const search = searchForTrips(timeline, today);
  let trips: Trip[] | undefined;
  function advance() {
    const {done, value} = search.next();
    // A search that a damaged row broke off has ended too, with nothing.
    if (done) trips ??= value ?? [];
    return trips;
  }
  return {
    timeline,
    *steps() {
      while (!advance()) yield;
    },
    finish() {
      for (;;) {
        const found = advance();
        if (found) return found;
      }
    },
  };
}

/** A trip is listed under the year in which it began. */
export const yearOfTrip = ({first}: Trip) => yearTextOf(first);

export const tripsIn = (trips: readonly Trip[], year: string) =>
  trips.filter(trip => yearOfTrip(trip) === year);

/** How many of the year's days lie in one of the trips, which are newest first. */
export function daysAwayIn(trips: readonly Trip[], year: string) {
  let days = 0;
  let counted = `${Number(year) + 1}-01-01`;
  for (const {first, last} of trips) {
    if (first >= counted || last < year) continue;
    const from = first < year ? `${year}-01-01` : first;
    days += Math.min(daysBetween(from, last) + 1, daysBetween(from, counted));
    counted = from;
  }
  return days;
}
