import {Text, View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Section from '@/components/common/Section';

type Props = {
  label?: string;
  points: readonly {icon: IconName; title: string; text: string}[];
};

/** A card of points to be read, where a Row's small print would not do. */
export default function Explanation({label, points}: Props) {
  return (
    <Section label={label}>
      {points.map(({icon, title, text}) => (
        <View key={title} className="flex-row gap-3 py-3.5">
          <Icon name={icon} tone="accent" />
          <View className="flex-1 gap-0.5">
            <Text className="text-label font-semibold text-ink">{title}</Text>
            <Text className="text-label text-soft">{text}</Text>
          </View>
        </View>
      ))}
    </Section>
  );
}
