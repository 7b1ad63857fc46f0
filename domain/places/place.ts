import type {Point} from '../records';

/** What a point is called. Far from any town, it has no city. */
export type Place = {name: string; city: string | null; countryCode: string};

export type FoundPlace = Point & {
  kind:
    'country' | 'region' | 'town' | 'district' | 'airport' | 'point' | 'diary';
  name: string;
  /** Tells it from its namesakes: "Illinois, United States". */
  detail: string;
  city: string | null;
  countryCode: string | null;
  /** About how much of the map it takes to show it. */
  radiusM: number;
};

/** A few streets around a single spot. */
export const SPOT_RADIUS_M = 400;
