import {hasPlace} from '../entry';
import {metresBetween} from '../geo';
import type {Entry, Point} from '../records/schemas';

/** The point is that of one of its entries. */
export type City = Point & {
  key: string;
  name: string;
  countryCode: string | null;
};

/** Wider than any city, so two points further apart are namesakes. */
const WIDEST_CITY_M = 120_000;

/** Tells Portland, Oregon from Portland, Maine, which entries name alike. */
export function createCityRegister() {
  const namesakes = new Map<string, City[]>();
  const byKey = new Map<string, City>();

  return {
    get: (key: string) => byKey.get(key),
    allNamed: (name: string) => namesakes.get(name) ?? [],
    count: () => byKey.size,
    of(entry: Entry) {
      if (!entry.city || !hasPlace(entry)) return undefined;
      const {city: name, countryCode, lat, lng} = entry;
      const known = namesakes.get(name) ?? [];
      const near = known.find(
        city =>
          city.countryCode === countryCode &&
          metresBetween(city, entry) < WIDEST_CITY_M,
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
