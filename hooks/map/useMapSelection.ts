import {useCallback, useMemo, useState} from 'react';

import type {Framing, Region} from '@/domain/map/camera';
import {newestFirst, positionOf, type Timeline} from '@/domain/timeline';
import {useAccount} from '@/hooks/account/useAccount';
import {haptics} from '@/services/haptics';
import type {SourceTap} from '@/services/map/mapView';
import {readTap} from '@/services/map/readTap';
import {useDiaryStore} from '@/store/diaryStore';
import {reportFailure} from '@/store/noticeStore';

const NONE: Timeline = [];

const findEntry = (id: string) => useDiaryStore.getState().findEntry(id) ?? [];

/** As they are now, without those that have since been moved or deleted, or have left the timeline. */
const follow = (entries: Timeline, tapped: Timeline) =>
  tapped
    .flatMap(({id, lat, lng}) =>
      [findEntry(id)].flat().filter(now => now.lat === lat && now.lng === lng),
    )
    .filter(entry => entries[positionOf(entries, entry)]?.id === entry.id)
    .sort(newestFirst);

/** The entries behind the pin or cluster that was tapped, until the map is sent elsewhere. */
export function useMapSelection(
  entries: Timeline,
  framing: Framing,
  onZoom: (region: Region) => void,
) {
  const {view} = useAccount();
  const [selection, select] = useState<{tapped: Timeline; framing: Framing}>();
  const tapped = selection?.framing === framing ? selection.tapped : NONE;

  async function choose(tap: SourceTap) {
    haptics.select();
    const asked = await readTap(tap);
    if ('region' in asked) {
      select(undefined);
      return onZoom(asked.region);
    }
    // The Map's last pins can be tapped while the diary is loading.
    await view.ready;
    select({tapped: asked.ids.flatMap(findEntry), framing});
  }

  return {
    selected: useMemo(() => follow(entries, tapped), [entries, tapped]),
    choose: (tap: SourceTap) =>
      choose(tap).catch(reportFailure('These entries could not be opened.')),
    clear: useCallback(() => select(undefined), []),
  };
}
