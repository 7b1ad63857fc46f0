import {countryName} from '@/domain/countries';
import {wrapLongitude} from '@/domain/geo';
import {codesOfCountry, namesOfCountry} from '@/domain/places/countryNames';
import {kmBetween} from '@/domain/places/ranking';

import {groupsOf} from './groups';
import type {Listing} from './listings';
import {readOurAirports} from './sources';

/** Leaves out the far islands that would pull a country's frame off it. */
const OUTLIERS = 0.02;

function bulkOf(values: number[]) {
  const sorted = values.toSorted((a, b) => a - b);
  const cut = Math.floor(sorted.length * OUTLIERS);
  return {least: sorted[cut], most: sorted[sorted.length - 1 - cut]};
}

function middleOf(values: number[]) {
  const {least, most} = bulkOf(values);
  return (least + most) / 2;
}

/** The circle around an area's towns. */
function frameOf(towns: Listing[]) {
  // Measured from one of them, since an area may span 180°.
  const {lng: from, radiusKm: margin} = towns.reduce((a, b) =>
    b.radiusKm > a.radiusKm ? b : a,
  );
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
  const countries = groupsOf(towns, town => town.countryCode);
  const regions = groupsOf(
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
