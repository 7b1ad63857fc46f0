import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState} from 'react';

import {clearHiddenIfDeleted, resumeDeletion} from '@/store/account/deletion';
import {reportFailure} from '@/store/noticeStore';
import {restorePreferences} from '@/store/preferencesStore';
import {restoreSession} from '@/store/session';
import {useSessionStore} from '@/store/sessionStore';

void SplashScreen.preventAutoHideAsync();

/** True once the stored theme and session are read. Nothing is drawn before. */
export function useLaunch() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.all([
      restorePreferences().catch(
        reportFailure('Your settings could not be read.'),
      ),
      restoreSession().catch(reportFailure('Your session could not be read.')),
    ]).then(() => setReady(true));
    resumeDeletion();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  const uid = useSessionStore(state => state.account?.uid);
  useEffect(() => {
    if (ready) clearHiddenIfDeleted();
  }, [ready, uid]);

  return ready;
}
