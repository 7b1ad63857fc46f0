import {router} from 'expo-router';
import {useEffect} from 'react';

import {currentAccount} from '@/store/accountStore';
import {useDraftStore} from '@/store/draftStore';
import {useReminderStore} from '@/store/reminderStore';

function openOnThisDay() {
  // At launch, a recovered draft's editor is still on its way.
  const isWriting = Object.values(useDraftStore.getState().drafts).some(
    Boolean,
  );
  // Going to the tab would close whatever is open above it, so a copy opens on top.
  router.navigate(
    isWriting || router.canDismiss() ? '/memories' : '/on-this-day',
  );
}

export function useReminderTaps() {
  const taps = useReminderStore(state => state.taps);
  useEffect(() => {
    if (taps && currentAccount().reminder.takeTap()) openOnThisDay();
  }, [taps]);
}
