import {FlashList} from '@shopify/flash-list';
import {Pressable, View} from 'react-native';

import Card from '@/components/common/Card';
import ListEnd from '@/components/common/ListEnd';
import ListCell from '@/components/timeline/ListCell';
import type {VisitedPlace} from '@/domain/atlas/places';
import {showSelection} from '@/hooks/atlas/useAtlas';

import MoodBar from './MoodBar';
import PlaceRow from './PlaceRow';

/** Every country or city of a period, each over a bar of its moods. */
export default function PlaceList({places}: {places: VisitedPlace[]}) {
  return (
    <FlashList
      data={places}
      CellRendererComponent={ListCell}
      keyExtractor={place => place.key}
      renderItem={({item}) => (
        <View className="px-4 pb-2">
          <Card className="px-4">
            <PlaceRow place={item} />
            {/* More of the row's target, which screen readers already have. */}
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="pb-3.5"
              onPress={() => showSelection(item)}
            >
              <MoodBar tally={item.tally} most={item.tally.entries} />
            </Pressable>
          </Card>
        </View>
      )}
      ListFooterComponent={<ListEnd />}
    />
  );
}
