import {metresBetween} from '../geo';
import type {Place} from './place';
import type {Neighbour} from './site';
import type {Point} from '../records/schemas';

/** A listed centre is only about this exact. */
const CENTRE_KM = 0.5;
const DISTRICT_KM = 1.2;
const SAME_REGION_KM = 3;
const OTHER_REGION = 4;

export const kmBetween = (a: Point, b: Point) => metresBetween(a, b) / 1000;

/** How far out in a place the point lies: below 1 is inside. Lowest wins. */
export const remoteness = (km: number, radiusKm: number) =>
  (km + CENTRE_KM) / radiusKm;

/** "Asakusa, Tokyo", but not "Bur Dubai, Dubai". */
export const nameWithin = (part: string | null | undefined, whole: string) =>
  !part ? whole : part.includes(whole) ? part : `${part}, ${whole}`;

/**
 * No region's exact border is known. But the closer the nearest place, the
 * surer it is that the point shares its region: Hoboken is not New York City.
 */
function rank(site: Neighbour, nearest: Neighbour) {
  const certainty = Math.max(0, 1 - nearest.km / SAME_REGION_KM);
  const penalty =
    site.region === nearest.region ? 1 : 1 + OTHER_REGION * certainty;
  return remoteness(site.km, site.radiusKm) * penalty;
}

const withinOutskirts = (site: Neighbour) => site.km <= 2 * site.radiusKm + 3;

/** The city alone is a better name than the wrong district. */
const wellWithin = ({km, radiusKm}: Neighbour) =>
  km <= Math.max(Math.min(0.85 * radiusKm, DISTRICT_KM), radiusKm / 3);

/** `neighbours` come nearest first. Null if none of them is in the country. */
export function nameAmong(
  neighbours: Neighbour[],
  countryCode: string,
): Place | null {
  const local = neighbours.filter(site => site.countryCode === countryCode);
  const [closest] = local;
  if (closest?.kind === 'airport' && closest.km <= closest.radiusKm)
    return {name: closest.name, city: closest.city, countryCode};

  const settled = local.filter(site => site.kind !== 'airport');
  if (!settled.length) return null;

  const ranked = settled
    .map(site => ({site, rank: rank(site, settled[0])}))
    .sort((a, b) => a.rank - b.rank)
    .map(({site}) => site);
  const city = ranked.find(withinOutskirts)?.city;
  if (!city) return {name: `Near ${ranked[0].city}`, city: null, countryCode};

  const district = settled.find(
    site => site.kind === 'district' && site.city === city && wellWithin(site),
  );
  return {name: nameWithin(district?.name, city), city, countryCode};
}
