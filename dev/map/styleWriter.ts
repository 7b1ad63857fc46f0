import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibre,
} from 'maplibre-gl';

import type {Scheme} from '@/constants/theme';
import {NO_FEATURES} from '@/domain/map/features';
import {isBulky, type MapSource} from '@/services/map/mapView';

import {basemapStyle} from './basemapStyle';

function emptyStyle(scheme: Scheme, sources: MapSource[]) {
  const style = basemapStyle(scheme);
  const data = JSON.parse(NO_FEATURES);
  for (const {id, options, layers} of sources) {
    style.sources[id] = {type: 'geojson', data, ...options};
    for (const layer of layers)
      style.layers.push({...layer, source: id} as LayerSpecification);
  }
  return style;
}

/** Sets a style for each theme, and then only the data that has changed. */
export function createStyleWriter(map: MapLibre) {
  const sent = new WeakMap<GeoJSONSource, string>();
  const addresses: Record<string, string> = {};
  let styled: Scheme | undefined;
  let wanted: MapSource[] = [];

  // From an address, bulky text is read and parsed by MapLibre's worker.
  function addressOf(id: string, geojson: string) {
    URL.revokeObjectURL(addresses[id]);
    return (addresses[id] = URL.createObjectURL(new Blob([geojson])));
  }

  function fill() {
    for (const {id, geojson} of wanted) {
      const source = map.getSource<GeoJSONSource>(id);
      if (!source || geojson === (sent.get(source) ?? NO_FEATURES)) continue;
      sent.set(source, geojson);
      source.setData(
        isBulky(geojson) ? addressOf(id, geojson) : JSON.parse(geojson),
      );
    }
  }

  const loading = map.on('style.load', fill);
  return {
    write(scheme: Scheme, sources: MapSource[]) {
      wanted = sources;
      if (scheme === styled) return fill();
      styled = scheme;
      map.setStyle(emptyStyle(scheme, sources), {diff: false, validate: false});
    },
    close() {
      loading.unsubscribe();
      Object.values(addresses).forEach(URL.revokeObjectURL);
    },
  };
}
