import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import EditGroupButton from '@/components/story/EditGroupButton';
import StoryReader from '@/components/story/StoryReader';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {useLeaveWithGroup} from '@/hooks/story/useLeaveWithGroup';
import {useStory} from '@/hooks/story/useStory';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';

export default function StoryRoute() {
  const set = useLinkedSet() ?? 'diary';
  const {title, story} = useStory(set);
  const loading = useDiaryIsLoading();
  useLeaveWithGroup(set);

  if (story) return <StoryReader story={story} set={set} />;
  return (
    <StackScreen
      title={loading ? 'Story' : title}
      actions={<EditGroupButton set={set} />}
    >
      <ScrollBody>
        {loading ? (
          <Loading />
        ) : (
          <NothingInDiary>
            <EmptyState
              icon="book-open-blank-variant-outline"
              title="Nothing to read here yet"
              hint={
                set.startsWith('group:')
                  ? 'Choose this group as you write, and its story grows here.'
                  : 'Its entries may have been moved or deleted. Go back, and open it again.'
              }
            />
          </NothingInDiary>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
