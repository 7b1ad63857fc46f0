import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';

import {provideServices} from '@/services/services';
import {launch, useSessionStore} from '@/store/sessionStore';

import {aDiary} from './entries';
import {ACCOUNT} from './fakeServices';
import {createTestServices} from './testServices';

/**
 * Launches the whole app. Other options replace services: to relaunch, unmount
 * and pass the same `storage`.
 */
export async function renderApp({
  url = '/',
  signedIn = true,
  entries = [],
  groups = [],
  attachments = [],
  ...overrides
} = {}) {
  await useSessionStore.getState().session?.close();
  useSessionStore.setState(useSessionStore.getInitialState());

  const services = createTestServices(overrides);
  // With no server and no disk of its own, it is a phone that has synced before and is offline.
  const hasSynced = signedIn && !overrides.syncServer && !overrides.storage;
  if (hasSynced || entries.length || groups.length) {
    const diary = await aDiary({storage: services.storage});
    await diary.put('groups', groups);
    await diary.put('entries', entries);
    await diary.put('attachments', attachments);
    if (hasSynced) await diary.store.saveCheckpoint({diaryId: 'diary-1'});
  }
  if (signedIn)
    await services.storage.setItem('session', JSON.stringify(ACCOUNT));
  provideServices(services);

  renderRouter('./app', {initialUrl: url});
  await act(async () => void launch(services));
  await settle();
  return {...services, unmount: kill};
}

function kill() {
  screen.unmount();
  return useSessionStore.getState().session.close();
}

/** renderRouter turns on fake timers. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}
