import {hasPlace} from '../entry';
import {metresBetween} from '../geo';
import type {Entry, Point} from '../records/schemas';

/** The point is that of one of its entries. */
type City = Point & {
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
    count: () => byKey.size,
    of(entry: Entry) {
      if (!entry.city || !hasPlace(entry)) return undefined;
      const {city: name, countryCode, lat, lng} = entry;
      const fullName = `${countryCode}:${name}`;
      const known = namesakes.get(fullName) ?? [];
      const near = known.find(
        city => metresBetween(city, entry) < WIDEST_CITY_M,
      );
      if (near) return near;

      const city = {
        key: `${fullName}:${known.length}`,
        name,
        countryCode,
        lat,
        lng,
      };
      namesakes.set(fullName, [...known, city]);
      byKey.set(city.key, city);
      return city;
    },
  };
}
