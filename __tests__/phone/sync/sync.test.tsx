import * as Network from 'expo-network';
import {act, screen} from 'expo-router/testing-library';
import {AppState} from 'react-native';

import {anEntry, UID} from '@/__tests__/support/entries';
import {press, renderApp, settle} from '@/__tests__/support/renderApp';
import {twoDevices} from '@/__tests__/support/sync/devices';
import {accountKey} from '@/services/storage/keys';
import {interceptRequests} from '@/services/sync/server';
import {setPreferences, usePreferencesStore} from '@/store/preferencesStore';

const setConnected = isConnected =>
  act(() => Network.addNetworkStateListener.mock.lastCall[0]({isConnected}));

const setAppState = state =>
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

async function launch({fails = _request => false, ...options} = {}) {
  const {server} = await twoDevices({lookedUp: true});
  const link = {server, fails, requests: []};
  const syncServer = () =>
    interceptRequests(server, async (send, request) => {
      link.requests.push(request);
      if (link.fails(request)) throw new Error('No route to the server');
      return send();
    });
  AppState.addEventListener.mockClear();
  const app = await renderApp({url: '/settings/sync', syncServer, ...options});
  return Object.assign(link, {app});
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

test('the head is read every 15 seconds in the foreground, and never in the background', async () => {
  const {requests} = await launch();
  requests.length = 0;
  await settle(31_000);
  expect(requests.splice(0)).toEqual(['readHead', 'readHead']);

  setAppState('background');
  await settle(31_000);
  expect(requests).toEqual([]);
  setAppState('active');
  await settle();
  expect(requests).toEqual(['readHead']);
});

test('a preference chosen offline outlasts a relaunch, and joins those of the account', async () => {
  const offline = await launch({fails: () => true});
  await act(() => setPreferences({themePref: 'dark'}));
  offline.app.unmount();

  const {server} = await launch({storage: offline.app.storage});
  await server.savePreferences({reminderTime: '21:30'});
  await press('Sync now');
  const both = {themePref: 'dark', reminderTime: '21:30'};
  expect(await server.readHead()).toMatchObject(both);
  expect(usePreferencesStore.getState()).toEqual({
    ...both,
    reminderEnabled: false,
    unsent: {},
  });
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
