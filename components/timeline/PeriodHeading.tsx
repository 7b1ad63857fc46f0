import type {ReactNode} from 'react';
import {View} from 'react-native';

import Bar from '@/components/common/Bar';
import SectionLabel from '@/components/common/SectionLabel';

type Props = {label: string; actions?: ReactNode};

export default function PeriodHeading({label, actions}: Props) {
  return (
    <View className="flex-row flex-wrap-reverse items-center justify-end">
      <View accessible role="heading" className="shrink grow pb-2 pt-1.5">
        <SectionLabel>{label}</SectionLabel>
      </View>
      {actions && (
        <Bar className="-mb-1 -mt-2 flex-row items-center">{actions}</Bar>
      )}
    </View>
  );
}
