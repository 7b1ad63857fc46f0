import {brokenSoak} from '@/scripts/soak/breakages';
import {soak} from '@/scripts/soak/schedules';

test('in 100 stormy schedules nothing is lost, and nothing stays readable', async () => {
  expect(await soak(100, 1, 'encrypted')).toEqual([]);
}, 180_000);

test.each([
  ['remember-key', 'readable on the server'],
  ['open-after-update', 'devices disagree'],
  ['follow-expiry', 'readable on the server'],
])('without %s the soak reports: %s', async (breakage, fault) => {
  const run = await brokenSoak(breakage);
  const faults = [];
  for (let seed = 120; seed <= 1000 && !faults.includes(fault); seed++)
    for (const failure of await run(1, seed, 'encrypted'))
      faults.push(...failure.faults);
  expect(faults).toContain(fault);
});
