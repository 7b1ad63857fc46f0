import {memo} from 'react';
import {FlatList, View} from 'react-native';

import Chip from '@/components/common/Chip';
import {ALL_TIME, namePeriod, type Period} from '@/domain/atlas/period';

type Props = {years: Period[]; period: Period; onChange(period: Period): void};

const PeriodChip = memo(function PeriodChip({
  period,
  selected,
  onChange,
}: Omit<Props, 'years'> & {selected: boolean}) {
  return (
    <View className="pr-1.5">
      <Chip
        label={namePeriod(period)}
        selected={selected}
        onPress={() => onChange(period)}
      />
    </View>
  );
});

export default function PeriodPicker({years, period, onChange}: Props) {
  return (
    <FlatList
      horizontal
      data={[ALL_TIME, ...years]}
      keyExtractor={choice => choice}
      initialNumToRender={7}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="px-4 pb-2"
      renderItem={({item}) => (
        <PeriodChip
          period={item}
          selected={item === period}
          onChange={onChange}
        />
      )}
    />
  );
}
