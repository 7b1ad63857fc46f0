import {memo, type ReactNode} from 'react';
import {Text, View} from 'react-native';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import EntryThumbnail from '@/components/media/EntryThumbnail';
import {UPLOAD_FAILED} from '@/components/media/RetryBadge';
import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {placeLabel} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {excerpt} from '@/domain/text';
import {useEntryMedia} from '@/hooks/media/useEntryMedia';
import {formats} from '@/services/formats';
import {showEntry} from '@/services/navigation';

import {DESCRIBE_WHEN, describeKind, dotted} from './describeEntry';
import MoodBadge from './MoodBadge';

export type EntryCardProps = {
  entry: Entry;
  when?: keyof typeof DESCRIBE_WHEN;
  /** Picks the passage of a text to show, and may mark words in it. */
  present?(text: string, lines: number): ReactNode;
  onPress?(id: string): void;
};

export default memo(function EntryCard({
  entry,
  when = 'date',
  present = excerpt,
  onPress = showEntry,
}: EntryCardProps) {
  const {title, body, mood, weather} = entry;
  const {attachments, failed} = useEntryMedia(entry.id);
  const place = placeLabel(entry);
  const kind = describeKind(entry);
  const time = DESCRIBE_WHEN[when](entry);
  const spoken = dotted(
    title,
    excerpt(body),
    mood && MOOD_LOOKS[mood].label,
    kind,
    place,
    time,
    weather && WEATHER_LOOKS[weather].label,
    attachments.length > 0 && formats.count(attachments.length, 'attachment'),
    failed > 0 && UPLOAD_FAILED,
  );

  return (
    <Tap
      aria-label={spoken}
      testID="entry-card"
      onPress={() => onPress(entry.id)}
    >
      <Card className="flex-row items-center gap-3 p-3.5">
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <MoodBadge mood={mood} />
            <Text
              numberOfLines={1}
              className="flex-1 text-base font-semibold text-ink"
            >
              {present(title ?? place, 1)}
            </Text>
          </View>
          {body ? (
            <Text numberOfLines={2} className="text-label text-ink">
              {present(body, 2)}
            </Text>
          ) : null}
          <View className="flex-row items-center gap-1">
            <Icon
              name={
                title || kind ? KIND_LOOKS[entry.kind].icon : 'clock-outline'
              }
              size={15}
              tone="soft"
            />
            {kind || title ? (
              <Text numberOfLines={1} className="shrink text-caption text-soft">
                {kind}
                {kind && title ? ' · ' : null}
                {title ? present(place, 1) : null}
              </Text>
            ) : null}
            <Text className="shrink-0 text-caption text-soft">
              {kind || title ? `· ${time}` : time}
            </Text>
            {weather && (
              <Icon name={WEATHER_LOOKS[weather].icon} size={15} tone="soft" />
            )}
          </View>
        </View>
        <EntryThumbnail entryId={entry.id} />
      </Card>
    </Tap>
  );
});
