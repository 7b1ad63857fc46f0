import {useEffect, useRef, useState} from 'react';

import type {MapWindow} from '@/domain/map/camera';
import {NO_FEATURES} from '@/domain/map/features';
import {createRouteCollector} from '@/domain/map/routesInView';
import type {Timeline} from '@/domain/timeline';
import {inSlices} from '@/services/slices';

/** GeoJSON of the entries' routes that the map can show, worked out between frames. */
export function useRoutesInView(entries?: Timeline, window?: MapWindow) {
  const [routes, setRoutes] = useState(NO_FEATURES);
  const last = useRef<ReturnType<typeof createRouteCollector>>(undefined);

  useEffect(() => {
    if (!entries || !window) return;
    let wanted = true;
    const collector = createRouteCollector(window, last.current?.drawn);
    void inSlices(entries, collector.add, () => wanted).then(() => {
      if (!wanted) return;
      last.current = collector;
      setRoutes(collector.geojson());
    });
    return () => void (wanted = false);
  }, [entries, window]);

  return routes;
}
