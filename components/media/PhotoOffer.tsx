import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {wallTime} from '@/domain/dates';
import {applyOffer, offerOf} from '@/domain/media/offer';
import {joinWithDots} from '@/domain/text';
import {useDraft, useDraftId} from '@/hooks/editor/useDraft';
import {usePlaceAt} from '@/hooks/places/usePlaceAt';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';
import {reviseDraft} from '@/store/draftStore';

/** Nothing, unless an attached photo was taken at another time or place. */
export default function PhotoOffer() {
  const id = useDraftId();
  const offer = useDraft(offerOf);
  const {when, point} = offer;
  const place = usePlaceAt(point);
  if (!when && !point) return null;

  function accept() {
    haptics.select();
    reviseDraft(id, ({entry}) => ({
      entry: applyOffer(entry, offer),
      ...(point && {pinZoom: undefined}),
    }));
  }

  return (
    <View role="status" className="flex-row items-start bg-wash pl-4 pr-1">
      <View className="flex-1 items-start pt-3">
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-caption text-soft"
        >
          From your photo
        </Text>
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-label text-ink"
        >
          {joinWithDots(
            point && (place?.name ?? 'Another place'),
            when &&
              `${formats.shortDate(when.localDate)}, ${formats.time(wallTime(when))}`,
          )}
        </Text>
        <Button
          look="link"
          label={`Use ${[when && 'date', point && 'place'].filter(Boolean).join(' and ')}`}
          onPress={accept}
        />
      </View>
      <IconButton
        icon="close"
        tone="soft"
        label="Keep the entry as it is"
        onPress={() => reviseDraft(id, () => ({captures: {}}))}
      />
    </View>
  );
}
