import {useState} from 'react';

import {hasPlace} from '@/domain/entry';
import {
  atZoom,
  pannedBy,
  ZOOM,
  type Framing,
  type Region,
} from '@/domain/map/camera';
import type {Entry, Point} from '@/domain/records/schemas';
import {lastRegion} from '@/store/mapStore';

const NUDGE_PIXELS = 40;

/** The point under the middle of a map, which opens on `start` or on the entry's pin. */
export function useCrosshair(entry: Entry, start?: Point) {
  const [centre, follow] = useState<Region>(() => {
    const point = start ?? (hasPlace(entry) ? entry : null);
    return point ? atZoom(point, ZOOM.street) : lastRegion();
  });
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
