import {encode} from '@googlemaps/polyline-codec';
import {iso1A2Code} from '@rapideditor/country-coder';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {ROOT} from '@/scripts/lib/processes';

import {featuresIn, measure, polygonsOf, readTopology} from './landFeatures';

/** As domain/map/land.ts reads them: the largest first, so that an enclave lies on top. */
function listRings(file: string, decimals: number) {
  return featuresIn(readTopology(file), 'countries')
    .flatMap(country => {
      const code = iso1A2Code(String(country.id ?? country.properties?.name));
      return polygonsOf(country).map(([ring]) => ({code, ring}));
    })
    .sort((a, b) => measure(b.ring).area - measure(a.ring).area)
    .map(({code, ring}) => {
      const axes = [0, 1].map(axis => ring.map(position => position[axis]));
      return [
        code ?? '--',
        ...axes.map(values => Math.floor(Math.min(...values))),
        ...axes.map(values => Math.ceil(Math.max(...values))),
        encode(
          ring.map(([lng, lat]) => [lat, lng]),
          decimals,
        ),
      ].join(' ');
    });
}

const land = {
  coarse: {decimals: 1, rings: listRings('world-atlas/countries-110m.json', 1)},
  fine: {decimals: 2, rings: listRings('world-atlas/countries-50m.json', 2)},
};
writeFileSync(
  path.join(ROOT, 'assets/land.json'),
  `${JSON.stringify(land, null, 2)}\n`,
);
