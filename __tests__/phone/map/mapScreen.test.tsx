import * as Location from 'expo-location';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {anEntry} from '@/__tests__/support/entries';
import {renderApp, settle} from '@/__tests__/support/renderApp';
import {WORLD, ZOOM} from '@/domain/map/camera';
import {pause} from '@/services/slices';
import {currentAccount} from '@/store/accountStore';
import {useSyncStore} from '@/store/syncStore';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

const EMPTY = 'Long-press the map to leave your first entry.';
const BERLIN = {lat: 52.52, lng: 13.4, zoom: 9};

const map = () => screen.getByLabelText('Map of entries');
const drawn = id =>
  JSON.parse(map().props.sources.find(source => source.id === id).geojson)
    .features;

function locationIs(status, answer = status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain: status !== 'denied',
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: answer,
  });
}

async function press(name, ms = 500) {
  fireEvent.press(screen.getByRole('button', {name}));
  await settle(ms);
}

async function onMap(event, value) {
  fireEvent(map(), event, value);
  await settle(500);
}

beforeEach(() => {
  jest.clearAllMocks();
  locationIs('undetermined', 'granted');
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: {latitude: 35.0116, longitude: 135.7681},
  });
});

test.each([
  [[], []],
  [['2024'], ['Trips', 'Atlas', 'Mood']],
  [
    ['2023', '2024'],
    ['Trips', 'Atlas', 'Year: All time', 'Mood', /^Previous/],
  ],
])(
  'a diary of %j has only the controls that lead somewhere',
  async (years, controls) => {
    const shown = (...names) =>
      names.filter(name => screen.queryByRole('button', {name}));
    await renderApp({
      entries: years.map(year => anEntry({at: `${year}-05-01T12:00Z`})),
    });
    const found = shown('Trips', 'Atlas', 'Year: All time');
    fireEvent.press(screen.getByRole('tab', {name: 'Search'}));
    await settle(500);
    found.push(...shown('Mood'));
    if (years.length) fireEvent.press(screen.getAllByTestId('entry-card')[0]);
    await settle();
    expect([...found, ...shown(/^Previous/)]).toEqual(controls);
  },
);

test('an entry that is not to resurface stays on the map', async () => {
  await renderApp({entries: [anEntry({id: 'hardest-day', resurface: false})]});
  await settle(500);
  expect(drawn('entries')).toMatchObject([{properties: {id: 'hardest-day'}}]);
});

test("the first view of the world faces the device's time zone", async () => {
  await renderApp({deviceZone: () => 'America/Denver'});
  expect(map().props.region).toEqual({...WORLD, lng: -95});
});

test('location is asked for on Write here and not at launch, and the entry starts at the device', async () => {
  await renderApp();
  expect(map().props.region).toEqual(WORLD);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Write here');
  expect(screen.getByPlaceholderText('35.0116, 135.7681')).toBeOnTheScreen();
});

test("with no fix, Write here starts at the map's centre and says so", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await renderApp();
  await onMap('move', BERLIN);
  await press('Write here', 21_000);
  expect(screen.getByPlaceholderText('52.5200, 13.4000')).toBeOnTheScreen();
  expect(screen.getByText(/position was not found/)).toBeOnTheScreen();
});

function fixAfter5Seconds() {
  const fix = {coords: {latitude: 35.0116, longitude: 135.7681}};
  Location.getCurrentPositionAsync.mockImplementation(() =>
    pause(5000).then(() => fix),
  );
}

test('with a fix that takes 5 s the editor opens at once, and its untouched pin follows', async () => {
  fixAfter5Seconds();
  await renderApp();
  await press('Write here', 100);
  expect(screen.getByPlaceholderText('Finding you…')).toBeOnTheScreen();
  await settle(5000);
  expect(screen.getByPlaceholderText('35.0116, 135.7681')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen).toHavePathname('/');
});

test('a late fix moves an entry that was saved meanwhile, but no pin that was placed by hand', async () => {
  fixAfter5Seconds();
  await renderApp();
  await onMap('move', BERLIN);
  for (const steps of [
    [],
    ['Move the pin', 'Move north', 'Put the pin here'],
  ]) {
    for (const name of ['Write here', ...steps]) await press(name);
    fireEvent.changeText(screen.getByLabelText('Body'), 'Quick');
    await press('Save', 6000);
  }
  expect(currentAccount().view.state.getState().entries).toMatchObject([
    {lat: expect.closeTo(BERLIN.lat)},
    {lat: 35.0116},
  ]);
});

test('with location refused, Write here on the first screen asks for the pin', async () => {
  locationIs('undetermined', 'denied');
  await renderApp();
  await press('Write here');
  fireEvent(screen.getByLabelText('Map for placing the pin'), 'press', {
    lat: -33.87,
    lng: 151.21,
  });
  await press('Put the pin here');
  expect(screen.getByPlaceholderText('-33.8700, 151.2100')).toBeOnTheScreen();
});

test('a new phone opens on a diary in Denver, and the Map follows a pin that is saved out of view', async () => {
  await renderApp({entries: [anEntry({lat: 39.74, lng: -104.99})]});
  await settle(500);
  expect(map().props.region).toMatchObject({lng: expect.closeTo(-104.99)});

  await onMap('longPress', {lat: 39.74, lng: -104.99});
  await press('Move the pin');
  await press('My location');
  await press('Put the pin here');
  fireEvent.changeText(screen.getByLabelText('Body'), 'Far away');
  await press('Save');
  expect(map().props.region).toMatchObject({lng: expect.closeTo(135.77)});
});

test('a preview follows an edit, and closes when the map flies away', async () => {
  await renderApp({entries: [anEntry({id: 'a', title: 'Teh river'})]});
  await settle(500);
  await onMap('sourceTap', {
    point: {lat: 41.14, lng: -8.61},
    features: drawn('entries'),
  });
  await act(async () =>
    currentAccount().diary.changeEntries(['a'], {
      title: 'The river',
      occurredAt: 1e12,
    }),
  );
  expect(screen.getByRole('button', {name: /^The river/})).toBeOnTheScreen();

  await press('My location');
  expect(screen.queryByTestId('entry-card')).toBeNull();
});

test('the Map reopens on the last region, and My location centres it on the device', async () => {
  const {storage, unmount} = await renderApp();
  await onMap('move', BERLIN);
  unmount();
  locationIs('granted');
  await renderApp({storage});
  expect(map().props).toMatchObject({region: BERLIN});
  await press('My location');
  expect(map().props.region).toEqual({
    lat: 35.0116,
    lng: 135.7681,
    zoom: ZOOM.district,
  });
});

test("the device's dot is drawn under the pins and their counts", async () => {
  locationIs('granted');
  const app = await renderApp();
  act(() => app.map.watchPosition.mock.lastCall[0]({lat: 1, lng: 2}));
  expect(drawn('position')).toMatchObject([{geometry: {coordinates: [2, 1]}}]);
  const bottomFirst = map().props.sources.map(({id}) => id);
  expect(bottomFirst.slice(-4)).toEqual([
    'position',
    'lastPins',
    'entries',
    'raised',
  ]);
});

test('a refusal brings a banner that opens the system settings, and that My location brings back', async () => {
  locationIs('denied');
  const {openSystemSettings} = await renderApp();
  await press('Dismiss');
  expect(screen.queryByText('Location is off.')).toBeNull();
  await press('My location');
  await press('Open settings');
  expect(openSystemSettings).toHaveBeenCalled();
});

test('a cancelled draft takes its pin with it', async () => {
  await renderApp();
  const view = map();
  await onMap('longPress', {lat: 1, lng: 2});
  expect(view.props.sources.at(-1).geojson).toContain('[2,1]');
  await press('Cancel');
  expect(drawn('raised')).toEqual([]);
});

test('a diary that is still being fetched, or has a damaged page, is not called empty', async () => {
  const {storage, unmount} = await renderApp();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  act(() => useSyncStore.setState({firstPull: 'running'}));
  expect(screen.queryByText(EMPTY)).toBeNull();

  await act(async () => currentAccount().diary.put('entries', [anEntry()]));
  unmount();
  for (const key of storage.values.keys())
    if (key.includes('/entries/')) storage.values.set(key, '{"cut');
  await renderApp({storage});
  expect(map()).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY)).toBeNull();
});

test('a tap previews the nearest pin, and the preview goes when its entry is deleted', async () => {
  await renderApp({
    entries: [
      anEntry({id: 'a', title: 'Far', lat: 1, lng: 1}),
      anEntry({id: 'b', title: 'Near', lat: 2, lng: 2}),
    ],
  });
  await settle(500);
  await onMap('sourceTap', {
    point: {lat: 1.9, lng: 1.9},
    features: drawn('entries'),
  });
  expect(screen.getByRole('button', {name: /^Near/})).toBeOnTheScreen();

  await act(async () => currentAccount().diary.deleteEntries(['b']));
  await settle(500);
  expect(screen.queryByTestId('entry-card')).toBeNull();
  expect(drawn('entries')).toHaveLength(1);
});
