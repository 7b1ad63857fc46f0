import * as Notifications from 'expo-notifications';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {DEFAULT_PREFERENCES} from '@/domain/preferences';
import {showEditor} from '@/services/navigation';
import {reminder} from '@/services/phone/reminder';
import {draftNewEntry} from '@/store/draftStore';
import {setPreferences, usePreferencesStore} from '@/store/preferencesStore';
import {currentSession} from '@/store/sessionStore';

import {changeAppState} from '../../support/appState';
import {UID} from '../../support/entries';
import {press, renderApp, settle} from '../../support/renderApp';

/** What the system keeps for the app. */
let mockSystem;

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5},
  SchedulableTriggerInputTypes: {DAILY: 'daily'},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async id => mockSystem.channels.add(id),
  getPermissionsAsync: async () => ({
    granted: mockSystem.granted,
    canAskAgain: true,
  }),
  requestPermissionsAsync: jest.fn(async () => {
    mockSystem.granted = mockSystem.willGrant && mockSystem.channels.size > 0;
    return {granted: mockSystem.granted};
  }),
  scheduleNotificationAsync: async request =>
    mockSystem.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async id => mockSystem.scheduled.delete(id),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => mockSystem.response,
  clearLastNotificationResponse: () => (mockSystem.response = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.listeners.add(listener);
    return {remove: () => mockSystem.listeners.delete(listener)};
  },
}));

beforeEach(() => {
  mockSystem = {
    granted: false,
    willGrant: true,
    channels: new Set(),
    scheduled: new Map(),
    response: null,
    listeners: new Set(),
  };
  Notifications.requestPermissionsAsync.mockClear();
});

const HINT = /Notifications are not allowed/;
const toggle = () => screen.getByLabelText('On This Day reminder');
// The testing library does not know Android's switch, whose value is called `on`.
const isOn = () => toggle().props.on ?? toggle().props.value;
const scheduled = () => [...mockSystem.scheduled.values()];
const openSettings = () => renderApp({url: '/settings', reminder});
const onThisDayTab = () => screen.getByRole('tab', {name: 'On This Day'});

async function after(event) {
  await act(async () => event());
  await settle();
}
const switchTo = value =>
  after(() => fireEvent(toggle(), 'valueChange', value));

function tap() {
  mockSystem.response = {notification: {request: {identifier: 'on-this-day'}}};
  mockSystem.listeners.forEach(listener => listener(mockSystem.response));
}

test('the reminder is one daily notification of fixed words, which follows its time and its switch', async () => {
  await openSettings();
  await switchTo(true);
  expect(isOn()).toBe(true);
  expect(scheduled()).toEqual([
    {
      identifier: 'on-this-day',
      content: {
        title: 'On This Day',
        body: 'See what you wrote on this date in earlier years.',
      },
      trigger: {type: 'daily', channelId: 'on-this-day', hour: 9, minute: 0},
    },
  ]);

  await after(() => setPreferences({reminderTime: '21:05'}));
  expect(scheduled()).toMatchObject([{trigger: {hour: 21, minute: 5}}]);

  await switchTo(false);
  expect(scheduled()).toEqual([]);
});

test('a refusal leaves the switch off, with a hint that leads to the system settings', async () => {
  mockSystem.willGrant = false;
  const {openSystemSettings} = await openSettings();
  expect(screen.queryByText(HINT)).toBeNull();
  await switchTo(true);

  expect(isOn()).toBe(false);
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);
  expect(usePreferencesStore.getState()).toMatchObject(DEFAULT_PREFERENCES);
  await press('Open settings');
  expect(openSystemSettings).toHaveBeenCalled();
});

test("one phone's refusal does not switch off the reminder that another switched on", async () => {
  mockSystem.willGrant = false;
  await openSettings();
  await after(() => setPreferences({reminderEnabled: true}));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await switchTo(true);
  expect(isOn()).toBe(false);
  expect(usePreferencesStore.getState().reminderEnabled).toBe(true);

  mockSystem.granted = true;
  await after(() => changeAppState('active'));
  expect(isOn()).toBe(true);
  expect(scheduled()).toHaveLength(1);
});

test('once stopped for a sign-out, nothing schedules it again', async () => {
  await openSettings();
  await switchTo(true);
  await after(() => currentSession().signOut(UID));
  await after(() => changeAppState('active'));
  expect(scheduled()).toEqual([]);
  // So the account's other phones go on reminding.
  expect(usePreferencesStore.getState().unsent).toEqual({});
});

test('a tap that launches the app opens On This Day once, and a later one returns to today', async () => {
  tap();
  await renderApp({reminder});
  expect(onThisDayTab()).toBeSelected();
  expect(mockSystem.response).toBeNull();

  await press('Previous week');
  await press('Settings', 'tab');
  await after(tap);
  expect(screen.getByRole('radio', {name: /Today/})).toBeChecked();
});

test('a tap while signed out waits for the sign-in', async () => {
  await renderApp({reminder, signedIn: false});
  await after(tap);
  await press('Continue with Google');
  expect(onThisDayTab()).toBeSelected();
});

test.each([
  ['running', false],
  ['launching', true],
])(
  'a tap while %s with an unfinished entry opens On This Day above it',
  async (_, relaunch) => {
    const {storage, unmount} = await renderApp({reminder});
    await after(() => showEditor(draftNewEntry({})));
    await after(() =>
      fireEvent.changeText(screen.getByLabelText('Body'), 'Half a thought'),
    );
    if (relaunch) await unmount();
    await after(tap);
    if (relaunch) await renderApp({reminder, storage});

    expect(
      screen.getByText('No memories from this date yet.'),
    ).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByLabelText('Body')).toHaveDisplayValue('Half a thought');
  },
);

test('a reminder that falls due while the app is open is shown', async () => {
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
