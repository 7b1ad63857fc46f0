import {router} from 'expo-router';
import {useEffect} from 'react';

import {services} from '@/services/services';
import {useDraftStore} from '@/store/draftStore';
import {followReminder, useReminderStore} from '@/store/reminderStore';

function openOnThisDay() {
  useReminderStore.setState(({taps}) => ({taps: taps + 1}));
  // At launch, a recovered draft's editor is still on its way.
  const isWriting = Object.values(useDraftStore.getState().drafts).some(
    Boolean,
  );
  // Going to the tab would close whatever is open above it, so a copy opens on top.
  router.navigate(
    isWriting || router.canDismiss() ? '/memories' : '/on-this-day',
  );
}

/** Schedules the reminder and answers its taps, while someone is signed in. */
export function useReminder() {
  useEffect(followReminder, []);
  useEffect(() => services().reminder.onTap(openOnThisDay), []);
}
