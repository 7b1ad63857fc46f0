import {useEffect} from 'react';

import {announceConflict} from '@/store/conflictNews';
import {useDiaryStore} from '@/store/diaryStore';
import {followPresence} from '@/store/presenceStore';
import {startSync, stopSync} from '@/store/sync';

/** Keeps the open diary in sync. */
export function useSync() {
  const store = useDiaryStore(state => state.diary?.store);
  useEffect(followPresence, []);
  useEffect(() => {
    if (!store) return;
    startSync(store);
    return stopSync;
  }, [store]);
  useEffect(() => store?.subscribe(announceConflict), [store]);
}
