import threeLetterCodes from 'countries-list/minimal/countries.2to3.min.json';

import {countryName} from '../countries';

/** What travellers say, where that is not the name that the app shows. */
const EVERYDAY_NAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE', 'Emirates'],
  BA: ['Bosnia'],
  BS: ['The Bahamas'],
  CD: ['DRC', 'DR Congo', 'Congo', 'Zaire'],
  CG: ['Congo'],
  CI: ['Ivory Coast', "Côte d'Ivoire"],
  CV: ['Cape Verde', 'Cabo Verde'],
  CZ: ['Czech Republic', 'Czechia'],
  GB: ['UK', 'Great Britain', 'Britain'],
  GM: ['The Gambia'],
  IE: ['Republic of Ireland', 'Éire'],
  KP: ['DPRK'],
  KR: ['Korea', 'Republic of Korea'],
  MK: ['Macedonia'],
  MM: ['Myanmar', 'Burma'],
  MO: ['Macau', 'Macao'],
  NL: ['Holland', 'The Netherlands'],
  PH: ['The Philippines'],
  RU: ['Russian Federation'],
  SZ: ['Swaziland', 'Eswatini'],
  TL: ['East Timor', 'Timor-Leste'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'America', 'United States of America', 'The States'],
  VA: ['Vatican', 'Holy See'],
  VG: ['BVI'],
  VI: ['USVI'],
  VN: ['Viet Nam'],
};

/** United Kingdom, UK, Great Britain and Britain. */
export const namesOfCountry = (code: string) => [
  countryName(code),
  ...(EVERYDAY_NAMES[code] ?? []),
];

/** GB and GBR. */
export const codesOfCountry = (code: string) => [
  code,
  (threeLetterCodes as Partial<Record<string, string>>)[code] ?? code,
];
