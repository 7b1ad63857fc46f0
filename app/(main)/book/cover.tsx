import CoverPhotos from '@/components/book/CoverPhotos';
import StackScreen from '@/components/common/StackScreen';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';

export default function BookCoverRoute() {
  return (
    <StackScreen title="Choose a cover photo">
      <CoverPhotos set={useLinkedSet() ?? 'diary'} />
    </StackScreen>
  );
}
