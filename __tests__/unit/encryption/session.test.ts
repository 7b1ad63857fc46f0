import {createDevicePreferences} from '@/services/account/preferences';
import {createSession} from '@/services/account/session';

import {createWorld, STRANGER} from '../../support/accountWorld';
import {WORDS} from '../../support/encryption';
import {ACCOUNT} from '../../support/fakeServices';
import {createNodeServices} from '../../support/nodeAccount';
import {runToEnd} from '../../support/nodeEditing';

jest.useFakeTimers();

test('the words outlast an ended session and a switch of account, but not a sign-out', async () => {
  const world = createWorld();
  const services = createNodeServices(world.services);
  let account;
  const session = createSession({
    services,
    preferences: createDevicePreferences(services.storage),
    onAccount: opened => (account = opened),
    onFailure: jest.fn(),
    confirmSwitch: async () => true,
  });
  function signInAs(chosen) {
    Object.assign(world, {user: null, chosen});
    return runToEnd(session.signIn());
  }

  await signInAs(ACCOUNT);
  await runToEnd(account.keyring.turnOn(WORDS));
  await signInAs(STRANGER);
  expect(await account.keyring.readKeys()).toBeNull();
  await signInAs(ACCOUNT);
  expect((await account.keyring.readKeys()).words).toBe(WORDS);

  await runToEnd(session.signOut(ACCOUNT.uid));
  expect(services.keyStore.values.size).toBe(0);
});
