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
  properties: {
    cluster: true,
    point_count: 2,
    south: 41.1,
    north: 41.2,
    west: -8.7,
    east: -8.5,
  },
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
  await restOn(
    Array(2).fill({
      ...CLUSTER,
      id: 7,
      properties: {...CLUSTER.properties, cluster_id: 7},
    }),
  );
  await beforeLeaving();
  await unmount();
  return storage;
}

/** Resolves to what lets the diary load. */
async function launchSlowly() {
  const disk = await afterAVisit();
  let load;
  const loading = new Promise(resolve => (load = resolve));
  async function getItem(key) {
    if (key.includes('/entries/')) await loading;
    return disk.getItem(key);
  }
  await launch({storage: {...disk, getItem}});
  return load;
}

async function tap(feature) {
  const [lng, lat] = feature.geometry.coordinates;
  fireEvent(map(), 'sourceTap', {
    point: {lat, lng},
    features: [feature],
    splitZoomOf: () => Promise.reject(new Error('It is not clustered.')),
  });
  await settle();
}

test('the Map opens on its last pins while the diary loads, and until the engine has drawn the real ones', async () => {
  const load = await launchSlowly();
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

test('while the diary loads, a tap zooms in on a last cluster, and opens a last pin as soon as it can', async () => {
  const load = await launchSlowly();
  expect(map().props.sources).toContainEqual(
    expect.objectContaining({id: 'lastPins', tappable: true}),
  );
  await tap(drawn('lastPins')[0]);
  expect(map().props.region).toMatchObject({
    lat: expect.closeTo(41.15),
    lng: expect.closeTo(-8.6),
  });

  await tap({...CLUSTER, properties: {id: ENTRIES[0].id}});
  load();
  await settle();
  expect(screen.getByTestId('entry-card')).toHaveTextContent(/2019/);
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
