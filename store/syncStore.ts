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

/** Whether entries may be about to arrive, so that none does not mean empty. */
export const selectAwaitingDiary = ({firstPull, failure}: SyncState) =>
  firstPull === 'running' || (firstPull === 'waiting' && failure === null);

export const retrySync = () => currentAccount().sync.retry();

export const dismissDamage = () => currentAccount().sync.dismissDamage();
