import {ActivityIndicator, View} from 'react-native';

/** On a phone, an ActivityIndicator passes no aria-label on to a screen reader. */
export default function Spinner({
  label,
  color,
}: {
  label: string;
  color: string;
}) {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ActivityIndicator aria-hidden color={color} />
    </View>
  );
}
