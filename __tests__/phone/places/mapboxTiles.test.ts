import '@rnmapbox/maps/setup-jest';

import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createMapbox} from '@/services/phone/mapbox';

jest.mock('@/services/phone/map/sourceFiles');

const {RNMBXModule, RNMBXOfflineModule} = NativeModules;
RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
const PORTO = [-8.7, 41.1, -8.5, 41.2];

/** The native tile store, by pack name. The library's own offlineManager runs over it. */
const packs = new Map();
Object.assign(RNMBXOfflineModule, {
  async createPack(options) {
    packs.set(options.name, {...options});
    return options;
  },
  getPacks: async () => [...packs.values()],
  getPackStatus: async name =>
    packs.get(name).status ?? Promise.reject(new Error('No such region')),
  deletePack: async name => packs.delete(name),
  resetDatabase: async () => packs.clear(),
});

const latest = () => [...packs.values()].at(-1);
const wait = (ms = 600) => jest.advanceTimersByTimeAsync(ms);

const emit = (event, payload) =>
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName[event], {
    payload: {name: latest().name, ...payload},
  });

const statusOf = (done, required) => ({
  state:
    RNMBXModule.OfflinePackDownloadState[
      done === required ? 'Complete' : 'Active'
    ],
  completedResourceCount: done,
  completedResourceSize: done * 1000,
  requiredResourceCount: required,
});

function reach(done, required) {
  emit('Progress', (latest().status = statusOf(done, required)));
  return wait();
}

async function begin() {
  const mapbox = createMapbox('pk.test');
  await mapbox.clearData();
  const control = new AbortController();
  const onProgress = jest.fn();
  const outcome = mapbox.tiles
    .download('porto', [PORTO], {onProgress, signal: control.signal})
    .catch(error => error.message);
  await wait();
  return {mapbox, control, onProgress, outcome};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('both themes are saved, "0 of 0" is not the end, and clearing the data removes them', async () => {
  const {mapbox, onProgress, outcome} = await begin();
  emit('Progress', statusOf(2, 4));
  await wait();
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
  await reach(0, 0);
  expect(packs.size).toBe(1);
  await reach(4, 4);
  await reach(4, 4);

  expect(await outcome).toBe(4000);
  expect([...packs.values()]).toMatchObject([
    {styleURL: expect.stringContaining('light'), minZoom: 0, maxZoom: 14},
    {styleURL: expect.stringContaining('dark'), minZoom: 0, maxZoom: 14},
  ]);
  expect(
    JSON.parse(latest().bounds).features.map(
      ({geometry}) => geometry.coordinates,
    ),
  ).toEqual([
    [-8.5, 41.2],
    [-8.7, 41.1],
  ]);
  expect(await mapbox.tiles.list()).toContain('porto');

  await mapbox.clearData();
  expect(await mapbox.tiles.list()).toEqual([]);
});

test.each([
  ['Cancel', ({control}) => control.abort(), /was stopped/],
  ['an error', () => emit('Error', {message: 'Disk is full'}), /Disk is full/],
  ['a link that hangs', () => wait(121_000), /stopped arriving/],
])('%s ends the download and leaves no pack', async (_case, happen, reason) => {
  const download = await begin();
  await reach(1, 4);
  await happen(download);
  await wait();

  expect(await download.outcome).toMatch(reason);
  expect(packs.size).toBe(0);
});
