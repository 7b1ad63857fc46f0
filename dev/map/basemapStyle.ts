import type {
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import {MAP_COLORS, PALETTES, type Scheme} from '@/constants/theme';

import {TILE_SETS} from './tileSets';

const CREDITS = {land: 'Natural Earth', names: 'GeoNames'};

const from = (source: keyof typeof TILE_SETS, layer: string, id = layer) => ({
  id,
  source,
  'source-layer': layer,
});

function groundLayers(scheme: Scheme): LayerSpecification[] {
  const {land, water, town, line} = MAP_COLORS[scheme];
  return [
    {id: 'sea', type: 'background', paint: {'background-color': water}},
    {...from('land', 'land'), type: 'fill', paint: {'fill-color': land}},
    {
      ...from('names', 'towns', 'built-up'),
      type: 'circle',
      minzoom: 6,
      maxzoom: 13,
      paint: {
        'circle-color': town,
        'circle-blur': 0.8,
        'circle-opacity': ['interpolate', ['linear'], ['zoom'], 11, 0.8, 13, 0],
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          6,
          ['get', 'km'],
          13,
          ['*', ['get', 'km'], 2 ** 7],
        ],
      },
    },
    // There are no streets to draw, so close up the land is squared paper.
    {
      ...from('land', 'land', 'squares'),
      type: 'fill',
      minzoom: 11,
      paint: {'fill-pattern': 'square'},
    },
    {...from('land', 'lakes'), type: 'fill', paint: {'fill-color': water}},
    {
      ...from('land', 'rivers'),
      type: 'line',
      minzoom: 3,
      maxzoom: 9,
      paint: {'line-color': water, 'line-width': 1.2},
    },
    {
      ...from('land', 'states'),
      type: 'line',
      minzoom: 2.5,
      maxzoom: 9,
      paint: {'line-color': line, 'line-opacity': 0.45},
    },
    {...from('land', 'borders'), type: 'line', paint: {'line-color': line}},
  ];
}

function nameLayers(scheme: Scheme): LayerSpecification[] {
  const paint: SymbolLayerSpecification['paint'] = {
    'text-color': PALETTES[scheme].soft,
    'text-halo-color': MAP_COLORS[scheme].land,
    'text-halo-width': 1.2,
  };
  const layout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': ['Roboto'],
    'text-padding': 10,
  };
  return [
    {
      ...from('names', 'countries'),
      type: 'symbol',
      maxzoom: 6,
      layout: {
        ...layout,
        'text-size': 10.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.14,
        'text-max-width': 7,
      },
      paint,
    },
    {
      ...from('names', 'towns'),
      type: 'symbol',
      filter: ['>=', ['zoom'], ['get', 'minzoom']],
      layout: {...layout, 'text-size': ['get', 'size']},
      paint,
    },
  ];
}

export const SQUARE_IMAGE = {
  uri: `data:image/svg+xml,${encodeURIComponent(
    '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24"><path d="M0 12.5h24M12.5 0v24" stroke="#8A949E" opacity="0.16"/></svg>',
  )}`,
};

/** It names no glyphs, so labels are drawn with the computer's own fonts. */
export const basemapStyle = (scheme: Scheme): StyleSpecification => ({
  version: 8,
  sources: Object.fromEntries(
    Object.entries(TILE_SETS).map(([set, maxzoom]) => [
      set,
      {
        type: 'vector',
        tiles: [`basemap://${set}/{z}/{x}/{y}`],
        maxzoom,
        attribution: CREDITS[set as keyof typeof CREDITS],
      },
    ]),
  ),
  layers: [...groundLayers(scheme), ...nameLayers(scheme)],
});
