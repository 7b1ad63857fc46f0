import {View} from 'react-native';

import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';

type Props = {
  label: string;
  fraction: number;
  /** Nobody waits for it, so a screen reader says it only when asked. */
  quiet?: boolean;
};

const ANNOUNCED_STEP = 25;

export default function ProgressBar({label, fraction, quiet}: Props) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  const step = percent - (percent % ANNOUNCED_STEP);
  useStatusAnnouncement(quiet ? null : `${label}, ${step}%`);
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
