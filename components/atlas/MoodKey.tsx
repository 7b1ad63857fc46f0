import {Text, View} from 'react-native';

import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {MOOD_LOOKS} from '@/constants/looks';
import type {Period} from '@/domain/atlas/period';
import type {Tally} from '@/domain/atlas/tally';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {formats} from '@/services/formats';

/** Says which colour is which, and how often each mood came. */
export default function MoodKey({
  period,
  tally,
}: {
  period: Period;
  tally: Tally;
}) {
  return (
    <View className="flex-row flex-wrap gap-x-4 py-1.5">
      {tally.moods().map(({mood, entries}) => (
        <Tap
          key={mood}
          aria-label={`${MOOD_LOOKS[mood].label}: ${formats.entries(entries)}`}
          className="flex-row items-center gap-1.5"
          onPress={() => showSelection({period, facet: 'mood', key: mood})}
        >
          <MoodBadge mood={mood} />
          <Text className="text-sm font-medium text-ink">
            {MOOD_LOOKS[mood].label}{' '}
            <Text className="font-normal text-soft">
              {formats.number(entries)}
            </Text>
          </Text>
        </Tap>
      ))}
    </View>
  );
}
