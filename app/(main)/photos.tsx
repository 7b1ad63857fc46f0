import StackScreen from '@/components/common/StackScreen';
import PhotosAdding from '@/components/photos/PhotosAdding';
import PhotosStart from '@/components/photos/PhotosStart';
import RollReview from '@/components/photos/RollReview';
import {useFromPhotos} from '@/hooks/photos/useFromPhotos';

export default function PhotosRoute() {
  const {stage, showAdded} = useFromPhotos();
  return (
    <StackScreen paper={stage.step === 'review'} title="From photos">
      {stage.step === 'review' ? (
        <RollReview {...stage} />
      ) : stage.step === 'adding' ? (
        <PhotosAdding onDone={showAdded} />
      ) : (
        <PhotosStart {...stage} />
      )}
    </StackScreen>
  );
}
