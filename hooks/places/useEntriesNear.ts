import {useMemo} from 'react';

import {entriesNear} from '@/domain/nearby';
import {
  useDeferredTimeline,
  useDiaryIsLoading,
} from '@/hooks/timeline/useTimeline';

/** Newest first. Undefined until the diary has loaded and the screen has been drawn. */
export function useEntriesNear(
  lat: number | null,
  lng: number | null,
  metres: number,
) {
  const timeline = useDeferredTimeline();
  const loading = useDiaryIsLoading();
  return useMemo(() => {
    if (!timeline || loading) return undefined;
    return lat === null || lng === null
      ? []
      : entriesNear(timeline, {lat, lng}, metres);
  }, [timeline, loading, lat, lng, metres]);
}
