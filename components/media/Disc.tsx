import {View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Tap from '@/components/common/Tap';

import {OVER_MEDIA} from './looks';

type Props = {icon: IconName; size?: number};

/** An icon that reads on any picture. */
export function Disc({icon, size = 36}: Props) {
  return (
    <View
      className="items-center justify-center rounded-full bg-black/60"
      style={{width: size, height: size}}
    >
      <Icon name={icon} size={Math.round(size * 0.66)} color={OVER_MEDIA.ink} />
    </View>
  );
}

type ButtonProps = Props & {label: string; onPress(): void; disabled?: boolean};

export function DiscButton({label, onPress, disabled, ...disc}: ButtonProps) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Disc {...disc} />
    </Tap>
  );
}
