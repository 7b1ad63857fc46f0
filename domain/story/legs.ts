import {wrapLongitude} from '../geo';
import {latitudeAt, mercatorY} from '../map/camera';
import type {Point} from '../records/schemas';

const STEPS = 16;
/** As a share of its length. The way back bows to the other side. */
const BOW = 0.12;

/** A gentle curve from one stop to the next, the short way round. */
function legBetween(from: Point, to: Point) {
  const x = wrapLongitude(to.lng - from.lng) / 360;
  const y = mercatorY(to.lat) - mercatorY(from.lat);
  return Array.from({length: STEPS + 1}, (_, step): Point => {
    const along = step / STEPS;
    const aside = 4 * BOW * along * (1 - along);
    return {
      lng: wrapLongitude(from.lng + 360 * (x * along - y * aside)),
      lat: latitudeAt(mercatorY(from.lat) + y * along + x * aside),
    };
  });
}

export const legsOf = (stops: readonly Point[]) =>
  stops.slice(1).map((stop, at) => legBetween(stops[at], stop));
