import {useLocalSearchParams} from 'expo-router';
import {Text} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import StackScreen from '@/components/common/StackScreen';
import EntryList from '@/components/timeline/EntryList';
import {placeLabel} from '@/domain/entry';
import {otherVisits, SAME_SPOT_M} from '@/domain/nearby';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {formats} from '@/services/formats';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';
import {useDraftStore} from '@/store/draftStore';

export default function HereBeforeRoute() {
  const {id} = useLocalSearchParams<{id: string}>();
  const timeline = useTimeline();
  const stored = useDiaryStore(selectEntry(id));
  const entry = useDraftStore(state => state.drafts[id]?.entry) ?? stored;

  return (
    <StackScreen title="Here before">
      <EntryList
        entries={entry ? otherVisits(timeline, entry) : []}
        header={
          entry && (
            <Text className="px-4 pb-2 text-label text-soft">
              Written on other days within {formats.distance(SAME_SPOT_M)} of{' '}
              {placeLabel(entry)}
            </Text>
          )
        }
        empty={
          <EmptyState icon="map-clock-outline" title="No other entries here" />
        }
      />
    </StackScreen>
  );
}
