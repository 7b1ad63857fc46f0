import {dequal} from 'dequal';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import * as v from 'valibot';

import type {MapWindow} from '@/domain/map/camera';
import {
  collectionOfDrawn,
  DrawnPinsSchema,
  type DrawnPins,
} from '@/domain/map/drawnPins';
import {NO_FEATURES} from '@/domain/map/features';
import {showsAny} from '@/domain/map/inView';
import type {Point} from '@/domain/records/schemas';
import {useAccount} from '@/hooks/account/useAccount';

/** They only shorten a wait, so a failure to read or keep them is not worth a word. */
const ignore = () => {};

/**
 * Reading and clustering decades of entries takes seconds. Until that is done,
 * the Map shows the pins and clusters that it last drew, which it stores for this.
 */
export function useLastPins(
  isWanted: boolean,
  points?: readonly Point[],
  window?: MapWindow,
) {
  const {storedValue, lifetime} = useAccount();
  const [stored] = useState(() => storedValue('lastPins', DrawnPinsSchema));
  const [lastPins, setLastPins] = useState(NO_FEATURES);
  const drawn = useRef<DrawnPins>(undefined);

  useEffect(() => {
    if (!isWanted) return;
    stored.read().then(pins => {
      if (pins && !drawn.current) setLastPins(collectionOfDrawn(pins));
    }, ignore);
    return () => setLastPins(NO_FEATURES);
  }, [isWanted, stored]);

  function onPinsDrawn(features: GeoJSON.Feature[]) {
    if (!isWanted || !points || !window || !lifetime.isAlive()) return;
    // An engine can come to rest while it is still clustering.
    if (!features.length && showsAny(window.region, points, window.size))
      return;
    const pins = v.parse(DrawnPinsSchema, features);
    if (dequal(pins, drawn.current)) return;
    drawn.current = pins;
    setLastPins(NO_FEATURES);
    stored.write(pins).catch(ignore);
  }

  // With nothing to draw, the engine has nothing to report.
  const noteIfNoneShow = useEffectEvent(() => onPinsDrawn([]));
  useEffect(() => noteIfNoneShow(), [points]);

  return {lastPins, onPinsDrawn};
}
