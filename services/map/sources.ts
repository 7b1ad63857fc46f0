import type {Scheme} from '@/constants/theme';
import {ZOOM} from '@/domain/map/camera';
import {TINTS} from '@/domain/map/features';

import {clusterLayers} from './clusterLayers';
import {
  dotLayer,
  legLayer,
  lineLayers,
  photoLayers,
  pinLayers,
  positionLayers,
  stopLayer,
} from './layers';
import type {MapSource} from './mapView';
import {MARKERS} from './markers';
import type {PhotoPin} from './photoPins';

const RAISED_PIN_SIZE = 1.2;

const aggregate = (name: string, operator: string, value: unknown) => [
  name,
  [[operator, ['accumulated'], ['get', name]], value],
];

const CLUSTER_PROPERTIES = Object.fromEntries([
  // For each tint but the last, how many entries have it or an earlier one.
  ...TINTS.slice(0, -1).map((_, tint) =>
    aggregate(`upTo${tint}`, '+', [
      'case',
      ['<=', ['get', 'tint'], tint],
      1,
      0,
    ]),
  ),
  // A drawn cluster's own position is rounded, by kilometres when zoomed out.
  aggregate('south', 'min', ['get', 'lat']),
  aggregate('north', 'max', ['get', 'lat']),
  aggregate('west', 'min', ['get', 'lng']),
  aggregate('east', 'max', ['get', 'lng']),
]);

// Bottom first.
const define = (scheme: Scheme) =>
  [
    {id: 'legs', layers: [legLayer(scheme)]},
    {
      id: 'routes',
      tappable: true,
      layers: lineLayers('routes', scheme),
    },
    {
      id: 'sketch',
      layers: [...lineLayers('sketch', scheme), dotLayer('sketch', scheme)],
    },
    {id: 'position', layers: positionLayers(scheme)},
    {
      id: 'lastPins',
      tappable: true,
      layers: [
        ...pinLayers('last', scheme),
        ...clusterLayers('last-cluster', scheme),
      ],
    },
    {
      id: 'entries',
      tappable: true,
      options: {
        cluster: true,
        clusterRadius: 2 * MARKERS.ringRadius,
        // Even at the closest zoom, so that no pin ever hides another.
        clusterMaxZoom: Math.floor(ZOOM.closest),
        maxzoom: Math.ceil(ZOOM.closest),
        clusterProperties: CLUSTER_PROPERTIES,
      },
      layers: [
        ...pinLayers('entries', scheme),
        ...clusterLayers('cluster', scheme),
      ],
    },
    {id: 'pins', layers: pinLayers('pins', scheme)},
    {
      id: 'raised',
      tappable: true,
      layers: pinLayers('raised', scheme, RAISED_PIN_SIZE),
    },
    {id: 'stops', tappable: true, layers: [stopLayer('stops', scheme)]},
    {id: 'stop', tappable: true, layers: [stopLayer('stop', scheme, true)]},
  ] as const satisfies Omit<MapSource, 'geojson'>[];

const SOURCES = {light: define('light'), dark: define('dark')};

/** Of all that any map may draw, bottom first. */
export const SOURCE_IDS = SOURCES.light.map(({id}) => id);

/** One layer of the entries' pins, and one of their clusters. */
export const PIN_LAYER_IDS = ['entries-pin', 'cluster-disc'];

/** GeoJSON text for each source that a map draws. */
export type MapData = Partial<
  Record<(typeof SOURCES.light)[number]['id'], string>
>;

export const sourcesFor = (
  data: MapData,
  scheme: Scheme,
  photos: readonly PhotoPin[] = [],
): MapSource[] =>
  SOURCES[scheme].flatMap(source => {
    const geojson = data[source.id];
    if (!geojson) return [];
    const layers =
      source.id === 'entries'
        ? [...source.layers, ...photoLayers(photos, scheme)]
        : source.layers;
    return {...source, geojson, layers};
  });
