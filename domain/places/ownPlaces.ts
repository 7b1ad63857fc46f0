import {hasPlace, type PlacedEntry} from '../entry';
import {isSameName, splitName} from './words';
import type {Entry} from '../records/schemas';

export type OwnPlace = {
  name: string;
  /** The latest entry there. */
  entry: PlacedEntry;
  count: number;
  /** Its name and city, with a space before each word. */
  words: string;
};

export type OwnPlaces = Map<string, OwnPlace>;

/** "Home" in two cities is two places. Entries come newest first. */
export function countPlace(places: OwnPlaces, entry: Entry) {
  const {placeName: name, city} = entry;
  if (!name || !hasPlace(entry)) return;
  const key = `${name}\n${city ?? [Math.round(entry.lat), Math.round(entry.lng)]}`;
  const known = places.get(key);
  if (known) known.count++;
  else {
    const words = ` ${splitName(`${name} ${city ?? ''}`).join(' ')}`;
    places.set(key, {name, entry, count: 1, words});
  }
}

/** Scripts that put no space between words. */
const UNSPACED = /[\u0e00-\u0eff\u3040-\u9fff\uac00-\ud7af]/;

/** The very name comes first, then those that start with the query, then the most written about. */
export function findOwnPlaces(places: OwnPlace[], query: string) {
  const typed = splitName(query).map(word =>
    UNSPACED.test(word) ? word : ` ${word}`,
  );
  if (!typed.length) return [];
  const leadOf = ({name, words}: OwnPlace) =>
    words.trim().startsWith(typed[0].trim())
      ? 1 + Number(isSameName(name, query))
      : 0;
  return places
    .filter(({words}) => typed.every(word => words.includes(word)))
    .map(place => ({place, lead: leadOf(place)}))
    .sort((a, b) => b.lead - a.lead || b.place.count - a.place.count)
    .map(({place}) => place);
}
