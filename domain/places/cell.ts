import * as v from 'valibot';

import type {Point} from '../records/schemas';

/** A cell holds every site this close to it, and no farther one names a point. */
export const NEAR_KM = 50;
/** And the large cities this close, for a press on a map seen from far out. */
export const LARGE_CITY_KM = 300;

const OutlineSchema = v.object({
  countryCode: v.string(),
  /** Empty for the outline of a country. */
  region: v.string(),
  /** Of [lng, lat]. A ring inside another is a hole. */
  rings: v.array(v.array(v.tuple([v.number(), v.number()]))),
});

/** All that it takes to name any point in one degree by one, and to search it. */
export const CellSchema = v.object({
  /** A line of `encodeSite` for each. */
  sites: v.string(),
  /** Sorted lines of a spelling, its weight and its site's line, with tabs between. */
  names: v.string(),
  /** Cut to the cell. */
  outlines: v.array(OutlineSchema),
  /** For each square of `coastSquares`: 1 on or near land, and 0 at sea. */
  coast: v.string(),
});

export type Outline = v.InferOutput<typeof OutlineSchema>;
export type Cell = v.InferOutput<typeof CellSchema>;

/** A cell's south-west corner, in whole degrees. It is all that the server is told. */
export type Corner = Point;

export type Box = [west: number, south: number, east: number, north: number];

export const cornerOf = ({lat, lng}: Point): Corner => ({
  lat: Math.min(89, Math.floor(lat)),
  lng: Math.min(179, Math.floor(lng)),
});

export const cellKey = ({lat, lng}: Corner) => `${lat},${lng}`;

export const splitLines = (text: string) => (text ? text.split('\n') : []);

const SQUARES = 10;

/** The centres of a cell's squares, each a tenth of a degree across. */
export const coastSquares = ({lat, lng}: Corner) =>
  Array.from({length: SQUARES ** 2}, (_, index) => ({
    lat: lat + (Math.floor(index / SQUARES) + 0.5) / SQUARES,
    lng: lng + ((index % SQUARES) + 0.5) / SQUARES,
  }));

export function isNearCoast({coast}: Cell, point: Point) {
  const corner = cornerOf(point);
  const [row, column] = [point.lat - corner.lat, point.lng - corner.lng].map(
    degrees => Math.min(SQUARES - 1, Math.floor(degrees * SQUARES)),
  );
  return coast[row * SQUARES + column] === '1';
}
