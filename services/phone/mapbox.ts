import {clearData, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';

import type {MapService} from '@/services/map/mapView';

import MapboxView from './map/MapboxView';
import {removeSourceFiles} from './map/sourceFiles';

export function createMapbox(accessToken: string): MapService {
  // Android builds a map to reach the switch, which crashes without a token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  // A killed app leaves its files behind.
  removeSourceFiles();

  return {
    View: MapboxView,
    async clearData() {
      removeSourceFiles();
      await clearData();
    },
  };
}
