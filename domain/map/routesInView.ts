import {metresBetween, wrapLongitude} from '../geo';
import {
  boundsInView,
  boundsOf,
  metresPerPixel,
  type Bounds,
  type MapWindow,
} from './camera';
import {collectionOf, lineFeature} from './features';
import type {Entry, Point} from '../records/schemas';
import {decodeRoute, startsOf} from '../walks/route';
import {thinLine} from '../walks/thinning';

/** A shorter line would lie hidden under its own pin. */
const SHORTEST_PIXELS = 24;
/** Finer than this is the wobble of the fixes. */
const FINEST_M = 1;
/** Characters of GeoJSON. Past it, the oldest walks in view are left out. */
export const ROUTES_BUDGET = 2_000_000;

type Drawn = {bounds: Bounds; zoom: number; feature: string};

const overlap = (a: Bounds, b: Bounds) =>
  a.south <= b.north &&
  b.south <= a.north &&
  2 * Math.abs(wrapLongitude((a.west + a.east - b.west - b.east) / 2)) <=
    a.east - a.west + b.east - b.west;

/** One pass keeps a point in every short stretch, however straight the line. */
function thin(line: Point[], toleranceM: number): Point[] {
  const thinned = thinLine(line, toleranceM);
  return thinned.length * 10 < line.length
    ? thin(thinned, toleranceM)
    : thinned;
}

/**
 * Collects the routes that a map shows, and half a map around it, at the detail
 * that its zoom can show. `earlier` is what the last one drew.
 */
export function createRouteCollector(
  {region, size}: MapWindow,
  earlier?: ReadonlyMap<Entry, Drawn>,
) {
  const zoom = Math.ceil(region.zoom);
  const around = {width: 2 * size.width, height: 2 * size.height};
  const view = boundsInView(region, around);
  const pixelM = metresPerPixel(region);
  const radiusM = pixelM * Math.hypot(size.width, size.height);
  const toleranceM = Math.max(FINEST_M, metresPerPixel({...region, zoom}));
  const drawn = new Map<Entry, Drawn>();
  const features: string[] = [];
  let spent = 0;

  // Without decoding it: no part lies further from a start than the whole is long.
  function mayShow(entry: Entry, route: string) {
    const lengthM = entry.distanceM ?? Infinity;
    if (lengthM < SHORTEST_PIXELS * pixelM) return false;
    return startsOf(route).some(
      start => metresBetween(start, region) < radiusM + lengthM,
    );
  }

  function draw(entry: Entry): Drawn {
    const {id, mood, route} = entry;
    const segments = decodeRoute(route, toleranceM).map(line =>
      thin(line, toleranceM),
    );
    const bounds = boundsOf(segments.flat());
    return {bounds, zoom, feature: lineFeature({id, mood, segments})};
  }

  return {
    drawn,
    add(entry: Entry) {
      if (!entry.route || spent > ROUTES_BUDGET) return;
      if (!mayShow(entry, entry.route)) return;
      const before = earlier?.get(entry);
      const line =
        before && (before.zoom === zoom || !overlap(before.bounds, view))
          ? before
          : draw(entry);
      drawn.set(entry, line);
      if (!overlap(line.bounds, view)) return;
      features.push(line.feature);
      spent += line.feature.length;
    },
    geojson: () => collectionOf(features),
  };
}
