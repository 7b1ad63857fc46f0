import {kmBetween, remoteness} from '@/domain/places/ranking';
import {finderAmong} from '@/domain/places/tree';

import type {Settlement} from './sources';

/**
 * The divisions or towns that make up a city, where GeoNames does not show it:
 * it lists the boroughs as towns, or files the city itself elsewhere.
 */
const CITY_DIVISIONS = {
  Brussels: ['BE.BRU'],
  Delhi: ['IN.07'],
  Dubai: ['AE.03'],
  'Hong Kong': ['HK'],
  'Las Vegas': ['US.NV.Paradise', 'US.NV.Winchester'],
  Lima: ['PE.15.1501'],
  London: ['GB.ENG.GLA'],
  Macau: ['MO'],
  'Mexico City': ['MX.09'],
  'New York City': ['005', '047', '061', '081', '085'].map(
    county => `US.NY.${county}`,
  ),
  Singapore: ['SG'],
  Washington: ['US.DC'],
};
const CITY_BY_DIVISION = new Map(
  Object.entries(CITY_DIVISIONS).flatMap(([city, divisions]) =>
    divisions.map(division => [division, city] as const),
  ),
);

/** Here a suburb is a city of its own, and says so: Santa Monica, Burnaby. */
const SUBURBS_STAND_ALONE = ['US', 'CA'];
const CITY_POPULATION = 50_000;
/** The farthest that a part may lie from the centre. */
const CITY_KM = 60;
const TOWN_KM = 10;

/** A town's area grows with its people; a capital has palaces and parks too. */
export const radiusOf = ({population, featureCode}: Settlement) =>
  (0.8 + 0.006 * Math.sqrt(population ?? 0)) *
  (['PPLC', 'PPLA'].includes(featureCode) ? 1.25 : 1);

const shareDivisions = (a: Settlement, b: Settlement) =>
  a.divisions.every(
    (code, level) =>
      !code || !b.divisions[level] || code === b.divisions[level],
  );

/** How many of its own radii away `city` may still hold `part`. */
function reachInRadii(part: Settlement, city: Settlement) {
  const sameRegion = part.divisions[1] === city.divisions[1];
  if (part.featureCode === 'PPLX')
    return shareDivisions(part, city) ? 10 : sameRegion ? 4 : 1;
  if (shareDivisions(part, city)) return 1.3;
  return sameRegion && part.population === null ? 1 : 0;
}

/** How weakly `city` holds `part`. Above 1, it does not. */
function looseness(part: Settlement, city: Settlement) {
  const out = remoteness(kmBetween(part, city), radiusOf(city));
  return out / reachInRadii(part, city);
}

function listedHolder({
  name,
  divisions: [country, region, county],
}: Settlement) {
  const within = `${country}.${region}`;
  return [country, within, `${within}.${county}`, `${within}.${name}`]
    .map(division => CITY_BY_DIVISION.get(division))
    .find(Boolean);
}

/** The fewest people in a city that could hold `part`. */
function smallestHolder({featureCode, population, divisions}: Settlement) {
  if (population === null) return CITY_POPULATION;
  if (featureCode === 'PPLX') return population + 1;
  if (featureCode === 'PPLC' || SUBURBS_STAND_ALONE.includes(divisions[0]))
    return Infinity;
  return Math.max(CITY_POPULATION, 3 * population);
}

/** Returns what gives the city that a settlement is part of, or else itself. */
export function createCityFinder(settlements: Settlement[]) {
  const whole = settlements.filter(place => place.featureCode !== 'PPLX');
  const isCity = (place: Settlement) =>
    Number(place.population) >= CITY_POPULATION;
  const citiesNear = finderAmong(whole.filter(isCity));
  const townsNear = finderAmong(whole.filter(place => !isCity(place)));

  function holderOf(part: Settlement) {
    const name = listedHolder(part);
    const least = smallestHolder(part);
    const near = citiesNear(part, CITY_KM)
      .concat(least < CITY_POPULATION ? townsNear(part, TOWN_KM) : [])
      .filter(city => city.divisions[0] === part.divisions[0]);

    if (name) return near.find(city => city.name === name);

    return near
      .filter(
        city => Number(city.population) >= least && looseness(part, city) <= 1,
      )
      .sort((a, b) => looseness(part, a) - looseness(part, b))
      .at(0);
  }

  return function cityOf(part: Settlement): Settlement {
    const holder = holderOf(part);
    return holder && holder !== part ? cityOf(holder) : part;
  };
}
