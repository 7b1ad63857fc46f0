import {use} from 'react';
import {Text, View} from 'react-native';

import {INK_ON_COLOR} from '@/constants/theme';
import {usePalette} from '@/hooks/common/useTheme';

import Badge from './Badge';
import {MaxTextScale} from './Bar';
import Icon, {type IconName} from './Icon';

export type TagProps = {
  label: string;
  icon?: IconName;
  color?: string;
  selected?: boolean;
  /** It opens a choice, and is not one itself. */
  opens?: boolean;
  /** After the label and fainter, such as a count. */
  note?: string;
  /** With little padding, for a row that shares out its spare width. */
  snug?: boolean;
};

/** A fact on a pill. A Chip is one that can be pressed. */
export default function Tag({
  label,
  icon,
  color,
  selected,
  opens,
  note,
  snug,
}: TagProps) {
  const palette = usePalette();
  const maxTextScale = use(MaxTextScale);
  const selectedInk = color ? INK_ON_COLOR : palette.onAction;
  const ink = selected ? selectedInk : palette.ink;
  return (
    <View
      className={`min-h-9 max-w-full flex-row items-center justify-center gap-1 rounded-full ${snug ? 'px-1.5' : color ? 'pl-1.5 pr-2.5' : icon ? 'px-2.5' : 'px-3'}`}
      style={{
        backgroundColor: selected ? (color ?? palette.action) : palette.field,
      }}
    >
      {icon &&
        (color ? (
          <Badge icon={icon} color={color} size={20} />
        ) : (
          <Icon name={icon} size={17} color={ink} />
        ))}
      <Text
        maxFontSizeMultiplier={maxTextScale}
        className="shrink text-sm font-medium"
        style={{color: ink}}
      >
        {label}
      </Text>
      {note && (
        <Text
          maxFontSizeMultiplier={maxTextScale}
          className="text-sm"
          style={{color: selected ? ink : palette.soft}}
        >
          {note}
        </Text>
      )}
      {opens && <Icon name="chevron-down" size={18} color={ink} />}
    </View>
  );
}
