import path from 'node:path';
import {parseArgs} from 'node:util';

import {PORTS} from '@/dev/addresses';

import {startEmulators} from './lib/emulators';
import {requireFreePorts} from './lib/prerequisites';
import {ROOT, start, supervise} from './lib/processes';
import {buildBasemap} from './map/buildBasemap';

supervise(async () => {
  const {lan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
  await requireFreePorts({Metro: PORTS.app});
  const emulators = await startEmulators({
    dataFolder: path.join(ROOT, '.dev-data'),
    lan,
  });
  buildBasemap();
  const metro = start(
    'npx',
    [
      'expo',
      'start',
      '--dev-client',
      `--port=${PORTS.app}`,
      lan ? '--lan' : '--localhost',
    ],
    {
      cwd: path.join(ROOT, 'dev'),
    },
  );
  console.log(
    `The emulators are up. Open http://localhost:${PORTS.app}; Ctrl-C stops everything.`,
  );
  return Promise.race([emulators.exited, metro.exited]);
});
