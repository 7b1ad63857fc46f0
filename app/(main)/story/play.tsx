import {Redirect} from 'expo-router';
import {useMemo} from 'react';

import Loading from '@/components/common/Loading';
import StoryPlayer from '@/components/story/StoryPlayer';
import {listScenes} from '@/domain/story/scenes';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';

export default function PlayRoute() {
  const set = useLinkedSet() ?? 'diary';
  const {entries} = useEntrySet(set);
  const attachments = useAttachments();
  const {scenes, stops} = useMemo(
    () => listScenes(entries, attachments),
    [entries, attachments],
  );

  if (useDiaryIsLoading()) return <Loading />;
  if (!scenes.length)
    return <Redirect href={{pathname: '/story', params: {of: set}}} />;
  return <StoryPlayer set={set} scenes={scenes} stops={stops} />;
}
