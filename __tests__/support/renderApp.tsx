import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';

import {provideServices} from '@/services/services';
import {resetAccountStores} from '@/store/createAccountStore';
import {useDialogStore} from '@/store/dialogStore';
import {closeDiary} from '@/store/diaryStore';
import {notify} from '@/store/noticeStore';
import {useSessionStore} from '@/store/sessionStore';

import {aDiary} from './entries';
import {ACCOUNT, createTestServices} from './testServices';

/**
 * Launches the whole app. Other options replace services: to relaunch, unmount
 * and pass the same `storage`.
 */
export async function renderApp({
  url = '/',
  signedIn = true,
  entries = [],
  groups = [],
  ...overrides
} = {}) {
  await closeDiary();
  resetAccountStores();
  useSessionStore.setState({account: null});
  useDialogStore.setState({open: null});
  notify(null);

  const services = createTestServices(overrides);
  if (entries.length || groups.length) {
    const diary = await aDiary({storage: services.storage});
    await diary.put('groups', groups);
    await diary.put('entries', entries);
  }
  if (signedIn)
    await services.storage.setItem('session', JSON.stringify(ACCOUNT));
  provideServices(services);

  renderRouter('./app', {initialUrl: url});
  await settle();
  return {...services, unmount: screen.unmount};
}

/** renderRouter turns on fake timers. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await settle();
}
