import {metresWalked} from '@/domain/entry';
import {metresBetween} from '@/domain/geo';
import {kindLabel} from '@/domain/kindLabel';
import {withoutLastPoint} from '@/domain/walks/drawing';
import {decodeRoute, metresAlong} from '@/domain/walks/route';
import {trimWalk} from '@/domain/walks/trimming';

import {anAccount} from '../../support/nodeAccount';
import {spot, START} from '../../support/walks';

const ON_FOOT = 1.4;
const BY_BUS = 10;

/** Each part is its metres and its speed. */
async function record(account, parts, id?) {
  const {walks, services, view} = account;
  await walks.record(id);
  let [north, at] = [0, Date.now()];
  const fixes = [{...START, accuracyM: 5, at}];
  for (const [metres, speed] of parts)
    for (let gone = 0; gone < metres; gone += 20)
      fixes.push({
        ...spot((north += 20)),
        accuracyM: 5,
        at: (at += 20_000 / speed),
      });
  await services.recorder.addFixes(fixes);
  await walks.keep(await walks.pause());
  return view.state.getState().entries[0];
}

const walkThenBus = async () =>
  record(await anAccount(), [
    [1000, ON_FOOT],
    [2000, BY_BUS],
  ]);
const trimmed = (walk, span) => ({...walk, ...trimWalk(walk, span)});

test('1 km on foot and 2 by bus, with the bus trimmed off, is a walk of 1 km', async () => {
  const walk = trimmed(await walkThenBus(), [0, 1000]);
  expect([kindLabel(walk), metresWalked(walk)]).toEqual(['Walk', 1000]);
  expect(metresAlong(decodeRoute(walk.route))).toBeCloseTo(1000, -1);
});

test('so is one from before rides were kept, and one undone point by point', async () => {
  let walk = await walkThenBus();
  expect(metresWalked(trimmed({...walk, rides: null}, [0, 1000]))).toBe(1000);
  while (walk.distanceM > 1005) walk = {...walk, ...withoutLastPoint(walk)};
  expect(metresWalked(walk)).toBeCloseTo(1000, -1);
});

test('trimming the start moves the pin, and trimming the walk leaves the ride', async () => {
  const whole = await record(await anAccount(), [
    [2000, BY_BUS],
    [1000, ON_FOOT],
  ]);
  const walk = trimmed(whole, [2000, 3000]);
  expect(metresWalked(walk)).toBe(1000);
  expect(metresBetween(walk, spot(2000))).toBeLessThan(2);
  expect(kindLabel(trimmed(whole, [0, 2000]))).toBe('Ride');
});

test('a walk that was begun in the editor and kept outlives Cancel', async () => {
  const account = await anAccount();
  const id = account.drafts.beginNew(START);
  account.drafts.changeEntry(id, {kind: 'walk', body: 'Second thoughts'});
  await record(account, [[200, ON_FOOT]], id);
  expect(account.drafts.get(id).entry.body).toBe('Second thoughts');

  await account.drafts.drop(id);
  expect(account.view.state.getState().entries).toMatchObject([
    {id, kind: 'walk', distanceM: 200, body: ''},
  ]);
});
