import {metresBetween} from '../geo';
import type {Point} from '../records/schemas';

/** A town with its surroundings. */
const AREA_RADIUS_M = 25_000;
const CELLS_PER_DEGREE = 20;
/** No area reaches further than into the next band of latitude. */
const BANDS_PER_DEGREE = 4;

/** Gives points that lie close together one object: the first of them that it saw. */
export function createAreaFinder<P extends Point>() {
  const byCell = new Map<number, P>();
  const byBand = new Map<number, P[]>();

  function findOrAdd(point: P) {
    const band = Math.floor(point.lat * BANDS_PER_DEGREE);
    for (const near of [band, band - 1, band + 1])
      for (const area of byBand.get(near) ?? [])
        if (metresBetween(area, point) < AREA_RADIUS_M) return area;
    byBand.set(band, [...(byBand.get(band) ?? []), point]);
    return point;
  }

  return function areaOf(point: P) {
    const cell =
      Math.round(point.lat * CELLS_PER_DEGREE) * 361 * CELLS_PER_DEGREE +
      Math.round(point.lng * CELLS_PER_DEGREE);
    if (!byCell.has(cell)) byCell.set(cell, findOrAdd(point));
    return byCell.get(cell)!;
  };
}
