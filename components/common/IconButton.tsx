import {SHADOWS, type Tone} from '@/constants/theme';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** On a raised disc, for use over a map. */
  floating?: boolean;
  disabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  tone,
  floating,
  disabled,
}: Props) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${floating ? 'h-12 w-12 bg-raised' : ''}`}
      style={floating ? SHADOWS.floating : undefined}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}
