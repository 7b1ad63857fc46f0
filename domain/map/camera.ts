import * as v from 'valibot';

import {wrapLongitude} from '../geo';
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
export type Framing = Region | {fit: readonly Point[]};

export type Size = {width: number; height: number};

export const WORLD: Region = {lat: 25, lng: 10, zoom: ZOOM.world};

const WORLD_PIXELS = 512;
const EQUATOR_M = 40_075_017;
const LAST_LATITUDE = 85.051129;
const RADIANS = Math.PI / 180;
/** The share of a map that fitted points may fill, leaving room for their pins. */
const FILL = 0.66;
const PHONE: Size = {width: 360, height: 480};
/** A flight that ends a hair short of a whole zoom would split nothing. */
const SPLIT_MARGIN = 0.25;

const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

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

const latitudeAt = (y: number) =>
  Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;

const zoomToShow = (shareOfWorld: number, pixels: number) =>
  Math.min(ZOOM.street, Math.log2(pixels / (shareOfWorld * WORLD_PIXELS)));

/** The zoom at which a phone shows this far to either side of a point. */
export const zoomAround = ({lat}: Point, radiusM: number) =>
  zoomToShow(
    (2 * radiusM) / (EQUATOR_M * Math.cos(lat * RADIANS)),
    PHONE.width,
  );

/** East passes 180 if that way round is the shorter. */
export function boundsOf(points: readonly Point[]) {
  let [south, north, west, east] = [90, -90, 180, -180];
  let [pacificWest, pacificEast] = [360, 0];
  for (const {lat, lng} of points) {
    const pacific = lng < 0 ? lng + 360 : lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (pacific < pacificWest) pacificWest = pacific;
    if (pacific > pacificEast) pacificEast = pacific;
  }
  return east - west > 180 && pacificEast - pacificWest < east - west
    ? {south, north, west: pacificWest, east: pacificEast}
    : {south, north, west, east};
}

export function regionToFit(points: readonly Point[], size: Size): Region {
  if (!points.length) return WORLD;
  const {south, north, west, east} = boundsOf(points);
  const [top, bottom] = [mercatorY(north), mercatorY(south)];
  return atZoom(
    pointAt([(west + east) / 2, latitudeAt((top + bottom) / 2)]),
    Math.min(
      zoomToShow((east - west) / 360, size.width * FILL),
      zoomToShow(bottom - top, size.height * FILL),
    ),
  );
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
