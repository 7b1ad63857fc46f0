import {FlatList, View} from 'react-native';

import ListEnd from '@/components/common/ListEnd';
import SectionLabel from '@/components/common/SectionLabel';
import {daysAwayIn, tripsIn, yearOfTrip, type Trip} from '@/domain/trips/trips';
import {useAttachments} from '@/hooks/media/useAttachments';
import {formats} from '@/services/formats';

import TripCard from './TripCard';

/** "2026 · 4 trips, 31 days away" */
const describeYear = (trips: readonly Trip[], year: string) =>
  `${year} · ${formats.count(tripsIn(trips, year).length, 'trip')}, ${formats.count(daysAwayIn(trips, year), 'day')} away`;

type Props = {trips: readonly Trip[]; shown: readonly Trip[]};

export default function TripList({trips, shown}: Props) {
  const attachments = useAttachments();
  return (
    <FlatList
      data={shown}
      keyExtractor={({entries}) => entries[entries.length - 1].id}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={7}
      ListFooterComponent={<ListEnd />}
      renderItem={({item, index}) => (
        <View className="px-4 pb-3">
          {(!index || yearOfTrip(item) !== yearOfTrip(shown[index - 1])) && (
            <View accessible role="heading" className="pb-2 pt-1">
              <SectionLabel>
                {describeYear(trips, yearOfTrip(item))}
              </SectionLabel>
            </View>
          )}
          <TripCard trip={item} attachments={attachments} />
        </View>
      )}
      className="rounded-t-sheet bg-wash"
      contentContainerClassName="pt-3"
    />
  );
}
