import {useLocalSearchParams} from 'expo-router';

import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import PostcardForm from '@/components/postcard/PostcardForm';
import {usePostcard} from '@/hooks/postcard/usePostcard';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';

export default function PostcardRoute() {
  const {entry} = useLocalSearchParams<{entry?: string}>();
  const choice = usePostcard(entry, useLinkedSet());
  const loading = useDiaryIsLoading();
  return (
    <StackScreen title="Postcard">
      {choice ? (
        <PostcardForm {...choice} />
      ) : loading ? (
        <Loading />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="text-box-remove-outline"
            title="Nothing to share"
            hint="It may have been deleted. Go back, and open it again."
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
