import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';

import {useSessionStore} from '@/store/sessionStore';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the stored theme and session are read. True from then on. */
export function useLaunch() {
  const ready = useSessionStore(state => state.ready);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
