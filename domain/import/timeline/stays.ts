import type {Visit} from './segments';
import {
  dateOf,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  shiftDate,
  startOf,
  wallAtOffset,
  wallTime,
  type When,
} from '../../dates';
import {metresBetween} from '../../geo';
import type {Point} from '../../records/schemas';
import {findHomes} from '../../trips/homes';
import {whenOf} from '../../zones';
import type {ImportContext} from '../reader';

/** `localDate` is that of the evening on which it began. */
type Night = Point & {localDate: string; visit: Visit; arrival: When};

export type Stay = {visit: Visit; when: When; nights: number};

/** A night belongs to the visit that covers three in the morning. */
const THREE_AM_MS = 3 * HOUR_MS;
/** A phone that was left in a drawer can report one visit for years. */
const LONGEST_VISIT_MS = 366 * DAY_MS;
const SAME_STAY_M = 25_000;

async function listNights(visits: Visit[], {deviceZone, job}: ImportContext) {
  const nights = new Map<string, Night>();
  for (const visit of visits) {
    const arrival = whenOf(visit.start, undefined, visit, deviceZone);
    const from = wallTime(arrival) - THREE_AM_MS;
    const to = from + Math.min(visit.end - visit.start, LONGEST_VISIT_MS);
    for (let day = Math.ceil(from / DAY_MS); day * DAY_MS <= to; day++) {
      const localDate = dateOf((day - 1) * DAY_MS);
      const {lat, lng} = visit;
      nights.set(localDate, {lat, lng, localDate, visit, arrival});
    }
    await job.advance(0);
  }
  return [...nights.values()].sort((a, b) =>
    a.localDate < b.localDate ? -1 : 1,
  );
}

/** It begins on its first evening, even if the diarist arrived after midnight. */
function stayOf(nights: Night[]): Stay {
  const [{localDate, arrival}] = nights;
  const day = startOf(localDate);
  const wall = Math.min(
    Math.max(wallTime(arrival), day),
    day + DAY_MS - MINUTE_MS,
  );
  return {
    visit: nights[(nights.length - 1) >> 1].visit,
    when: wallAtOffset(wall, arrival.tzOffsetMin),
    nights: nights.length,
  };
}

/** Runs of nights in one area, away from home. Google's own "home" is only the latest. */
export async function findStays(visits: Visit[], context: ImportContext) {
  const nights = await listNights(visits, context);
  const homes = findHomes(nights, context.today);
  const runs: Night[][] = [];
  for (const night of nights.filter(homes.isAway)) {
    const run = runs.at(-1);
    if (
      run &&
      shiftDate(run[0].localDate, run.length) === night.localDate &&
      metresBetween(run[0], night) <= SAME_STAY_M
    )
      run.push(night);
    else runs.push([night]);
  }
  return runs.map(stayOf);
}
