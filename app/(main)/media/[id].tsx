import {Redirect} from 'expo-router';

import Loading from '@/components/common/Loading';
import MediaViewer from '@/components/media/MediaViewer';
import {useViewedMedia} from '@/hooks/media/useViewedMedia';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';

export default function MediaRoute() {
  const {entryId: id, ...viewed} = useViewedMedia();
  if (useDiaryIsLoading()) return <Loading />;
  if (!viewed.firstId)
    return <Redirect href={{pathname: '/entry/[id]', params: {id}}} />;
  return <MediaViewer {...viewed} />;
}
