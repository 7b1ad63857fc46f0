import {initialAlarmState} from '@/services/account/backupAlarm';
import {initialSyncState, type SyncState} from '@/services/sync/syncState';

import {createAccountStore, currentAccount} from './accountStore';

export const useSyncStore = createAccountStore(
  initialSyncState,
  ({sync}) => sync.state,
);

/** A delete is one change to the diarist, though it writes a version too. */
export const selectPendingCount = ({unsynced}: SyncState) =>
  unsynced.entries + unsynced.groups + unsynced.attachments ||
  unsynced.versions;

export const useBackupAlarmStore = createAccountStore(
  initialAlarmState,
  ({backupAlarm}) => backupAlarm.state,
);

export const retrySync = () => currentAccount().sync.retry();

export const dismissDamage = () => currentAccount().sync.dismissDamage();
