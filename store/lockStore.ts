import {initialLockState} from '@/services/lock/openLock';

import {createAccountStore, currentAccount} from './accountStore';

export const useLockStore = createAccountStore(
  initialLockState,
  ({lock}) => lock.state,
);

export const unlock = () => currentAccount().lock.unlock();

export const setLockEnabled = (enabled: boolean) =>
  currentAccount().lock.setEnabled(enabled);
