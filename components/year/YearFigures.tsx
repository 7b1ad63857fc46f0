import {router} from 'expo-router';

import Figure, {describeFigure} from '@/components/atlas/Figure';
import Card from '@/components/common/Card';
import Tap from '@/components/common/Tap';
import type {YearReview} from '@/domain/atlas/year';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {formats} from '@/services/formats';
import {showStory} from '@/services/navigation';

type Props = {
  year: string;
  review: YearReview;
  trips: number;
  newCities: number;
};

export default function YearFigures({year, review, trips, newCities}: Props) {
  const [length, unit] = formats.distance(review.metres).split(' ');
  const figures = [
    {
      ...formats.figure(review.days.size, 'day written', 'days written'),
      open: () => showSelection({period: year, facet: 'all', key: ''}),
    },
    trips > 0 && {
      ...formats.figure(trips, 'trip'),
      open: () => router.push({pathname: '/trips', params: {year}}),
    },
    newCities > 0 && {
      ...formats.figure(newCities, 'new city', 'new cities'),
      open: () =>
        router.push({
          pathname: '/atlas/places',
          params: {period: year, facet: 'city', only: 'new'},
        }),
    },
    review.metres > 0 && {
      value: length,
      unit,
      open: () => showStory(`year:${year}`),
    },
  ].filter(figure => figure !== false);

  return (
    <Card className="flex-row flex-wrap px-1">
      {figures.map(({open, ...figure}) => (
        <Tap
          key={figure.unit}
          aria-label={describeFigure(figure)}
          className="grow py-2.5"
          onPress={open}
        >
          <Figure {...figure} />
        </Tap>
      ))}
    </Card>
  );
}
