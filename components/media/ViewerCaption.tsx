import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {titleOrPlace} from '@/domain/entry';
import type {EntrySet} from '@/domain/entrySet';
import {excerpt, joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';
import {showEntry} from '@/services/navigation';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';

type Props = {entryId: string; set: EntrySet};

/** Says whose picture this is, and opens its words. */
export default function ViewerCaption({entryId, set}: Props) {
  const entry = useDiaryStore(selectEntry(entryId));
  if (!entry) return null;
  const title = titleOrPlace(entry);
  const detail = joinWithDots(
    formats.longDate(entry.localDate),
    excerpt(entry.body),
  );
  return (
    <Tap
      aria-label={joinWithDots('Open the entry', title, detail)}
      className="flex-row items-center gap-3 px-4 pt-3"
      onPress={() => showEntry(entryId, set)}
    >
      <MoodBadge mood={entry.mood} size={28} />
      <View className="flex-1">
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-base font-semibold text-white"
        >
          {title}
        </Text>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="text-caption text-white/80"
        >
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" color="white" />
    </Tap>
  );
}
