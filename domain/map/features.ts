import {MOODS, type Entry, type Mood, type Point} from '../records/schemas';
import type {Stop} from '../story/stops';
import {linesOf} from '../walks/route';

/**
 * Features are GeoJSON text, which is what both map engines take in. Text can
 * be written a slice at a time and compared at once; a tree of objects cannot.
 */

export type Pin = Point & Pick<Entry, 'mood' | 'kind'> & {id?: string};
export type Line = {segments: Point[][]; mood: Mood | null; id?: string};

/** A feature names its colour by a place in this list. */
export const TINTS = [...MOODS, null] as const;

// To a tenth of a metre.
const roundDegrees = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

const feature = (geometry: GeoJSON.Geometry, properties: object) =>
  JSON.stringify({type: 'Feature', geometry, properties});

export function pinFeature(pin: Pin) {
  const lat = roundDegrees(pin.lat);
  const lng = roundDegrees(pin.lng);
  return feature(
    {type: 'Point', coordinates: [lng, lat]},
    {
      id: pin.id,
      lat,
      lng,
      tint: TINTS.indexOf(pin.mood),
      kind: pin.kind === 'moment' ? undefined : pin.kind,
    },
  );
}

export const isSamePin = (a: Pin, b: Pin) =>
  a === b || pinFeature(a) === pinFeature(b);

/** A story's stop, in the mood that it was reached in. */
export const stopFeature = ({lat, lng, number, entries: [{mood}]}: Stop) =>
  feature(
    {type: 'Point', coordinates: [roundDegrees(lng), roundDegrees(lat)]},
    {id: String(number), number, tint: TINTS.indexOf(mood)},
  );

export const dotFeature = ({lat, lng}: Point) =>
  feature({type: 'Point', coordinates: [lng, lat]}, {dot: true});

export const lineFeature = ({segments, mood, id}: Line) =>
  feature(
    {type: 'MultiLineString', coordinates: linesOf(segments)},
    {id, tint: TINTS.indexOf(mood)},
  );

export const collectionOf = (features: readonly string[]) =>
  `{"type":"FeatureCollection","features":[${features.join()}]}`;

export const NO_FEATURES = collectionOf([]);
