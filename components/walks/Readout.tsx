import {Text, View} from 'react-native';

/** What the map above it has come to, and how to change that. */
export default function Readout({value, hint}: {value: string; hint: string}) {
  return (
    <View>
      <Text aria-live="polite" className="text-heading font-bold text-ink">
        {value}
      </Text>
      <Text maxFontSizeMultiplier={1.5} className="text-caption text-soft">
        {hint}
      </Text>
    </View>
  );
}
