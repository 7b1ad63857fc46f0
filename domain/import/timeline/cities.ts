import type {Visit} from './segments';
import {inSameCity} from '../../atlas/cities';
import {DAY_MS, HOUR_MS, wallAtOffset, wallTime, type When} from '../../dates';
import type {Place} from '../../places/place';
import type {Point} from '../../records/schemas';
import {whenOf} from '../../zones';
import type {ImportContext} from '../reader';

export type FirstVisit = {key: string; visit: Visit; place: Place; when: When};

/** A city's visits on the latest day that had any. */
type Tally = FirstVisit & {day: number; ms: number};

/** Less is only passing through. */
const LONG_ENOUGH_MS = 3 * HOUR_MS;

/** For each city, the first day on which the visits there come to three hours. */
export async function findFirstVisits(
  visits: Visit[],
  placeAt: (point: Point) => Place | null | undefined,
  {deviceZone, job}: ImportContext,
): Promise<FirstVisit[]> {
  const cities = new Map<string, Tally[]>();
  for (const visit of visits) {
    await job.advance(0);
    const place = placeAt(visit);
    if (!place?.city) continue;
    const name = `${place.countryCode}/${place.city}`;
    const namesakes = cities.get(name) ?? [];
    cities.set(name, namesakes);
    const known = namesakes.findIndex(tally => inSameCity(tally.visit, visit));
    const at = known < 0 ? namesakes.length : known;
    const isDone = () => namesakes[at]?.ms >= LONG_ENOUGH_MS;
    if (isDone()) continue;

    const arrival = whenOf(visit.start, undefined, visit, deviceZone);
    const end = wallTime(arrival) + visit.end - visit.start;
    for (let wall = wallTime(arrival); wall < end && !isDone();) {
      const day = Math.floor(wall / DAY_MS);
      if (namesakes[at]?.day !== day) {
        const when = wallAtOffset(wall, arrival.tzOffsetMin);
        namesakes[at] = {key: `${name}/${at}`, visit, place, when, day, ms: 0};
      }
      const until = Math.min(end, (day + 1) * DAY_MS);
      namesakes[at].ms += until - wall;
      wall = until;
    }
  }
  return [...cities.values()].flat().filter(({ms}) => ms >= LONG_ENOUGH_MS);
}
