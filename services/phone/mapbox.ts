import {
  clearData,
  offlineManager,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';

import type {MapService} from '@/services/map/mapView';
import {watchPosition} from '@/services/map/position';

import {mapboxTiles} from './map/mapboxTiles';
import MapboxView from './map/MapboxView';
import {removeSourceFiles} from './map/sourceFiles';

export function createMapbox(accessToken: string): MapService {
  // Android builds a map to reach the switch, which crashes without a token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  // A killed app leaves its files behind.
  removeSourceFiles();

  return {
    View: MapboxView,
    tiles: mapboxTiles,
    watchPosition,
    async clearData() {
      removeSourceFiles();
      // clearData spares the saved areas.
      await offlineManager.resetDatabase();
      await clearData();
    },
  };
}
