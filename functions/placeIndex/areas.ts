import {countryName} from '@/domain/countries';
import {wrapLongitude} from '@/domain/geo';
import {groupBy} from '@/domain/lists';
import {codesOfCountry, namesOfCountry} from '@/domain/places/countryNames';
import {kmBetween} from '@/domain/places/ranking';

import type {Listing} from './listings';
import {readOurAirports} from './sources';

/** The share of towns at either end that a frame leaves out. */
const OUTLIERS = 0.02;
/** The least share of an area's towns that is taken to be on its mainland. */
const MAINLAND = 0.8;

function bulkOf(values: number[]) {
  const sorted = values.toSorted((a, b) => a - b);
  const cut = Math.floor(sorted.length * OUTLIERS);
  return {least: sorted[cut], most: sorted[sorted.length - 1 - cut]};
}

function middleOf(values: number[]) {
  const {least, most} = bulkOf(values);
  return (least + most) / 2;
}

/** Madeira and the Azores are too many towns to be outliers, and would put Portugal at sea. */
function withoutFarIslands(towns: Listing[], largest: Listing) {
  const kms = towns.map(town => kmBetween(town, largest));
  const usualKm = kms.toSorted((a, b) => a - b)[
    Math.floor(kms.length * MAINLAND)
  ];
  return towns.filter((_, at) => kms[at] <= 3 * usualKm);
}

/** The circle around an area's towns. */
function frameOf(all: Listing[]) {
  const largest = all.reduce((a, b) => (b.radiusKm > a.radiusKm ? b : a));
  const towns = withoutFarIslands(all, largest);
  // Measured from one of them, since an area may span 180°.
  const {lng: from, radiusKm: margin} = largest;
  const centre = {
    lat: middleOf(towns.map(town => town.lat)),
    lng: wrapLongitude(
      from + middleOf(towns.map(town => wrapLongitude(town.lng - from))),
    ),
  };
  const {most} = bulkOf(towns.map(town => kmBetween(town, centre)));
  return {...centre, radiusKm: most + margin};
}

/** In English and in the country's main language. */
const officialNames = (region: string) =>
  ['en', new Intl.Locale('und', {region}).maximize().language].flatMap(
    language =>
      new Intl.DisplayNames(language, {type: 'region'}).of(region) ?? [],
  );

/** Countries and regions, which can be searched for but name no point. */
export function listAreas(towns: Listing[]): Listing[] {
  const localNames = new Map(
    readOurAirports().regions.map(region => [
      region.iso_country + region.local_code,
      region.keywords.split(',').filter(name => !/airports/i.test(name)),
    ]),
  );
  const countries = groupBy(towns, town => town.countryCode);
  const regions = groupBy(
    towns.filter(town => town.region),
    town => town.countryCode + town.region,
  );

  return [
    ...Array.from(countries.values(), (group): Listing => {
      const [{countryCode}] = group;
      return {
        ...frameOf(group),
        kind: 'country',
        name: countryName(countryCode),
        everydayNames: namesOfCountry(countryCode),
        otherNames: [
          ...officialNames(countryCode),
          ...codesOfCountry(countryCode),
        ],
        city: null,
        region: '',
        regionCode: '',
        countryCode,
      };
    }),
    ...Array.from(regions.values(), (group): Listing => {
      const [{region, regionCode, countryCode}] = group;
      return {
        ...frameOf(group),
        kind: 'region',
        name: region,
        otherNames: localNames.get(countryCode + regionCode) ?? [],
        city: null,
        region,
        regionCode,
        countryCode,
      };
    }),
  ];
}
