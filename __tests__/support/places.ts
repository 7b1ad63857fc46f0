import {encodeSite} from '@/domain/places/site';
import {splitName} from '@/domain/places/words';

/** A cell on land that holds these towns, or other sites. */
export const aCell = (sites = []) => ({
  sites: sites
    .map(site =>
      encodeSite({kind: 'town', countryCode: 'PT', radiusKm: 4, ...site}),
    )
    .join('\n'),
  names: sites
    .map(({name}, line) => `${splitName(name).join(' ')}\t100\t${line}`)
    .sort()
    .join('\n'),
  outlines: [],
  coast: '1'.repeat(100),
});

/** A `call` whose server knows only these sites: `{name, lat, lng}` and what else differs. */
export const servingSites = sites => async (name, request) => {
  if (name !== 'fetchPlaceCells') throw new Error('Network request failed');
  return request.corners.map(() => aCell(sites));
};
