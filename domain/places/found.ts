import {countryName} from '../countries';
import {metresBetween} from '../geo';
import type {FoundPlace} from './place';
import {nameWithin} from './ranking';
import type {Site} from './site';
import type {Point} from '../records/schemas';

/** GeoNames has regions such as "Ho Chi Minh City (HCMC)". */
export const dropAlias = (name: string) => name.split(' (')[0];

/** What tells a site from its namesakes: "Illinois, United States". */
export function describeWhereabouts(site: Site) {
  const {kind, name, city, region, countryCode} = site;
  const country = kind === 'country' ? 'Country' : countryName(countryCode);
  const within = dropAlias(kind === 'town' ? region : (city ?? region));
  return within && within !== name && within !== country
    ? `${within}, ${country}`
    : country;
}

export function presentSite(site: Site, exact: boolean): FoundPlace {
  const {kind, name, city, countryCode, lat, lng} = site;
  const detail = describeWhereabouts(site);
  const radiusM = Math.round(site.radiusKm * 1000);
  return {kind, name, detail, city, countryCode, lat, lng, radiusM, exact};
}

/** What an entry at `point` is called once that result was chosen. Null leaves it to the lookup. */
export function nameFromResult(place: FoundPlace, point: Point) {
  if (place.kind !== 'landmark' || metresBetween(place, point) > place.radiusM)
    return null;
  return place.city ? nameWithin(place.name, place.city) : place.name;
}

/** The diary's own places lead, except that "Paris" is no "Paris Baguette". */
export function mergeResults(own: FoundPlace[], world: FoundPlace[]) {
  const leaders = [...own, ...world.slice(0, 1)].filter(place => place.exact);
  return [...new Set([...leaders, ...own, ...world])];
}
