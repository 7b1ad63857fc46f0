import {Text, View} from 'react-native';

import type {AtlasPage} from '@/domain/atlas/atlas';
import {formats} from '@/services/formats';

export const figuresOf = (page: AtlasPage) => ({
  entries: formats.figure(page.all.entries, 'entry', 'entries'),
  cities: formats.figure(page.city.size, 'city', 'cities'),
  countries: formats.figure(page.country.size, 'country', 'countries'),
  nights: formats.figure(page.nights, 'night stayed', 'nights stayed'),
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
