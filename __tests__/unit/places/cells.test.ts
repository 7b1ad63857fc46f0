import {MAX_KEPT_CHARACTERS} from '@/services/places/keptCells';

import {anEntry} from '../../support/entries';
import {anAccount} from '../../support/nodeAccount';
import {aCell, servingSites} from '../../support/places';

const PORTO = {name: 'Porto', lat: 41.14961, lng: -8.61099};
const KYOTO = {name: 'Kyoto', lat: 35.02107, lng: 135.75385, countryCode: 'JP'};
const DAY_MS = 86_400_000;

const requestsOf = ({services}) =>
  services.call.mock.calls
    .filter(([name]) => name === 'fetchPlaceCells')
    .map(([, request]) => request);

const connected = (overrides?) =>
  anAccount({call: jest.fn(servingSites([PORTO, KYOTO])), ...overrides});

const namesAt = async ({naming}, points) =>
  (await naming.lookUp(points)).map(place => place?.name);

const settle = () => new Promise(resolve => setTimeout(resolve));

/** With no connection, unless given one. */
async function relaunch(account, overrides?) {
  await settle();
  await account.close();
  return anAccount({storage: account.services.storage, ...overrides});
}

afterEach(() => jest.useRealTimers());

test('no request holds a point finer than a degree, and a cell is asked for once', async () => {
  const account = await connected();
  jest.useFakeTimers();
  await account.diary.put('entries', [
    anEntry({lat: -0.51234, lng: 179.98765}),
  ]);
  await Promise.all([
    account.naming.nameDraft('a draft', PORTO),
    account.naming.lookUp([PORTO, KYOTO, {lat: 41.9, lng: -8.1}]),
    account.naming.findCities(KYOTO),
    jest.advanceTimersByTimeAsync(2000),
  ]);

  expect(requestsOf(account)).toEqual([
    {corners: [{lat: 41, lng: -9}]},
    {corners: [{lat: 35, lng: 135}]},
    {corners: [{lat: -1, lng: 179}]},
  ]);
});

test('wherever one has been is named with no connection, also beside where one has not', async () => {
  const account = await connected();
  await account.naming.lookUp([{lat: 41.9, lng: -8.1}]);
  const offline = await relaunch(account);
  expect(await namesAt(offline, [KYOTO, PORTO])).toEqual([undefined, 'Porto']);
});

test('the cells used longest ago make room, but never a pinned one', async () => {
  const large = {
    ...aCell([PORTO]),
    names: 'x'.repeat(MAX_KEPT_CHARACTERS / 8.5),
  };
  const account = await anAccount({
    call: async (_name, request) => request.corners.map(() => large),
  });
  const [pinned, old, ...later] = Array.from({length: 10}, (_, lat) => ({
    lat,
    lng: 0,
  }));
  await account.naming.cells.pin([pinned]);
  for (const point of [pinned, old, ...later])
    await account.naming.lookUp([point]);

  const offline = await relaunch(account);
  expect(await offline.naming.lookUp([pinned, old, ...later])).toEqual([
    null,
    undefined,
    ...later.map(() => null),
  ]);
  const keys = await offline.services.storage.getAllKeys();
  expect(keys.filter(key => key.includes('placeCells/'))).toHaveLength(9);
});

test('an old cell still answers, and is renewed behind the answer', async () => {
  const account = await connected();
  await account.naming.lookUp([PORTO]);
  const later = await relaunch(account, {
    now: () => Date.now() + 100 * DAY_MS,
    call: servingSites([{...PORTO, name: 'Oporto'}]),
  });
  expect(await namesAt(later, [PORTO])).toEqual(['Porto']);
  expect(await namesAt(await relaunch(later), [PORTO])).toEqual(['Oporto']);
});

test('a damaged cell is fetched again, and a full disk costs no name', async () => {
  const account = await connected();
  await account.naming.lookUp([PORTO]);
  const later = await relaunch(account, {call: servingSites([PORTO])});
  const {storage} = later.services;
  await storage.setItem(`account/${later.uid}/placeCells/41,-9`, '{"sites');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  expect(await namesAt(later, [PORTO])).toEqual(['Porto']);
});

test('a cell that arrives after sign-out is not stored', async () => {
  let arrive;
  const arrival = new Promise(resolve => (arrive = resolve));
  const account = await anAccount({
    call: name =>
      name === 'fetchPlaceCells'
        ? arrival
        : Promise.reject(new Error('Offline')),
  });
  const looking = account.naming.lookUp([PORTO]);
  await settle();
  await account.close();
  arrive([aCell([PORTO])]);
  await looking;
  await settle();

  expect(String(await account.services.storage.getAllKeys())).not.toContain(
    'placeCells',
  );
});
