import {useLastDefined} from '@/hooks/common/useLastDefined';
import {useLockStore} from '@/store/lockStore';

/**
 * For a modal's `visible`. Android shows the newest modal on top, so one that
 * opened while the diary was locked would cover the lock.
 */
export const useOnceUnlocked = () =>
  useLastDefined(useLockStore(state => !state.locked || undefined)) ?? false;
