import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import AtlasSections from '@/components/atlas/AtlasSections';
import PeriodPicker from '@/components/atlas/PeriodPicker';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import ScrollBody from '@/components/common/ScrollBody';
import StackScreen from '@/components/common/StackScreen';
import NothingInDiary from '@/components/sync/NothingInDiary';
import {ALL_TIME, yearToReview} from '@/domain/atlas/period';
import {useAtlas} from '@/hooks/atlas/useAtlas';
import {useToday} from '@/hooks/common/useToday';

export default function AtlasRoute() {
  const atlas = useAtlas();
  const years = atlas?.years() ?? [];
  const today = useToday();
  const linked = useLocalSearchParams<{period?: string}>().period;
  const [chosen = yearToReview(years, today), choose] = useState(linked);
  const period = years.includes(chosen) ? chosen : ALL_TIME;

  return (
    <StackScreen paper title="Atlas">
      {!atlas ? (
        <Loading />
      ) : years.length ? (
        <>
          <PeriodPicker years={years} period={period} onChange={choose} />
          <AtlasSections key={period} atlas={atlas} period={period} />
        </>
      ) : (
        <ScrollBody>
          <NothingInDiary>
            <EmptyState
              icon="earth"
              title="Your atlas is still blank"
              hint="Each entry adds its city and country here, with the nights you stayed and the way you walked."
              action={{
                label: 'Go to the map',
                onPress: () => router.dismissTo('/'),
              }}
            />
          </NothingInDiary>
        </ScrollBody>
      )}
    </StackScreen>
  );
}
