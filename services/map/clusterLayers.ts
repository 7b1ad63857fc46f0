import type {ExpressionSpecification as Expression} from '@maplibre/maplibre-gl-style-spec';

import {PALETTES, type Scheme} from '@/constants/theme';

import {BOLD, firstOf, marker, tints} from './layerStyle';
import type {MapLayer} from './mapView';
import {MARKERS} from './markers';

const IS_CLUSTER: Expression = ['has', 'point_count'];
const COUNT: Expression = ['get', 'point_count'];

// The style spec has no pie, so a ring is equal arcs. Each takes the mood that
// lies at its middle when the cluster's entries are laid round in order.
function ringStep(id: string, step: number, scheme: Scheme): MapLayer {
  const share = (step + 0.5) / MARKERS.ringSteps;
  return {
    id: `${id}-ring-${step}`,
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

export const clusterLayers = (id: string, scheme: Scheme): MapLayer[] => [
  {
    id: `${id}-shadow`,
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
    id: `${id}-disc`,
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': MARKERS.ringRadius - 1,
      'circle-color': PALETTES[scheme].raised,
    },
  },
  ...Array.from({length: MARKERS.ringSteps}, (_, step) =>
    ringStep(id, step, scheme),
  ),
  {
    id: `${id}-count`,
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      'text-field': ['to-string', ['get', 'point_count_abbreviated']],
      'text-font': BOLD,
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: {'text-color': PALETTES[scheme].ink},
  },
];
