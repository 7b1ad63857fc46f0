import {createDevicePreferences} from '@/services/account/preferences';
import {createSession} from '@/services/account/session';

import {UID} from '../../support/entries';
import {jpegOf} from '../../support/fakeMedia';
import {createNodeServices} from '../../support/nodeAccount';

const PHOTO = `documents/media/${UID}/photo.jpg`;
const STRANGER = {uid: 'stranger', email: 'stranger@example.com'};

let services, session, onFailure, onAccount;

async function launch() {
  await session?.close();
  const preferences = createDevicePreferences(services.storage);
  session = createSession({services, preferences, onAccount, onFailure});
  await session.restore();
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  [services, onFailure, onAccount] = [
    createNodeServices(),
    jest.fn(),
    jest.fn(),
  ];
});
afterEach(() => session.close());

test('a wipe that fails at sign-out and at the next sign-in is tried until it is done', async () => {
  await launch();
  await session.signIn();
  services.files.contents.set(PHOTO, jpegOf());
  const remove = jest
    .spyOn(services.files, 'remove')
    .mockRejectedValue(new Error('Busy'));
  await session.signOut(UID);
  expect(onFailure).toHaveBeenCalledWith(
    expect.stringContaining('still on this device'),
    expect.anything(),
  );

  services.auth.signIn.mockResolvedValue(STRANGER);
  await session.signIn();
  await launch();
  expect(services.files.contents.has(PHOTO)).toBe(true);

  remove.mockRestore();
  services.auth.signOut.mockClear();
  await launch();
  expect(services.files.contents.has(PHOTO)).toBe(false);
  expect(onAccount.mock.lastCall[0].uid).toBe(STRANGER.uid);
  expect(services.auth.signOut).not.toHaveBeenCalled();
  expect(JSON.parse(services.storage.values.get('session'))).toEqual(STRANGER);
});

test('a wipe that the first release left unfinished is finished', async () => {
  services.storage.values.set('session', JSON.stringify({wiping: UID}));
  services.files.contents.set(PHOTO, jpegOf());
  await launch();
  expect([services.files.contents.size, services.storage.values.size]).toEqual([
    0, 0,
  ]);
});

test('a diary that cannot be read is not said to be awaiting a wipe', async () => {
  await launch();
  await session.signIn();
  services.storage.getAllKeys = () => Promise.reject(new Error('Busy'));
  await launch();
  expect(onFailure.mock.calls.join()).not.toContain('cleared');
});
