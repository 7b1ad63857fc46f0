import {View} from 'react-native';

import {INK_ON_COLOR} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';

import Icon, {type IconName} from './Icon';

type Props = {icon: IconName; color?: string; size?: number};

/** An icon on a disc of a mood's or group's colour, or else of the accent. */
export default function Badge({icon, color, size = 22}: Props) {
  const palette = usePalette();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: color ?? palette.accent,
      }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.66)}
        color={color ? INK_ON_COLOR : palette.paper}
      />
    </View>
  );
}
