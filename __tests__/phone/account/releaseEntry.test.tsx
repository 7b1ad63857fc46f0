import {render, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {persistence as Persistence} from '@/services/phone/authPersistence';

import {createTestServices} from '../../support/testServices';

const mockExpo = {registerRootComponent: jest.fn(), openURL: jest.fn()};

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: root => mockExpo.registerRootComponent(root),
}));
jest.mock('expo-linking', () => ({openURL: url => mockExpo.openURL(url)}));
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('expo-notifications', () => ({setNotificationHandler: jest.fn()}));
jest.mock('@/createApp', () => ({createApp: services => services}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async key => values.get(key) ?? null,
    deleteItemAsync: async key => void values.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
      values.set(key, value);
    },
  };
});

const NAMES = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);

const registered = () => mockExpo.registerRootComponent.mock.lastCall[0];

beforeEach(() => NAMES.forEach(name => (process.env[name] = 'demo-inkmile')));

test('a build that lacks settings names them on screen', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
  require('@/index');
  const Root = registered();
  render(<Root />);
  expect(
    screen.getByText(
      /: EXPO_PUBLIC_FIREBASE_API_KEY EXPO_PUBLIC_MAPBOX_TOKEN$/,
    ),
  ).toBeOnTheScreen();
});

test('the settings of .env.example are enough to build every service', () => {
  jest.isolateModules(() => require('@/index'));
  const {call, tracker, ...services} = createTestServices();
  expect(Object.keys(registered()).sort()).toEqual(
    Object.keys(services).sort(),
  );
});

test('the privacy policy is the one at the address in the settings', () => {
  const url = 'https://inkmile.example/privacy';
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = url;
  jest.isolateModules(() => require('@/index'));
  registered().openPrivacyPolicy();
  expect(mockExpo.openURL).toHaveBeenCalledWith(url);
});

test("the keychain takes Firebase's keys", async () => {
  const keychain = new Persistence();
  const key = 'firebase:authUser:key:[DEFAULT]';
  await keychain._set(key, {uid: 'diarist'});
  expect(await keychain._get(key)).toEqual({uid: 'diarist'});
  await keychain._remove(key);
  expect(await keychain._get(key)).toBeNull();
});
