import {Redirect, useLocalSearchParams} from 'expo-router';

import Loading from '@/components/common/Loading';
import MediaViewer from '@/components/media/MediaViewer';
import {selectAttachments, useDiaryStore} from '@/store/diaryStore';

/** An entry's media on the whole screen, starting `at` one attachment. */
export default function MediaRoute() {
  const {id, at} = useLocalSearchParams<{id: string; at?: string}>();
  const loading = useDiaryStore(state => state.status === 'loading');
  const attachments = useDiaryStore(selectAttachments(id));

  if (loading) return <Loading />;
  if (!attachments.length)
    return <Redirect href={{pathname: '/entry/[id]', params: {id}}} />;
  return <MediaViewer attachments={attachments} firstId={at} />;
}
