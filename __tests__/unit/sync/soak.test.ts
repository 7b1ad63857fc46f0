import {brokenSoak} from '@/scripts/soak/breakages';
import {soak} from '@/scripts/soak/schedules';

test('in 300 stormy schedules the devices agree and no word is lost', async () => {
  expect(await soak(300, 1)).toEqual([]);
}, 180_000);

test.each([
  ['head-rule', 'devices disagree'],
  ['keep-loser', 'words lost'],
  ['keep-under-editor', 'words lost'],
  ['unchanged-only', 'devices disagree'],
  ['rising-clock', 'edit undone'],
])('without %s the soak reports: %s', async (breakage, fault) => {
  const run = await brokenSoak(breakage);
  const faults = [];
  for (let seed = 1; seed <= 300 && !faults.includes(fault); seed++)
    for (const failure of await run(1, seed)) faults.push(...failure.faults);
  expect(faults).toContain(fault);
});
