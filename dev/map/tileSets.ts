/** The deepest zoom of each tile set. MapLibre enlarges those tiles further. */
export const TILE_SETS = {land: 5, names: 10};

export type TileSet = keyof typeof TILE_SETS;
export type TileId = [z: number, x: number, y: number];

const PACK_ZOOM = TILE_SETS.land;

/** Deep tiles are zipped with their ancestor, or there would be 100,000 files. */
export function packOf([z, x, y]: TileId) {
  const depth = Math.max(0, z - PACK_ZOOM);
  return `${z - depth}-${x >> depth}-${y >> depth}.pack`;
}

export const tileName = (set: TileSet, tile: TileId) =>
  [set, ...tile].join('/');
