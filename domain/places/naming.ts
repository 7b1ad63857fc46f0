import type {Draft} from '../draft';
import {hasPlace, type PlacedEntry} from '../entry';
import type {Place} from './place';
import type {Entry, Kind, Point} from '../records/schemas';

export const awaitsLookup = (entry: Entry): entry is PlacedEntry =>
  !entry.lookedUp && hasPlace(entry);

export const hasOwnName = (entry: Pick<Entry, 'placeName' | 'autoNamed'>) =>
  Boolean(entry.placeName) && !entry.autoNamed;

/** The fields that change with the pin. A name that the diarist gave stays. */
export const movePin = (entry: Entry, {lat, lng}: Point): Partial<Entry> => ({
  lat,
  lng,
  city: null,
  countryCode: null,
  lookedUp: false,
  ...(entry.autoNamed && {placeName: null, autoNamed: false}),
});

/** The fields that the answer for `point` fills in; null if it came too late. */
export function applyLookup(
  entry: Entry,
  point: Point,
  place: Place | null,
): Partial<Entry> | null {
  if (entry.lookedUp || entry.lat !== point.lat || entry.lng !== point.lng)
    return null;
  return {
    lookedUp: true,
    city: place?.city ?? entry.city,
    countryCode: place?.countryCode ?? entry.countryCode,
    ...(!hasOwnName(entry) && {
      placeName:
        (entry.kind === 'city' && place?.city) || (place?.name ?? null),
      autoNamed: place !== null,
    }),
  };
}

/** The answer goes into `opened` too, so that it never counts as a change. */
export function applyLookupToDraft(
  {entry, opened}: Draft,
  point: Point,
  place: Place | null,
): Partial<Draft> {
  const named = (old: Entry) => ({...old, ...applyLookup(old, point, place)});
  return {entry: named(entry), opened: {...opened, entry: named(opened.entry)}};
}

export const setOwnName = (name: string): Partial<Entry> => ({
  placeName: name || null,
  autoNamed: false,
});

/** A City entry is named for the whole city, so it is looked up again. */
export const changeKind = (from: Kind, to: Kind): Partial<Entry> => ({
  kind: to,
  ...((from === 'city') !== (to === 'city') && {lookedUp: false}),
});

/** A name that the diarist gave stays. */
export const setCity = (
  entry: Entry,
  {city, countryCode}: Place,
): Partial<Entry> => ({
  city,
  countryCode,
  lookedUp: true,
  ...(!hasOwnName(entry) &&
    city !== entry.city && {placeName: city, autoNamed: true}),
});
