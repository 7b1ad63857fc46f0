import {View} from 'react-native';

import Chip from './Chip';
import type {IconName} from './Icon';
import SectionLabel from './SectionLabel';

type Props<Value extends string> = {
  label: string;
  /** Shows the label above the chips. */
  headed?: boolean;
  looks: Record<Value, {label: string; icon?: IconName; color?: string}>;
  selected: readonly (Value | null)[];
  onToggle(value: Value): void;
};

export default function ChipSet<Value extends string>({
  label,
  headed,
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
      {headed && (
        <View className="w-full pb-1">
          <SectionLabel>{label}</SectionLabel>
        </View>
      )}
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
