import {Text, View} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';
import {haptics} from '@/services/haptics';

import Tap from './Tap';

type Props<Value extends string> = {
  label: string;
  looks: Record<Value, {label: string}>;
  value: Value;
  onChange(value: Value): void;
  /** Darkens the track, which would vanish on the wash. */
  onWash?: boolean;
  /** Only as wide as its words. On a phone, parts that grow take the whole row. */
  compact?: boolean;
};

export default function Segmented<Value extends string>({
  label,
  looks,
  value,
  onChange,
  onWash,
  compact,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-xl ${onWash ? 'bg-rail' : 'bg-field'}`}
    >
      {(Object.keys(looks) as Value[]).map(option => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          className={`p-1 ${compact ? '' : 'grow'}`}
          onPress={() => {
            haptics.select();
            onChange(option);
          }}
        >
          <View
            className={`grow items-center justify-center rounded-lg border ${compact ? 'px-2' : 'px-3'} ${option === value ? 'border-divider bg-thumb' : 'border-transparent'}`}
          >
            <Text
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className={`text-label font-medium ${option === value ? 'text-ink' : 'text-soft'}`}
            >
              {looks[option].label}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}
