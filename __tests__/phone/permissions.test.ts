import {Platform} from 'react-native';

import {askLocationAccess, readLocationAccess} from '@/services/map/position';

/** Plays expo's PermissionsService.kt over Android's own rules. */
const mockAndroid = {
  granted: false,
  asked: false,
  blocked: false,
  refusals: 0,
  requests: 0,
  answer: 'allow',
  read: async () => ({
    granted: mockAndroid.granted,
    status: mockAndroid.granted
      ? 'granted'
      : mockAndroid.asked
        ? 'denied'
        : 'undetermined',
    canAskAgain: !mockAndroid.blocked,
  }),
  request() {
    const system = mockAndroid;
    system.requests++;
    system.asked = true;
    if (system.refusals < 2) {
      jest.advanceTimersByTime(2000);
      system.granted = system.answer === 'allow';
      system.refusals += Number(system.answer === 'refuse');
    }
    system.blocked = !system.granted && system.refusals !== 1;
    return system.read();
  },
};

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: () => mockAndroid.read(),
  requestForegroundPermissionsAsync: () => mockAndroid.request(),
}));
jest.useFakeTimers();
jest.replaceProperty(Platform, 'OS', 'android');

const UNASKED = {...mockAndroid};
beforeEach(() => void Object.assign(mockAndroid, UNASKED));

function answer(choice) {
  mockAndroid.answer = choice;
  return askLocationAccess();
}

test('a lapsed "Only this time" is no refusal, though a refusal reads the same', async () => {
  await answer('allow');
  mockAndroid.granted = false;
  expect(await readLocationAccess(false)).toBe('undetermined');
  expect(await answer('refuse')).toBe('denied');
  expect(await readLocationAccess(true)).toBe('denied');
});

test('a prompt that was backed out of is shown again', async () => {
  await answer('back');
  await answer('back');
  expect(await answer('allow')).toBe('granted');
});

test('once the system refuses with no prompt, it is left in peace', async () => {
  for (let tries = 0; tries < 5; tries++) await answer('refuse');
  expect(mockAndroid.requests).toBe(3);
});
