import {hasPlace} from '../entry';
import {metresBetween} from '../geo';
import type {Entry, Point} from '../records/schemas';

/** The point is that of one of its entries. */
export type City = Point & {
  key: string;
  name: string;
  countryCode: string | null;
  /** Entries hold none, so it is looked up for namesakes. Empty if the data has none. */
  region?: string;
};

/** Wider than any city, so two points further apart are namesakes. */
const WIDEST_CITY_M = 120_000;

/** For two points whose cities have the same name and country. */
export const inSameCity = (a: Point, b: Point) =>
  metresBetween(a, b) < WIDEST_CITY_M;

/** Tells Portland, Oregon from Portland, Maine, which entries name alike. */
export function createCityRegister() {
  const namesakes = new Map<string, City[]>();
  const byKey = new Map<string, City>();

  return {
    get: (key: string) => byKey.get(key),
    allNamed: (name: string) => namesakes.get(name) ?? [],
    /** Those that share their name with another city of their country. */
    listNamesakes: () =>
      [...byKey.values()].filter(city =>
        namesakes
          .get(city.name)!
          .some(
            other => other !== city && other.countryCode === city.countryCode,
          ),
      ),
    count: () => byKey.size,
    of(entry: Entry) {
      if (!entry.city || !hasPlace(entry)) return undefined;
      const {city: name, countryCode, lat, lng} = entry;
      const known = namesakes.get(name) ?? [];
      const near = known.find(
        city => city.countryCode === countryCode && inSameCity(city, entry),
      );
      if (near) return near;

      const city = {
        key: `${countryCode}:${name}:${known.length}`,
        name,
        countryCode,
        lat,
        lng,
      };
      namesakes.set(name, [...known, city]);
      byKey.set(city.key, city);
      return city;
    },
  };
}
