import {Text, View} from 'react-native';

import {INK_ON_COLOR} from '@/constants/theme';
import {usePalette} from '@/hooks/useTheme';
import {haptics} from '@/services/haptics';

import Badge from './Badge';
import Icon, {type IconName} from './Icon';
import Tap from './Tap';

type Props = {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  color?: string;
  /** It opens a choice, and is not one itself. */
  opens?: boolean;
};

export default function Chip({
  label,
  selected,
  onPress,
  icon,
  color,
  opens,
}: Props) {
  const palette = usePalette();
  const selectedInk = color ? INK_ON_COLOR : palette.onAction;
  const ink = selected ? selectedInk : palette.ink;
  return (
    <Tap
      {...(!opens && {role: 'checkbox', 'aria-checked': selected})}
      aria-label={label}
      className="max-w-full justify-center"
      onPress={() => {
        haptics.select();
        onPress();
      }}
    >
      <View
        className={`my-1 min-h-9 flex-row items-center gap-1.5 rounded-full pr-3 ${color ? 'pl-1.5' : 'pl-3'}`}
        style={{
          backgroundColor: selected ? (color ?? palette.action) : palette.field,
        }}
      >
        {icon &&
          (color ? (
            <Badge icon={icon} color={color} />
          ) : (
            <Icon name={icon} size={18} color={ink} />
          ))}
        <Text
          className="shrink text-sm font-medium"
          style={{color: ink}}
          numberOfLines={1}
        >
          {label}
        </Text>
        {opens && <Icon name="chevron-down" size={18} color={ink} />}
      </View>
    </Tap>
  );
}
