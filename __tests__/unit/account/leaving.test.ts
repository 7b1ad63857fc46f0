import {createDevicePreferences} from '@/services/account/preferences';
import {createSession} from '@/services/account/session';
import {makeArchive} from '@/services/export/makeArchive';
import {makeBook} from '@/services/export/makeBook';
import {chooseFile} from '@/services/import/importFlow';

import {
  addPhoto,
  createWorld,
  secrets,
  STRANGER,
  WORDS,
} from '../../support/accountWorld';
import {anEntry, UID} from '../../support/entries';
import {printingInto} from '../../support/fakeDocuments';
import {createNodeServices} from '../../support/nodeAccount';
import {runToEnd, settle} from '../../support/nodeEditing';
import {aDayOneEntry, bytesOf, journalOf} from '../../support/transferFiles';

jest.useFakeTimers();

let world, session, account, onFailure;

async function launch() {
  await session?.close();
  const services = createNodeServices(world.services);
  session = createSession({
    services,
    preferences: createDevicePreferences(services.storage),
    onAccount: opened => (account = opened),
    onFailure,
    onDeleted() {},
    confirmSwitch: async () => true,
  });
  await session.restore();
  await settle();
}

beforeEach(async () => {
  [world, onFailure] = [createWorld(), jest.fn()];
  await launch();
  await session.signIn();
  await settle();
});
afterEach(() => session.close());

test('a sign-out that is cut short finishes at the next launch, without opening the diary', async () => {
  await account.diary.put('entries', secrets());
  const cut = jest
    .spyOn(world.storage, 'multiRemove')
    .mockRejectedValue(new Error('Killed.'));
  await session.signOut(UID);
  expect(onFailure.mock.lastCall[0]).toContain('still on this device');
  expect(world.stored()).toContain(WORDS);

  cut.mockRestore();
  await launch();
  expect(account).toBeNull();
  expect(world.stored()).toBe('');
});

test('a sync reply that comes after the sign-out writes nothing', async () => {
  const [data] = secrets();
  world.server.write([{collection: 'entries', id: data.id, data}]);
  const {readPage} = world.server;
  const slow = jest
    .spyOn(world.server, 'readPage')
    .mockImplementation(async query => {
      if (query.collection === 'entries')
        await new Promise(resolve => setTimeout(resolve, 5000));
      return readPage(query);
    });
  void account.sync.syncNow();
  await settle();
  expect(slow).toHaveBeenCalled();

  void session.signOut(UID);
  await settle(60_000);
  expect(world.stored()).toBe('');
});

test("unsent entries leave another user's device once their account is deleted, and not before", async () => {
  Object.assign(world, {user: null, chosen: STRANGER});
  const entries = secrets(3);
  await account.diary.put('entries', entries);
  await addPhoto(account, entries[0]);
  await session.signIn();
  const own = anEntry({userId: STRANGER.uid});
  await account.diary.put('entries', [own]);
  await settle();
  expect(world.stored()).toContain(WORDS);
  expect(world.files.contents.size).toBe(2);

  world.deletion = 'finished';
  await launch();
  expect(world.stored()).not.toContain(`account/${UID}`);
  expect(world.files.contents.size).toBe(0);
  expect(world.stored()).toContain(own.id);
  expect(world.user).toBe(STRANGER.uid);
});

test("a deleted account's other device is cleared only once the server confirms it", async () => {
  world.user = null;
  await account.diary.put('entries', secrets());
  await settle(60_000);
  expect(world.stored()).toContain(WORDS);

  world.deletion = 'finished';
  await account.sync.syncNow();
  await settle();
  expect(account).toBeNull();
  expect(world.stored()).toBe('');
});

function chooseJournal() {
  const uri = 'cache/DocumentPicker/copy';
  world.files.contents.set(
    uri,
    bytesOf(journalOf([aDayOneEntry({text: WORDS})])),
  );
  account.services.documents.pick.mockResolvedValue({
    uri,
    name: 'Journal.json',
  });
  return chooseFile(account);
}

const wholeDiary = () => ({
  title: 'My diary',
  entries: account.view.state.getState().entries,
});

function printDiary() {
  account.services.documents.print.mockImplementation(
    printingInto(world.files),
  );
  return makeBook(account, {...wholeDiary(), set: 'diary', paper: 'a5'});
}

test.each([
  ['a chosen file', 'import', chooseJournal],
  ['an archive', 'export', () => makeArchive(account, 'diary', wholeDiary())],
  ['a book', 'export', printDiary],
])('signing out removes %s whose %s is still open', async (_, way, make) => {
  await account.diary.put('entries', secrets());
  await runToEnd(make());
  expect(account.transfers[way].state.getState().stage.step).toMatch(
    /preview|ready/,
  );
  expect(world.files.contents.size).toBe(1);

  await session.signOut(UID);
  expect(world.files.contents.size).toBe(0);
  expect(world.stored()).toBe('');
});
