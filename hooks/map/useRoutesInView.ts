import {useEffect, useRef, useState} from 'react';

import type {MapWindow} from '@/domain/map/camera';
import {NO_FEATURES} from '@/domain/map/features';
import {createRouteCollector} from '@/domain/map/routesInView';
import type {Timeline} from '@/domain/timeline';
import {inSlices} from '@/services/slices';

/** The pins are drawn first. */
const WAIT_MS = 250;

/** GeoJSON of the entries' routes that the map can show, worked out between frames. */
export function useRoutesInView(entries?: Timeline, window?: MapWindow) {
  const [routes, setRoutes] = useState(NO_FEATURES);
  const last = useRef<ReturnType<typeof createRouteCollector>>(undefined);

  useEffect(() => {
    if (!entries || !window) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const collector = createRouteCollector(window, last.current?.drawn);
      if (!(await inSlices(entries, collector.add, () => wanted))) return;
      last.current = collector;
      setRoutes(collector.geojson());
    }, WAIT_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [entries, window]);

  return routes;
}
