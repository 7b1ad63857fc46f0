import {useEffect} from 'react';

import {startNaming} from '@/services/places/placeNamer';
import {lookUpPlaces} from '@/services/places/places';
import {useDiaryStore} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';
import {onWake} from '@/store/presenceStore';
import {useSyncStore} from '@/store/syncStore';

/** Looks up, in the background, whatever was saved or imported without a lookup. */
export function usePlaceNaming() {
  const diary = useDiaryStore(state => state.diary);
  useEffect(() => {
    if (!diary) return;
    const namer = startNaming(diary, {
      lookUp: lookUpPlaces,
      mustWait: () => useSyncStore.getState().filling !== null,
      onUnsaved: reportFailure('Place names were not saved.'),
    });
    const stopListening = onWake(namer.wake);
    return () => {
      stopListening();
      namer.stop();
    };
  }, [diary]);
}
