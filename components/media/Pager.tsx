import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';

import {OVER_MEDIA} from './looks';

type Props = {index: number; count: number; onChange(index: number): void};

/** Where one is among the slides, with a tap for each swipe. */
export default function Pager({index, count, onChange}: Props) {
  if (count < 2) return null;
  const step = (label: string, side: 'left' | 'right', to: number) => (
    <Tap
      aria-label={`${label} photo or video`}
      disabled={to < 0 || to >= count}
      onPress={() => onChange(to)}
      className="items-center justify-center"
    >
      <Icon name={`chevron-${side}`} color={OVER_MEDIA.ink} />
    </Tap>
  );
  return (
    <View className="flex-row items-center">
      <View className="absolute inset-1.5 rounded-full bg-black/70" />
      {step('Previous', 'left', index - 1)}
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-caption font-semibold text-white"
      >
        {index + 1} / {count}
      </Text>
      {step('Next', 'right', index + 1)}
    </View>
  );
}
