import {codesOfCountry, namesOfCountry} from './countryNames';
import {presentSite} from './found';
import {
  findStarts,
  findTypos,
  type Hit,
  type Likeness,
  type NameIndex,
} from './nameIndex';
import type {FoundPlace} from './place';
import {kmBetween} from './ranking';
import type {Site} from './site';
import {isSameName, spellingsOf, splitName} from './words';
import type {Point} from '../records/schemas';

const RESULTS = 8;
/** The most sites that are read for one way of splitting a query. */
const SHORTLIST = 400;

// What each of these multiplies a match's weight by.
const LIKENESS: Record<Likeness, number> = {whole: 6, start: 1, typo: 0.2};
const WHOLE_QUERY = 2;
const HALF_TYPED = 1 / 6;
const NEARBY = 3;
const OUTSHONE = 1 / 6;

const NEARBY_KM = 100;
const CITY_STATE_KM = 50;
/** How many last words may be given up, such as a country's name that is not listed. */
const UNKNOWN_WORDS = 3;

/** Shorter other names are mostly codes: HOM for Homer is no reason to pass over "Home". */
const SHORTEST_OTHER_NAME = 5;

/** `spelling` is the site's name as it was typed, if it was typed whole. */
type Match = {site: Site; score: number; spelling?: string};

/** How well words after a name, such as "il" or "france", say where the site is. */
function fit(qualifiers: string[], site: Site) {
  if (!qualifiers.length) return WHOLE_QUERY;
  const {kind, city, region, regionCode, countryCode} = site;
  const whereabouts = splitName(
    [kind, city, region, regionCode]
      .concat(namesOfCountry(countryCode), codesOfCountry(countryCode))
      .join(' '),
  );
  if (qualifiers.every(word => whereabouts.includes(word))) return 1;
  const halfTyped = qualifiers.every(start =>
    whereabouts.some(word => word.startsWith(start)),
  );
  return halfTyped ? HALF_TYPED : 0;
}

const shortlist = (hits: Hit[]) =>
  hits
    .map(hit => ({
      hit,
      weight: hit.index.weightAt(hit.position) * LIKENESS[hit.likeness],
    }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, SHORTLIST);

function matchWords(
  indexes: NameIndex[],
  words: string[],
  find: typeof findStarts,
) {
  const matches: Match[] = [];
  // The name may end after any word: "san jose | costa rica".
  for (let length = words.length; length > 0; length--) {
    const hits = spellingsOf(words.slice(0, length)).flatMap(typed =>
      find(indexes, typed),
    );
    for (const {hit, weight} of shortlist(hits)) {
      const site = hit.index.siteAt(hit.position);
      const score = weight * fit(words.slice(length), site);
      const spelling =
        hit.likeness === 'whole'
          ? hit.index.spellingAt(hit.position)
          : undefined;
      if (score) matches.push({site, score, spelling});
    }
  }
  return matches;
}

const isWhole = (match: Match) => match.spelling !== undefined;

const isExact = ({site, spelling = ''}: Match) =>
  spelling.length >= SHORTEST_OTHER_NAME || isSameName(spelling, site.name);

/** As typed if that is a name, or else with a typo corrected, or else without its last words. */
function matchLeniently(indexes: NameIndex[], words: string[]): Match[] {
  const typed = matchWords(indexes, words, findStarts);
  if (typed.some(isWhole)) return typed;
  const likely = typed.concat(matchWords(indexes, words, findTypos));
  if (likely.length) return likely;

  for (let dropped = 1; dropped <= UNKNOWN_WORDS; dropped++) {
    const known = matchWords(indexes, words.slice(0, -dropped), findStarts);
    if (known.some(isWhole))
      return known.filter(isWhole).map(({site, score}) => ({site, score}));
  }
  return [];
}

const nearness = (site: Site, near?: Point | null) =>
  near ? 1 + (NEARBY - 1) / (1 + kmBetween(site, near) / NEARBY_KM) : 1;

/** Whoever types "lisbon" means the city, and not the region named after it. */
const isNamedAfter = (area: Site, town: Site) =>
  town.kind === 'town' &&
  town.name === area.name &&
  town.countryCode === area.countryCode &&
  (area.kind === 'country'
    ? area.radiusKm < CITY_STATE_KM
    : area.kind === 'region' && town.region === area.region);

const bestFirst = (a: Match, b: Match) => b.score - a.score;

const hasOtherName = ({site, spelling}: Match) =>
  spelling !== undefined &&
  !spellingsOf(splitName(site.name)).some(own => own.includes(spelling));

/** Once Porto leads, it hardly matters that some language calls Bordeaux so too. */
const demoteOtherNames = (matches: Match[]) =>
  matches.length && isWhole(matches[0]) && !hasOtherName(matches[0])
    ? matches
        .map(match =>
          hasOtherName(match)
            ? {...match, score: match.score * OUTSHONE}
            : match,
        )
        .sort(bestFirst)
    : matches;

/** Best first. The server runs it on the world's names, and the phone on its cells'. */
export function searchNames(
  indexes: NameIndex[],
  query: string,
  near?: Point | null,
) {
  const matches = demoteOtherNames(
    matchLeniently(indexes, splitName(query))
      .map(match => ({
        ...match,
        score: match.score * nearness(match.site, near),
      }))
      .sort(bestFirst),
  );

  const found = new Map<string, FoundPlace>();
  for (const match of matches) {
    if (found.size === RESULTS) break;
    const {site} =
      matches.find(other => isNamedAfter(match.site, other.site)) ?? match;
    const place = presentSite(site, isExact(match));
    const label = `${place.name}, ${place.detail}`;
    if (!found.has(label)) found.set(label, place);
  }
  return [...found.values()];
}
