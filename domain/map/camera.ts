import * as v from 'valibot';

import {clamp} from '../clamp';
import {inZone} from '../dates';
import {RADIANS, wrapLongitude} from '../geo';
import {PointSchema, type Point} from '../records/schemas';

export const ZOOM = {
  world: 0,
  town: 10,
  district: 13,
  street: 15,
  closest: 18.5,
} as const;

export const RegionSchema = v.object({
  ...PointSchema.entries,
  zoom: v.number(),
});

export type Region = v.InferOutput<typeof RegionSchema>;

/** Where to look: at a region, or at whatever holds all these points. */
export type Framing = Region | {fit: readonly Point[]; clear?: Margins};

export type Size = {width: number; height: number};

/** What a map shows. */
export type MapWindow = {region: Region; size: Size};

/** Pixels at the sides of a map that controls cover. */
type Margins = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

/** East passes 180 where they reach over the antimeridian. */
export type Bounds = Record<'south' | 'north' | 'west' | 'east', number>;

export type Projection = (point: Point) => [x: number, y: number];

export const WORLD: Region = {lat: 25, lng: 10, zoom: ZOOM.world};

const MINUTES_PER_DEGREE = 4;
/** One fixed day, so that summer time does not turn the world. */
const A_JANUARY = Date.UTC(2025, 0);

/** A phone shows half the world at a time. This is the half that keeps the zone's time. */
export const worldAround = (zone: string): Region => ({
  ...WORLD,
  lng: wrapLongitude(
    WORLD.lng + inZone(A_JANUARY, zone).tzOffsetMin / MINUTES_PER_DEGREE,
  ),
});

/** The side of the world at zoom 0. */
export const WORLD_PIXELS = 512;
const EQUATOR_M = 40_075_017;
const LAST_LATITUDE = 85.051129;
/** The share of a map that stays free on each side of fitted points, for their pins. */
const MARGIN = 0.17;
const PHONE: Size = {width: 360, height: 480};
/** A flight that ends a hair short of a whole zoom would split nothing. */
const SPLIT_MARGIN = 0.25;

export const atZoom = ({lat, lng}: Point, zoom: number): Region => ({
  lat,
  lng,
  zoom: clamp(zoom, ZOOM.world, ZOOM.closest),
});

/** From a GeoJSON position, which may lie in another copy of the world. */
export const pointAt = ([lng, lat]: number[]): Point => ({
  lat,
  lng: wrapLongitude(lng),
});

/** From 0 at the top of a Web Mercator world to 1 at the bottom. */
export function mercatorY(lat: number) {
  const angle = clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS;
  return 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI);
}

export const latitudeAt = (y: number) =>
  Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

const zoomToShow = (shareOfWorld: number, pixels: number) =>
  Math.min(ZOOM.street, Math.log2(pixels / (shareOfWorld * WORLD_PIXELS)));

/** The zoom at which a phone shows this far to either side of a point. */
export const zoomAround = ({lat}: Point, radiusM: number) =>
  zoomToShow(
    (2 * radiusM) / (EQUATOR_M * Math.cos(lat * RADIANS)),
    PHONE.width,
  );

export const metresPerPixel = ({lat, zoom}: Region) =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / (WORLD_PIXELS * 2 ** zoom);

/** The narrowest that hold the points: all but the widest gap between their longitudes. */
export function boundsOf(points: readonly Point[]): Bounds {
  let [south, north] = [90, -90];
  const byDegree = new Map<number, [least: number, most: number]>();
  for (const {lat, lng} of points) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    const span = byDegree.get(Math.floor(lng));
    if (!span) byDegree.set(Math.floor(lng), [lng, lng]);
    else if (lng < span[0]) span[0] = lng;
    else if (lng > span[1]) span[1] = lng;
  }
  const spans = [...byDegree.values()].sort((a, b) => a[0] - b[0]);
  let [west, east] = [spans.at(0)?.[0] ?? 0, spans.at(-1)?.[1] ?? 0];
  for (let at = 1; at < spans.length; at++) {
    const [from, to] = [spans[at][0], spans[at - 1][1] + 360];
    if (to - from < east - west) [west, east] = [from, to];
  }
  return {south, north, west, east};
}

export function regionToFit(
  points: readonly Point[],
  {width, height}: Size,
  clear: Margins = {},
): Region {
  if (!points.length) return WORLD;
  const [left, right] = [clear.left, clear.right].map((covered = 0) =>
    Math.max(covered, width * MARGIN),
  );
  const [top, bottom] = [clear.top, clear.bottom].map((covered = 0) =>
    Math.max(covered, height * MARGIN),
  );
  const {south, north, west, east} = boundsOf(points);
  const [upper, lower] = [mercatorY(north), mercatorY(south)];
  const centred = atZoom(
    pointAt([(west + east) / 2, latitudeAt((upper + lower) / 2)]),
    Math.min(
      zoomToShow((east - west) / 360, Math.max(1, width - left - right)),
      zoomToShow(lower - upper, Math.max(1, height - top - bottom)),
    ),
  );
  return pannedBy(centred, (right - left) / 2, (bottom - top) / 2);
}

export function boundsInView({lat, lng, zoom}: Region, size: Size): Bounds {
  const world = WORLD_PIXELS * 2 ** zoom;
  const [across, down] = [size.width / world / 2, size.height / world / 2];
  return {
    west: lng - 360 * across,
    east: lng + 360 * across,
    north: latitudeAt(mercatorY(lat) - down),
    south: latitudeAt(mercatorY(lat) + down),
  };
}

/** Where a map of this size shows a point. Longitudes are not wrapped. */
export function createProjection(region: Region, size: Size): Projection {
  const world = WORLD_PIXELS * 2 ** region.zoom;
  const middle = mercatorY(region.lat);
  return ({lat, lng}) => [
    size.width / 2 + ((lng - region.lng) / 360) * world,
    size.height / 2 + (mercatorY(lat) - middle) * world,
  ];
}

/** Where a tap on a cluster leads. Null if no zoom would split it. */
export function regionToSplit(corners: Point[], splitZoom: number) {
  if (splitZoom > ZOOM.closest) return null;
  const whole = regionToFit(corners, PHONE);
  return atZoom(whole, Math.max(whole.zoom, splitZoom + SPLIT_MARGIN));
}

/** The region after the map has moved by so many pixels east and south. */
export function pannedBy({lat, lng, zoom}: Region, x: number, y: number) {
  const world = WORLD_PIXELS * 2 ** zoom;
  return atZoom(
    pointAt([lng + (x / world) * 360, latitudeAt(mercatorY(lat) + y / world)]),
    zoom,
  );
}
