import {useLockStore} from '@/store/lockStore';

import {useLastDefined} from './useLastDefined';

/**
 * For a modal's `visible`. Android shows the newest modal on top, so one that
 * opened while the diary was locked would cover the lock.
 */
export const useOnceUnlocked = () =>
  useLastDefined(useLockStore(state => !state.locked || undefined)) ?? false;
