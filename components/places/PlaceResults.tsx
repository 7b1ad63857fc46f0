import {
  ActivityIndicator,
  ScrollView,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';

import Button from '@/components/common/Button';
import Icon, {type IconName} from '@/components/common/Icon';
import Row from '@/components/common/Row';
import {BAR_TEXT_SCALE, SHADOWS} from '@/constants/theme';
import {OUT_OF_RANGE_MESSAGE} from '@/domain/places/coordinates';
import type {FoundPlace} from '@/domain/places/place';
import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';
import {usePalette} from '@/hooks/common/useTheme';
import type {PlaceSearchState} from '@/hooks/places/usePlaceSearch';
import {formats} from '@/services/formats';

const ICONS: Record<FoundPlace['kind'], IconName> = {
  country: 'earth',
  region: 'map-outline',
  town: 'city-variant-outline',
  district: 'map-marker-radius-outline',
  airport: 'airplane',
  landmark: 'binoculars',
  point: 'crosshairs',
  diary: 'notebook-outline',
};

/** Of the screen's height, so that the last row can scroll clear of the keyboard. */
const TALLEST = 0.4;

function remark({status, places, outOfRange}: PlaceSearchState) {
  if (outOfRange) return OUT_OF_RANGE_MESSAGE;
  if (status === 'searching') return 'Searching…';
  if (status === 'unasked') return 'Only this device was searched.';
  if (status === 'offline')
    return "You're offline, so only your own places and saved areas are searched.";
  if (status === 'failed')
    return places.length
      ? 'Only the places on this device could be searched.'
      : 'Place search could not be reached.';
  return places.length
    ? null
    : 'No places found. Try a nearby town, or paste coordinates.';
}

type Props = {search: PlaceSearchState; onChoose(place: FoundPlace): void};

export default function PlaceResults({search, onChoose}: Props) {
  const {height} = useWindowDimensions();
  const palette = usePalette();
  const message = remark(search);
  useStatusAnnouncement(
    message ?? formats.count(search.places.length, 'place'),
  );

  return (
    <View
      testID="place-results"
      className="rounded-sheet bg-raised py-1"
      style={SHADOWS.floating}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3"
        style={{maxHeight: height * TALLEST}}
      >
        {search.places.map(place => (
          <Row
            key={[place.kind, place.name, place.lat, place.lng].join()}
            leading={
              <Icon
                name={ICONS[place.kind]}
                size={20}
                tone={place.kind === 'diary' ? 'accent' : 'soft'}
              />
            }
            label={place.name}
            detail={place.detail}
            onPress={() => onChoose(place)}
          />
        ))}
      </ScrollView>
      {message && (
        <View
          role="status"
          className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 px-3"
        >
          {search.status === 'searching' && (
            <ActivityIndicator aria-hidden color={palette.accent} />
          )}
          <Text
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="min-w-[45%] flex-1 py-2 text-sm text-soft"
          >
            {message}
          </Text>
          {search.status === 'unasked' && (
            <Button
              look="link"
              label="Search the world"
              onPress={search.searchWorld}
            />
          )}
          {search.status === 'failed' && (
            <Button look="link" label="Try again" onPress={search.retry} />
          )}
        </View>
      )}
    </View>
  );
}
