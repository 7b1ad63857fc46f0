import {Text, View} from 'react-native';

import type {AtlasPage} from '@/domain/atlas/atlas';
import {formats} from '@/services/formats';

export const toFigure = (amount: number, one: string, many = `${one}s`) => ({
  value: formats.number(amount),
  unit: amount === 1 ? one : many,
});

export const figuresOf = (page: AtlasPage) => ({
  entries: toFigure(page.all.entries, 'entry', 'entries'),
  cities: toFigure(page.city.size, 'city', 'cities'),
  countries: toFigure(page.country.size, 'country', 'countries'),
  nights: toFigure(page.nights, 'night stayed', 'nights stayed'),
  walked: {value: formats.distance(page.distanceM), unit: 'walked'},
});

type Props = {value: string; unit: string};

export const describeFigure = ({value, unit}: Props) => `${value} ${unit}`;

export default function Figure({value, unit}: Props) {
  return (
    <View className="grow items-center px-1.5">
      <Text className="text-lg font-bold text-ink">{value}</Text>
      <Text className="text-caption text-soft">{unit}</Text>
    </View>
  );
}
