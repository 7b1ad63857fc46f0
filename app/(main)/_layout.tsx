import {Stack} from 'expo-router';

import SkippedReport from '@/components/choosing/SkippedReport';
import DiaryUnreadable from '@/components/launch/DiaryUnreadable';
import {withErrorBoundary} from '@/components/launch/ScreenError';
import {useRecoveredDrafts} from '@/hooks/editor/useRecoveredDrafts';
import {useRecoveredRoll} from '@/hooks/photos/useRecoveredRoll';
import {useReminderTaps} from '@/hooks/reminder/useReminderTaps';
import {useDiaryStore} from '@/store/diaryStore';

export const unstable_settings = {anchor: '(tabs)'};

const SCREENS = {
  headerShown: false,
  // Or iOS 26 takes a drag across a map, a photo or a month for the swipe back.
  fullScreenGestureEnabled: false,
};

export default function SignedInLayout() {
  const failed = useDiaryStore(state => state.status === 'failed');
  useRecoveredDrafts();
  useRecoveredRoll();
  useReminderTaps();

  return failed ? (
    <DiaryUnreadable />
  ) : (
    <>
      <Stack screenOptions={SCREENS} screenLayout={withErrorBoundary}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="media/[id]" options={{animation: 'fade'}} />
      </Stack>
      <SkippedReport />
    </>
  );
}
