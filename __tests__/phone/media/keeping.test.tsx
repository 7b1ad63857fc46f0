import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {showEntry} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {usePresenceStore} from '@/store/presenceStore';

import {
  anAsset,
  chooseFromLibrary,
  onDevice,
  openEditor,
  tiles,
} from './editing';
import {UID} from '../../support/entries';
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

async function savePhoto() {
  const app = await openEditor(online());
  await chooseFromLibrary(anAsset());
  await press('Save');
  await settle(SYNCED_MS);
  return app;
}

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

test('with Wi-Fi only, media waits on mobile data and the Sync screen says so', async () => {
  const app = await renderApp({url: '/settings/sync'});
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
