import {hasPlace} from './entry';
import {METRES_PER_DEGREE, metresBetween} from './geo';
import type {Entry, Point} from './records/schemas';
import type {Timeline} from './timeline';

/** About a city block: the same café, allowing for a loose pin or a poor fix. */
export const SAME_SPOT_M = 150;

/** Two comparisons dismiss nearly every entry, which costs less than an index. */
export function entriesNear(timeline: Timeline, point: Point, metres: number) {
  const south = point.lat - metres / METRES_PER_DEGREE;
  const north = point.lat + metres / METRES_PER_DEGREE;
  const near: Entry[] = [];
  for (let index = 0; index < timeline.length; index++) {
    const entry = timeline[index];
    const lat = entry.lat ?? Infinity;
    if (lat < south || lat > north) continue;
    if (hasPlace(entry) && metresBetween(entry, point) <= metres)
      near.push(entry);
  }
  return near;
}

export type Visit = Pick<Entry, 'id' | 'lat' | 'lng' | 'localDate'>;

/** What was written at the same spot on other days. */
export const otherVisits = (
  timeline: Timeline,
  {id, lat, lng, localDate}: Visit,
) =>
  lat === null || lng === null
    ? []
    : entriesNear(timeline, {lat, lng}, SAME_SPOT_M).filter(
        other => other.localDate !== localDate && other.id !== id,
      );
