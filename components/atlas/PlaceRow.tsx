import {Text, View} from 'react-native';

import Row from '@/components/common/Row';
import type {VisitedPlace} from '@/domain/atlas/places';
import {flagOf} from '@/domain/countries';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {formats} from '@/services/formats';

import {describeVisits} from './describeAtlas';

export default function PlaceRow({place}: {place: VisitedPlace}) {
  return (
    <Row
      leading={
        <View
          aria-hidden
          className="h-9 w-9 items-center justify-center rounded-full bg-wash"
        >
          <Text allowFontScaling={false} className="text-lg text-ink">
            {flagOf(place.countryCode)}
          </Text>
        </View>
      }
      label={place.name}
      value={formats.entries(place.tally.entries)}
      detail={describeVisits(place.tally)}
      onPress={() => showSelection(place)}
    />
  );
}
