import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';

import type {DeletedItem} from '@/domain/sync/recentlyDeleted';
import {useAccount} from '@/hooks/account/useAccount';

/** Undefined until the diary has loaded. */
export function useRecentlyDeleted() {
  const {diary, view} = useAccount();
  const [items, setItems] = useState<DeletedItem[]>();

  useFocusEffect(
    useCallback(() => {
      function list() {
        if (view.state.getState().status === 'ready')
          setItems(diary.listDeleted());
      }
      list();
      return view.state.subscribe(list);
    }, [diary, view]),
  );
  return items;
}
