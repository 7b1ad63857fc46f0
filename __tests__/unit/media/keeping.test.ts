import {tombstoneOf} from '@/domain/records/rows';
import {sourceId} from '@/domain/sourceId';
import {undoImport} from '@/services/import/undoImport';
import {createJob} from '@/services/slices';

import {anEntry, UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {createMemoryStorage} from '../../support/memoryStorage';
import {anAccount, connectTo} from '../../support/nodeAccount';
import {
  aPick,
  draftWith,
  onDevice,
  relaunch,
  saveDraft,
  settle,
} from '../../support/nodeEditing';
import {createMemoryServer} from '../../support/sync/memoryServer';

jest.useFakeTimers();

const SYNCED_MS = 3000;
const FAKE_SERVER = `documents/fake-media-server/users/${UID}`;

async function openOnline(overrides = {}) {
  const server = createMemoryServer(UID);
  const account = await anAccount({...connectTo(server), ...overrides});
  return {account, server, diary: account.diary, ...account.services};
}

async function savePhoto(overrides = {}) {
  const opened = await openOnline(overrides);
  const {account} = opened;
  const id = await draftWith(account, aPick(account));
  await saveDraft(account, id);
  await settle(SYNCED_MS);
  return {...opened, id};
}

const importFile = account =>
  account.media.createAttachment({
    id: sourceId('photo'),
    entryId: 'entry',
    order: 0,
    kind: 'photo',
    file: aPick(account).uri,
  });

test('a deleted entry comes back with its media', async () => {
  const {account, diary, id} = await savePhoto();
  await diary.deleteEntries([id]);
  await settle(SYNCED_MS);
  await diary.restoreVersions([diary.listDeleted()[0].versions[0].id]);

  const {drafts, view} = account;
  drafts.beginEdit(view.state.getState().findEntry(id));
  expect(drafts.get(id).attachments).toHaveLength(1);
  expect(onDevice(account)).toHaveLength(2);
});

test('an entry restored offline as its 30 days end sends its photo up again', async () => {
  const {account, server, diary, files, id} = await savePhoto();
  await diary.deleteEntries([id]);
  await settle(SYNCED_MS);

  const data = tombstoneOf(diary.store.records('attachments')[0]);
  server.write([{collection: 'attachments', id: data.id, data}]);
  await files.remove(FAKE_SERVER);
  await diary.restoreVersions([diary.listDeleted()[0].versions[0].id]);
  await settle(SYNCED_MS);
  expect(onDevice(account)).toHaveLength(2);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
  expect(server.text()).toContain(`${data.id}.jpg`);
});

test('discarding an entry that a full disk half saved leaves none of its photos', async () => {
  const {account, diary, storage, files} = await openOnline();
  const id = await draftWith(account, aPick(account));
  const {setItem} = storage;
  storage.setItem = (key, value) =>
    key.includes('/entries/')
      ? Promise.reject(new Error('ENOSPC'))
      : setItem(key, value);
  await expect(saveDraft(account, id)).rejects.toThrow('ENOSPC');
  await account.drafts.drop(id);
  await settle(SYNCED_MS);
  expect(diary.store.records('attachments')).toEqual([]);
  expect([...files.contents.keys()]).toEqual([]);
});

test.each(['a.jpg', 'a.mov'])(
  'the shot %s outlasts a kill that comes before its draft is stored',
  async name => {
    const storage = createMemoryStorage();
    let endWrite;
    const writing = new Promise(resolve => (endWrite = resolve));
    const setItem = (key, value) =>
      key.includes('/drafts/') ? writing : storage.setItem(key, value);
    const account = await anAccount({storage: {...storage, setItem}});
    const id = await draftWith(account, aPick(account, name));

    const {drafts} = await relaunch(account, {storage});
    endWrite();
    expect(drafts.takeRecovered()).toEqual([id]);
    expect(drafts.get(id).attachments).toHaveLength(1);
  },
);

test('an import that is undone under an open editor keeps its photo on Save', async () => {
  const account = await anAccount();
  const {diary, drafts} = account;
  const records = {
    entries: anEntry({id: 'entry', updatedAt: 0}),
    attachments: anAttachment({entryId: 'entry', remotePath: 'up'}),
  };
  for (const [name, record] of Object.entries(records))
    await diary.addImported(name, [record]);
  drafts.beginEdit(records.entries);
  expect(await undoImport(diary, 0, createJob())).toBe(1);
  await saveDraft(account, 'entry');
  expect(diary.store.records('attachments')).toHaveLength(1);
});

test('an entry syncs while its photo cannot, and a damaged queue still counts the photo', async () => {
  const mediaStore = {upload: () => Promise.reject(new Error('Down'))};
  const {account, server, storage} = await savePhoto({mediaStore});
  expect(await server.countEntries()).toBe(1);

  await storage.setItem(`account/${UID}/media/own/0`, '{');
  const {media} = await relaunch(account);
  expect(await media.countUnsent()).toBe(1);
});

test("a draft's files outlast a relaunch", async () => {
  const account = await anAccount();
  await draftWith(account, aPick(account));
  expect(onDevice(await relaunch(account))).toHaveLength(2);
});

test.each([
  ['are removed at the next launch', null, 0],
  ['stay while a page of the diary is unreadable', 'attachments/9', 2],
  ['stay while a draft is unreadable', 'drafts/torn', 2],
])('files that nothing names %s', async (_outcome, tornKey, left) => {
  const account = await anAccount();
  await importFile(account);
  if (tornKey)
    await account.services.storage.setItem(`account/${UID}/${tornKey}`, '{');
  expect(onDevice(await relaunch(account))).toHaveLength(left);
});

test('an import that is undone and at once run again keeps its files', async () => {
  const {account, diary, files} = await openOnline();
  const runImport = () =>
    account.media.whileAdding(async () => {
      const record = {...(await importFile(account)), updatedAt: 1};
      await diary.addImported('attachments', [record]);
    });
  await runImport();
  await settle(SYNCED_MS);
  await diary.undoImported('attachments', [sourceId('photo')], 1);
  await runImport();
  await settle(SYNCED_MS);
  expect(onDevice(account)).toHaveLength(2);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
});

test('after a dormant diary was removed, even a fetched copy goes up again', async () => {
  const {account, server, files} = await savePhoto();
  await account.close();
  await files.remove('documents/media');
  const {diary, media, sync} = await anAccount({files, ...connectTo(server)});
  await settle(SYNCED_MS);
  await media.findFile(diary.store.records('attachments')[0], 'full');

  server.removeDiary();
  await files.remove(FAKE_SERVER);
  void sync.syncNow().then(sync.backUpAgain);
  await settle(SYNCED_MS);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
});
