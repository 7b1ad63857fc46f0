import {boxesOf, cornersOf, findObstacle} from '@/domain/areas/area';
import {searchNames} from '@/domain/places/search';

import {createFakeTiles} from '../../support/fakeTiles';
import {anAccount} from '../../support/nodeAccount';
import {servingSites} from '../../support/places';

const PORTO = {name: 'Porto', lat: 41.15, lng: -8.61, sideKm: 50};
const FARO = {name: 'Faro', lat: 37.02, lng: -7.93, sideKm: 20};

const settle = () => new Promise(resolve => setTimeout(resolve, 5));

async function launch({tiles = createFakeTiles(), ...overrides} = {}) {
  const account = await anAccount({
    call: servingSites([PORTO]),
    map: {tiles},
    ...overrides,
  });
  await settle();
  return {
    ...account,
    tiles,
    state: account.areas.state.getState,
    save: area => account.areas.add(area, area.name).then(settle),
    async relaunch(more?) {
      await account.close();
      return launch({tiles, storage: account.services.storage, ...more});
    },
    async changePresence(change) {
      account.services.changePresence(change);
      await settle();
    },
    async finish() {
      tiles.downloads.at(-1).finish(5000);
      await settle();
    },
  };
}

test('a saved area shows its progress, and then names and finds places with no connection', async () => {
  const phone = await launch();
  await phone.save(PORTO);
  phone.tiles.downloads[0].onProgress(0.5);
  expect(phone.state().progress.fraction).toBeCloseTo(0.55);
  await phone.finish();

  const {state, naming, tiles} = await phone.relaunch({call: undefined});
  expect(state().areas).toMatchObject([{name: 'Porto', bytes: 5000}]);
  expect(tiles.downloads).toHaveLength(1);
  expect(await naming.lookUp([PORTO, {lat: 40.95, lng: -8.6}])).toMatchObject([
    {name: 'Porto'},
    {name: 'Near Porto'},
  ]);
  expect(searchNames(await naming.cells.readNames(), 'por')).toMatchObject([
    {name: 'Porto'},
  ]);
});

test('it waits for Wi-Fi, stops when that is lost, and goes on when mobile data is allowed', async () => {
  const phone = await launch();
  const {downloads} = phone.tiles;
  await phone.changePresence({cellular: true});
  await phone.save(PORTO);
  expect(downloads).toHaveLength(0);

  await phone.changePresence({cellular: false});
  await phone.changePresence({cellular: true});
  expect(downloads.map(({signal}) => signal.aborted)).toEqual([true]);
  expect(phone.state()).toMatchObject({failures: {}, progress: null});

  await phone.areas.setWifiOnly(false).then(settle);
  await phone.finish();
  expect(phone.state().areas[0].bytes).toBe(5000);
});

test('Cancel stops the download and leaves nothing', async () => {
  const phone = await launch();
  await phone.save(PORTO);
  await phone.areas.remove(phone.state().areas[0].id).then(settle);

  expect(phone.tiles.downloads[0].signal.aborted).toBe(true);
  expect(phone.tiles.held.size).toBe(0);
  expect((await phone.relaunch()).state().areas).toEqual([]);
});

test('a failure is shown, holds up no other area, and is tried again when the network is back', async () => {
  const phone = await launch();
  await phone.save(PORTO);
  await phone.save(FARO);
  phone.tiles.downloads[0].fail(new Error('ENOSPC'));
  await settle();
  await phone.finish();
  expect(Object.values(phone.state().failures)).toEqual([
    expect.stringMatching(/out of storage/),
  ]);
  expect(phone.state().areas.map(area => area.bytes)).toEqual([null, 5000]);

  await phone.changePresence({online: false});
  await phone.changePresence({online: true});
  await phone.finish();
  expect(phone.state().areas.map(area => area.bytes)).toEqual([5000, 5000]);
});

test('an area whose names could not be fetched is not called saved', async () => {
  const phone = await launch({call: undefined});
  await phone.save(PORTO);
  expect(phone.state().areas[0].bytes).toBeNull();
  expect(Object.keys(phone.state().failures)).toHaveLength(1);
});

test('a launch resumes a download, fetches tiles that are gone, and removes strays', async () => {
  let phone = await launch();
  await phone.save(PORTO);
  phone = await phone.relaunch();
  await phone.finish();
  const [{id, bytes}] = phone.state().areas;
  expect(bytes).toBe(5000);

  phone.tiles.held.clear();
  phone.tiles.held.add('stray');
  phone = await phone.relaunch();
  expect(phone.state().progress).toMatchObject({id});
  expect([...phone.tiles.held]).toEqual([id]);
});

test('an area is refused when it is too wide, or Mapbox has no room for it', async () => {
  const widest = [0, 5, 10, 15, 20].map(lng => ({lat: 45, lng, sideKm: 120}));
  expect(findObstacle({...PORTO, sideKm: 121}, [])).toBe('tooWide');
  expect(findObstacle(widest[0], widest.slice(3))).toBeNull();
  expect(findObstacle(widest[0], widest.slice(1))).toBe('noRoom');
  await expect((await launch()).save({...PORTO, sideKm: 9000})).rejects.toThrow(
    'too large',
  );
});

test('an area across the date line is saved on both sides of it', () => {
  const taveuni = {lat: -16.5, lng: 179.95, sideKm: 40};
  expect(boxesOf(taveuni).map(([west, , east]) => [west, east])).toEqual([
    [expect.closeTo(179.76), 180],
    [-180, expect.closeTo(-179.86)],
  ]);
  expect(cornersOf(taveuni)).toEqual([
    {lat: -17, lng: 179},
    {lat: -17, lng: -180},
  ]);
});
