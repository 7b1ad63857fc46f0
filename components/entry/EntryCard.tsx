import {memo} from 'react';
import {Text, View} from 'react-native';

import Card from '@/components/common/Card';
import CheckCircle from '@/components/common/CheckCircle';
import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import EntryThumbnail from '@/components/media/EntryThumbnail';
import {UPLOAD_FAILED} from '@/components/media/RetryBadge';
import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {placeLabel} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import type {Term} from '@/domain/search/terms';
import {joinWithDots, splitHeadline} from '@/domain/text';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {useEntryMedia} from '@/hooks/media/useEntryMedia';
import {formats} from '@/services/formats';
import {showEntry} from '@/services/navigation';

import {DESCRIBE_WHEN, describeKind} from './describeEntry';
import Mark from './Mark';
import MoodBadge from './MoodBadge';
import Passage, {cutPassage} from './Passage';

export type EntryCardProps = {
  entry: Entry;
  when?: keyof typeof DESCRIBE_WHEN;
  /** A search's words, at which the card shows its texts. */
  terms?: readonly Term[];
  /** Names that the search found, which the texts do not hold. */
  reasons?: readonly string[];
  /** Undefined unless entries are being chosen. */
  chosen?: boolean;
  onPress?(id: string): void;
  onLongPress?(id: string): void;
};

export default memo(function EntryCard({
  entry,
  when = 'date',
  terms,
  reasons = [],
  chosen,
  onPress = showEntry,
  onLongPress,
}: EntryCardProps) {
  const {title, body, mood, weather} = entry;
  const {attachments, failed} = useEntryMedia(entry.id);
  const isCramped = useIsCramped();
  const place = placeLabel(entry);
  const headed = title ? {headline: title, rest: body} : splitHeadline(body);
  const {headline, rest} = headed ?? {headline: body, rest: ''};
  const headlineLines = title ? 1 : headed ? 2 : 3;
  const kind = describeKind(entry);
  const time = DESCRIBE_WHEN[when](entry);
  const shown = {
    headline: cutPassage(headline || place, terms, headlineLines),
    rest: cutPassage(rest, terms, 2),
    place: cutPassage(headline && place, terms),
  };
  const say = (part: keyof typeof shown) =>
    shown[part].map(({text}) => text).join('');
  // The words on show come first and in order, so that voice control finds the card by them.
  const spoken = joinWithDots(
    say('headline'),
    say('rest'),
    kind,
    say('place'),
    time,
    ...reasons,
    attachments.length > 1 &&
      `+${formats.count(attachments.length - 1, 'more attachment')}`,
    mood && MOOD_LOOKS[mood].label,
    entry.starred && 'Starred',
    weather && WEATHER_LOOKS[weather].label,
    attachments.length === 1 && '1 attachment',
    failed > 0 && UPLOAD_FAILED,
  );

  return (
    <Tap
      aria-label={spoken}
      testID="entry-card"
      {...(chosen !== undefined && {role: 'checkbox', 'aria-checked': chosen})}
      className="flex-row items-center gap-2.5"
      onPress={() => onPress(entry.id)}
      onLongPress={onLongPress && (() => onLongPress(entry.id))}
    >
      {chosen !== undefined && <CheckCircle checked={chosen} />}
      <Card className="flex-1 flex-row flex-wrap-reverse items-center gap-x-3 gap-y-2 p-3.5">
        <View className={`gap-1 ${isCramped ? 'w-full' : 'flex-1'}`}>
          <View className="flex-row items-center gap-2">
            <MoodBadge mood={mood} />
            <Text
              numberOfLines={headlineLines + Number(isCramped)}
              className={`flex-1 text-ink ${headed ? 'text-base font-semibold' : 'text-label'}`}
            >
              <Passage
                tagged={!title && headline !== ''}
                pieces={shown.headline}
              />
            </Text>
          </View>
          {rest ? (
            <Text numberOfLines={2} className="text-label text-ink">
              <Passage tagged pieces={shown.rest} />
            </Text>
          ) : null}
          <View
            className={`flex-row items-center gap-x-1 ${isCramped ? 'flex-wrap' : ''}`}
          >
            <Icon
              name={
                headline || kind ? KIND_LOOKS[entry.kind].icon : 'clock-outline'
              }
              size={15}
              tone="soft"
            />
            {kind || headline ? (
              <Text
                numberOfLines={1}
                className={`shrink text-caption text-soft ${isCramped ? 'w-[88%]' : ''}`}
              >
                {kind}
                {kind && headline ? ' · ' : null}
                <Passage pieces={shown.place} />
              </Text>
            ) : null}
            <Text className="shrink-0 text-caption text-soft">
              {(kind || headline) && !isCramped ? `· ${time}` : time}
            </Text>
            {weather && (
              <Icon name={WEATHER_LOOKS[weather].icon} size={15} tone="soft" />
            )}
            {entry.starred && <Icon name="star" size={15} tone="accent" />}
          </View>
          {reasons.length > 0 && (
            <View className="flex-row items-center gap-1">
              <Icon name="magnify" size={15} tone="soft" />
              <Text className="shrink text-caption">
                <Mark>{joinWithDots(...reasons)}</Mark>
              </Text>
            </View>
          )}
        </View>
        <EntryThumbnail entryId={entry.id} />
      </Card>
    </Tap>
  );
});
