import type {ExpressionSpecification as Expression} from '@maplibre/maplibre-gl-style-spec';

import {PALETTES, type Scheme} from '@/constants/theme';
import {TINTS} from '@/domain/map/features';

import type {MapLayer} from './mapView';
import {MARKERS, tintOf} from './markers';

const IS_CLUSTER: Expression = ['has', 'point_count'];
const COUNT: Expression = ['get', 'point_count'];

// The layer shrinks the image, since an iOS release ignores an image's own scale.
const marker = (size = 1) => ({
  'icon-allow-overlap': true,
  'icon-size': size / MARKERS.density,
});

const tints = (scheme: Scheme) => TINTS.map(mood => tintOf(mood, scheme));

/** The first of the values whose test holds, or else the last. */
const firstOf = (values: string[], test: (index: number) => Expression) =>
  [
    'case',
    ...values.slice(0, -1).flatMap((value, index) => [test(index), value]),
    values[values.length - 1],
  ] as Expression;

const byTint = (values: string[]) =>
  firstOf(values, index => ['==', ['get', 'tint'], index]);

const tintColor = (scheme: Scheme) =>
  byTint(tints(scheme).map(({color}) => color));

export const pinLayers = (id: string, scheme: Scheme, size = 1): MapLayer[] => [
  {
    id: `${id}-city`,
    type: 'circle',
    filter: ['==', ['get', 'kind'], 'city'],
    paint: {
      'circle-radius': (MARKERS.pinRadius + 10) * size,
      'circle-color': tintColor(scheme),
      'circle-opacity': 0.25,
      'circle-stroke-color': tintColor(scheme),
      'circle-stroke-width': 1.5,
    },
  },
  {
    id: `${id}-pin`,
    type: 'symbol',
    filter: ['has', 'tint'],
    layout: {
      ...marker(size),
      'icon-image': byTint(tints(scheme).map(({name}) => `pin-${name}`)),
    },
  },
  {
    id: `${id}-kind`,
    type: 'symbol',
    filter: ['has', 'kind'],
    layout: {
      ...marker(size),
      'icon-image': ['concat', 'kind-', ['get', 'kind']],
      'icon-offset': [15 * MARKERS.density, 13 * MARKERS.density],
    },
  },
];

// The style spec has no pie, so a ring is equal arcs. Each takes the mood that
// lies at its middle when the cluster's entries are laid round in order.
function ringStep(step: number, scheme: Scheme): MapLayer {
  const share = (step + 0.5) / MARKERS.ringSteps;
  return {
    id: `cluster-ring-${step}`,
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      ...marker(),
      'icon-ignore-placement': step > 0,
      'icon-rotate': (360 * step) / MARKERS.ringSteps,
      'icon-image': firstOf(
        tints(scheme).map(({name}) => `arc-${name}`),
        index => ['>', ['get', `upTo${index}`], ['*', COUNT, share]],
      ),
    },
  };
}

export const clusterLayers = (scheme: Scheme): MapLayer[] => [
  {
    id: 'cluster-shadow',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': MARKERS.ringRadius + 5,
      'circle-opacity': 0.3,
      'circle-blur': 0.4,
      'circle-translate': [0, 1.5],
    },
  },
  {
    id: 'cluster-disc',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': MARKERS.ringRadius - 1,
      'circle-color': PALETTES[scheme].raised,
    },
  },
  ...Array.from({length: MARKERS.ringSteps}, (_, step) =>
    ringStep(step, scheme),
  ),
  {
    id: 'cluster-count',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      'text-field': ['to-string', ['get', 'point_count_abbreviated']],
      'text-font': ['DIN Pro Bold', 'Arial Unicode MS Bold'],
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: {'text-color': PALETTES[scheme].ink},
  },
];

const ROUND = {'line-cap': 'round', 'line-join': 'round'} as const;

export const lineLayers = (id: string, scheme: Scheme): MapLayer[] => [
  {
    id: `${id}-casing`,
    type: 'line',
    layout: ROUND,
    paint: {'line-color': PALETTES[scheme].raised, 'line-width': 7.5},
  },
  {
    id: `${id}-line`,
    type: 'line',
    layout: ROUND,
    paint: {'line-color': tintColor(scheme), 'line-width': 4.5},
  },
];

export const dotLayer = (id: string, scheme: Scheme): MapLayer => ({
  id: `${id}-dot`,
  type: 'circle',
  filter: ['has', 'dot'],
  paint: {
    'circle-radius': 3.5,
    'circle-color': PALETTES[scheme].raised,
    'circle-stroke-color': PALETTES[scheme].ink,
    'circle-stroke-width': 2,
  },
});
