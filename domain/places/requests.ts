import * as v from 'valibot';

import {LIMITS} from '../limits';
import {OUT_OF_RANGE_MESSAGE, parseCoordinates} from './coordinates';
import {PointSchema} from '../records/schemas';

/** The most cells in one request. */
export const CELL_BATCH = 8;

// Every message is our own, because valibot's would repeat the input.
const point = v.message(PointSchema, OUT_OF_RANGE_MESSAGE);

const wholeDegrees = (limit: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(-limit), v.ltValue(limit));

const corner = v.message(
  v.object({lat: wholeDegrees(90), lng: wholeDegrees(180)}),
  'A cell is named by its south-west corner, in whole degrees.',
);

export const CellRequestSchema = v.message(
  v.object({
    corners: v.pipe(
      v.array(v.unknown()),
      v.minLength(1),
      v.maxLength(CELL_BATCH),
      v.array(corner),
    ),
  }),
  `A request takes 1 to ${CELL_BATCH} cells.`,
);

export const SearchRequestSchema = v.message(
  v.object({
    query: v.pipe(
      v.string(),
      v.trim(),
      v.minLength(1),
      v.maxLength(LIMITS.placeName),
      v.transform(query => query.normalize()),
      v.check(
        query => parseCoordinates(query) !== 'out-of-range',
        OUT_OF_RANGE_MESSAGE,
      ),
    ),
    /** Decides between places of the same name. */
    near: v.nullish(point),
  }),
  `A search takes 1 to ${LIMITS.placeName} characters.`,
);
