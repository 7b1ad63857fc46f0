import {Text, View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Section from '@/components/common/Section';
import Tap from '@/components/common/Tap';
import type {Selection} from '@/domain/atlas/selection';
import type {Tally} from '@/domain/atlas/tally';
import {showSelection} from '@/hooks/useAtlas';

import {describeTally} from './describeAtlas';
import MoodBar from './MoodBar';

type Bar = Selection & {name: string; icon?: IconName; tally: Tally};

export default function BarChart({label, bars}: {label: string; bars: Bar[]}) {
  const most = Math.max(...bars.map(bar => bar.tally.entries));
  return (
    <Section label={label}>
      {bars.map(bar => (
        <Tap
          key={bar.key}
          aria-label={`${bar.name}: ${describeTally(bar.tally)}`}
          className="gap-2 py-3"
          onPress={() => showSelection(bar)}
        >
          <View className="flex-row flex-wrap items-center gap-x-2">
            {bar.icon && <Icon name={bar.icon} size={20} />}
            <Text className="shrink grow text-base text-ink">{bar.name}</Text>
            <Text className="shrink text-caption text-soft">
              {describeTally(bar.tally)}
            </Text>
          </View>
          <MoodBar tally={bar.tally} most={most} />
        </Tap>
      ))}
    </Section>
  );
}
