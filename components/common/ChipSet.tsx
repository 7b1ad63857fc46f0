import {View} from 'react-native';

import Chip from './Chip';
import type {IconName} from './Icon';

type Props<Value extends string> = {
  label: string;
  looks: Record<Value, {label: string; icon?: IconName; color?: string}>;
  selected: readonly (Value | null)[];
  onToggle(value: Value): void;
};

export default function ChipSet<Value extends string>({
  label,
  looks,
  selected,
  onToggle,
}: Props<Value>) {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap gap-x-1.5"
    >
      {(Object.keys(looks) as Value[]).map(value => (
        <Chip
          key={value}
          {...looks[value]}
          selected={selected.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
    </View>
  );
}
