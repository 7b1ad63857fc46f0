import {useState} from 'react';

import {
  atZoom,
  pannedBy,
  ZOOM,
  type Framing,
  type Region,
} from '@/domain/map/camera';
import type {Point} from '@/domain/records/schemas';
import {lastRegion} from '@/store/mapStore';

const NUDGE_PIXELS = 40;

/** The point under the middle of a map, which opens on `start` or where the Map is. */
export function useCrosshair(start?: Point) {
  const [centre, follow] = useState<Region>(() =>
    start ? atZoom(start, ZOOM.street) : lastRegion(),
  );
  const [framing, setFraming] = useState<Framing>(centre);

  function aimAt(point: Point, zoom = centre.zoom) {
    const region = atZoom(point, zoom);
    setFraming(region);
    follow(region);
  }

  return {
    centre,
    framing,
    follow,
    aimAt,
    nudge: (east: number, south: number) =>
      aimAt(pannedBy(centre, east * NUDGE_PIXELS, south * NUDGE_PIXELS)),
  };
}

export type Crosshair = ReturnType<typeof useCrosshair>;
