import {encodeSite} from '@/domain/places/site';
import {treeOf} from '@/domain/places/tree';

import {listAreas} from './areas';
import {drawLand} from './drawLand';
import {listLandmarks} from './landmarks';
import {listAirports, listSettlements, type Listing} from './listings';
import {drawnCountry, packOutlines} from './outlines';
import {packSearchKeys} from './searchKeys';
import {packStrings} from '../src/places/indexFiles';

/** About 200,000 people: a map shows such a city from far out. */
const isLargeCity = ({kind, radiusKm}: Listing) =>
  kind === 'town' && radiusKm >= 3.5;

function noteDrawnCountry(site: Listing) {
  const drawnIn = drawnCountry(site) ?? 'sea';
  return drawnIn === site.countryCode ? site : {...site, drawnIn};
}

/** The index, by file name. */
export function makeFiles(): Record<string, string | Uint8Array | Uint32Array> {
  const settlements = listSettlements().map(noteDrawnCountry);
  const largeCities = settlements.filter(isLargeCity);
  const listings = largeCities.concat(
    settlements.filter(site => !isLargeCity(site)),
    listAirports(settlements),
    listLandmarks(settlements),
    listAreas(settlements),
  );
  return {
    ...packStrings('sites', listings.map(encodeSite)),
    'sites.tree': new Uint8Array(treeOf(listings).data),
    'cities.tree': new Uint8Array(treeOf(largeCities).data),
    ...packSearchKeys(listings),
    ...packOutlines(settlements),
    land: drawLand(),
  };
}
