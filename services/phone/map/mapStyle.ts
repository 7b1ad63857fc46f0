import {useEffect, useEffectEvent, useRef} from 'react';

import {PALETTES, type Scheme} from '@/constants/theme';
import type {MapViewProps} from '@/services/map/mapView';

export const STYLE_TIMEOUT_MS = 6000;

export const styleUrlOf = (scheme: Scheme) =>
  `mapbox://styles/mapbox/${scheme}-v11`;

const plainStyleOf = (scheme: Scheme) =>
  JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: {'background-color': PALETTES[scheme].wash},
      },
    ],
  });

/**
 * The MapView's props for its style. A failure is told by the clock, since
 * onMapLoadingError never fires on Android, and on iOS also for a single tile.
 */
export function useMapStyle({
  scheme,
  plain,
  onStyleFailure,
}: Pick<MapViewProps, 'scheme' | 'plain' | 'onStyleFailure'>) {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const giveUp = useEffectEvent(() => onStyleFailure?.());

  useEffect(() => {
    if (plain) return;
    waiting.current = setTimeout(() => giveUp(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(waiting.current);
  }, [scheme, plain]);

  const stopWaiting = () => clearTimeout(waiting.current);
  return plain
    ? {styleJSON: plainStyleOf(scheme)}
    : {
        styleURL: styleUrlOf(scheme),
        onDidFinishLoadingStyle: stopWaiting,
        // Android drops events until it has been told which ones are wanted.
        onDidFinishLoadingMap: stopWaiting,
      };
}
