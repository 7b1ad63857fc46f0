import {brokenSoak} from '@/scripts/soak/breakages';
import {soak} from '@/scripts/soak/schedules';

test('in 200 stormy schedules the devices agree and nothing is lost', async () => {
  expect(await soak(200, 1)).toEqual([]);
}, 180_000);

test('after a restore, no device sends the tombstone of a photo whose entry is back', async () => {
  expect(await soak(1, 4705)).toEqual([]);
});

test.each([
  ['head-rule', 'devices disagree'],
  ['keep-loser', 'words lost'],
  ['keep-under-editor', 'words lost'],
  ['unchanged-only', 'devices disagree'],
  ['rising-clock', 'edit undone'],
  ['merge-by-part', 'edit undone'],
  ['quiet-reorder', 'edit undone'],
  ['count-the-end', 'devices disagree'],
  ['history-mark', 'devices disagree'],
  ['spare-living', 'photos lost'],
  ['spare-restorable', 'photos lost'],
  ['return-photo', 'photos lost'],
  ['list-bucket', 'false backups'],
])('without %s the soak reports: %s', async (breakage, fault) => {
  const run = await brokenSoak(breakage);
  const faults = [];
  for (let seed = 1; seed <= 1000 && !faults.includes(fault); seed++)
    for (const failure of await run(1, seed)) faults.push(...failure.faults);
  expect(faults).toContain(fault);
});
