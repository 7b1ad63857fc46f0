import {Pressable, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {dayIn} from '@/components/atlas/describeAtlas';
import Card from '@/components/common/Card';
import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {MOOD_LOOKS} from '@/constants/looks';
import type {AtlasPage} from '@/domain/atlas/atlas';
import {MONTHS} from '@/domain/atlas/period';
import {peakMonthOf, type YearReview} from '@/domain/atlas/year';
import {daysOfMonth} from '@/domain/calendar';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {usePalette} from '@/hooks/common/useTheme';
import {formats} from '@/services/formats';

const CELL = 10;
const SUPERLATIVES = [
  ['happy', 'Happiest'],
  ['calm', 'Calmest'],
  ['proud', 'Proudest'],
] as const;

// A thick stroke with round joins makes a rounded square, so one path draws hundreds.
const square = (column: number, row: number) =>
  `M${column * CELL + 3} ${row * CELL + 3}h4v4h-4z`;

/** "Mostly happy. Calmest in August." */
function describeYear(page: AtlasPage) {
  const commonest = page.all.commonestMood();
  const peaks = SUPERLATIVES.flatMap(([mood, word]) => {
    const month = mood !== commonest && peakMonthOf(page, mood);
    return month ? `${word} in ${formats.longMonth(dayIn(month))}.` : [];
  });
  const overall = commonest
    ? `Most often ${MOOD_LOOKS[commonest].label.toLowerCase()}.`
    : 'A year of mixed moods.';
  return [overall, ...peaks.slice(0, 1)].join(' ');
}

type Props = {year: string; page: AtlasPage; days: YearReview['days']};

/** A row for each month, and in it a square for each day, in that day's mood. */
export default function MoodGrid({year, page, days}: Props) {
  const palette = usePalette();
  const commonest = page.all.commonestMood();
  const byColor = new Map<string, string>();
  MONTHS.forEach((month, row) =>
    daysOfMonth(`${year}-${month}-01`).forEach((date, column) => {
      const mood = days.get(date);
      const plain = days.has(date) ? palette.accent : palette.wash;
      const color = mood ? MOOD_LOOKS[mood].color : plain;
      byColor.set(color, (byColor.get(color) ?? '') + square(column, row));
    }),
  );

  return (
    <Card className="p-3">
      <View aria-hidden testID="mood-grid" className="pl-4">
        <View style={{aspectRatio: 31 / 12}}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${31 * CELL} ${12 * CELL}`}
          >
            {[...byColor].map(([color, squares]) => (
              <Path
                key={color}
                d={squares}
                fill={color}
                stroke={color}
                strokeWidth={4.2}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
        {/* A short cut: the chart of months below opens the same, with full targets. */}
        <View className="absolute inset-0">
          {MONTHS.map(key => (
            <Pressable
              key={key}
              tabIndex={-1}
              className="flex-1 justify-center active:opacity-40"
              onPress={() => showSelection({period: year, facet: 'month', key})}
            >
              <Text
                allowFontScaling={false}
                className="text-[9px] leading-[9px] text-soft"
              >
                {formats.monthLetter(dayIn(key))}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      {page.all.hasMoods() && (
        <Tap
          className="-mb-2.5 flex-row items-center gap-2"
          onPress={() =>
            showSelection({
              period: year,
              facet: commonest ? 'mood' : 'all',
              key: commonest ?? '',
            })
          }
        >
          <MoodBadge mood={commonest} size={20} />
          <Text className="flex-1 text-caption text-soft">
            {describeYear(page)}
          </Text>
        </Tap>
      )}
    </Card>
  );
}
