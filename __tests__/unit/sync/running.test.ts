import {interceptRequests} from '@/services/sync/server';

import {anAccount} from '../../support/nodeAccount';
import {relaunch, settle} from '../../support/nodeEditing';
import {twoDevices} from '../../support/sync/devices';

let server;

beforeEach(async () => {
  jest.useRealTimers();
  ({server} = await twoDevices({lookedUp: true}));
  jest.useFakeTimers();
});

test('the head is read every 15 seconds in the foreground, and never in the background', async () => {
  const requests = [];
  const {services} = await anAccount({
    syncServer: () =>
      interceptRequests(server, (send, request) => {
        requests.push(request);
        return send();
      }),
  });
  await settle();
  requests.length = 0;
  await settle(31_000);
  expect(requests.splice(0)).toEqual(['readHead', 'readHead']);

  services.changePresence({foreground: false, active: false});
  await settle(31_000);
  expect(requests).toEqual([]);
  services.changePresence({foreground: true, active: true});
  await settle();
  expect(requests).toEqual(['readHead']);
});

test('a preference chosen offline outlasts a relaunch, and joins those of the account', async () => {
  const offline = await anAccount();
  await offline.preferences.change({themePref: 'dark'});

  const {sync, preferences} = await relaunch(offline, {
    syncServer: () => server,
  });
  await server.updateUser({reminderTime: '21:30'});
  await sync.syncNow();
  const both = {themePref: 'dark', reminderTime: '21:30'};
  expect(await server.readHead()).toMatchObject(both);
  expect(preferences.state.getState()).toEqual({
    ...both,
    reminderEnabled: false,
    unsent: {},
  });
});
