import type {MapService} from '@/services/map/mapView';

import {clearData} from './engine';
import MapLibreView from './MapLibreView';
import {savedTiles} from './savedTiles';

/** Stands in for Mapbox, whose browser library needs an account. */
export const mapLibre: MapService = {
  View: MapLibreView,
  tiles: savedTiles,
  clearData,
};
