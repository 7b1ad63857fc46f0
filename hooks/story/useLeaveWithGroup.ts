import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';

import type {EntrySet} from '@/domain/entrySet';
import {goBack} from '@/services/navigation';
import {useDiaryStore} from '@/store/diaryStore';

/** A group's story closes once the group is deleted. */
export function useLeaveWithGroup(set: EntrySet) {
  const isGone = useDiaryStore(
    ({status, groups}) =>
      status === 'ready' &&
      set.startsWith('group:') &&
      !groups.some(({id}) => set === `group:${id}`),
  );
  useFocusEffect(
    useCallback(() => {
      if (isGone) goBack();
    }, [isGone]),
  );
}
