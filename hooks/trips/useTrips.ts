import {useMemo} from 'react';

import {useTimeline} from '@/hooks/timeline/useTimeline';
import {listTrips} from '@/store/atlasStore';

/** Newest first. */
export function useTrips() {
  const timeline = useTimeline();
  return useMemo(() => listTrips(timeline), [timeline]);
}
