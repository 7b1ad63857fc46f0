import {parseArgs} from 'node:util';

import {supervise} from './lib/processes';
import {BREAKAGES, brokenSoak, type Breakage} from './soak/breakages';
import {FAULTS, soak} from './soak/schedules';

const USAGE = `Usage: npm run -s soak -- COUNT SEED [--encrypted] [--without ${Object.keys(BREAKAGES).join('|')}]`;

supervise(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {without: {type: 'string'}, encrypted: {type: 'boolean'}},
  });
  const [count = 1000, seed = 1, ...rest] = positionals.map(Number);
  const {without, encrypted} = values;
  const known = without === undefined || Object.hasOwn(BREAKAGES, without);
  const whole = [count, seed, count + seed].every(Number.isSafeInteger);
  if (!known || !whole || count < 1 || rest.length) throw new Error(USAGE);

  const run = without ? await brokenSoak(without as Breakage) : soak;
  const failures = await run(count, seed, encrypted ? 'encrypted' : 'plain');

  console.log(`${count - failures.length} of ${count} schedules passed`);
  for (const fault of FAULTS) {
    if (fault === 'readable on the server' && !encrypted) continue;
    const seeds = failures.flatMap(({seed, faults}) =>
      faults.includes(fault) ? seed : [],
    );
    const first = seeds.length ? ` (first at seed ${seeds[0]})` : '';
    console.log(`${fault}: ${seeds.length}${first}`);
  }
  return failures.length ? 1 : 0;
});
