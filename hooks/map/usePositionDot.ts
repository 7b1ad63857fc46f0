import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';

import {collectionOf, dotFeature, NO_FEATURES} from '@/domain/map/features';
import {services} from '@/services/services';
import {usePresenceStore} from '@/store/presenceStore';

/** The device's position as GeoJSON. It is followed only while its map is in sight. */
export function usePositionDot(permitted = false) {
  const [dot, setDot] = useState(NO_FEATURES);
  const foreground = usePresenceStore(state => state.foreground);
  const isWanted = useIsFocused() && foreground && permitted;

  useEffect(() => {
    if (isWanted)
      return services().map.watchPosition(here =>
        setDot(collectionOf([dotFeature(here)])),
      );
  }, [isWanted]);

  return permitted ? dot : NO_FEATURES;
}
