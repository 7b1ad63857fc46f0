import type {Tone} from '@/constants/theme';

import Icon, {type IconName} from './Icon';
import Tap from './Tap';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: Props) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}
