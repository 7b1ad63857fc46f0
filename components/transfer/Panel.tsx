import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import Card from '@/components/common/Card';
import Icon, {type IconName} from '@/components/common/Icon';

type Props = {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
};

/** The card that says where an import or export stands. */
export default function Panel({icon, title, detail, children}: Props) {
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-rail">
          <Icon name={icon} size={24} tone="accent" />
        </View>
        <View className="flex-1" aria-live="polite">
          <Text className="text-body font-bold text-ink">{title}</Text>
          <Text className="text-label text-soft">{detail}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
