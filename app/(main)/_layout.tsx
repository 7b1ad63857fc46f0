import {Stack} from 'expo-router';

import DiaryUnreadable from '@/components/launch/DiaryUnreadable';
import {useAtlasUpkeep} from '@/hooks/useAtlas';
import {useMedia} from '@/hooks/useMedia';
import {useOpenRecording} from '@/hooks/useOpenRecording';
import {usePlaceNaming} from '@/hooks/usePlaceNaming';
import {useRecoveredDrafts} from '@/hooks/useRecoveredDrafts';
import {useReminder} from '@/hooks/useReminder';
import {useSync} from '@/hooks/useSync';
import {useDiaryStore} from '@/store/diaryStore';

export const unstable_settings = {anchor: '(tabs)'};

const SCREENS = {
  headerShown: false,
  // Or iOS 26 takes a drag across a map, a photo or a month for the swipe back.
  fullScreenGestureEnabled: false,
};

export default function SignedInLayout() {
  const failed = useDiaryStore(state => state.status === 'failed');
  useSync();
  usePlaceNaming();
  useAtlasUpkeep();
  useRecoveredDrafts();
  useMedia();
  useReminder();
  useOpenRecording();

  return failed ? (
    <DiaryUnreadable />
  ) : (
    <Stack screenOptions={SCREENS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="media/[id]" options={{animation: 'fade'}} />
    </Stack>
  );
}
