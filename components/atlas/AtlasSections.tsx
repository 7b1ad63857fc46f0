import {FlatList, View} from 'react-native';

import SafeArea from '@/components/common/SafeArea';
import {WEATHER_LOOKS} from '@/constants/looks';
import type {Atlas} from '@/domain/atlas/atlas';
import type {Period} from '@/domain/atlas/period';
import {visitedPlaces} from '@/domain/atlas/places';
import {WEATHERS} from '@/domain/records/schemas';

import BarChart from './BarChart';
import MonthChart from './MonthChart';
import Overview from './Overview';
import PlaceSection, {PLACES_SHOWN} from './PlaceSection';

export default function AtlasSections({
  atlas,
  period,
}: {
  atlas: Atlas;
  period: Period;
}) {
  const page = atlas.page(period);
  const countries = visitedPlaces(atlas, period, 'country');
  const cities = visitedPlaces(atlas, period, 'city');
  const weathers = WEATHERS.flatMap(key => {
    const tally = page.weather.get(key);
    const {label: name, icon} = WEATHER_LOOKS[key];
    return tally
      ? {period, facet: 'weather' as const, key, name, icon, tally}
      : [];
  });

  const sections = [
    <Overview key="overview" period={period} page={page} cities={cities} />,
    countries.length > 0 && <PlaceSection key="countries" places={countries} />,
    cities.length > 0 && <PlaceSection key="cities" places={cities} />,
    <MonthChart key="byMonth" period={period} page={page} />,
    weathers.length > 0 && (
      <BarChart key="byWeather" label="Mood by weather" bars={weathers} />
    ),
    cities.length > 0 && (
      <BarChart
        key="byCity"
        label="Mood by city"
        bars={cities.slice(0, PLACES_SHOWN)}
      />
    ),
  ].filter(section => section !== false);

  // A list, so that the charts' hundreds of stripes wait until the screen is open.
  return (
    <FlatList
      data={sections}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      renderItem={({item}) => <View className="px-4 pb-4">{item}</View>}
      className="rounded-t-sheet bg-wash"
      contentContainerClassName="pt-4"
      ListFooterComponent={<SafeArea bottom />}
    />
  );
}
