import {Text, View} from 'react-native';

import StatusText from '@/components/common/StatusText';
import {BAR_TEXT_SCALE} from '@/constants/theme';

/** What the map above it has come to, and how to change that. */
export default function Readout({value, hint}: {value: string; hint: string}) {
  return (
    <View>
      <StatusText className="text-heading font-bold text-ink">
        {value}
      </StatusText>
      <Text
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="text-caption text-soft"
      >
        {hint}
      </Text>
    </View>
  );
}
