import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {DAY_MS, MINUTE_MS} from '@/domain/dates';
import {showEditor} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {describeConflict} from '@/store/diaryStore';
import {changeEntry, draftNewEntry} from '@/store/draftStore';

import {WORDS} from '../../support/encryption';
import {anEntry, UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {press, renderApp, settle} from '../../support/renderApp';
import {
  createMemoryServer,
  createOfflineServer,
} from '../../support/sync/memoryServer';

async function visit(url) {
  act(() => router.navigate(url));
  await settle(300);
}

const hanging = uid => ({
  ...createMemoryServer(uid),
  readHead: () => new Promise(() => {}),
});

test.each([
  ['runs', hanging, /Checking for a backup/],
  ['fails', createOfflineServer, /has not arrived yet/],
])(
  'while a first fetch %s, no screen calls the diary empty',
  async (_, syncServer, words) => {
    await renderApp({syncServer});
    for (const url of [
      '/',
      '/on-this-day',
      '/search',
      '/calendar',
      '/trips',
      '/story',
      '/atlas',
      '/settings/groups',
      '/settings/export',
    ]) {
      await visit(url);
      expect([url, screen.queryAllByText(words).length]).toEqual([url, 1]);
      expect(
        screen.queryByText(/^(Nothing|No memories|No groups)|first entry/),
      ).toBeNull();
    }
  },
);

test('a new phone stops asking for the twelve words once they are typed', async () => {
  const server = createMemoryServer(UID);
  const connected = {
    syncServer: () => server,
    call: async (name, request) => server[name](request),
  };
  const old = await renderApp({...connected, entries: [anEntry()]});
  await act(() => currentAccount().keyring.turnOn(WORDS));
  await settle(1000);
  await old.unmount();

  await renderApp(connected);
  await settle(1000);
  expect(screen.getByText(/needs your twelve words/)).toBeOnTheScreen();
  server.countRange = () => new Promise(() => {});
  await act(() => currentAccount().keyring.unlock(WORDS));
  await settle();
  expect(screen.queryByText(/twelve words/)).toBeNull();
  expect(screen.getByText(/Checking for a backup/)).toBeOnTheScreen();
});

test('Settings stops saying "today" once the day of the last sync is over', async () => {
  const server = createMemoryServer(UID);
  await server.openAccount();
  await renderApp({url: '/settings', syncServer: () => server});
  expect(screen.getByText(/today at/)).toBeOnTheScreen();

  server.readHead = () => Promise.reject(new Error('Offline'));
  await settle(MINUTE_MS);
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await settle(MINUTE_MS);
  expect(screen.queryByText(/today at/)).toBeNull();
  expect(screen.getByText(/\d{4} at .*pending/)).toBeOnTheScreen();
});

test('a backup that has failed for a day shows on the Map', async () => {
  await renderApp({entries: [anEntry()]});
  expect(screen.queryByText(/failing for over a day/)).toBeNull();
  jest.setSystemTime(Date.now() + DAY_MS);
  await settle(5000);
  expect(screen.getByText(/failing for over a day/)).toBeOnTheScreen();
});

test('Review shows both sides of a conflict', async () => {
  const entry = anEntry({body: 'The winning words'});
  await renderApp({url: '/settings', entries: [entry]});
  const version = {
    id: 'version',
    userId: UID,
    updatedAt: 1,
    deleted: false,
    reason: 'conflict',
    keptAt: 1,
    entry: {...entry, body: 'The losing words'},
  };
  await act(() => currentAccount().diary.put('versions', [version]));

  act(describeConflict(version).action.onPress);
  await settle();
  expect(screen.getByText('The losing words')).toBeOnTheScreen();
  expect(screen.getByText('The entry as it is now')).toBeOnTheScreen();
});

test("a deleted entry's sheet shows its media", async () => {
  await renderApp({url: '/settings', entries: [anEntry({id: 'entry'})]});
  const {diary} = currentAccount();
  await act(() => diary.put('attachments', [anAttachment(), anAttachment()]));
  await act(() => diary.deleteEntries(['entry']));
  await visit('/settings/recently-deleted?entry=entry');
  expect(screen.getByLabelText('2 photos or videos')).toBeOnTheScreen();
});

test('"delete" gets a hint, and a failure to delete is told after leaving the screen', async () => {
  const call = () =>
    new Promise((_, reject) => setTimeout(reject, 5000, new Error('Offline')));
  await renderApp({url: '/settings', call});
  await press('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE'), 'delete');
  expect(screen.getByText('Type it in capitals: DELETE.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Type DELETE'), 'DELETE');
  await press('Delete my account');
  await press('Back');
  await settle(5000);
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('a screen that throws keeps the draft, shows its words and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {storage} = await renderApp({url: '/settings'});
  let id;
  act(() => showEditor((id = draftNewEntry({}))));
  await settle();
  const {occurredAt, localDate} = currentAccount().drafts.get(id).entry;

  act(() =>
    changeEntry(id, {
      body: 'Half a thought',
      occurredAt: NaN,
      localDate: 'never',
    }),
  );
  await settle();
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
  expect([...storage.values].join()).toContain('Half a thought');

  act(() => changeEntry(id, {occurredAt, localDate}));
  await press('Try again');
  expect(screen.getByLabelText('Body')).toHaveDisplayValue('Half a thought');
  logged.mockRestore();
});
