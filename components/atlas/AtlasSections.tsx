import {FlatList, View} from 'react-native';

import ListEnd from '@/components/common/ListEnd';
import SectionLabel from '@/components/common/SectionLabel';
import TripCard from '@/components/trips/TripCard';
import YourYear from '@/components/year/YourYear';
import {WEATHER_LOOKS} from '@/constants/looks';
import type {Atlas} from '@/domain/atlas/atlas';
import {ALL_TIME, type Period} from '@/domain/atlas/period';
import {visitedPlaces} from '@/domain/atlas/places';
import {setOfTrip} from '@/domain/entrySet';
import {WEATHERS} from '@/domain/records/schemas';
import {tripsIn} from '@/domain/trips/trips';
import {useAttachments} from '@/hooks/media/useAttachments';
import {useTrips} from '@/hooks/trips/useTrips';

import BarChart, {type Bar} from './BarChart';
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

  const trips = tripsIn(useTrips(), period);
  const attachments = useAttachments();
  const moodChart = (label: string, bars: Bar[]) =>
    bars.some(({tally}) => tally.hasMoods()) && (
      <BarChart key={label} label={label} bars={bars} />
    );

  const sections = [
    period !== ALL_TIME && (
      <YourYear key="year" atlas={atlas} year={period} trips={trips.length} />
    ),
    ...trips.map((trip, index) => (
      <View key={setOfTrip(trip)} className="gap-2">
        {index === 0 && <SectionLabel>Trips</SectionLabel>}
        <TripCard trip={trip} attachments={attachments} />
      </View>
    )),
    <Overview key="overview" {...{period, page, countries, cities}} />,
    countries.length > 0 && <PlaceSection key="countries" places={countries} />,
    cities.length > 0 && <PlaceSection key="cities" places={cities} />,
    page.all.hasMoods() && (
      <MonthChart key="byMonth" period={period} page={page} />
    ),
    moodChart('Mood by weather', weathers),
    moodChart('Mood by city', cities.slice(0, PLACES_SHOWN)),
  ].filter(section => section !== false);

  // A list, so that the charts' hundreds of stripes wait until they are near.
  return (
    <FlatList
      data={sections}
      initialNumToRender={period === ALL_TIME ? 2 : 1}
      maxToRenderPerBatch={1}
      windowSize={5}
      renderItem={({item}) => <View className="px-4 pb-4">{item}</View>}
      className="rounded-t-sheet bg-wash"
      contentContainerClassName="pt-4"
      ListFooterComponent={<ListEnd />}
    />
  );
}
