import {Text, View} from 'react-native';

import Card from '@/components/common/Card';
import Tap from '@/components/common/Tap';
import type {AtlasPage} from '@/domain/atlas/atlas';
import type {Period} from '@/domain/atlas/period';
import type {VisitedPlace} from '@/domain/atlas/places';
import {showSelection} from '@/hooks/atlas/useAtlas';
import {formats} from '@/services/formats';

import Figure, {describeFigure, figuresOf} from './Figure';
import VisitedWorld from './VisitedWorld';

const LINKS = [
  {figure: 'entries', facet: 'all', key: ''},
  {figure: 'nights', facet: 'kind', key: 'stay'},
  {figure: 'walked', facet: 'kind', key: 'walk'},
] as const;

type Props = {
  period: Period;
  page: AtlasPage;
  countries: VisitedPlace[];
  cities: VisitedPlace[];
};

export default function Overview({period, page, countries, cities}: Props) {
  const figures = figuresOf(page);
  return (
    <Card className="gap-1 px-2 pt-4">
      <Text className="px-2 text-heading font-bold tracking-tight text-ink">
        {page.country.size
          ? `${describeFigure(figures.cities)} in ${describeFigure(figures.countries)}`
          : 'No cities or countries yet'}
      </Text>
      {page.unnamed > 0 && (
        <Text className="px-2 text-caption text-soft">
          {formats.count(page.unnamed, 'more place is', 'more places are')}{' '}
          still to be looked up, which needs a connection.
        </Text>
      )}
      <VisitedWorld countries={countries} cities={cities} />
      <View className="mx-2 flex-row flex-wrap border-t border-divider">
        {LINKS.map(({figure, ...selection}) => (
          <Tap
            key={figure}
            aria-label={describeFigure(figures[figure])}
            className="grow py-3"
            onPress={() => showSelection({period, ...selection})}
          >
            <Figure {...figures[figure]} />
          </Tap>
        ))}
      </View>
    </Card>
  );
}
