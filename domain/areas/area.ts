import * as v from 'valibot';

import {clamp} from '../clamp';
import {RADIANS} from '../geo';
import {mercatorY} from '../map/camera';
import {cellKey, cornerOf, type Box, type Corner} from '../places/cell';
import {PointSchema} from '../records/schemas';

/** The longest side of an area. */
export const WIDEST_AREA_KM = 120;

/** Mapbox stores 750 tile packs. Both themes should share theirs, but nothing promises it. */
const MAX_TILE_PACKS = 750 / 2;
/** A pack holds one tile at one of these zooms, and the deeper ones inside it. */
const TILE_PACK_ZOOMS = [0, 6, 11];

const KM_PER_DEGREE = 111.2;
/** Where the map ends. */
const LAST_LATITUDE = 85;

/** A square of the map around a point. */
const SquareSchema = v.object({...PointSchema.entries, sideKm: v.number()});

export const AreaSchema = v.object({
  ...SquareSchema.entries,
  id: v.string(),
  name: v.string(),
  /** The size of its tiles. Null until all of it is on the device. */
  bytes: v.nullable(v.number()),
});

export type Square = v.InferOutput<typeof SquareSchema>;
export type Area = v.InferOutput<typeof AreaSchema>;

/** Two, if it lies across 180°. */
export function boxesOf({lat, lng, sideKm}: Square) {
  const onMap = (degrees: number) =>
    clamp(degrees, -LAST_LATITUDE, LAST_LATITUDE);
  const up = sideKm / 2 / KM_PER_DEGREE;
  const across = up / Math.cos(onMap(lat) * RADIANS);
  return [0, -360, 360]
    .map((turn): Box => [
      Math.max(-180, lng + turn - across),
      onMap(lat - up),
      Math.min(180, lng + turn + across),
      onMap(lat + up),
    ])
    .filter(([west, , east]) => west < east);
}

const wholeNumbers = (from: number, to: number) =>
  Array.from(
    {length: Math.floor(to) - Math.floor(from) + 1},
    (_, step) => Math.floor(from) + step,
  );

/** The cells that name every point in it. */
export function cornersOf(square: Square): Corner[] {
  const corners = boxesOf(square).flatMap(([west, south, east, north]) =>
    wholeNumbers(south, north).flatMap(lat =>
      wholeNumbers(west, east).map(lng => cornerOf({lat, lng})),
    ),
  );
  return [...new Map(corners.map(at => [cellKey(at), at])).values()];
}

const listTilePacks = ([west, south, east, north]: Box) =>
  TILE_PACK_ZOOMS.flatMap(zoom => {
    const column = (lng: number) => ((lng + 180) / 360) * 2 ** zoom;
    const row = (lat: number) => mercatorY(lat) * 2 ** zoom;
    return wholeNumbers(column(west), column(east)).flatMap(x =>
      wholeNumbers(row(north), row(south)).map(y => [zoom, x, y].join()),
    );
  });

/** Why a square cannot join these areas, if it cannot. */
export function findObstacle(square: Square, areas: Square[]) {
  if (square.sideKm > WIDEST_AREA_KM) return 'tooWide';
  const packs = [square, ...areas].flatMap(boxesOf).flatMap(listTilePacks);
  return new Set(packs).size > MAX_TILE_PACKS ? 'noRoom' : null;
}
