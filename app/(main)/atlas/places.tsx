import {useLocalSearchParams} from 'expo-router';

import {during, PLACE_HEADINGS} from '@/components/atlas/describeAtlas';
import PlaceList from '@/components/atlas/PlaceList';
import Loading from '@/components/common/Loading';
import StackScreen from '@/components/common/StackScreen';
import {newCitiesIn, visitedPlaces} from '@/domain/atlas/places';
import {useAtlas, useSelection} from '@/hooks/atlas/useAtlas';

export default function AtlasPlacesRoute() {
  const atlas = useAtlas();
  const {period, facet} = useSelection();
  const listed = facet === 'country' ? facet : 'city';
  const onlyNew = useLocalSearchParams().only === 'new';
  return (
    <StackScreen
      title={during(onlyNew ? 'New cities' : PLACE_HEADINGS[listed], period)}
    >
      {atlas ? (
        <PlaceList
          places={
            onlyNew
              ? newCitiesIn(atlas, period)
              : visitedPlaces(atlas, period, listed)
          }
        />
      ) : (
        <Loading />
      )}
    </StackScreen>
  );
}
