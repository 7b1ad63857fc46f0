import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import {MOOD_LOOKS} from '@/constants/looks';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {dayOfMonth} from '@/domain/calendar';
import {placeLabel} from '@/domain/entry';
import type {Entry, Mood} from '@/domain/records/schemas';
import {joinWithDots} from '@/domain/text';
import type {Timeline} from '@/domain/timeline';
import {usePalette} from '@/hooks/common/useTheme';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';

const MAX_DOTS = 3;

type Props = {
  date: string;
  entries: Timeline;
  /** One that began on an earlier day. */
  stay?: Entry;
  isToday: boolean;
  selected: boolean;
  onPress(date: string): void;
};

/** A day's number, over a dot for each of its moods and a dash for a stay that goes on. */
export default function DayCell({
  date,
  entries,
  stay,
  isToday,
  selected,
  onPress,
}: Props) {
  const {accent} = usePalette();
  const colorOf = (mood: Mood | null) =>
    mood ? MOOD_LOOKS[mood].color : accent;
  const moods = [...new Set(entries.map(entry => entry.mood))].slice(
    0,
    MAX_DOTS,
  );
  const resting = isToday ? 'font-bold text-accent' : 'font-medium text-ink';
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={joinWithDots(
        formats.fullDate(date),
        isToday && 'Today',
        entries.length > 0 && formats.entries(entries.length),
        ...moods.map(mood => mood && MOOD_LOOKS[mood].label),
        stay && `Staying at ${placeLabel(stay)}`,
      )}
      className="items-center gap-1 pb-1"
      onPress={() => {
        haptics.select();
        onPress(date);
      }}
    >
      <View
        className={`h-9 w-9 items-center justify-center overflow-hidden rounded-full ${selected ? 'bg-action' : isToday ? 'bg-wash' : ''}`}
      >
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className={`text-base ${selected ? 'font-bold text-onAction' : resting}`}
        >
          {dayOfMonth(date)}
        </Text>
      </View>
      <View className="h-1.5 flex-row gap-0.5">
        {stay && (
          <View
            className="my-px w-3.5 rounded-full opacity-60"
            style={{backgroundColor: colorOf(stay.mood)}}
          />
        )}
        {moods.map(mood => (
          <View
            key={mood}
            className="w-1.5 rounded-full"
            style={{backgroundColor: colorOf(mood)}}
          />
        ))}
      </View>
    </Tap>
  );
}
