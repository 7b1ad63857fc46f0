import type {FeatureCollection, MultiPolygon} from 'geojson';
import {feature} from 'topojson-client';

import {load} from './sources';
import {
  CELLS_PER_DEGREE,
  columnOf,
  COLUMNS,
  markLand,
  rowOf,
  ROWS,
} from '../src/places/landGrid';

function coastlines() {
  const world = load<Parameters<typeof feature>[0]>(
    'world-atlas/land-10m.json',
  );
  const land = feature(
    world,
    world.objects.land,
  ) as FeatureCollection<MultiPolygon>;
  return land.features.flatMap(({geometry}) => geometry.coordinates.flat());
}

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
