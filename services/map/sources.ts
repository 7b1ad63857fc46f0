import type {Scheme} from '@/constants/theme';
import {ZOOM} from '@/domain/map/camera';

import {
  clusterLayers,
  dotLayer,
  lineLayers,
  pinLayers,
  RUNNING_COUNTS,
} from './layers';
import type {MapSource} from './mapView';
import {MARKERS} from './markers';

const RAISED_PIN_SIZE = 1.2;

// Bottom first.
const define = (scheme: Scheme) =>
  [
    {
      id: 'routes',
      tappable: true,
      layers: lineLayers('routes', scheme),
    },
    {
      id: 'sketch',
      layers: [...lineLayers('sketch', scheme), dotLayer('sketch', scheme)],
    },
    {
      id: 'entries',
      tappable: true,
      options: {
        cluster: true,
        clusterRadius: 2 * MARKERS.ringRadius,
        // Even at the closest zoom, so that no pin ever hides another.
        clusterMaxZoom: ZOOM.closest,
        maxzoom: ZOOM.closest + 1,
        clusterProperties: RUNNING_COUNTS,
      },
      layers: [...pinLayers('entries', scheme), ...clusterLayers(scheme)],
    },
    {id: 'pins', layers: pinLayers('pins', scheme)},
    {
      id: 'raised',
      tappable: true,
      layers: pinLayers('raised', scheme, RAISED_PIN_SIZE),
    },
  ] as const satisfies Omit<MapSource, 'geojson'>[];

const SOURCES = {light: define('light'), dark: define('dark')};

/** GeoJSON text for each source that a map draws. */
export type MapData = Partial<
  Record<(typeof SOURCES.light)[number]['id'], string>
>;

export const sourcesFor = (data: MapData, scheme: Scheme): MapSource[] =>
  SOURCES[scheme].flatMap(source => {
    const geojson = data[source.id];
    return geojson ? {...source, geojson} : [];
  });
