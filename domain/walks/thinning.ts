import simplify from 'simplify-js';

import {METRES_PER_DEGREE, RADIANS, wrapLongitude} from '../geo';
import type {Point} from '../records/schemas';

// Douglas-Peucker is quadratic on a zigzag, and recurses once a point. Run on
// short stretches, it is linear and shallow whatever the shape.
const STRETCH = 20;

/** Leaves out the points that lie within `toleranceM` of the remaining line. */
export function thinLine(line: readonly Point[], toleranceM: number) {
  const kept = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += STRETCH) {
    const origin = line[start];
    const narrowing = Math.cos(origin.lat * RADIANS);
    const flat = line.slice(start, start + STRETCH + 1).map(point => ({
      x: wrapLongitude(point.lng - origin.lng) * narrowing,
      y: point.lat,
      point,
    }));
    const thinned = simplify(flat, toleranceM / METRES_PER_DEGREE);
    for (const {point} of thinned.slice(1) as typeof flat) kept.push(point);
  }
  return kept;
}
