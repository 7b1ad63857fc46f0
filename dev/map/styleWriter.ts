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

/** From an address, bulky text is read and parsed by MapLibre's worker. */
async function send(source: GeoJSONSource, geojson: string) {
  if (!isBulky(geojson)) return void source.setData(JSON.parse(geojson));
  const address = URL.createObjectURL(new Blob([geojson]));
  await source.setData(address, true);
  URL.revokeObjectURL(address);
}

/** Sets a style for each theme, and then only the data that has changed. */
export function createStyleWriter(map: MapLibre) {
  const sent = new WeakMap<GeoJSONSource, string>();
  let styled: Scheme | undefined;
  let wanted: MapSource[] = [];

  function fill() {
    for (const {id, geojson} of wanted) {
      const source = map.getSource<GeoJSONSource>(id);
      if (!source || geojson === (sent.get(source) ?? NO_FEATURES)) continue;
      sent.set(source, geojson);
      void send(source, geojson);
    }
  }

  return {
    write(scheme: Scheme, sources: MapSource[]) {
      wanted = sources;
      if (scheme === styled) return fill();
      styled = scheme;
      map.setStyle(emptyStyle(scheme, sources), {diff: false, validate: false});
    },
    close: map.on('style.load', fill).unsubscribe,
  };
}
