import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SHADOWS} from '@/constants/theme';

import FieldError from './FieldError';
import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';
import Input, {type InputProps} from './Input';

type Props = InputProps & {
  icon?: IconName;
  error?: string | null;
  clearable?: boolean;
  /** A raised pill, for use over a map. */
  floating?: boolean;
  /** A button at its end. */
  trailing?: ReactNode;
};

export default function TextField({
  icon,
  error,
  clearable,
  floating,
  trailing,
  ...props
}: Props) {
  return (
    <View className="gap-1">
      <View
        className={`flex-row items-center gap-2 pl-3 ${floating ? 'min-h-12 rounded-full bg-raised' : 'rounded-xl bg-field'}`}
        style={floating ? SHADOWS.floating : undefined}
      >
        {icon && <Icon name={icon} size={20} tone="soft" />}
        <Input {...props} className="min-w-0 flex-1 pr-3 text-[16px]" />
        {clearable && props.value ? (
          <IconButton
            icon="close-circle"
            tone="soft"
            label="Clear text"
            onPress={() => props.onChangeText?.('')}
          />
        ) : null}
        {trailing && <View className="-ml-2 mr-1">{trailing}</View>}
      </View>
      <FieldError message={error} />
    </View>
  );
}
