import {useMemo} from 'react';

import {boundsOf, WORLD_PIXELS, type MapWindow} from '@/domain/map/camera';
import type {Point} from '@/domain/records/schemas';

const WIDE_DEGREES = 120;

/**
 * An engine zooms in until the world fills its height, which pushes far-flung
 * points off the sides. So their map is kept short until the diarist zooms in.
 */
export function useWorldHeight(
  points: readonly Point[] | undefined,
  window?: MapWindow,
) {
  const {west, east} = useMemo(() => boundsOf(points ?? []), [points]);
  return east - west > WIDE_DEGREES && (window?.region.zoom ?? 0) < 1
    ? WORLD_PIXELS
    : undefined;
}
