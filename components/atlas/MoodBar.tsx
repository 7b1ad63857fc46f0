import {View} from 'react-native';

import {MOOD_LOOKS} from '@/constants/looks';
import type {Tally} from '@/domain/atlas/tally';

/** One entry beside thousands must still show. */
const SHORTEST_PERCENT = 6;

type Props = {
  tally: Tally;
  /** How many entries the chart's longest bar stands for. */
  most: number;
  upright?: boolean;
};

/** A stripe for each mood. The end that stays pale is the entries with none. */
export default function MoodBar({tally, most, upright}: Props) {
  const along = upright ? 'height' : 'width';
  return (
    <View
      className={`overflow-hidden bg-rail ${upright ? 'w-6 flex-col-reverse rounded-md' : 'h-3 flex-row rounded-full'}`}
      style={{
        [along]: `${Math.max(SHORTEST_PERCENT, (100 * tally.entries) / most)}%`,
      }}
    >
      {tally.moods().map(({mood, entries}) => (
        <View
          key={mood}
          style={{
            [along]: `${(100 * entries) / tally.entries}%`,
            backgroundColor: MOOD_LOOKS[mood].color,
          }}
        />
      ))}
    </View>
  );
}
