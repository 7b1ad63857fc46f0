import {useEffect} from 'react';

import {showEditor} from '@/services/navigation';
import {currentAccount} from '@/store/accountStore';
import {useDraftStore} from '@/store/draftStore';

/** Reopens the editors that were open when the app was killed. */
export function useRecoveredDrafts() {
  const waiting = useDraftStore(state => state.recovered.length > 0);
  useEffect(() => {
    if (waiting) currentAccount().drafts.takeRecovered().forEach(showEditor);
  }, [waiting]);
}
