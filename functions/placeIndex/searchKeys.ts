import {spellingsOf, splitName} from '@/domain/places/words';

import type {Listing} from './listings';
import {packStrings} from '../src/places/indexFiles';

/** Whole numbers take less room. */
const SCALE = 100;
/** About 80,000 people. */
const KNOWN_ABROAD_KM = 2.5;

function shareOfOtherNames({kind, radiusKm}: Listing) {
  if (kind === 'airport') return 0.5;
  // "Como" is the town before it is the lake.
  if (kind === 'landmark') return 0.34;
  // A city's other names are what foreigners call it. A village's are mostly forgotten.
  return radiusKm >= KNOWN_ABROAD_KM ? 0.6 : 0.4;
}

/** How likely people are to mean it, as the radius of a town that is as likely. */
function prominence({kind, radiusKm}: Listing) {
  if (kind === 'country') return Math.min(25, 4 + radiusKm / 10);
  if (kind === 'region') return Math.min(6.5, 4 + radiusKm / 150);
  if (kind === 'landmark') return 7;
  return radiusKm * {town: 1, district: 0.8, airport: 2}[kind];
}

/** Every spelling of every name, sorted, with its site and its weight. */
export function packSearchKeys(listings: Listing[]) {
  const keys = listings.flatMap((listing, site) => {
    const weights = new Map<string, number>();
    const add = (name: string, share: number) => {
      for (const key of spellingsOf(splitName(name)))
        if (key) weights.set(key, share * SCALE * prominence(listing));
    };
    for (const name of listing.otherNames)
      add(name, shareOfOtherNames(listing));
    for (const name of listing.everydayNames ?? []) add(name, 1);
    add(listing.name, 1);
    return Array.from(weights, ([key, weight]) => ({key, site, weight}));
  });
  keys.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));

  return {
    ...packStrings(
      'keys',
      keys.map(({key}) => key),
    ),
    'keys.sites': Uint32Array.from(keys, ({site}) => site),
    'keys.weights': Uint32Array.from(keys, ({weight}) => weight),
  };
}
