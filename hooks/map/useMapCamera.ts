import {useEffect} from 'react';

import {hasPlace} from '@/domain/entry';
import {useDiaryStore} from '@/store/diaryStore';
import {checkLocationAccess, useLocationStore} from '@/store/locationStore';
import {keepInView, openMap, useMapStore} from '@/store/mapStore';
import {usePresenceStore} from '@/store/presenceStore';

/** Where the Map tab looks, and whether it may show the device there. */
export function useMapCamera() {
  const foreground = usePresenceStore(state => state.foreground);
  useEffect(() => void openMap(), []);
  // The diarist may be back from the system's settings.
  useEffect(() => {
    if (foreground) void checkLocationAccess();
  }, [foreground]);

  // A new phone opens on the world, and turns to the diary as that arrives.
  const isOnWorld = useMapStore(state => state.target === state.world);
  const hasPins = useDiaryStore(({entries}) => entries.some(hasPlace));
  useEffect(() => {
    if (isOnWorld && hasPins)
      keepInView(useDiaryStore.getState().entries.filter(hasPlace));
  }, [isOnWorld, hasPins]);

  return {
    target: useMapStore(state => state.target),
    showsPosition: useLocationStore(state => state.access === 'granted'),
  };
}
