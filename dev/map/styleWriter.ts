import type {
  GeoJSONSource,
  LayerSpecification,
  Map as MapLibre,
} from 'maplibre-gl';

import type {Scheme} from '@/constants/theme';
import {NO_FEATURES} from '@/domain/map/features';
import type {MapSource} from '@/services/map/mapView';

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
  let styled: Scheme | undefined;
  let wanted: MapSource[] = [];

  function fill() {
    // Photo pins come and go. MapLibre ignores a value that it already has.
    for (const {id, type, filter, layout} of wanted.flatMap(
      each => each.layers,
    )) {
      if (type !== 'symbol' || !map.getLayer(id)) continue;
      map.setFilter(id, filter, {validate: false});
      map.setLayoutProperty(id, 'icon-image', layout?.['icon-image']);
    }
    for (const {id, geojson} of wanted) {
      const source = map.getSource<GeoJSONSource>(id);
      if (!source || geojson === (sent.get(source) ?? NO_FEATURES)) continue;
      sent.set(source, geojson);
      // Given an address, MapLibre's worker would copy it all back, more slowly.
      source.setData(JSON.parse(geojson));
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
