import {router} from 'expo-router';
import {useState} from 'react';

import {findObstacle, WIDEST_AREA_KM} from '@/domain/areas/area';
import {atZoom, metresPerPixel, ZOOM} from '@/domain/map/camera';
import type {Point} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';
import {useBusy} from '@/hooks/common/useBusy';
import {haptics} from '@/services/haptics';
import {useAreaStore} from '@/store/areaStore';
import {lastRegion} from '@/store/mapStore';
import {reportFailure} from '@/store/noticeStore';

import {useAreaName} from './useAreaName';

/** What the Map shows across, and what `zoomAround` fits a place into. */
const MAP_PIXELS = 360;
/** A flight may end a hair short. */
const SPARE_ZOOM = 0.02;

/** The square that a frame of so many pixels cuts out of the map. */
export function useAreaChoice(framePixels: number) {
  const {areas} = useAccount();
  const saved = useAreaStore(state => state.areas);
  /** What filled the Map now fills the frame, but that is never less than a town. */
  const frame = (point: Point, zoom: number) =>
    atZoom(
      point,
      Math.min(zoom + Math.log2(framePixels / MAP_PIXELS), ZOOM.town),
    );
  const [framing, moveTo] = useState(() =>
    frame(lastRegion(), lastRegion().zoom),
  );
  const [viewed, follow] = useState(framing);

  const sideKm = (framePixels * metresPerPixel(viewed)) / 1000;
  const square = {...viewed, sideKm};
  const obstacle = findObstacle(square, saved);
  const {name, isSettled} = useAreaName(square, obstacle !== 'tooWide');

  const [isSaving, save] = useBusy(() =>
    areas.add(square, name).then(() => {
      haptics.succeed();
      router.dismissTo('/settings/areas');
    }, reportFailure('The area was not saved.')),
  );

  function zoomToFit() {
    const steps = Math.log2(sideKm / WIDEST_AREA_KM) + SPARE_ZOOM;
    moveTo(atZoom(viewed, viewed.zoom + steps));
  }

  return {
    framing,
    follow,
    showPlace: (point: Point, zoom: number) => moveTo(frame(point, zoom)),
    zoomToFit,
    name,
    sideKm,
    obstacle,
    isBusy: isSaving || !isSettled,
    save,
  };
}

export type AreaChoice = ReturnType<typeof useAreaChoice>;
