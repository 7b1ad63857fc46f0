import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {ROOT, run, supervise} from './lib/processes';

const DEVELOPMENT_ONLY =
  /^\/?(dev|scripts|bench|e2e|__tests__)\/|\/node_modules\/(maplibre-gl|react-native-web)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';

// Exports both phones' release bundles, and fails if a stand-in is in either,
// or anything that Hermes cannot compile.
supervise(async () => {
  await run('npx', [
    'expo',
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    ...(HAS_HERMES ? [] : ['--no-bytecode']),
  ]);

  for (const platform of ['ios', 'android']) {
    const folder = path.join(ROOT, 'dist/_expo/static/js', platform);
    const sources: string[] = readdirSync(folder)
      .filter(file => file.endsWith('.map'))
      .flatMap(
        file =>
          JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources,
      );
    // Were paths written another way, the search below would pass by finding nothing.
    if (!sources.includes('/index.ts'))
      throw new Error(
        `The ${platform} source map does not list the release entry.`,
      );

    const strays = sources.filter(source => DEVELOPMENT_ONLY.test(source));
    if (strays.length)
      throw new Error(
        `The ${platform} release holds development files:\n${strays.join('\n')}`,
      );
    console.log(
      `The ${platform} release has ${sources.length} modules, none of them for development. ${HAS_HERMES ? 'Hermes compiled it.' : 'Hermes cannot run here, so it was not compiled.'}`,
    );
  }
  return 0;
});
