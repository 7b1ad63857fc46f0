import {useMemo, useState} from 'react';

import {ALL_TIME} from '@/domain/atlas/period';
import {entriesOfYear} from '@/domain/entrySet';
import {useTimeline} from '@/hooks/timeline/useTimeline';

/** The year that the Map shows. Writing ends it, so that a new pin is never hidden. */
export function useMapPeriod(isWriting: boolean) {
  const timeline = useTimeline();
  const [period, setPeriod] = useState(ALL_TIME);
  if (isWriting && period !== ALL_TIME) setPeriod(ALL_TIME);
  const entries = useMemo(
    () => (period === ALL_TIME ? timeline : entriesOfYear(timeline, period)),
    [timeline, period],
  );
  return {period, setPeriod, entries};
}
