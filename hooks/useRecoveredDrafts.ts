import {useEffect} from 'react';

import {showEditor} from '@/services/navigation';
import {useDraftStore} from '@/store/draftStore';

/** Reopens the editors that were open when the app was killed. */
export function useRecoveredDrafts() {
  const recovered = useDraftStore(state => state.recovered);
  useEffect(() => {
    if (!recovered.length) return;
    useDraftStore.setState({recovered: []});
    recovered.forEach(showEditor);
  }, [recovered]);
}
