import {subYears} from 'date-fns/subYears';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {authenticateAsync} from 'expo-local-authentication';
import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';
import {AppState, Platform} from 'react-native';

import {deviceZone} from '@/services/device';
import {showEditor} from '@/services/navigation';
import {deviceLock} from '@/services/phone/deviceLock';
import {accountKey} from '@/services/storage/keys';
import {ask} from '@/store/dialogStore';
import {draftNewEntry} from '@/store/draftStore';

import {anEntry, UID} from '../../support/entries';
import {createMemoryStorage} from '../../support/memoryStorage';
import {press, renderApp, settle} from '../../support/renderApp';
import {anAsset, tiles} from '../media/editing';

jest.mock('expo-image-picker', () => require('../../support/fakePicker'));
jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);
jest.mock('expo-local-authentication', () => ({authenticateAsync: jest.fn()}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

const IS_IOS = Platform.OS === 'ios';
const PASSED = {success: true};
const CANCELLED = {success: false, error: 'user_cancel'};
const NO_PASSCODE = {
  success: false,
  error: IS_IOS ? 'passcode_not_set' : 'not_enrolled',
};
const hide = IS_IOS
  ? ScreenCapture.enableAppSwitcherProtectionAsync
  : ScreenCapture.preventScreenCaptureAsync;

const listeners = new Set();

beforeEach(() => {
  hide.mockClear();
  authenticateAsync.mockReset().mockResolvedValue(CANCELLED);
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
});

async function appBecomes(...states) {
  for (const state of states) {
    AppState.currentState = state;
    act(() => listeners.forEach(listener => listener(state)));
    await settle();
  }
}

const launchLocked = (options = {}) =>
  renderApp({
    deviceLock,
    url: '/settings/privacy',
    storage: createMemoryStorage(new Map([[accountKey(UID, 'lock'), 'true']])),
    ...options,
  });

function launchAndPass() {
  authenticateAsync.mockResolvedValueOnce(PASSED);
  return launchLocked();
}

const unlockButton = () => screen.queryByRole('button', {name: 'Unlock'});
const lockSwitch = () => screen.queryByLabelText('App lock');
const isOn = () => lockSwitch().props[IS_IOS ? 'value' : 'on'];

async function unlock(answer = PASSED) {
  authenticateAsync.mockResolvedValueOnce(answer);
  fireEvent.press(unlockButton());
  await settle();
}

async function flipSwitch(value, answer) {
  authenticateAsync.mockResolvedValueOnce(answer);
  fireEvent(lockSwitch(), 'valueChange', value);
  await settle();
}

test('the lock is off until the owner turns it on, and then holds at launch', async () => {
  const {storage, unmount} = await renderApp({
    deviceLock,
    url: '/settings/privacy',
  });
  await appBecomes('background', 'active');
  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  await flipSwitch(true, PASSED);
  expect(hide).toHaveBeenCalled();
  unmount();
  await renderApp({deviceLock, storage});
  expect(unlockButton()).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('only the owner can turn it off', async () => {
  await launchAndPass();
  await flipSwitch(false, CANCELLED);
  expect(isOn()).toBe(true);
  await flipSwitch(false, PASSED);
  expect(isOn()).toBe(false);
});

test('no link and no dialog gets past it', async () => {
  const entry = anEntry({body: 'For my eyes only'});
  await launchLocked({entries: [entry], url: `/entry/${entry.id}`});
  expect(screen.queryByText(entry.body)).toBeNull();

  act(() => {
    router.push(`/entry/${entry.id}`);
    void ask({title: 'A private question', choices: []});
  });
  await settle();
  expect(screen.queryByText(entry.body)).toBeNull();
  expect(screen.queryByText('A private question', {hidden: true})).toBeNull();

  await unlock();
  expect(screen.getByText(entry.body)).toBeOnTheScreen();
  expect(screen.getByText('A private question')).toBeOnTheScreen();
});

test('it asks on return, and the draft is as it was left', async () => {
  await launchAndPass();
  act(() => showEditor(draftNewEntry({})));
  await settle();
  fireEvent.changeText(screen.getByLabelText('Body'), 'Half a thought');

  await appBecomes('background', 'active');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(screen.queryByLabelText('Body')).toBeNull();
  await unlock();
  expect(screen.getByLabelText('Body')).toHaveDisplayValue('Half a thought');
});

test('a glance at the app switcher hides the diary without locking it', async () => {
  await launchAndPass();
  await appBecomes('inactive');
  expect(lockSwitch()).toBeNull();
  await appBecomes('active');
  expect(lockSwitch()).toBeOnTheScreen();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['passed', PASSED],
  ['cancelled', CANCELLED],
])('its own prompt, once %s, is not opened again', async (_how, answer) => {
  await launchLocked();
  let close;
  await unlock(new Promise(resolve => (close = resolve)));
  await appBecomes(IS_IOS ? 'inactive' : 'background');
  close(answer);
  await settle();
  await appBecomes('active');

  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(unlockButton() === null).toBe(answer.success);
});

test('a return from behind a picker is locked however soon, asks once, and keeps the pick', async () => {
  await launchAndPass();
  act(() => showEditor(draftNewEntry({})));
  await settle();
  let finish;
  launchImageLibraryAsync.mockReturnValueOnce(
    new Promise(resolve => (finish = resolve)),
  );
  await press('Library');
  await appBecomes('background', 'active');
  finish({assets: [anAsset()]});
  await settle();
  expect(screen.queryByLabelText('Body')).toBeNull();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);

  await unlock();
  expect(tiles()).toHaveLength(1);
});

test("a reminder's tap waits beneath it", async () => {
  const entry = anEntry({
    at: subYears(Date.now(), 4).toISOString(),
    zone: deviceZone(),
  });
  const {reminder} = await launchLocked({entries: [entry]});
  await unlock();
  await appBecomes('background');
  act(reminder.onTap.mock.lastCall[0]);
  await appBecomes('active');
  expect(screen.queryByText(entry.body)).toBeNull();

  await unlock();
  expect(screen.getByText(entry.body)).toBeOnTheScreen();
});

test("switching it off by Android's passcode screen leaves dialogs working", async () => {
  await launchAndPass();
  let close;
  await flipSwitch(false, new Promise(resolve => (close = resolve)));
  await appBecomes('background', 'active');
  close(PASSED);
  act(() => void ask({title: 'A question', choices: []}));
  await settle();
  expect(screen.getByText('A question')).toBeOnTheScreen();
});

test('a device that has lost its passcode opens the diary, and cannot lock it anew', async () => {
  await launchLocked();
  await unlock(NO_PASSCODE);
  expect(screen.getByText(/cannot be locked/)).toBeOnTheScreen();

  await flipSwitch(false, NO_PASSCODE);
  await flipSwitch(true, NO_PASSCODE);
  expect(isOn()).toBe(false);
  expect(screen.getByText(/This device has no passcode/)).toBeOnTheScreen();
});

test('the Privacy screen opens the privacy policy, or says that it could not', async () => {
  const {openPrivacyPolicy} = await renderApp({url: '/settings/privacy'});
  openPrivacyPolicy.mockRejectedValue(new Error('No browser'));
  await press(/^Privacy policy/);
  expect(screen.getByText(/policy could not be opened/)).toBeOnTheScreen();
});
