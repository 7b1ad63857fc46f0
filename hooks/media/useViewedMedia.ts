import {useLocalSearchParams} from 'expo-router';
import {useMemo} from 'react';

import {oldestFirst} from '@/domain/timeline';
import {useEntrySet} from '@/hooks/timeline/useEntrySet';
import {useLinkedSet} from '@/hooks/timeline/useLinkedSet';
import {selectAttachments, useDiaryStore} from '@/store/diaryStore';

type Link = {id: string; at?: string; first?: 'newest' | 'oldest'};

/** What the viewer swipes through: one entry's media, or all that its list has. */
export function useViewedMedia() {
  const {id, at, first} = useLocalSearchParams<Link>();
  const set = useLinkedSet();
  const {entries} = useEntrySet(set ?? 'diary');
  const own = useDiaryStore(selectAttachments(id));

  const attachments = useMemo(() => {
    if (!set || !entries.some(entry => entry.id === id)) return own;
    const diary = useDiaryStore.getState();
    return (first === 'newest' ? entries : oldestFirst(entries)).flatMap(
      entry => selectAttachments(entry.id)(diary),
    );
  }, [set, entries, id, own, first]);

  const opened = own.find(attachment => attachment.id === at) ?? own.at(0);
  return {entryId: id, set, attachments, firstId: opened?.id};
}
