import type {MapService} from '@/services/map/mapView';

import {clearData} from './engine';
import MapLibreView from './MapLibreView';
import {savedTiles} from './savedTiles';

/** Stands in for Mapbox, whose browser library needs an account. */
export const mapLibre: MapService = {
  View: MapLibreView,
  tiles: savedTiles,
  clearData,
  // expo-location's own browser half reports a watch under the wrong id.
  watchPosition(onMove) {
    const watch = navigator.geolocation.watchPosition(({coords}) =>
      onMove({lat: coords.latitude, lng: coords.longitude}),
    );
    return () => navigator.geolocation.clearWatch(watch);
  },
};
