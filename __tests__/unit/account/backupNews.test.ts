import {DAY_MS} from '@/domain/dates';
import {backUpAgain} from '@/services/account/backup';
import {listOnlyHere} from '@/services/account/onlyHere';

import {anEntry, UID} from '../../support/entries';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {createMemoryServer} from '../../support/sync/memoryServer';

const wait = () => jest.advanceTimersByTimeAsync(1000);

async function relaunch(account, link = {}) {
  await account.close();
  const next = await anAccount({storage: account.services.storage, ...link});
  await wait();
  return next;
}

let server;
beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryServer(UID);
});

test('a backup is overdue once it has failed for a day, until it goes through', async () => {
  const isOverdue = ({backupAlarm}) => backupAlarm.state.getState().overdue;
  let account = await anAccount(connectTo(server));
  await wait();
  jest.setSystemTime(Date.now() + 9 * DAY_MS);

  account = await relaunch(account);
  await account.diary.put('entries', [anEntry()]);
  await wait();
  expect(isOverdue(account)).toBe(false);

  jest.setSystemTime(Date.now() + DAY_MS);
  expect(isOverdue((account = await relaunch(account)))).toBe(true);
  expect(isOverdue(await relaunch(account, connectTo(server)))).toBe(false);
});

test('an unsent delete is not listed as something to lose', async () => {
  const account = await anAccount(connectTo(server));
  await account.diary.put('entries', [anEntry({id: 'entry'})]);
  await wait();

  const offline = await relaunch(account);
  await offline.diary.deleteEntries(['entry']);
  expect(await listOnlyHere(offline)).toMatchObject({unsent: [], deletes: 1});
});

test('a device that cannot reach the server does not vouch for the backup', async () => {
  const account = await anAccount(connectTo(server));
  await account.diary.put('entries', [anEntry({lookedUp: true})]);
  await wait();
  expect(await listOnlyHere(account)).toBeNull();

  expect(await listOnlyHere(await relaunch(account))).toEqual({
    unsent: [],
    deletes: 0,
    unconfirmed: true,
  });
});

test('backing the diary up again keeps the theme and the reminder', async () => {
  const chosen = {
    themePref: 'dark',
    reminderEnabled: true,
    reminderTime: '21:30',
  };
  const account = await anAccount(connectTo(server));
  await account.diary.put('entries', [anEntry()]);
  await account.preferences.change(chosen);
  await wait();

  server.removeDiary();
  await account.sync.syncNow();
  await Promise.all([backUpAgain(account), wait()]);
  expect(account.preferences.state.getState()).toEqual({...chosen, unsent: {}});
  expect(await server.readHead()).toMatchObject(chosen);
});

test('news of dormancy outlasts a launch, until it has been read', async () => {
  const absence = {lastActiveAt: 1, removed: false};
  const unread = await relaunch(
    await relaunch(await anAccount(), {call: async () => ({absence})}),
  );
  expect(unread.checkIn.state.getState()).toEqual({absence});

  await unread.checkIn.dismissAbsence();
  expect((await relaunch(unread)).checkIn.state.getState()).toEqual({
    absence: null,
  });
});
