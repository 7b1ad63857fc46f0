import {View} from 'react-native';

export default function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-rail"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
