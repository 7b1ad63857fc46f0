import {Text, View} from 'react-native';

import {DESCRIBE_WHEN, describeKind} from '@/components/entry/describeEntry';
import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {placeLabel} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';

export default function VersionText({entry}: {entry: Entry}) {
  const group = useDiaryStore(selectGroup(entry.groupId));
  const facts = joinWithDots(
    DESCRIBE_WHEN.date(entry),
    DESCRIBE_WHEN.time(entry),
    placeLabel(entry),
    describeKind(entry),
    entry.mood && MOOD_LOOKS[entry.mood].label,
    entry.weather && WEATHER_LOOKS[entry.weather].label,
    group?.name,
  );
  return (
    <View className="gap-2 rounded-card bg-field p-4">
      <Text className="text-caption text-soft">{facts}</Text>
      {entry.title ? (
        <Text selectable className="text-body font-bold text-ink">
          {entry.title}
        </Text>
      ) : null}
      {entry.body ? (
        <Text selectable className="text-body text-ink">
          {entry.body}
        </Text>
      ) : null}
    </View>
  );
}
