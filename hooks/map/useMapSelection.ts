import {useCallback, useMemo, useState} from 'react';

import type {Region} from '@/domain/map/camera';
import {newestFirst, positionOf, type Timeline} from '@/domain/timeline';
import {haptics} from '@/services/haptics';
import type {SourceTap} from '@/services/map/mapView';
import {readTap} from '@/services/map/readTap';
import {selectEntry, useDiaryStore} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';

const NONE: string[] = [];

/** Leaves out whatever has since been deleted, or has left the timeline. */
function pick(entries: Timeline, ids: string[]) {
  const diary = useDiaryStore.getState();
  return ids
    .flatMap(id => selectEntry(id)(diary) ?? [])
    .filter(entry => entries[positionOf(entries, entry)]?.id === entry.id)
    .sort(newestFirst);
}

/** The entries behind the pin or cluster that was tapped. */
export function useMapSelection(
  entries: Timeline,
  onZoom: (region: Region) => void,
) {
  const [ids, setIds] = useState(NONE);

  async function choose(tap: SourceTap) {
    haptics.select();
    const asked = await readTap(tap);
    setIds('ids' in asked ? asked.ids : NONE);
    if ('region' in asked) onZoom(asked.region);
  }

  return {
    selected: useMemo(() => pick(entries, ids), [entries, ids]),
    choose: (tap: SourceTap) =>
      choose(tap).catch(reportFailure('These entries could not be opened.')),
    clear: useCallback(() => setIds(NONE), []),
  };
}
