import * as v from 'valibot';

import {PointSchema} from '../records/schemas';

/** What a point is called. Far from any town, it has no city. */
export const PlaceSchema = v.object({
  name: v.string(),
  city: v.nullable(v.string()),
  countryCode: v.string(),
});

export const FoundPlaceSchema = v.object({
  ...PointSchema.entries,
  kind: v.picklist([
    'country',
    'region',
    'town',
    'district',
    'airport',
    'landmark',
    'point',
    'diary',
  ]),
  name: v.string(),
  /** Tells it from its namesakes: "Illinois, United States". */
  detail: v.string(),
  city: v.nullable(v.string()),
  countryCode: v.nullable(v.string()),
  /** About how much of the map it takes to show it. */
  radiusM: v.number(),
  /** The query holds one of its names whole, and no word that does not fit. */
  exact: v.boolean(),
});

export type Place = v.InferOutput<typeof PlaceSchema>;
export type FoundPlace = v.InferOutput<typeof FoundPlaceSchema>;

/** A few streets around a single spot. */
export const SPOT_RADIUS_M = 400;
