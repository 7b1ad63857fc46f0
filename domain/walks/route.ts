import {decode, encode} from '@googlemaps/polyline-codec';

import {METRES_PER_DEGREE, metresBetween} from '../geo';
import {LIMITS} from '../limits';
import {thinLine} from './thinning';
import {sumBy} from '../lists';
import type {Entry, Point} from '../records/schemas';

/** The unbroken stretches of a walk. Nothing is drawn or counted between two. */
export type Segments = readonly (readonly Point[])[];

export type RouteFields = Pick<Entry, 'route' | 'distanceM'>;

export const NO_ROUTE: RouteFields = {route: null, distanceM: null};

// An encoded polyline never holds a space.
const SEPARATOR = ' ';
const SHORTEST_POINT = 2;
const LONGEST_POINT = 12;
/** So many fit even if each is only its two ends, half the world apart. */
const SEGMENTS_THAT_FIT = Math.floor(
  LIMITS.route / (2 * LONGEST_POINT + SEPARATOR.length),
);

const keepDrawable = (segments: Segments) =>
  segments
    .map(line =>
      line.filter(({lat, lng}) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180),
    )
    .filter(line => line.length > 1);

export function metresAlong(segments: Segments) {
  let metres = 0;
  for (const line of segments)
    for (let index = 1; index < line.length; index++)
      metres += metresBetween(line[index - 1], line[index]);
  return metres;
}

function encodeIfFits(segments: Segments) {
  const points = sumBy(segments, line => line.length);
  if (points * SHORTEST_POINT > LIMITS.route) return null;
  const route = segments.map(line => encode(line as Point[])).join(SEPARATOR);
  return route.length <= LIMITS.route ? route : null;
}

/** In the order in which they were walked. */
const longest = (segments: Segments, count: number) =>
  segments
    .map((line, index) => ({line, index, metres: metresAlong([line])}))
    .sort((a, b) => b.metres - a.metres)
    .slice(0, count)
    .sort((a, b) => a.index - b.index)
    .map(({line}) => line);

/**
 * The line is simplified only as far as it must be to fit an entry, and the
 * length is that of every point. Without two points in a row there is no route.
 */
export function encodeRoute(segments: Segments): RouteFields {
  let lines: Segments = keepDrawable(segments);
  if (!lines.length) return NO_ROUTE;
  const distanceM = Math.round(metresAlong(lines));

  let route = encodeIfFits(lines);
  if (route === null) lines = longest(lines, SEGMENTS_THAT_FIT);
  for (let toleranceM = 1; route === null; toleranceM *= 2) {
    lines = lines.map(line => thinLine(line, toleranceM));
    route = encodeIfFits(lines);
  }
  return {route, distanceM};
}

function decodeLine(line: string, spacingM: number) {
  const pairs = decode(line);
  const spacing = spacingM / METRES_PER_DEGREE;
  const points: Point[] = [];
  let last = {lat: Infinity, lng: Infinity};
  for (let at = 0; at < pairs.length; at++) {
    const {0: lat, 1: lng} = pairs[at];
    const apart = Math.abs(lat - last.lat) + Math.abs(lng - last.lng);
    if (apart >= spacing || at === pairs.length - 1)
      points.push((last = {lat, lng}));
  }
  return points;
}

/** To about a metre. Points within `spacingM` of the one before may be left out. */
export const decodeRoute = (route: string | null, spacingM = 0): Point[][] =>
  keepDrawable(
    (route?.split(SEPARATOR) ?? []).map(line => decodeLine(line, spacingM)),
  );

/** Where each stretch begins, without decoding the rest. */
export const startsOf = (route: string) =>
  route.split(SEPARATOR).flatMap(line =>
    decode(line.slice(0, LONGEST_POINT))
      .slice(0, 1)
      .map(([lat, lng]): Point => ({lat, lng})),
  );

/**
 * GeoJSON coordinates, [lng, lat], of a MultiLineString. Longitudes run on past
 * ±180, so that each step goes the short way, the first of them from `nearLng`.
 */
export function linesOf(segments: Segments, nearLng = 0) {
  let previous = nearLng;
  return segments.map(line =>
    line.map(({lat, lng}): [number, number] => {
      previous = lng + 360 * Math.round((previous - lng) / 360);
      return [previous, lat];
    }),
  );
}
