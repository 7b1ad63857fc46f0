import {encodeRides, keepRides, type RideFields, type Span} from './rides';
import {
  decodeRoute,
  encodeRoute,
  metresAlong,
  type RouteFields,
  type Segments,
} from './route';
import {movePin} from '../places/naming';
import type {Entry, Point} from '../records/schemas';

/** Makes the entry this walk, with its pin at the start. */
export const asWalk = (
  entry: Entry,
  segments: Segments,
  rides: readonly Span[] = [],
): Partial<Entry> => ({
  kind: 'walk',
  lastDate: null,
  ...encodeRoute(segments),
  ...encodeRides(rides),
  ...movePin(entry, segments[0][0]),
});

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

export function withoutLastPoint(walk: RouteFields & RideFields) {
  const shorter = reviseEnd(walk, line => line.slice(0, -1));
  return {...shorter, ...keepRides(walk, [0, shorter.distanceM ?? 0])};
}
