import {useEffect} from 'react';
import {AppState} from 'react-native';

import {services} from '@/services/services';
import {followAppState, useLockStore} from '@/store/lockStore';
import {reportFailure} from '@/store/noticeStore';

/** Runs the lock while it is switched on. True while the diary must not show. */
export function useAppLock() {
  const enabled = useLockStore(state => state.enabled);

  useEffect(() => {
    if (!enabled) return;
    const {deviceLock} = services();
    deviceLock
      .hideInAppSwitcher()
      .catch(reportFailure('Your diary may show in the app switcher.'));
    const subscription = AppState.addEventListener('change', followAppState);
    if (AppState.currentState === 'active') followAppState('active');

    return () => {
      subscription.remove();
      // This rejects once Android has closed the window, with nothing to undo.
      deviceLock.showInAppSwitcher().catch(() => {});
    };
  }, [enabled]);

  return useLockStore(state => state.locked || state.covered) && enabled;
}
