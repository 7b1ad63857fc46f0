import 'react-native-gesture-handler/jestSetup';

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
