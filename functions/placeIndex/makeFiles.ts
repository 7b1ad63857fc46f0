import {listAreas} from './areas';
import {drawLand} from './drawLand';
import {listAirports, listSettlements} from './listings';
import {packSearchKeys} from './searchKeys';
import {treeOf} from './tree';
import {encodeSite, packStrings} from '../src/places/indexFiles';

/** The index, by file name. */
export function makeFiles(): Record<string, string | Uint8Array | Uint32Array> {
  const settlements = listSettlements();
  // These come first, so that an id in the tree is also an id among all sites.
  const spots = settlements.concat(listAirports(settlements));
  const listings = spots.concat(listAreas(settlements));
  return {
    ...packStrings('sites', listings.map(encodeSite)),
    ...packSearchKeys(listings),
    tree: new Uint8Array(treeOf(spots).data),
    land: drawLand(),
  };
}
