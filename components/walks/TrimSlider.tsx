import Slider from '@react-native-community/slider';
import {Text, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';
import {formats} from '@/services/formats';

type Props = {
  end: 'Start' | 'End';
  /** Metres from the route's start. */
  value: number;
  length: number;
  step: number;
  onChange(value: number): void;
};

/** One end of a route. The track is coloured on the side that is kept. */
export default function TrimSlider({
  end,
  value,
  length,
  step,
  onChange,
}: Props) {
  const {accent, off} = usePalette();
  const isStart = end === 'Start';
  return (
    <View className="flex-row items-center">
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="min-w-12 text-sm font-semibold text-ink"
      >
        {end}
      </Text>
      <IconButton
        icon="chevron-left"
        label={`${end} earlier`}
        onPress={() => onChange(value - step)}
      />
      {/* On a phone the library passes no label or value on to a screen reader. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={end}
        aria-valuemin={0}
        aria-valuemax={Math.round(length)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={formats.distance(value)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onChange(value + (actionName === 'increment' ? step : -step))
        }
        className="flex-1"
      >
        <View aria-hidden>
          <Slider
            style={{height: 44}}
            value={value}
            minimumValue={0}
            maximumValue={length}
            thumbTintColor={accent}
            minimumTrackTintColor={isStart ? off : accent}
            maximumTrackTintColor={isStart ? accent : off}
            onValueChange={onChange}
          />
        </View>
      </View>
      <IconButton
        icon="chevron-right"
        label={`${end} later`}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
