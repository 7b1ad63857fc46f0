import {countryName} from '@/domain/countries';
import type {Place} from '@/domain/places/place';

import type {Site} from './indexFiles';
import {remoteness} from './ranking';

export type Neighbour = Site & {km: number};

const DISTRICT_KM = 1.2;
const SAME_REGION_KM = 3;
const OTHER_REGION = 4;

/**
 * No region's border is known. But the closer the nearest place, the surer it
 * is that the point shares its region: Hoboken is not New York City.
 */
function claim(site: Neighbour, nearest: Neighbour) {
  const certainty = Math.max(0, 1 - nearest.km / SAME_REGION_KM);
  const penalty =
    site.region === nearest.region ? 1 : 1 + OTHER_REGION * certainty;
  return remoteness(site.km, site.radiusKm) * penalty;
}

const withinOutskirts = (site: Neighbour) => site.km <= 2 * site.radiusKm + 3;

/** The city alone is a better name than the wrong district. */
const wellWithin = ({km, radiusKm}: Neighbour) =>
  km <= Math.max(Math.min(0.85 * radiusKm, DISTRICT_KM), radiusKm / 3);

/** `neighbours` come nearest first. */
export function nameAmong(neighbours: Neighbour[], countryCode: string): Place {
  const local = neighbours.filter(site => site.countryCode === countryCode);
  const [closest] = local;
  if (closest?.kind === 'airport' && closest.km <= closest.radiusKm)
    return {name: closest.name, city: closest.city, countryCode};

  const settled = local.filter(site => site.kind !== 'airport');
  if (!settled.length)
    return {name: countryName(countryCode), city: null, countryCode};

  const ranked = settled.toSorted(
    (a, b) => claim(a, settled[0]) - claim(b, settled[0]),
  );
  const city = ranked.find(withinOutskirts)?.city;
  if (!city) return {name: `Near ${ranked[0].city}`, city: null, countryCode};

  const part = settled.find(
    site => site.kind === 'district' && site.city === city && wellWithin(site),
  )?.name;
  const name = part?.includes(city) ? part : part ? `${part}, ${city}` : city;
  return {name, city, countryCode};
}
