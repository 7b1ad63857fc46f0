import {Text} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';

export default function Wordmark() {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      className="text-wordmark font-extrabold tracking-tighter text-ink"
    >
      Inkmile<Text className="text-accent">.</Text>
    </Text>
  );
}
