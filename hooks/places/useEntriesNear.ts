import {useMemo} from 'react';

import {entriesNear} from '@/domain/nearby';
import {useDeferredTimeline} from '@/hooks/timeline/useTimeline';

/** Newest first. Empty on a screen's first frame, which never waits for it. */
export function useEntriesNear(
  lat: number | null,
  lng: number | null,
  metres: number,
) {
  const timeline = useDeferredTimeline();
  return useMemo(
    () =>
      timeline && lat !== null && lng !== null
        ? entriesNear(timeline, {lat, lng}, metres)
        : [],
    [timeline, lat, lng, metres],
  );
}
