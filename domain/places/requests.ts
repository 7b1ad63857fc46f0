import * as v from 'valibot';

import {LIMITS} from '../limits';
import {OUT_OF_RANGE_MESSAGE, parseCoordinates} from './coordinates';
import {PointSchema} from '../records/schemas';

/** The most points in one lookup. */
export const LOOKUP_BATCH = 1000;

// Every message is our own, because valibot's would repeat the input.
const point = v.message(PointSchema, OUT_OF_RANGE_MESSAGE);

export const LookupRequestSchema = v.message(
  v.object({
    points: v.pipe(
      v.array(v.unknown()),
      v.minLength(1),
      v.maxLength(LOOKUP_BATCH),
      v.array(point),
    ),
  }),
  `A lookup takes 1 to ${LOOKUP_BATCH} points.`,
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
