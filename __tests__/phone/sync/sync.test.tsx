import {act, screen} from 'expo-router/testing-library';

import {setConnected} from '@/__tests__/support/appState';
import {anEntry, UID} from '@/__tests__/support/entries';
import {anAttachment} from '@/__tests__/support/fakeMedia';
import {press, renderApp, settle} from '@/__tests__/support/renderApp';
import {twoDevices} from '@/__tests__/support/sync/devices';
import {accountKey} from '@/services/storage/keys';
import {interceptRequests} from '@/services/sync/server';
import {currentAccount} from '@/store/accountStore';

async function launch({fails = _request => false, ...options} = {}) {
  const {server} = await twoDevices({lookedUp: true});
  const link = {fails};
  const syncServer = () =>
    interceptRequests(server, async (send, request) => {
      if (link.fails(request)) throw new Error('No route to the server');
      return send();
    });
  await renderApp({url: '/settings/sync', syncServer, ...options});
  return link;
}

test('a failure is explained, and a connection that returns ends it at once', async () => {
  const link = await launch({fails: () => true, entries: [anEntry()]});
  expect(screen.getByText(/No route to the server/)).toBeTruthy();
  setConnected(false);
  expect(screen.getByText('Offline')).toBeTruthy();
  expect(screen.getByText('No sync yet · 1 pending')).toBeTruthy();

  link.fails = () => false;
  setConnected(true);
  await settle();
  expect(screen.getByText('Backed up')).toBeTruthy();
  expect(screen.getByText(/^Last synced .* · 0 pending$/)).toBeTruthy();
});

test('a diary is not called backed up while another device has the only copy of a photo', async () => {
  const entry = anEntry();
  await launch({entries: [entry]});
  expect(screen.getByText('Backed up')).toBeTruthy();
  await act(() =>
    currentAccount().diary.put('attachments', [
      anAttachment({entryId: entry.id}),
    ]),
  );
  await settle(5000);
  expect(screen.getByText('1 more not backed up')).toBeTruthy();
  expect(screen.getByText('Partly backed up')).toBeTruthy();
});

test('a refused entry is named, with the reason', async () => {
  await launch({entries: [anEntry({title: 'Too far north', lat: 91})]});
  expect(screen.getByText('Needs attention')).toBeTruthy();
  expect(screen.getByText('Entry: Too far north')).toBeTruthy();
  expect(screen.getByText(/“lat” is not valid/)).toBeTruthy();
});

test('a Map whose first pull was cut shows its progress, and does not call the diary empty', async () => {
  await launch({url: '/', fails: request => request === 'readPage'});
  expect(screen.getByText('0 of 1 entry')).toBeTruthy();
  expect(screen.queryByText(/leave your first entry/)).toBeNull();
});

test('a damaged page is reported until the diarist dismisses it', async () => {
  const {a} = await twoDevices();
  a.storage.values.set(accountKey(UID, 'entries/0'), 'garbled');
  await launch({storage: a.storage});
  expect(screen.getByText(/could not be read.*fetched again/)).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText(/could not be read/)).toBeNull();
});
