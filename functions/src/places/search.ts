import {countLeading} from '@/domain/binarySearch';
import {countryName} from '@/domain/countries';
import type {FoundPlace} from '@/domain/places/place';
import {spellingsOf, splitName} from '@/domain/places/words';
import type {Point} from '@/domain/records/schemas';

import {codesOfCountry} from './borders';
import {readNumbers, readStrings, type Site} from './indexFiles';
import {kmBetween} from './ranking';

const RESULTS = 8;
/** The most sites that are read for one way of splitting a query. */
const SHORTLIST = 400;

// What each of these multiplies a match's weight by.
const WHOLE_NAME = 6;
const WHOLE_QUERY = 2;
const NEARBY = 3;

const NEARBY_KM = 100;
const CITY_STATE_KM = 50;

/** How well words after a name, such as "il" or "france", say where the site is. */
function fit(qualifiers: string[], site: Site) {
  if (!qualifiers.length) return WHOLE_QUERY;
  const {kind, city, region, regionCode, countryCode} = site;
  const whereabouts = splitName(
    [kind, city, region, regionCode, countryName(countryCode)]
      .concat(codesOfCountry(countryCode))
      .join(' '),
  );
  if (qualifiers.every(word => whereabouts.includes(word))) return 1;
  const halfTyped = qualifiers.every(start =>
    whereabouts.some(word => word.startsWith(start)),
  );
  return halfTyped ? 1 / WHOLE_NAME : 0;
}

const nearness = (site: Site, near?: Point | null) =>
  near ? 1 + (NEARBY - 1) / (1 + kmBetween(site, near) / NEARBY_KM) : 1;

function present(site: Site): FoundPlace {
  const {kind, name, city, countryCode, lat, lng} = site;
  const country = kind === 'country' ? 'Country' : countryName(countryCode);
  const within = kind === 'town' ? site.region : city;
  const detail =
    within && within !== name && within !== country
      ? `${within}, ${country}`
      : country;
  const radiusM = Math.round(site.radiusKm * 1000);
  return {kind, name, detail, city, countryCode, lat, lng, radiusM};
}

/** Whoever types "lisbon" means the city, and not the region named after it. */
const isNamedAfter = (area: Site, town: Site) =>
  area.city === null &&
  town.kind === 'town' &&
  town.name === area.name &&
  town.countryCode === area.countryCode &&
  (area.kind === 'country'
    ? area.radiusKm < CITY_STATE_KM
    : town.region === area.region);

/** Returns what finds sites by name, best first. */
export function openSearch(folder: string, siteOf: (id: number) => Site) {
  const keys = readStrings(folder, 'keys');
  const sites = readNumbers(folder, 'keys.sites');
  const weights = readNumbers(folder, 'keys.weights');

  const countBelow = (key: string) =>
    countLeading(keys.length, at => keys.at(at) < key);

  function shortlist(start: string) {
    const [first, pastWhole, end] = ['', '\0', '\uffff'].map(tail =>
      countBelow(start + tail),
    );
    return Array.from(weights.subarray(first, end), (weight, index) => ({
      id: sites[first + index],
      weight: first + index < pastWhole ? weight * WHOLE_NAME : weight,
    }))
      .sort((a, b) => b.weight - a.weight)
      .slice(0, SHORTLIST);
  }

  return (query: string, near?: Point | null) => {
    const words = splitName(query);
    const matches: {site: Site; score: number}[] = [];
    // The name may end after any word: "san jose | costa rica".
    for (let length = words.length; length > 0; length--)
      for (const {id, weight} of spellingsOf(words.slice(0, length)).flatMap(
        shortlist,
      )) {
        const site = siteOf(id);
        const score =
          weight * fit(words.slice(length), site) * nearness(site, near);
        if (score) matches.push({site, score});
      }

    const found = new Map<string, FoundPlace>();
    for (const match of matches.sort((a, b) => b.score - a.score)) {
      if (found.size === RESULTS) break;
      const {site} =
        matches.find(other => isNamedAfter(match.site, other.site)) ?? match;
      const place = present(site);
      const label = `${place.name}, ${place.detail}`;
      if (!found.has(label)) found.set(label, place);
    }
    return [...found.values()];
  };
}
