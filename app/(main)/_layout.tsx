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
    <Stack screenOptions={{headerShown: false}}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="media/[id]" options={{animation: 'fade'}} />
    </Stack>
  );
}
