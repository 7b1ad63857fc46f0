import {Text} from 'react-native';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';

type Props = {icon: IconName; label: string; onPress(): void};

/** A line of text that can be pressed, and takes little more room than its words. */
export default function LinkLine({icon, label, onPress}: Props) {
  return (
    <Tap
      aria-label={label}
      className="max-w-full flex-row items-center gap-1.5 self-start"
      onPress={() => onPress()}
    >
      <Icon name={icon} size={18} tone="accent" />
      <Text className="shrink text-sm font-semibold text-accent">{label}</Text>
    </Tap>
  );
}
