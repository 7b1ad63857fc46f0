import type {
  ExpressionSpecification as Expression,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {INK_ON_COLOR, PALETTES, type Scheme} from '@/constants/theme';
import {TINTS} from '@/domain/map/features';

import {BOLD, byTint, marker, tintColor, tintImage} from './layerStyle';
import type {MapLayer} from './mapView';
import {MARKERS} from './markers';
import type {PhotoPin} from './photoPins';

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
      'icon-image': tintImage('pin', scheme),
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

const PHOTO_BADGE_SIZE = 0.6;

/** Over the plain pins of the entries that have a picture. */
export function photoLayers(pins: readonly PhotoPin[], scheme: Scheme) {
  // A match needs one case at least: a cluster, which has no id, has no picture.
  const image = [
    ...['match', ['to-string', ['get', 'id']], '', ''],
    ...pins.flatMap(pin => [pin.entryId, pin.image]),
    '',
  ] as Expression;
  const corner = (MARKERS.photoSide / 2 / PHOTO_BADGE_SIZE) * MARKERS.density;
  const layouts: Record<string, SymbolLayerSpecification['layout']> = {
    photo: {
      ...marker(),
      'icon-image': image,
    },
    frame: {...marker(), 'icon-image': tintImage('frame', scheme)},
    mood: {
      ...marker(PHOTO_BADGE_SIZE),
      'icon-image': tintImage('pin', scheme),
      'icon-offset': [corner, corner],
    },
  };
  return Object.entries(layouts).map(([name, layout]): MapLayer => ({
    id: `entries-${name}`,
    type: 'symbol',
    filter: ['!=', image, ''],
    layout,
  }));
}

/** Where two stops meet, only the earlier shows, unless it is `raised`. */
export const stopLayer = (
  id: string,
  scheme: Scheme,
  raised = false,
): MapLayer => {
  const size = raised ? 1.4 : 1;
  return {
    id: `${id}-pin`,
    type: 'symbol',
    layout: {
      ...marker(size),
      'icon-image': tintImage('stop', scheme),
      'icon-allow-overlap': raised,
      'icon-padding': 0,
      'symbol-sort-key': ['get', 'number'],
      'text-field': ['get', 'id'],
      'text-font': BOLD,
      'text-size': ['case', ['<', ['get', 'number'], 100], 13 * size, 9 * size],
      'text-allow-overlap': raised,
      'text-padding': 0,
    },
    paint: {
      'text-color': byTint(
        TINTS.map(mood => (mood ? INK_ON_COLOR : PALETTES[scheme].paper)),
      ),
    },
  };
};

const ROUND = {'line-cap': 'round', 'line-join': 'round'} as const;

/** Finer from afar, where a town's walks would otherwise run together. */
const lineWidth = (closeUp: number): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  11,
  closeUp * 0.4,
  14,
  closeUp,
];

export const lineLayers = (id: string, scheme: Scheme): MapLayer[] => [
  {
    id: `${id}-casing`,
    type: 'line',
    layout: ROUND,
    paint: {
      'line-color': PALETTES[scheme].raised,
      'line-width': lineWidth(7.5),
    },
  },
  {
    id: `${id}-line`,
    type: 'line',
    layout: ROUND,
    paint: {'line-color': tintColor(scheme), 'line-width': lineWidth(4.5)},
  },
];

/** Dots, since the way between two stops is not known. */
export const legLayer = (scheme: Scheme): MapLayer => ({
  id: 'legs-dots',
  type: 'line',
  layout: ROUND,
  paint: {
    'line-color': PALETTES[scheme].accent,
    'line-width': 3,
    'line-dasharray': [0.1, 2.2],
  },
});

/** The device, as a layer of ours: the engine's own dot would lie over the pins. Its halo shows around one. */
export const positionLayers = (scheme: Scheme): MapLayer[] => [
  {
    id: 'position-halo',
    type: 'circle',
    paint: {
      'circle-radius': MARKERS.ringRadius + 7,
      'circle-color': PALETTES[scheme].accent,
      'circle-opacity': 0.2,
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': PALETTES[scheme].accent,
      'circle-stroke-color': PALETTES.light.paper,
      'circle-stroke-width': 3,
    },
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
