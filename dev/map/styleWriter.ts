import type {LayerSpecification, Map as MapLibre} from 'maplibre-gl';

import type {Scheme} from '@/constants/theme';
import {isBulky, type MapSource} from '@/services/map/mapView';

import {basemapStyle} from './basemapStyle';

type Sent = {geojson: string; data: string | GeoJSON.GeoJSON};

function forget({data}: Sent) {
  if (typeof data === 'string') URL.revokeObjectURL(data);
}

/** Hands MapLibre whole styles, of which it applies the difference. */
export function createStyleWriter(map: MapLibre) {
  const sent = new Map<string, Sent>();
  let sentScheme: Scheme | undefined;
  const isSent = ({id, geojson}: MapSource) =>
    sent.get(id)?.geojson === geojson;

  // From an address, bulky text is read and parsed by MapLibre's worker.
  function dataOf({id, geojson}: MapSource) {
    const last = sent.get(id);
    if (last?.geojson === geojson) return last.data;
    if (last) forget(last);
    const data = isBulky(geojson)
      ? URL.createObjectURL(new Blob([geojson]))
      : JSON.parse(geojson);
    sent.set(id, {geojson, data});
    return data;
  }

  return {
    write(scheme: Scheme, sources: MapSource[]) {
      if (scheme === sentScheme && sources.every(isSent)) return;
      sentScheme = scheme;
      const style = basemapStyle(scheme);
      for (const source of sources) {
        const {id, options, layers} = source;
        style.sources[id] = {type: 'geojson', data: dataOf(source), ...options};
        for (const layer of layers)
          style.layers.push({...layer, source: id} as LayerSpecification);
      }
      map.setStyle(style, {validate: false});
    },
    close: () => sent.forEach(forget),
  };
}
