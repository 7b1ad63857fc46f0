import {zipSync} from 'fflate';
import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {packOf, tileName} from '@/dev/map/tileSets';
import {ROOT} from '@/scripts/lib/processes';

import {basemapTiles} from './tiles';

const FOLDER = path.join(ROOT, 'dev/public/basemap');
const RECIPE = [
  'dev/map/tileSets.ts',
  'scripts/map/landFeatures.ts',
  'scripts/map/tiles.ts',
];

/** Cuts the browser's map from npm data packages, unless that is done already. */
export function buildBasemap() {
  const hash = createHash('sha1');
  for (const file of RECIPE) hash.update(readFileSync(path.join(ROOT, file)));
  const stamp = path.join(FOLDER, `${hash.digest('hex')}.built`);
  if (existsSync(stamp)) return;

  const packs: Record<string, Record<string, Uint8Array>> = {};
  for (const {set, id, bytes} of basemapTiles())
    (packs[packOf(id)] ??= {})[tileName(set, id)] = bytes;

  rmSync(FOLDER, {recursive: true, force: true});
  mkdirSync(FOLDER, {recursive: true});
  for (const [name, tiles] of Object.entries(packs))
    writeFileSync(path.join(FOLDER, name), zipSync(tiles, {level: 0}));
  writeFileSync(stamp, '');
}
