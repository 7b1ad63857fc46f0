import {wrapLongitude} from '../geo';
import {createProjection, type MapWindow} from './camera';
import type {Point} from '../records/schemas';

/** Two points in touching squares of this side are within a cluster's radius. */
const SQUARE = 17;
const COLUMNS = 4096;
const AROUND = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map(column => row * COLUMNS + column),
);

/** Finds the points in view that may stand outside any cluster. */
export function createUnclusteredFinder<P extends Point>({
  region,
  size,
}: MapWindow) {
  // Clusters are made at whole zooms.
  const zoom = Math.floor(region.zoom);
  const width = size.width * 2 ** (zoom - region.zoom);
  const height = size.height * 2 ** (zoom - region.zoom);
  const project = createProjection({...region, zoom}, {width, height});
  const squares = new Map<number, P | null>();

  return {
    add(point: P) {
      const lng = region.lng + wrapLongitude(point.lng - region.lng);
      const [x, y] = project({lat: point.lat, lng});
      if (x < 0 || x > width || y < 0 || y > height) return;
      const square = Math.floor(y / SQUARE) * COLUMNS + Math.floor(x / SQUARE);
      squares.set(square, squares.has(square) ? null : point);
    },
    list: () =>
      [...squares].flatMap(([square, point]) =>
        point && AROUND.every(step => !step || !squares.has(square + step))
          ? [point]
          : [],
      ),
  };
}
