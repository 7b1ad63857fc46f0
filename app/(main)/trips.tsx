import {useLocalSearchParams} from 'expo-router';

import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import NothingInDiary from '@/components/sync/NothingInDiary';
import TripList from '@/components/trips/TripList';
import {tripsIn} from '@/domain/trips/trips';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {useTrips} from '@/hooks/trips/useTrips';
import {startFromPhotos} from '@/store/photosStore';

export default function TripsRoute() {
  const {year} = useLocalSearchParams<{year?: string}>();
  const trips = useTrips();
  const loading = useDiaryIsLoading();
  const shown = year ? tripsIn(trips, year) : trips;

  return (
    <StackScreen paper title={year ? `Trips in ${year}` : 'Trips'}>
      {loading ? (
        <Loading />
      ) : shown.length ? (
        <TripList trips={trips} shown={shown} />
      ) : (
        <ScrollBody>
          <NothingInDiary>
            <EmptyState
              icon="bag-suitcase-outline"
              title={year ? 'No trips that year' : 'No trips yet'}
              hint="Trips find themselves. Write on two days away from home, or add a holiday from your photos, and it appears here."
              action={{label: 'From photos', onPress: startFromPhotos}}
            />
          </NothingInDiary>
        </ScrollBody>
      )}
    </StackScreen>
  );
}
