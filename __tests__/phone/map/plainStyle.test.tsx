import '@rnmapbox/maps/setup-jest';

import {MapView} from '@rnmapbox/maps';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import MapboxView from '@/services/phone/map/MapboxView';
import {STYLE_TIMEOUT_MS} from '@/services/phone/map/mapStyle';
import {currentAccount} from '@/store/accountStore';

import {renderApp, settle} from '../../support/renderApp';

// The library's own test set-up lacks the name of the camera's event, and it warns.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const engine = () => screen.UNSAFE_getByType(MapView);

/** The library draws its native view only once it has been laid out. */
function native(type, id?) {
  fireEvent(engine().children[0], 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  return engine().find(
    node => node.type === type && (!id || node.props.id === id),
  ).props;
}

const openMap = () => renderApp({map: {View: MapboxView, clearData() {}}});

test('a style that arrives in time stays', async () => {
  await openMap();
  engine().props.onDidFinishLoadingStyle();
  await settle(STYLE_TIMEOUT_MS);
  expect(native('RNMBXMapView').styleURL).toMatch(/^mapbox:/);
  expect(screen.queryByText(/Map not loaded/)).toBeNull();
});

test('without its style the map draws pins on bare ground, says so, and comes back online', async () => {
  await openMap();
  const {presence} = currentAccount();
  act(() => presence.state.setState({online: false}));
  engine().props.onCameraChanged({properties: {center: [-8, 41], zoom: 9}});
  await settle(STYLE_TIMEOUT_MS);

  expect(JSON.parse(native('RNMBXMapView').styleURL)).toMatchObject({
    sources: {},
    layers: [{type: 'background'}],
  });
  expect(native('RNMBXCamera').defaultStop.zoom).toBe(9);
  expect(native('RNMBXSymbolLayer', 'entries-pin').reactStyle).toHaveProperty(
    'iconImage',
  );
  expect(
    native('RNMBXSymbolLayer', 'cluster-count').reactStyle,
  ).not.toHaveProperty('textField');
  expect(screen.getByText(/Map not loaded/)).toBeOnTheScreen();

  act(() => presence.state.setState({online: true}));
  expect(native('RNMBXMapView').styleURL).toMatch(/^mapbox:/);
});
