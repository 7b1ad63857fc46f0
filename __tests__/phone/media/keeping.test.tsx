import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {tombstoneOf} from '@/domain/records/rows';
import {sourceId} from '@/domain/sourceId';
import {showEntry} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {usePresenceStore} from '@/store/presenceStore';

import {
  anAsset,
  chooseFromLibrary,
  onDevice,
  openEditor,
  relaunch,
  tiles,
} from './editing';
import {anEntry, UID} from '../../support/entries';
import {anAttachment} from '../../support/fakeMedia';
import {press, renderApp, settle} from '../../support/renderApp';
import {createMemoryServer} from '../../support/sync/memoryServer';

jest.mock('expo-image-picker', () => require('../../support/fakePicker'));
jest.mock('expo-image-manipulator', () =>
  require('../../support/fakeManipulator'),
);

const SYNCED_MS = 3000;
const FAKE_SERVER = `documents/fake-media-server/users/${UID}`;
const diary = () => currentAccount().diary;
const media = () => currentAccount().media;

const online = (server = createMemoryServer(UID)) => ({
  syncServer: () => server,
  call: async name =>
    name === 'openAccount'
      ? server.openAccount()
      : Promise.reject(new Error(name)),
});

async function savePhoto(options = online()) {
  const app = await openEditor(options);
  await chooseFromLibrary(anAsset());
  await press('Save');
  await settle(SYNCED_MS);
  return app;
}

const importFile = (id = sourceId('photo')) =>
  media().createAttachment({
    id,
    entryId: 'entry',
    order: 0,
    kind: 'photo',
    file: anAsset().uri,
  });

test('a saved photo leaves on Save, by way of Recently deleted, and then from everywhere', async () => {
  const {id, files} = await savePhoto();
  act(() => showEntry(id));
  await press('Edit');
  fireEvent.press(tiles()[0]);
  await press('Remove');
  fireEvent.changeText(screen.getByLabelText('Body'), 'Only words');
  expect(diary().listDeleted()).toEqual([]);

  await press('Save');
  expect(diary().listDeleted()).toHaveLength(1);
  expect(onDevice()).toHaveLength(2);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);

  await act(() => diary().deleteForGood(diary().listDeleted()));
  await settle(SYNCED_MS);
  expect([...files.contents.keys()]).toEqual([]);
});

test('a deleted entry comes back with its media', async () => {
  const {id} = await savePhoto();
  await act(() => diary().deleteEntries([id]));
  await settle(SYNCED_MS);
  act(() => router.push('/settings/recently-deleted'));
  await settle();
  await press('Restore');
  act(() => showEntry(id));
  await press('Edit');
  expect(tiles()).toHaveLength(1);
  expect(onDevice()).toHaveLength(2);
});

test('an entry restored offline as its 30 days end sends its photo up again', async () => {
  const server = createMemoryServer(UID);
  const {id, files} = await savePhoto(online(server));
  await act(() => diary().deleteEntries([id]));
  await settle(SYNCED_MS);

  const data = tombstoneOf(diary().store.records('attachments')[0]);
  server.write([{collection: 'attachments', id: data.id, data}]);
  await files.remove(FAKE_SERVER);
  await act(() =>
    diary().restoreVersions([diary().listDeleted()[0].versions[0].id]),
  );
  await settle(SYNCED_MS);
  expect(onDevice()).toHaveLength(2);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
  expect(server.text()).toContain(`${data.id}.jpg`);
});

test('discarding an entry that a full disk half saved leaves none of its photos', async () => {
  const {storage, files} = await openEditor(online());
  await chooseFromLibrary(anAsset());
  const {setItem} = storage;
  storage.setItem = (key, value) =>
    key.includes('/entries/')
      ? Promise.reject(new Error('ENOSPC'))
      : setItem(key, value);
  for (const name of ['Save', 'Cancel', 'Discard']) await press(name);
  await settle(SYNCED_MS);
  expect(diary().store.records('attachments')).toEqual([]);
  expect([...files.contents.keys()]).toEqual([]);
});

test.each(['a.jpg', 'a.mov'])(
  'the shot %s outlasts a kill that comes before its draft is stored',
  async name => {
    const app = await openEditor();
    const {setItem} = app.storage;
    const storage = {...app.storage};
    app.storage.setItem = (key, value) =>
      key.includes('/drafts/') ? new Promise(() => {}) : setItem(key, value);
    await chooseFromLibrary(anAsset(name));
    await relaunch({...app, storage});
    expect(tiles()).toHaveLength(1);
  },
);

test('an import that is undone under an open editor keeps its photo on Save', async () => {
  await renderApp({url: '/settings'});
  const records = {
    entries: anEntry({id: 'entry'}),
    attachments: anAttachment({entryId: 'entry', remotePath: 'up'}),
  };
  for (const [name, record] of Object.entries(records))
    await act(() => diary().addImported(name, [record]));
  act(() => showEntry('entry'));
  await press('Edit');
  for (const [name, {id, updatedAt}] of Object.entries(records))
    await act(() => diary().undoImported(name, [id], updatedAt));
  await press('Save');
  expect(diary().store.records('attachments')).toHaveLength(1);
});

test('an entry syncs while its photo cannot, and a damaged queue still counts the photo', async () => {
  const server = createMemoryServer(UID);
  const mediaStore = {upload: () => Promise.reject(new Error('Down'))};
  const app = await savePhoto({...online(server), mediaStore});
  expect(await server.countEntries()).toBe(1);

  await app.storage.setItem(`account/${UID}/media/own/0`, '{');
  await relaunch(app);
  expect(await media().countUnsent()).toBe(1);
});

test("a draft's files outlast a relaunch", async () => {
  const app = await openEditor();
  await chooseFromLibrary(anAsset());
  await relaunch(app);
  expect(onDevice()).toHaveLength(2);
});

test.each([
  ['are removed at the next launch', null, 0],
  ['stay while a page of the diary is unreadable', 'attachments/9', 2],
  ['stay while a draft is unreadable', 'drafts/torn', 2],
])('files that nothing names %s', async (_outcome, tornKey, left) => {
  const app = await renderApp({url: '/settings'});
  await importFile();
  if (tornKey) await app.storage.setItem(`account/${UID}/${tornKey}`, '{');
  await relaunch(app);
  expect(onDevice()).toHaveLength(left);
});

test('an import that is undone and at once run again keeps its files', async () => {
  const {files} = await renderApp({url: '/settings', ...online()});
  const runImport = () =>
    media().whileAdding(async () => {
      const record = {...(await importFile()), updatedAt: 1};
      await diary().addImported('attachments', [record]);
    });
  await act(runImport);
  await settle(SYNCED_MS);
  await act(async () => {
    await diary().undoImported('attachments', [sourceId('photo')], 1);
    await runImport();
  });
  await settle(SYNCED_MS);
  expect(onDevice()).toHaveLength(2);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
});

test('with Wi-Fi only, media waits on mobile data and the Sync screen says so', async () => {
  const app = await renderApp({url: '/settings'});
  fireEvent(screen.getByLabelText('Upload on Wi-Fi only'), 'valueChange', true);
  await settle();
  app.unmount();

  await openEditor({storage: app.storage, ...online()});
  act(() => usePresenceStore.setState({online: true, cellular: true}));
  await chooseFromLibrary(anAsset());
  await press('Save');
  act(() => router.push('/settings/sync'));
  await settle(SYNCED_MS);
  expect(screen.getByText('1 file to upload')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for Wi-Fi.')).toBeOnTheScreen();

  act(() => usePresenceStore.setState({cellular: false}));
  await settle();
  expect(await media().countUnsent()).toBe(0);
});

test('after a dormant diary was removed, even a fetched copy goes up again', async () => {
  const server = createMemoryServer(UID);
  const first = await savePhoto(online(server));
  first.unmount();
  await first.files.remove('documents/media');
  const {files, mediaStore} = first;
  await renderApp({url: '/settings', files, mediaStore, ...online(server)});
  await settle(SYNCED_MS);
  await media().findFile(diary().store.records('attachments')[0], 'full');

  server.removeDiary();
  await files.remove(FAKE_SERVER);
  void currentAccount()
    .sync.syncNow()
    .then(currentAccount().sync.backUpAgain)
    .then(media().uploadAllAgain);
  await settle(SYNCED_MS);
  expect(await files.list(FAKE_SERVER)).toHaveLength(2);
});
