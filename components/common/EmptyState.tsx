import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import Button from './Button';
import Emblem from './Emblem';
import type {IconName} from './Icon';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void};
  /** Lesser actions, below the main one. */
  children?: ReactNode;
};

export default function EmptyState({
  icon,
  title,
  hint,
  action,
  children,
}: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-12">
      <Emblem icon={icon} />
      <Text className="text-center text-body font-semibold text-ink">
        {title}
      </Text>
      {hint && <Text className="text-center text-label text-soft">{hint}</Text>}
      {action && <Button {...action} className="mt-2" />}
      {children}
    </View>
  );
}
