import {fireEvent, screen} from 'expo-router/testing-library';

import {anEntry} from '@/__tests__/support/entries';
import {ACCOUNT} from '@/__tests__/support/fakeServices';
import {press, renderApp, settle} from '@/__tests__/support/renderApp';
import {accountKey} from '@/services/storage/keys';
import {currentAccount} from '@/store/accountStore';

const KEY = accountKey(ACCOUNT.uid, 'lastPins');
const ENTRIES = ['2019', '2024'].map(year =>
  anEntry({at: `${year}-05-01T12:00Z`}),
);
const CLUSTER = {
  type: 'Feature',
  geometry: {type: 'Point', coordinates: [ENTRIES[0].lng, ENTRIES[0].lat]},
  properties: {cluster: true, point_count: 2},
};

const map = () => screen.getByLabelText('Map of entries');
const drawn = id =>
  JSON.parse(map().props.sources.find(source => source.id === id).geojson)
    .features;

async function restOn(features) {
  fireEvent(map(), 'pinsDrawn', features);
  await settle();
}

async function launch(options) {
  const app = await renderApp(options);
  fireEvent(map(), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  await settle(500);
  return app;
}

/** The disk of a phone whose Map last showed the cluster. */
async function afterAVisit(beforeLeaving = async () => {}) {
  const {storage, unmount} = await launch({entries: ENTRIES});
  // An engine adds fields of its own, and lists a cluster on a tile's edge twice.
  await restOn([
    {...CLUSTER, id: 7},
    {...CLUSTER, id: 7},
  ]);
  await beforeLeaving();
  await unmount();
  return storage;
}

test('the Map opens on its last pins while the diary loads, and until the engine has drawn the real ones', async () => {
  const disk = await afterAVisit();
  let load;
  const loading = new Promise(resolve => (load = resolve));
  async function getItem(key) {
    if (key.includes('/entries/')) await loading;
    return disk.getItem(key);
  }
  await launch({storage: {...disk, getItem}});
  await restOn([]);
  expect(drawn('entries')).toEqual([]);
  expect(drawn('lastPins')).toEqual([CLUSTER]);

  load();
  await settle();
  await settle(500);
  await restOn([]);
  expect(drawn('entries')).toHaveLength(2);
  expect(drawn('lastPins')).toEqual([CLUSTER]);

  await restOn([CLUSTER]);
  expect(drawn('lastPins')).toEqual([]);
});

test('the pins of entries that have since been deleted leave the Map and the disk', async () => {
  const storage = await afterAVisit(async () => {
    await press('Search', 'tab');
    void currentAccount().diary.deleteEntries(ENTRIES.map(({id}) => id));
    await settle();
  });
  expect(await storage.getItem(KEY)).toContain('point_count');
  await launch({storage});
  expect(drawn('lastPins')).toEqual([]);
  expect(await storage.getItem(KEY)).toBe('[]');
});

test("one year's pins are not kept, since the Map opens on all time", async () => {
  const storage = await afterAVisit(async () => {
    await press(/^Year/);
    await press('2019', 'checkbox');
    await settle(500);
    await restOn([{...CLUSTER, properties: {id: ENTRIES[0].id}}]);
  });
  expect(await storage.getItem(KEY)).toContain('point_count');
});

test('damaged last pins are left out', async () => {
  const storage = await afterAVisit();
  await storage.setItem(KEY, '[{"type":"Feature","geometry":null}]');
  await launch({storage});
  expect(drawn('lastPins')).toEqual([]);
  expect(drawn('entries')).toHaveLength(2);
});
