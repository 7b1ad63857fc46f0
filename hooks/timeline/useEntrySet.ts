import {useMemo} from 'react';

import type {EntrySet} from '@/domain/entrySet';
import {useDiaryStore} from '@/store/diaryStore';
import {readEntrySet} from '@/store/entrySetStore';

import {useTimeline} from './useTimeline';

/** A set's title and entries, which follow the diary while the screen is in view. */
export function useEntrySet(set: EntrySet) {
  const timeline = useTimeline();
  const groups = useDiaryStore(state => state.groups);
  return useMemo(
    () => readEntrySet(set, {entries: timeline, groups}),
    [set, timeline, groups],
  );
}
