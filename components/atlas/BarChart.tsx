import {Text, View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Section from '@/components/common/Section';
import Tap from '@/components/common/Tap';
import MoodBadge from '@/components/entry/MoodBadge';
import {MOOD_LOOKS} from '@/constants/looks';
import type {Selection} from '@/domain/atlas/selection';
import type {Tally} from '@/domain/atlas/tally';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {useIsCramped} from '@/hooks/common/useIsCramped';
import {formats} from '@/services/formats';

import MoodBar from './MoodBar';

export type Bar = Selection & {name: string; icon?: IconName; tally: Tally};

function BarRow({bar, most}: {bar: Bar; most: number}) {
  const {name, icon, tally} = bar;
  const isCramped = useIsCramped();
  const mood = tally.commonestMood();
  return (
    <Tap className="gap-2 py-3" onPress={() => showSelection(bar)}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {icon && <Icon name={icon} size={20} />}
        <Text
          className={`flex-1 text-base text-ink ${isCramped ? 'min-w-[85%]' : ''}`}
        >
          {name}{' '}
          <Text className="text-caption text-soft">
            · {formats.entries(tally.entries)}
          </Text>
        </Text>
        {tally.hasMoods() && (
          <Text className="text-caption text-soft">
            {mood ? MOOD_LOOKS[mood].label : 'Mixed'}
          </Text>
        )}
        <MoodBadge mood={mood} />
      </View>
      <MoodBar tally={tally} most={most} />
    </Tap>
  );
}

export default function BarChart({label, bars}: {label: string; bars: Bar[]}) {
  const most = Math.max(...bars.map(bar => bar.tally.entries));
  return (
    <Section label={label} note="The mood named is the commonest.">
      {bars.map(bar => (
        <BarRow key={bar.key} bar={bar} most={most} />
      ))}
    </Section>
  );
}
