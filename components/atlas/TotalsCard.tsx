import {router} from 'expo-router';

import Card from '@/components/common/Card';
import Tap from '@/components/common/Tap';
import {emptyPage} from '@/domain/atlas/atlas';
import {ALL_TIME} from '@/domain/atlas/period';
import {useAtlas} from '@/hooks/atlas/useAtlas';
import {useDiaryIsEmpty} from '@/hooks/timeline/useTimeline';

import Figure, {describeFigure, figuresOf} from './Figure';

export default function TotalsCard() {
  const atlas = useAtlas();
  if (useDiaryIsEmpty()) return null;
  const {entries, cities, countries, walked} = figuresOf(
    atlas?.page(ALL_TIME) ?? emptyPage(),
  );
  const figures = [entries, cities, countries, walked];
  return (
    <Tap
      aria-label={`Atlas: ${atlas ? figures.map(describeFigure).join(', ') : 'still counting'}`}
      onPress={() =>
        router.navigate({pathname: '/atlas', params: {period: ALL_TIME}})
      }
    >
      <Card className="flex-row flex-wrap gap-y-2 px-2 py-3">
        {figures.map(({value, unit}) => (
          <Figure key={unit} value={atlas ? value : '–'} unit={unit} />
        ))}
      </Card>
    </Tap>
  );
}
