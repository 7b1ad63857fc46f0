import type {MultiPolygon} from 'geojson';

import {readShapes} from './sources';
import {
  CELLS_PER_DEGREE,
  columnOf,
  COLUMNS,
  markLand,
  rowOf,
  ROWS,
} from '../src/places/landGrid';

const coastlines = () =>
  readShapes<MultiPolygon>('world-atlas/land-10m.json', 'land').flatMap(
    ({geometry}) => geometry.coordinates.flat(),
  );

/**
 * Walks down each meridian from the North Pole, which is sea; every coast that
 * it crosses turns sea to land or back. That needs no special case for shapes
 * that span 180° or hold the South Pole.
 */
export function drawLand() {
  const grid = new Uint8Array((COLUMNS * ROWS) / 8);
  const crossings = Array.from({length: COLUMNS}, () => [] as number[]);
  const halfCell = 0.5 / CELLS_PER_DEGREE;

  for (const ring of coastlines())
    ring.slice(1).forEach(([lng, lat], index) => {
      // An islet may lie between two meridians.
      markLand(grid, columnOf(lng), rowOf(lat));
      const [west, east] = [ring[index][0], lng]
        .map(end => columnOf(end + halfCell))
        .sort((a, b) => a - b);
      const [from, to] =
        east - west > COLUMNS / 2 ? [east, west + COLUMNS] : [west, east];
      for (let column = from; column < to; column++)
        crossings[column % COLUMNS].push(rowOf(lat));
    });

  crossings.forEach((rows, column) => {
    rows.sort((a, b) => a - b);
    for (let index = 0; index < rows.length; index += 2)
      for (let row = rows[index]; row <= (rows[index + 1] ?? ROWS); row++)
        markLand(grid, column, row);
  });
  return grid;
}
