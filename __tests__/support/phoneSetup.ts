import 'react-native-gesture-handler/jestSetup';

// Metro takes the source. In the CommonJS build, worklets capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageTag: 'en-GB', measurementSystem: 'metric'}],
  getCalendars: jest.fn(() => [
    {timeZone: 'Europe/Lisbon', uses24hourClock: true, firstWeekday: 2},
  ]),
}));
// FlashList's own jestSetup swaps in an export that version 2 no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({x: 0, y: 0, width, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(400, 100),
  };
});
jest.mock('expo-video', () => require('./fakeVideo'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(async () => ({
    isConnected: true,
    type: 'WIFI',
  })),
  addNetworkStateListener: jest.fn(() => ({remove() {}})),
}));
