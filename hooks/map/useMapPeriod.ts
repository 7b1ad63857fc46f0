import {useEffect, useMemo, useState} from 'react';

import {ALL_TIME} from '@/domain/atlas/period';
import {entriesOfYear} from '@/domain/entrySet';
import {useTimeline} from '@/hooks/timeline/useTimeline';

/** The year that the Map shows. Each draft or batch that one starts `adding` ends it, so that no new pin is hidden. */
export function useMapPeriod(adding: string | boolean) {
  const timeline = useTimeline();
  const [period, setPeriod] = useState(ALL_TIME);
  useEffect(() => {
    if (adding) setPeriod(ALL_TIME);
  }, [adding]);
  const entries = useMemo(
    () => (period === ALL_TIME ? timeline : entriesOfYear(timeline, period)),
    [timeline, period],
  );
  return {period, setPeriod, entries};
}
