import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {currentAccount} from '@/store/accountStore';
import {useDiaryStore} from '@/store/diaryStore';
import {changeEntry, draftNewEntry} from '@/store/draftStore';

import {
  addPhoto,
  createWorld,
  secrets,
  STRANGER,
  WORDS,
} from '../../support/accountWorld';
import {ACCOUNT} from '../../support/fakeServices';
import {press, renderApp, settle} from '../../support/renderApp';

jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);

const launch = ({services}, options = {}) =>
  renderApp({url: '/settings', ...services, ...options});

async function run(step) {
  await act(async () => void step());
  await settle();
}

async function askToDelete() {
  await press('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE'), 'DELETE');
  await press('Delete my account');
}

const signInButton = () =>
  screen.queryByRole('button', {name: 'Continue with Google'});

describe('signing out', () => {
  test('backs up first, then leaves nothing stored, cached or scheduled', async () => {
    const world = createWorld({online: false});
    const {map, reminder, tracker} = await launch(world, {entries: secrets()});
    const ends = [
      jest.spyOn(map, 'clearData'),
      jest.spyOn(reminder, 'cancel'),
      jest.spyOn(tracker, 'stop'),
    ].map(spy => spy.mockClear());
    world.online = true;
    world.files.contents.set(
      `${currentAccount().transfers.export.createFolder()}/export.zip`,
      Buffer.from(WORDS),
    );

    await press('Sign out');
    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
    expect(world.server.text()).toContain(WORDS);
    await press('Sign out');

    expect(signInButton()).toBeOnTheScreen();
    expect([...world.storage.values.keys()]).toEqual([]);
    expect(world.files.contents.size).toBe(0);
    expect(world.user).toBeNull();
    ends.forEach(end => expect(end).toHaveBeenCalled());
  });

  test('counts a pending entry, a failed upload and a draft, and clears them only if told to', async () => {
    const world = createWorld();
    world.mediaStore.upload = () => Promise.reject(new Error('Refused.'));
    const [synced, pending] = secrets(2);
    await launch(world, {entries: [synced]});
    await run(() => addPhoto(currentAccount(), synced));
    await settle(180_000);
    world.online = false;
    await run(async () => currentAccount().diary.put('entries', [pending]));
    await run(() => changeEntry(draftNewEntry({}), {body: WORDS}));

    await press('Sign out');
    for (const count of ['1 entry', '1 photo or video', '1 draft'])
      expect(screen.getByText(count)).toBeOnTheScreen();
    await press('Stay signed in');
    expect(world.stored()).toContain(pending.id);
    expect(world.files.contents.size).toBe(2);

    await press('Sign out');
    await press('Sign out anyway');
    await press('Sign out and lose them');
    expect(world.stored()).toBe('');
    expect(world.files.contents.size).toBe(0);
  });

  test('says what is at stake when the media server has not confirmed the photos', async () => {
    const world = createWorld();
    const [entry] = secrets();
    await launch(world, {entries: [entry]});
    await run(() => addPhoto(currentAccount(), entry));
    await settle(60_000);
    world.mediaStore.list = () => Promise.reject(new Error('Down.'));

    await press('Sign out');
    await press('Sign out anyway');
    expect(screen.getByText(/no longer holds is lost/)).toBeOnTheScreen();
  });

  test('asks again if something was written after the count', async () => {
    const world = createWorld();
    await launch(world);
    await press('Sign out');
    await run(() => changeEntry(draftNewEntry({}), {body: WORDS}));
    await press('Sign out');
    expect(screen.getByText('1 draft')).toBeOnTheScreen();
  });
});

describe('with three pending entries and a session that has become invalid', () => {
  async function launchInvalid(chosen) {
    const world = createWorld({user: null, chosen});
    await launch(world, {entries: secrets(3)});
    await press('Sign in again');
    return world;
  }

  test('the same user signs in and all three go up', async () => {
    const world = await launchInvalid(ACCOUNT);
    expect(await world.server.countEntries()).toBe(3);
    expect(screen.queryByText(/session has ended/)).toBeNull();
  });

  test('choosing the wrong Google account changes nothing', async () => {
    const world = await launchInvalid(STRANGER);
    await press('Keep this diary open');
    expect(world.user).toBeNull();
    expect(useDiaryStore.getState().entries).toHaveLength(3);
  });

  test("another user sees and sends none, and they outlast that user's sign-out", async () => {
    const world = await launchInvalid(STRANGER);
    await press('Switch account');
    await run(() => router.navigate('/search'));
    expect(screen.queryByText(WORDS, {hidden: true})).toBeNull();
    expect(world.strangersServer.text()).toBe('');

    await run(() => router.navigate('/settings/sign-out'));
    await press('Sign out');
    world.chosen = ACCOUNT;
    await press('Continue with Google');
    await settle();
    expect(await world.server.countEntries()).toBe(3);
  });
});

describe('deleting the account', () => {
  test('needs the word DELETE', async () => {
    const world = createWorld();
    await launch(world, {url: '/settings/delete-account'});
    fireEvent.changeText(screen.getByLabelText('Type DELETE'), 'delet');
    await press('Delete my account');
    expect(world.deletion).toBe('none');
  });

  test('offline, says that it needs a connection and changes nothing', async () => {
    const world = createWorld({online: false});
    await launch(world, {entries: secrets()});
    const before = world.stored();
    await askToDelete();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(world.stored()).toBe(before);
  });

  test('partly done and with its reply lost, clears the device and is retried at the next launch', async () => {
    const world = createWorld();
    world.functions.deleteAccount = () => {
      world.deletion = 'pending';
      throw new Error('No answer came in time.');
    };
    const {unmount} = await launch(world, {entries: secrets()});
    await askToDelete();
    expect(screen.getByText(/server will finish/)).toBeOnTheScreen();
    expect(world.stored()).not.toContain(WORDS);

    unmount();
    await launch(world, {signedIn: false});
    expect(world.deletion).toBe('finished');
    expect(world.stored()).toBe('');
  });
});

describe('dormancy', () => {
  test('a diarist who returns after a year gets the notice', async () => {
    const lastActiveAt = Date.parse('2024-05-04T12:00Z');
    await launch(createWorld({absence: {lastActiveAt, removed: false}}));
    expect(
      screen.getByText(/4 May 2024.*nothing was removed/),
    ).toBeOnTheScreen();
  });

  test('a device keeps a removed diary, counts it at sign-out, and backs it up again with its media', async () => {
    const world = createWorld();
    const entries = secrets(2);
    await launch(world, {entries});
    await run(() => addPhoto(currentAccount(), entries[0]));
    await settle(1000);
    const upload = jest.spyOn(world.mediaStore, 'upload');
    world.server.removeDiary();

    await press('Sign out');
    expect(screen.getByText('2 entries')).toBeOnTheScreen();
    expect(screen.getByText('1 photo or video')).toBeOnTheScreen();
    expect(world.server.text()).toBe('');

    await press('Back it up again');
    await settle(1000);
    expect(await world.server.countEntries()).toBe(2);
    expect(upload).toHaveBeenCalled();
    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });
});
