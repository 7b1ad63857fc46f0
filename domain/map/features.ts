import {MOODS, type Entry, type Mood, type Point} from '../records';
import {linesOf} from '../walks/route';

/**
 * Features are GeoJSON text, which is what both map engines take in. Text can
 * be written a slice at a time and compared at once; a tree of objects cannot.
 */

export type Pin = Point & Pick<Entry, 'mood' | 'kind'> & {id?: string};
export type Line = {segments: Point[][]; mood: Mood | null; id?: string};

/** A feature names its colour by a place in this list. */
export const TINTS = [...MOODS, null] as const;

// A tenth of a metre.
const position = ({lat, lng}: Point) =>
  `[${Math.round(lng * 1e6) / 1e6},${Math.round(lat * 1e6) / 1e6}]`;

const feature = (type: string, coordinates: string, properties: object) =>
  `{"type":"Feature","geometry":{"type":"${type}","coordinates":${coordinates}},"properties":${JSON.stringify(properties)}}`;

export const pinFeature = (pin: Pin) =>
  feature('Point', position(pin), {
    id: pin.id,
    tint: TINTS.indexOf(pin.mood),
    kind: pin.kind === 'moment' ? undefined : pin.kind,
  });

export const dotFeature = (point: Point) =>
  feature('Point', position(point), {dot: true});

export const lineFeature = ({segments, mood, id}: Line) =>
  feature('MultiLineString', JSON.stringify(linesOf(segments)), {
    id,
    tint: TINTS.indexOf(mood),
  });

export const collectionOf = (features: readonly string[]) =>
  `{"type":"FeatureCollection","features":[${features.join()}]}`;

export const NO_FEATURES = collectionOf([]);
