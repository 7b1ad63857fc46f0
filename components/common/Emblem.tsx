import {View} from 'react-native';

import type {Tone} from '@/constants/theme';

import Icon, {type IconName} from './Icon';

type Props = {icon: IconName; tone?: Tone; size?: number};

/** An icon on a pale disc, which heads a state or a panel. */
export default function Emblem({icon, tone = 'accent', size = 64}: Props) {
  return (
    <View
      className="items-center justify-center rounded-full bg-rail"
      style={{width: size, height: size}}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}
