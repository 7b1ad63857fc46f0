import type {Point} from '@/domain/records/schemas';

/** The globe in cells of a tenth of a degree, a bit each, column by column. */
export const CELLS_PER_DEGREE = 10;
export const COLUMNS = 360 * CELLS_PER_DEGREE;
export const ROWS = 180 * CELLS_PER_DEGREE;

export const columnOf = (lng: number) =>
  Math.floor((lng + 180) * CELLS_PER_DEGREE);
export const rowOf = (lat: number) => Math.floor((90 - lat) * CELLS_PER_DEGREE);

/** Columns go round the globe, and rows stop at the poles. */
const bitOf = (column: number, row: number) =>
  ((column + COLUMNS) % COLUMNS) * ROWS + Math.max(0, Math.min(ROWS - 1, row));

export function markLand(grid: Uint8Array, column: number, row: number) {
  const bit = bitOf(column, row);
  grid[bit >> 3] |= 1 << (bit & 7);
}

const AROUND = [0, -1, 1];

/** On land, or within 10 to 20 km of it: about a country's own waters. */
export const isNearLand = (grid: Uint8Array, {lat, lng}: Point) =>
  AROUND.some(east =>
    AROUND.some(south => {
      const bit = bitOf(columnOf(lng) + east, rowOf(lat) + south);
      return grid[bit >> 3] & (1 << (bit & 7));
    }),
  );
