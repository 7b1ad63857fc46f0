import {useEffect, useState} from 'react';

import {
  countPlace,
  type OwnPlace,
  type OwnPlaces,
} from '@/domain/places/ownPlaces';
import {useDiaryIsLoading} from '@/hooks/timeline/useTimeline';
import {inSlices} from '@/services/slices';
import {useDiaryStore} from '@/store/diaryStore';

/** The diary's places, gathered in short slices each time that they become wanted. */
export function useOwnPlaces(wanted: boolean) {
  const loading = useDiaryIsLoading();
  const [places, setPlaces] = useState<OwnPlace[]>([]);

  useEffect(() => {
    if (!wanted || loading) return;
    const {entries} = useDiaryStore.getState();
    const found: OwnPlaces = new Map();
    let current = true;
    void inSlices(
      entries,
      entry => countPlace(found, entry),
      () => current,
    ).then(finished => finished && setPlaces([...found.values()]));
    return () => void (current = false);
  }, [wanted, loading]);

  return places;
}
