import {Platform} from 'react-native';

import {atOffset} from '@/domain/dates';
import {newRecording} from '@/domain/walks/recording';

import {UID} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';
import {spot} from '../../support/walks';

// The system's side, which outlives the app's JavaScript.
const mockRegistered = new Map();
const mockLocation = {
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({canAskAgain: true})),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: async (name, options) =>
    mockRegistered.set(name, options),
  hasStartedLocationUpdatesAsync: async name => mockRegistered.has(name),
  async stopLocationUpdatesAsync(name) {
    if (!mockRegistered.delete(name)) throw new Error('Task not found');
  },
};
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...mockLocation,
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({granted: false, canAskAgain: true}),
  requestPermissionsAsync: jest.fn(async () => ({granted: false})),
}));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

/** Fresh JavaScript with no screen, as when the system wakes the task. */
function launch(storage = createMemoryStorage()) {
  jest.resetModules();
  require('@/tasks/walkTask');
  const {tracker} = require('@/services/phone/tracker');
  const recorder = require('@/services/walks/recorder').createRecorder(
    storage,
    tracker,
  );
  require('@/services/services').provideServices({recorder});
  const [[name, task]] = require('expo-task-manager').defineTask.mock.calls;
  return {
    name,
    task,
    storage,
    tracker,
    start: () =>
      recorder.run(UID, newRecording('walk', atOffset(Date.now(), 0))),
    pause: () => recorder.pause(UID),
    deliver: (...metres) =>
      task({
        error: null,
        data: {
          locations: metres.map(north => ({
            timestamp: Date.now() + north * 1000,
            coords: {
              latitude: spot(north).lat,
              longitude: spot(north).lng,
              accuracy: 4,
            },
          })),
        },
      }),
  };
}

beforeEach(() => mockRegistered.clear());

test('updates run only between Start and Stop, and go on with the screen off', async () => {
  const app = launch();
  expect(mockRegistered.size).toBe(0);
  await app.start();
  expect(mockRegistered.get(app.name)).toMatchObject({
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {notificationTitle: 'Recording your walk'},
  });
  await app.pause();
  await app.pause();
  expect(mockRegistered.size).toBe(0);
});

test('woken after a kill, the task adds to the same line', async () => {
  const first = launch();
  await first.start();
  await first.deliver(0, 10, 20);

  const woken = launch(first.storage);
  await woken.task({data: null, error: {code: 0, message: 'Location unknown'}});
  await Promise.all([woken.deliver(30, 40), woken.deliver(50)]);
  expect((await woken.pause()).leg).toEqual([
    [0, 10, 20, 30, 40, 50].map(north => spot(north)),
  ]);
});

test('a task left registered with no walk stops itself and stores nothing', async () => {
  const app = launch();
  await app.tracker.start();
  await app.deliver(0, 10, 20);
  expect([mockRegistered.size, app.storage.values.size]).toEqual([0, 0]);
});

test.each([
  [{granted: true, ios: {accuracy: 'full'}}, null],
  [{granted: false}, 'denied'],
  [{granted: true, ios: {accuracy: 'reduced'}}, 'approximate'],
  [{granted: true, android: {accuracy: 'coarse'}}, 'approximate'],
])(
  'with the permission %j, the obstacle is %s',
  async (permission, obstacle) => {
    mockLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce(
      permission,
    );
    expect(await launch().tracker.prepare()).toBe(obstacle);
  },
);

test("Android is asked to show the walk's notification, and a refusal is no obstacle", async () => {
  mockLocation.getForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: true,
  });
  expect(await launch().tracker.prepare()).toBe(null);
  expect(
    require('expo-notifications').requestPermissionsAsync,
  ).toHaveBeenCalledTimes(Platform.select({ios: 0, android: 1}));
});

test('location that is switched off is told apart from a refusal', async () => {
  mockLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await launch().tracker.prepare()).toBe('switchedOff');
});
