import {services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {stopFollowing} from '@/services/walks/recorder';

import {resetAccountStores} from '../createAccountStore';
import {useDialogStore} from '../dialogStore';
import {closeDiary} from '../diaryStore';
import {closeDrafts} from '../draftStore';
import {clearMediaCaches, stopMedia, wipeMedia} from '../media/mediaSession';
import {notify, reportFailure} from '../noticeStore';
import {resetPreferences} from '../preferencesStore';
import {stopReminder} from '../reminderStore';
import {useSessionStore} from '../sessionStore';
import {stopSync} from '../sync';
import {stopTransfers} from '../transfer/runner';

export const reportLeftovers = reportFailure(
  'Part of the diary is still on this device, and is cleared at the next launch.',
);

/** What the system goes on doing for an account while the app is closed. */
const endStandingOrders = () => [
  stopFollowing(),
  stopReminder(),
  resetPreferences(),
];

/** Afterwards nothing of the account shows, runs or writes. It stays stored. */
export async function closeAccount() {
  stopSync();
  await stopTransfers();
  useSessionStore.setState({account: null});
  useDialogStore.getState().open?.settle(null);
  await Promise.allSettled([
    closeDiary(),
    closeDrafts(),
    stopMedia(),
    ...endStandingOrders(),
  ]);
  resetAccountStores();
  notify(null);
}

/** These show where a closed account has been, and what it has seen. */
export const clearCaches = () => [
  clearMediaCaches(),
  services().map.clearData(),
];

async function wipeKeys(uid: string) {
  const {storage} = services();
  const keys = await storage.getAllKeys();
  const own = keys.filter(key => key.startsWith(accountKey(uid)));
  if (own.length) await storage.multiRemove(own);
}

/** Those that have something stored here, but for the open one. */
export async function hiddenAccounts() {
  const uids = new Set<string>();
  for (const key of await services().storage.getAllKeys()) {
    const [, uid] = key.split('/');
    if (key.startsWith(accountKey(uid))) uids.add(uid);
  }
  return [...uids].filter(
    uid => uid !== useSessionStore.getState().account?.uid,
  );
}

/** Leaves the open account alone. The keys go last, since they lead here. */
export const wipeHiddenAccount = (uid: string) =>
  wipeMedia(uid).then(() => wipeKeys(uid));

/**
 * Removes all that a closed account left on the device, and can be run again.
 * A cache that resists makes it false, and keeps nothing else from going.
 */
export async function wipeAccount(uid: string) {
  const results = await Promise.allSettled([
    ...endStandingOrders(),
    ...clearCaches(),
    wipeMedia(uid),
  ]);
  await wipeKeys(uid);
  await services().auth.signOut();

  const failure = results.find(result => result.status === 'rejected');
  if (failure) reportLeftovers(failure.reason);
  return !failure;
}
