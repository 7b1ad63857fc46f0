import {Redirect, useLocalSearchParams} from 'expo-router';

import StackScreen from '@/components/common/StackScreen';
import SpotMap from '@/components/entry/SpotMap';
import {hasPlace, placeLabel} from '@/domain/entry';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';

export default function SpotRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const entry = useDiaryStore(selectEntry(id));
  return entry && hasPlace(entry) ? (
    <StackScreen paper title={placeLabel(entry)}>
      <SpotMap entry={entry} />
    </StackScreen>
  ) : (
    <Redirect href="/" />
  );
}
