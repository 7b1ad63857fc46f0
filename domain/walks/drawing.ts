import {hasPlace} from '../entry';
import {metresBetween} from '../geo';
import {movedTo} from '../places/naming';
import type {Entry, Point} from '../records';
import {
  decodeRoute,
  encodeRoute,
  metresAlong,
  type RouteFields,
  type Segments,
} from './route';

const SAME_NEIGHBOURHOOD_M = 500;

/** Makes the entry this walk. A pin that was dropped elsewhere goes to its start. */
export function asWalk(entry: Entry, segments: Segments): Partial<Entry> {
  const [[start]] = segments;
  const pinIsNear =
    hasPlace(entry) && metresBetween(entry, start) <= SAME_NEIGHBOURHOOD_M;
  return {
    kind: 'walk',
    ...encodeRoute(segments),
    ...(!pinIsNear && movedTo(entry, start)),
  };
}

/** The length moves by the difference, so a simplified walk keeps its true one. */
function reviseEnd(
  old: RouteFields,
  revise: (line: Point[]) => Point[],
): RouteFields {
  const before = decodeRoute(old.route);
  const {route} = encodeRoute([
    ...before.slice(0, -1),
    revise(before.at(-1) ?? []),
  ]);
  const gained =
    Math.round(metresAlong(decodeRoute(route))) -
    Math.round(metresAlong(before));
  return {
    route,
    distanceM: route ? Math.max(0, (old.distanceM ?? 0) + gained) : null,
  };
}

export const withPoint = (walk: RouteFields, point: Point) =>
  reviseEnd(walk, line => [...line, point]);

export const withoutLastPoint = (walk: RouteFields) =>
  reviseEnd(walk, line => line.slice(0, -1));
