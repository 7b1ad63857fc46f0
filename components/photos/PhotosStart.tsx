import Banner from '@/components/common/Banner';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import Working from '@/components/transfer/Working';
import {MAX_SHOTS} from '@/domain/photos/shots';
import {useAccount} from '@/hooks/account/useAccount';
import {choosePhotos} from '@/services/photos/choosePhotos';
import {usePhotosStore} from '@/store/photosStore';

/** From before the picker until there is something to propose. */
export default function PhotosStart({
  step,
  failure,
}: {
  step: string;
  failure?: string;
}) {
  const account = useAccount();
  if (step === 'choosing') return <Loading label="Waiting for your photos…" />;
  return (
    <ScrollBody>
      {failure && <Banner alert message={failure} />}
      {step === 'reading' ? (
        <Working
          icon="image-search-outline"
          title="Reading your photos"
          detail="Finding when and where each was taken."
          useProgress={usePhotosStore}
          onCancel={account.transfers.photos.cancel}
        />
      ) : (
        <EmptyState
          icon="image-multiple-outline"
          title="Turn photos into entries"
          hint={`Choose up to ${MAX_SHOTS} photos and videos. They are sorted into entries by day and place, and you decide which to add.`}
          action={{
            label: 'Choose photos',
            onPress: () => choosePhotos(account),
          }}
        />
      )}
    </ScrollBody>
  );
}
