import '@rnmapbox/maps/setup-jest';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, PixelRatio, Platform} from 'react-native';

import {anEntry} from '@/__tests__/support/entries';
import {collectionOf, NO_FEATURES, pinFeature} from '@/domain/map/features';
import {sourcesFor} from '@/services/map/sources';
import {createMapbox} from '@/services/phone/mapbox';

const mockDisk = {files: new Map(), full: false};

jest.mock('expo-file-system', () => {
  class Item {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    contents = () =>
      [...mockDisk.files.keys()].filter(uri => uri.startsWith(this.uri));
    get exists() {
      return this.contents().length > 0;
    }
    create = () => mockDisk.files.set(this.uri, '');
    delete = () => this.contents().forEach(uri => mockDisk.files.delete(uri));
    write(text) {
      if (mockDisk.full) throw new Error('ENOSPC');
      mockDisk.files.set(this.uri, text);
    }
  }
  return {File: Item, Directory: Item, Paths: {cache: {uri: 'file:///cache'}}};
});

const {RNMBXModule, RNMBXCameraModule, RNMBXShapeSourceModule} = NativeModules;
// The library's own mock lacks it.
NativeModules.RNMBXOfflineModule.resetDatabase = async () => {};
const PORTO = {lat: 41.15, lng: -8.61, zoom: 12};

const pins = count => collectionOf(Array(count).fill(pinFeature(anEntry())));

/** The library's own components run, down to the views that they hand to native code. */
const native = (type, id?) =>
  screen.UNSAFE_root.find(
    node => node.type === type && (!id || node.props.id === id),
  ).props;

function showMap(given = {}) {
  const mapbox = createMapbox('pk.test');
  const view = ({entries = pins(1), routes = NO_FEATURES, ...props}) => (
    <mapbox.View
      interactive
      label="Map"
      scheme="light"
      region={PORTO}
      moveMs={600}
      sources={sourcesFor({routes, entries}, 'light')}
      {...props}
    />
  );
  render(view(given));
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  return {
    ...mapbox,
    change: props => screen.rerender(view({...given, ...props})),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  RNMBXModule.setAccessToken.mockResolvedValue('pk.test');
  mockDisk.full = false;
});

test('telemetry is switched off, and only after the token is set', async () => {
  createMapbox('pk.test');
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a mini map takes no gestures, follows the theme and keeps its credits', () => {
  showMap({interactive: false, scheme: 'dark'});
  expect(native('RNMBXMapView')).toMatchObject({
    styleURL: 'mapbox://styles/mapbox/dark-v11',
    scrollEnabled: false,
    zoomEnabled: false,
    attributionEnabled: true,
    logoEnabled: true,
  });
});

test('the shared sources and layers reach the native views, in order', () => {
  showMap();
  const source = native('RNMBXShapeSource', 'entries');
  expect(source).toMatchObject({
    cluster: 1,
    clusterMaxZoomLevel: 18,
    maxZoomLevel: 19,
  });
  expect(JSON.parse(source.shape).features).toHaveLength(1);
  expect(native('RNMBXCircleLayer', 'entries-city').aboveLayerID).toBe(
    'entries-anchor',
  );
  const {reactStyle} = native('RNMBXSymbolLayer', 'cluster-ring-6');
  expect(reactStyle.iconRotate.stylevalue.value).toBe(90);
});

test('at rest, the map reports the pins and clusters in its whole view', async () => {
  const query = NativeModules.RNMBXMapViewModule.queryRenderedFeaturesInRect;
  const drawn = pins(2);
  // Android answers with text.
  query.mockResolvedValue({
    data: Platform.OS === 'android' ? drawn : JSON.parse(drawn),
  });
  const onPinsDrawn = jest.fn();
  showMap({onPinsDrawn});
  await act(async () =>
    native('RNMBXMapView').onMapChange({
      nativeEvent: {type: RNMBXModule.EventTypes.MapIdle, payload: {}},
    }),
  );
  expect(query.mock.lastCall.slice(1)).toEqual([
    [],
    [],
    ['entries-pin', 'cluster-disc'],
  ]);
  expect(onPinsDrawn).toHaveBeenCalledWith(JSON.parse(drawn).features);
});

test('a layer shrinks its images, whose own scale an iOS release would ignore', () => {
  showMap();
  expect(native('RNMBXImages').images['pin-calm'].scale).toBeUndefined();
  for (const id of ['entries-pin', 'entries-kind', 'cluster-ring-6']) {
    const {iconSize} = native('RNMBXSymbolLayer', id).reactStyle;
    expect(iconSize.stylevalue.value).toBe(1 / 3);
  }
});

/**
 * Plays RNMBXMapView.swift. `features` are in the order in which they were
 * mounted, and a layer whose neighbour is missing waits for ever.
 */
function followNativeMap() {
  let features = [];
  const isLayer = node => /^RNMBX\w+Layer$/.test(node.type);
  return function loadStyle() {
    const mounted = screen.UNSAFE_root.findAll(node =>
      ['RNMBXShapeSource', 'RNMBXBackgroundLayer'].includes(node.type),
    );
    features = [...new Set([...features, ...mounted])].filter(node =>
      mounted.includes(node),
    );
    const drawn = [];
    for (const {props} of features.flatMap(node => node.findAll(isLayer)))
      if (!props.aboveLayerID) drawn.push(props.id);
      else if (drawn.includes(props.aboveLayerID))
        drawn.splice(drawn.indexOf(props.aboveLayerID) + 1, 0, props.id);
    return drawn;
  };
}

test.each([
  ['is made anew for a long file', NO_FEATURES],
  ['first appears', null],
])('pins outlast a style load, above routes whose source %s', (_, routes) => {
  const {change} = showMap({routes});
  const loadStyle = followNativeMap();
  loadStyle();
  change({routes: pins(1000)});
  const wanted = ['routes-line', 'entries-pin', 'cluster-count'];
  expect(loadStyle().filter(id => wanted.includes(id))).toEqual(wanted);
});

test('a tap reaches as far on Android, which counts in pixels, as on iOS', () => {
  showMap();
  const unit = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(native('RNMBXShapeSource', 'entries').hitbox.width / unit).toBe(16);
});

test('a long press in another copy of the world gives a longitude in range', () => {
  const onLongPress = jest.fn();
  showMap({onLongPress});
  const payload = {geometry: {coordinates: [351.5, 41]}};
  native('RNMBXMapView').onLongPress({nativeEvent: {payload}});
  expect(onLongPress).toHaveBeenCalledWith({lat: 41, lng: -8.5});
});

test('the camera starts at the region, and moves again even to an equal one', async () => {
  const {change} = showMap();
  const start = native('RNMBXCamera').defaultStop;
  expect(JSON.parse(start.centerCoordinate).geometry.coordinates).toEqual([
    -8.61, 41.15,
  ]);
  change({scheme: 'dark'});
  expect(RNMBXCameraModule.updateCameraStop).not.toHaveBeenCalled();

  await act(async () => change({region: {...PORTO}}));
  expect(RNMBXCameraModule.updateCameraStop.mock.calls[0][1]).toMatchObject({
    zoom: 12,
    duration: 600,
  });
});

test('a tapped cluster gives all of its members', async () => {
  const onSourceTap = jest.fn();
  showMap({onSourceTap});
  const members = pins(300);
  RNMBXShapeSourceModule.getClusterExpansionZoom.mockResolvedValue({data: 19});
  RNMBXShapeSourceModule.getClusterLeaves.mockResolvedValue({
    data: Platform.OS === 'android' ? members : JSON.parse(members),
  });
  const cluster = {properties: {cluster: true, point_count: 300}};
  const payload = {
    features: [cluster],
    coordinates: {latitude: 41, longitude: -8},
  };
  native('RNMBXShapeSource', 'entries').onMapboxShapeSourcePress({
    nativeEvent: {payload},
  });

  const [[tap]] = onSourceTap.mock.calls;
  expect(await tap.splitZoomOf(cluster)).toBe(19);
  expect(await tap.membersOf(cluster)).toHaveLength(300);
  expect(
    RNMBXShapeSourceModule.getClusterLeaves.mock.calls[0].slice(2),
  ).toEqual([300, 0]);
});

test('a large diary goes by way of one file, which signing out removes', async () => {
  const {change, clearData} = showMap({entries: pins(1000)});
  const entries = pins(1001);
  change({entries});
  const {url, shape} = native('RNMBXShapeSource', 'entries');
  expect(shape).toBeUndefined();
  expect([...mockDisk.files]).toEqual([[url, entries]]);

  await clearData();
  expect(mockDisk.files.size).toBe(0);
  expect(RNMBXModule.clearData).toHaveBeenCalled();
});

test('a large diary is still drawn on a full disk', () => {
  mockDisk.full = true;
  showMap({entries: pins(1000)});
  expect(
    JSON.parse(native('RNMBXShapeSource', 'entries').shape).features,
  ).toHaveLength(1000);
  expect(mockDisk.files.size).toBe(0);
});

test("a pin's photo is a file while it is shown, since Android would log a data URI", () => {
  const [dusk, pier] = ['dusk', 'pier'].map(image => ({
    image,
    uri: `data:image/jpeg;base64,${image}`,
  }));
  const {change} = showMap({images: [dusk, pier]});
  const {images} = native('RNMBXImages');
  expect(JSON.stringify(images)).not.toContain('data:');

  change({images: [pier]});
  expect([...mockDisk.files]).toEqual([[images.pier.uri, 'pier']]);
  screen.unmount();
  expect(mockDisk.files.size).toBe(0);
});
