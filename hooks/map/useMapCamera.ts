import {useEffect} from 'react';

import {checkLocationAccess, openMap, useMapStore} from '@/store/mapStore';
import {usePresenceStore} from '@/store/presenceStore';

/** Where the Map tab looks, and whether it may show the device there. */
export function useMapCamera() {
  const foreground = usePresenceStore(state => state.foreground);
  useEffect(() => void openMap(), []);
  // The diarist may be back from the system's settings.
  useEffect(() => {
    if (foreground) void checkLocationAccess();
  }, [foreground]);

  return {
    target: useMapStore(state => state.target),
    showsPosition: useMapStore(state => state.access === 'granted'),
  };
}
