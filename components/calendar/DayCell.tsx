import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import {dotted} from '@/components/entry/describeEntry';
import {MOOD_LOOKS} from '@/constants/looks';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {dayOfMonth} from '@/domain/calendar';
import type {Timeline} from '@/domain/timeline';
import {usePalette} from '@/hooks/common/useTheme';
import {formats} from '@/services/formats';
import {haptics} from '@/services/haptics';

const MOST_DOTS = 3;

type Props = {
  date: string;
  entries: Timeline;
  isToday: boolean;
  selected: boolean;
  onPress(date: string): void;
};

/** A day's number, over a dot for each of its moods. */
export default function DayCell({
  date,
  entries,
  isToday,
  selected,
  onPress,
}: Props) {
  const {accent} = usePalette();
  const moods = [...new Set(entries.map(entry => entry.mood))].slice(
    0,
    MOST_DOTS,
  );
  const resting = isToday ? 'font-bold text-accent' : 'font-medium text-ink';
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={dotted(
        formats.fullDate(date),
        isToday && 'Today',
        entries.length > 0 && formats.entries(entries.length),
        ...moods.map(mood => mood && MOOD_LOOKS[mood].label),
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
        {moods.map(mood => (
          <View
            key={mood}
            className="w-1.5 rounded-full"
            style={{backgroundColor: mood ? MOOD_LOOKS[mood].color : accent}}
          />
        ))}
      </View>
    </Tap>
  );
}
