import {countryName} from '../countries';
import type {Atlas} from './atlas';
import type {Period} from './period';
import type {PlaceTally} from './tally';
import type {Point} from '../records/schemas';

type PlaceFacet = 'country' | 'city';

export type VisitedPlace = {
  period: Period;
  facet: PlaceFacet;
  key: string;
  name: string;
  countryCode: string | null;
  /** A country has none. */
  point?: Point;
  tally: PlaceTally;
};

/** A period's countries or cities, the most written about first. */
export function visitedPlaces(atlas: Atlas, period: Period, facet: PlaceFacet) {
  const places: VisitedPlace[] = [];
  atlas.page(period)[facet].forEach((tally, key) => {
    const city = atlas.cities.get(key);
    places.push({
      period,
      facet,
      key,
      name: city?.name ?? countryName(key),
      countryCode: city ? city.countryCode : key,
      point: city,
      tally,
    });
  });
  return places.sort(
    (a, b) => b.tally.entries - a.tally.entries || (a.name < b.name ? -1 : 1),
  );
}
