import type {Point} from './records/schemas';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
/** Of latitude, anywhere. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Maps report longitudes beyond ±180 once the world has been scrolled round. */
export const wrapLongitude = (lng: number) =>
  Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;

export function metresBetween(a: Point, b: Point) {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const formatPoint = ({lat, lng}: Point) =>
  `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

/** Undefined for "no place", which cameras and other apps write as 0, 0 or a huge number. */
export const pointOf = (lat = NaN, lng = NaN) =>
  (lat || lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {lat, lng}
    : undefined;
