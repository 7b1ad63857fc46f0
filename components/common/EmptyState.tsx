import {Text, View} from 'react-native';

import Button from './Button';
import Icon, {type IconName} from './Icon';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): void};
};

export default function EmptyState({icon, title, hint, action}: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-8 py-12">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-rail">
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Text className="text-center text-body font-semibold text-ink">
        {title}
      </Text>
      {hint && <Text className="text-center text-label text-soft">{hint}</Text>}
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}
