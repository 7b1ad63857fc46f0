import {countryName} from '../countries';
import type {Atlas} from './atlas';
import {wrapLongitude} from '../geo';
import type {City} from './cities';
import {ALL_TIME, type Period} from './period';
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

/** By its region. Where that is unknown or shared, by where it lies. */
function locateAmong(city: City, others: City[]) {
  if (city.region && others.every(({region}) => region !== city.region))
    return city.region;
  const [other] = others;
  const north = city.lat - other.lat;
  const east = wrapLongitude(city.lng - other.lng);
  if (others.length > 1)
    return `${city.lat.toFixed(1)}, ${city.lng.toFixed(1)}`;
  if (Math.abs(north) > Math.abs(east)) return north > 0 ? 'north' : 'south';
  return east > 0 ? 'east' : 'west';
}

/** With what tells it from any other city of that name in the diary. */
export function nameCity(atlas: Atlas, city: City) {
  const {name, countryCode} = city;
  const others = atlas.cities
    .allNamed(name)
    .filter(
      other => other !== city && atlas.page(ALL_TIME).city.has(other.key),
    );
  const compatriots = others.filter(other => other.countryCode === countryCode);
  const marks = [
    compatriots.length < others.length &&
      countryCode &&
      countryName(countryCode),
    compatriots.length > 0 && locateAmong(city, compatriots),
  ].filter(Boolean);
  return marks.length ? `${name} (${marks.join(', ')})` : name;
}

/** A period's countries or cities, the most written about first. */
export function visitedPlaces(atlas: Atlas, period: Period, facet: PlaceFacet) {
  const places: VisitedPlace[] = [];
  atlas.page(period)[facet].forEach((tally, key) => {
    const city = atlas.cities.get(key);
    places.push({
      period,
      facet,
      key,
      name: city ? nameCity(atlas, city) : countryName(key),
      countryCode: city ? city.countryCode : key,
      point: city,
      tally,
    });
  });
  return places.sort(
    (a, b) => b.tally.entries - a.tally.entries || (a.name < b.name ? -1 : 1),
  );
}

/** The cities that were first written in during the year. */
export const newCitiesIn = (atlas: Atlas, year: Period) =>
  visitedPlaces(atlas, year, 'city').filter(({key}) =>
    atlas.page(ALL_TIME).city.get(key)?.visits()?.first.startsWith(year),
  );
