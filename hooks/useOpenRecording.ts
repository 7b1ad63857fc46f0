import {useEffect} from 'react';

import {openRecording} from '@/store/recordingStore';
import {useSessionStore} from '@/store/sessionStore';

/** Picks up the walk that was being recorded when the app was killed. */
export function useOpenRecording() {
  const uid = useSessionStore(state => state.account?.uid);
  useEffect(() => (uid ? openRecording(uid) : undefined), [uid]);
}
