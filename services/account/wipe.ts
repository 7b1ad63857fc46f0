import {TEMPORARY_FOLDER} from '@/services/files/files';
import {fetchedFolder} from '@/services/media/fetchedFiles';
import {ownFolder} from '@/services/media/ownFiles';
import type {Services} from '@/services/services';
import {accountKey} from '@/services/storage/keys';

import type {DevicePreferences} from './preferences';

/** One step that resists keeps no other from running, and fails the whole. */
export async function runAll(steps: Promise<unknown>[]) {
  for (const result of await Promise.allSettled(steps))
    if (result.status === 'rejected') throw result.reason;
}

/** What the system goes on doing for an account while the app is closed. */
export const stopBackgroundWork = (
  {recorder, reminder}: Services,
  preferences: DevicePreferences,
) => runAll([recorder.stopTracking(), reminder.cancel(), preferences.reset()]);

/** These are no one account's, but show where the last has been and what it has seen. */
export const clearCaches = ({files, map}: Services) =>
  runAll([
    files.remove(TEMPORARY_FOLDER),
    files.clearLibraryCaches(),
    map.clearData(),
  ]);

export const wipeFiles = ({files}: Services, uid: string) =>
  runAll([files.remove(ownFolder(uid)), files.remove(fetchedFolder(uid))]);

export async function wipeKeys({storage}: Services, uid: string) {
  const keys = await storage.getAllKeys();
  const own = keys.filter(key => key.startsWith(accountKey(uid)));
  if (own.length) await storage.multiRemove(own);
}

/** The uid of each account that has something stored on this device. */
export async function listStoredAccounts({storage}: Services) {
  const uids = new Set<string>();
  for (const key of await storage.getAllKeys()) {
    const [, uid] = key.split('/');
    if (key.startsWith(accountKey(uid))) uids.add(uid);
  }
  return [...uids];
}
