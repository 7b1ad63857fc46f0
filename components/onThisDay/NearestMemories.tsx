import {useMemo} from 'react';
import {View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import EntryCard from '@/components/entry/EntryCard';
import {nearestMemories} from '@/domain/onThisDay';
import {newestFirst} from '@/domain/timeline';
import {useShowEntryIn} from '@/hooks/timeline/useShowEntryIn';
import {useTimeline} from '@/hooks/timeline/useTimeline';

/** For a date with no memories of its own. */
export default function NearestMemories({date}: {date: string}) {
  const timeline = useTimeline();
  const nearest = useMemo(
    () => nearestMemories(timeline, date),
    [timeline, date],
  );
  const open = useShowEntryIn([...nearest].sort(newestFirst));
  if (!nearest.length) return null;
  return (
    <View className="-mt-4 gap-2 px-4 pb-2">
      <View accessible role="heading">
        <SectionLabel>The nearest memories</SectionLabel>
      </View>
      {nearest.map(entry => (
        <EntryCard key={entry.id} entry={entry} onPress={open} />
      ))}
    </View>
  );
}
