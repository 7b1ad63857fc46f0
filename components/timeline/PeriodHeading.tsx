import type {ReactNode} from 'react';
import {View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';

type Props = {label: string; actions?: ReactNode};

export default function PeriodHeading({label, actions}: Props) {
  return (
    <View className="flex-row items-center">
      <View accessible role="heading" className="flex-1 pb-2 pt-1.5">
        <SectionLabel>{label}</SectionLabel>
      </View>
      {actions && (
        <View className="-mb-1 -mt-2 flex-row items-center">{actions}</View>
      )}
    </View>
  );
}
