import {services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';
import {stopFollowing} from '@/services/walks/recorder';

import {resetAccountStores} from '../createAccountStore';
import {useDialogStore} from '../dialogStore';
import {closeDiary} from '../diaryStore';
import {closeDrafts} from '../draftStore';
import {stopMedia, wipeMedia} from '../media/mediaSession';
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

/**
 * Removes all that a closed account left on the device, and can be run again.
 * A cache that resists makes it false, and keeps nothing else from going.
 */
export async function wipeAccount(uid: string) {
  const {storage, auth, map} = services();
  const results = await Promise.allSettled([
    ...endStandingOrders(),
    wipeMedia(uid),
    map.clearData(),
  ]);
  const keys = await storage.getAllKeys();
  const own = keys.filter(key => key.startsWith(accountKey(uid)));
  if (own.length) await storage.multiRemove(own);
  await auth.signOut();

  const failure = results.find(result => result.status === 'rejected');
  if (failure) reportLeftovers(failure.reason);
  return !failure;
}
