import {Text, View} from 'react-native';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import {
  DESCRIBE_WHEN,
  describeKind,
  dotted,
} from '@/components/entry/describeEntry';
import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {placeLabel} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {selectGroup, useDiaryStore} from '@/store/diaryStore';

type Props = {
  title: string;
  entry: Entry;
  onRestore(): void;
  onDelete(): void;
  onClose(): void;
};

/** An entry as it once was, to read in full before deciding. */
export default function VersionSheet({
  title,
  entry,
  onRestore,
  onDelete,
  onClose,
}: Props) {
  const group = useDiaryStore(selectGroup(entry.groupId));
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  const facts = dotted(
    DESCRIBE_WHEN.date(entry),
    DESCRIBE_WHEN.time(entry),
    placeLabel(entry),
    describeKind(entry),
    entry.mood && MOOD_LOOKS[entry.mood].label,
    entry.weather && WEATHER_LOOKS[entry.weather].label,
    group?.name,
  );

  return (
    <Sheet title={title} onClose={onClose}>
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
      <Button label="Restore" icon="restore" onPress={closeAnd(onRestore)} />
      <Button
        look="danger"
        label="Delete for good"
        onPress={closeAnd(onDelete)}
      />
    </Sheet>
  );
}
