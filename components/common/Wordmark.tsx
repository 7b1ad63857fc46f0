import {Text} from 'react-native';

export default function Wordmark() {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={1.3}
      className="text-wordmark font-extrabold tracking-tighter text-ink"
    >
      Inkmile<Text className="text-accent">.</Text>
    </Text>
  );
}
