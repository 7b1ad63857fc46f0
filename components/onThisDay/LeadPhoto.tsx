import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import Photo from '@/components/media/Photo';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {yearOf} from '@/domain/calendar';
import {chooseCoverPhotos} from '@/domain/story/covers';
import {joinWithDots} from '@/domain/text';
import type {Timeline} from '@/domain/timeline';
import {useAttachments} from '@/hooks/media/useAttachments';

type Props = {memories: Timeline; onPress(id: string): void};

/** The day's best photo, if it has one. */
export default function LeadPhoto({memories, onPress}: Props) {
  const photo = chooseCoverPhotos(memories, useAttachments(), 1).at(0);
  const entry = memories.find(({id}) => id === photo?.entryId);
  if (!photo || !entry) return null;
  const caption = joinWithDots(entry.city, String(yearOf(entry.localDate)));
  return (
    <Tap
      aria-label={`Photo from ${caption}`}
      className="mx-4 mb-1 mt-1.5 overflow-hidden rounded-card"
      onPress={() => onPress(entry.id)}
    >
      <View style={{aspectRatio: 3 / 2}}>
        <Photo large attachment={photo} />
      </View>
      <View className="absolute bottom-3 left-3 max-w-[90%] rounded-full bg-raised px-3 py-1">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-sm font-bold text-ink"
        >
          {caption}
        </Text>
      </View>
    </Tap>
  );
}
