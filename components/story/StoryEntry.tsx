import {memo} from 'react';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import BodyText from '@/components/entry/BodyText';
import {DESCRIBE_WHEN, describeKind} from '@/components/entry/describeEntry';
import MoodBadge from '@/components/entry/MoodBadge';
import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {titleOrPlace} from '@/domain/entry';
import type {EntrySet} from '@/domain/entrySet';
import type {Entry} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import {showEntry} from '@/services/navigation';

import PhotoMosaic from './PhotoMosaic';

type Props = {
  entry: Entry;
  set: EntrySet;
  /** On the first entry of each day. */
  heading?: string;
};

export default memo(function StoryEntry({entry, set, heading}: Props) {
  const {id, title, body, mood, weather, starred, placeName} = entry;
  const name = titleOrPlace(entry);
  const facts = joinWithDots(
    DESCRIBE_WHEN.time(entry),
    title && placeName,
    describeKind(entry),
  );
  return (
    <View testID="story-entry" className="gap-1.5 px-4 pb-5">
      {heading && (
        <View className="border-t border-divider pt-4">
          <Text role="heading" className="text-sm font-bold text-accent">
            {heading}
          </Text>
        </View>
      )}
      <Tap
        aria-label={joinWithDots(
          name,
          facts,
          mood && MOOD_LOOKS[mood].label,
          starred && 'Starred',
          weather && WEATHER_LOOKS[weather].label,
        )}
        className="flex-row items-center gap-2.5"
        onPress={() => showEntry(id, set)}
      >
        <MoodBadge mood={mood} size={30} />
        <View className="flex-1">
          <Text
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-xl font-bold leading-6 tracking-tight text-ink"
          >
            {name}
          </Text>
          <Text className="text-caption text-soft">{facts}</Text>
        </View>
        {weather && (
          <Icon name={WEATHER_LOOKS[weather].icon} size={20} tone="soft" />
        )}
        {starred && <Icon name="star" tone="accent" />}
      </Tap>
      {body ? <BodyText body={body} /> : null}
      <PhotoMosaic entryId={id} set={set} />
    </View>
  );
});
