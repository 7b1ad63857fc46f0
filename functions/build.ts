import {buildSync} from 'esbuild';

import {ensurePlaceIndex} from './placeIndex/ensure';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
});
void ensurePlaceIndex();
