import {Text, View} from 'react-native';

import Badge from '@/components/common/Badge';
import Icon, {type IconName} from '@/components/common/Icon';

type Props = {label: string; icon: IconName; color?: string};

export default function Fact({label, icon, color}: Props) {
  return (
    <View
      className={`min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-field pr-3 ${color ? 'pl-1.5' : 'pl-3'}`}
    >
      {color ? (
        <Badge icon={icon} color={color} />
      ) : (
        <Icon name={icon} size={18} />
      )}
      <Text className="shrink text-sm font-medium text-ink">{label}</Text>
    </View>
  );
}
