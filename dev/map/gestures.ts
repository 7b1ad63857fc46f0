import type {
  GeoJSONSource,
  Map as MapLibre,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';

import {pointAt} from '@/domain/map/camera';
import {TAP_BOX, type MapViewProps} from '@/services/map/mapView';
import {PIN_LAYER_IDS} from '@/services/map/sources';

const LONG_PRESS_MS = 500;
const LETTING_GO = [
  'mouseup',
  'mouseout',
  'touchend',
  'touchcancel',
  'dragstart',
] as const;

function tap(map: MapLibre, props: MapViewProps, event: MapMouseEvent) {
  const point = pointAt(event.lngLat.toArray());
  const {x, y} = event.point;
  const reach = TAP_BOX / 2;

  for (const {id, layers, tappable} of props.sources.toReversed()) {
    const source = map.getSource<GeoJSONSource>(id);
    if (!tappable || !source) continue;
    const features = map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      {layers: layers.map(layer => layer.id)},
    );
    if (!features.length) continue;
    return props.onSourceTap?.({
      point,
      features,
      splitZoomOf: ({properties}) =>
        source.getClusterExpansionZoom(properties?.cluster_id),
      membersOf: ({properties}) =>
        source.getClusterLeaves(properties?.cluster_id, Infinity, 0),
    });
  }
  props.onPress?.(point);
}

function findDrawnPins(map: MapLibre) {
  if (!PIN_LAYER_IDS.every(id => map.getLayer(id))) return null;
  try {
    return map.queryRenderedFeatures({layers: PIN_LAYER_IDS});
  } catch {
    // MapLibre can lose the features of a tile that is reloaded while it is parsed.
    return null;
  }
}

/** Reports taps, long presses, moves and rests until the returned function is called. */
export function listenTo(map: MapLibre, props: () => MapViewProps) {
  let holding: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const letGo = () => clearTimeout(holding);

  function hold(event: MapMouseEvent | MapTouchEvent) {
    letGo();
    held = false;
    if ('points' in event && event.points.length > 1) return;
    holding = setTimeout(() => {
      held = true;
      props().onLongPress?.(pointAt(event.lngLat.toArray()));
    }, LONG_PRESS_MS);
  }

  const subscriptions = [
    map.on('mousedown', hold),
    map.on('touchstart', hold),
    ...LETTING_GO.map(name => map.on(name, letGo)),
    map.on('click', event => held || tap(map, props(), event)),
    map.on('move', () =>
      props().onMove?.({
        ...pointAt(map.getCenter().toArray()),
        zoom: map.getZoom(),
      }),
    ),
    map.on('idle', () => {
      const pins = findDrawnPins(map);
      if (pins) props().onPinsDrawn?.(pins);
    }),
  ];
  return () => {
    letGo();
    subscriptions.forEach(subscription => subscription.unsubscribe());
  };
}
