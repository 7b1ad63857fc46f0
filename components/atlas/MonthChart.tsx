import {Text, View} from 'react-native';

import Section from '@/components/common/Section';
import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import type {AtlasPage} from '@/domain/atlas/atlas';
import {MONTHS, type Period} from '@/domain/atlas/period';
import {Tally} from '@/domain/atlas/tally';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {formats} from '@/services/formats';

import {dayIn, describeTally} from './describeAtlas';
import MoodBar from './MoodBar';
import MoodKey from './MoodKey';

/** In two rows of six, since twelve bars in one would be too narrow for a thumb. */
export default function MonthChart({
  period,
  page,
}: {
  period: Period;
  page: AtlasPage;
}) {
  const most = Math.max(
    ...[...page.month.values()].map(tally => tally.entries),
  );
  return (
    <Section label="Mood by month">
      <View className="-mx-3 flex-row flex-wrap pb-3">
        {MONTHS.map(month => {
          const tally = page.month.get(month) ?? new Tally();
          const mood = tally.commonestMood();
          return (
            <Tap
              key={month}
              aria-label={`${formats.month(dayIn(month))}: ${describeTally(tally)}`}
              className="w-[16.6%] items-center gap-1 pt-9"
              onPress={() =>
                showSelection({period, facet: 'month', key: month})
              }
            >
              <View className="h-20 items-center justify-end gap-1">
                <MoodBadge mood={mood} />
                {tally.entries ? (
                  <MoodBar upright tally={tally} most={most} />
                ) : (
                  <View className="h-0.5 w-6 rounded-full bg-divider" />
                )}
              </View>
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="text-caption text-soft"
              >
                {formats.month(dayIn(month))}
              </Text>
            </Tap>
          );
        })}
      </View>
      <MoodKey period={period} tally={page.all} />
    </Section>
  );
}
