import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

import type {DeletedItem} from '@/domain/sync/recentlyDeleted';
import {listDeleted} from '@/services/diary/restore';
import {useDiaryStore} from '@/store/diaryStore';

/** Undefined until the diary has loaded. */
export function useRecentlyDeleted() {
  const diary = useDiaryStore(state => state.diary);
  const [items, setItems] = useState<DeletedItem[]>();

  useFocusEffect(
    useCallback(() => {
      if (!diary) return;
      const list = () => setItems(listDeleted(diary));
      list();
      return diary.store.subscribe(list);
    }, [diary]),
  );
  return items;
}
