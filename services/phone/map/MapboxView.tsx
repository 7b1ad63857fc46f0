import {
  BackgroundLayer,
  Camera,
  Images,
  LocationPuck,
  MapView,
} from '@rnmapbox/maps';
import {useEffect, useRef, useState} from 'react';

import {MARKER_IMAGES} from '@/assets/map';
import {PALETTES} from '@/constants/theme';
import {pointAt, ZOOM, type Region} from '@/domain/map/camera';
import type {MapViewProps} from '@/services/map/mapView';

import MapboxSource from './MapboxSource';

/** The lowest source stands on this, or once made anew it would cover the pins. */
const FLOOR = {id: 'floor', style: {visibility: 'none'}} as const;

const LOGO = {bottom: 4, left: 8};
const CREDITS = {bottom: 4, left: 96};

const stopAt = ({lat, lng, zoom}: Region) => ({
  centerCoordinate: [lng, lat],
  zoomLevel: zoom,
});

// Moved by command: as props, the same region twice would move it only once.
function MapboxCamera({
  region,
  moveMs,
}: Pick<MapViewProps, 'region' | 'moveMs'>) {
  const camera = useRef<Camera>(null);
  const [start] = useState(() => stopAt(region));
  const shown = useRef(region);

  useEffect(() => {
    if (shown.current === region) return;
    shown.current = region;
    camera.current?.setCamera({
      ...stopAt(region),
      animationMode: moveMs ? 'flyTo' : 'none',
      animationDuration: moveMs,
    });
  }, [region, moveMs]);

  return (
    <Camera ref={camera} defaultSettings={start} maxZoomLevel={ZOOM.closest} />
  );
}

export default function MapboxView({
  label,
  scheme,
  sources,
  region,
  moveMs,
  interactive,
  showsPosition,
  onPress,
  onSourceTap,
  onLongPress,
  onMove,
}: MapViewProps) {
  return (
    <MapView
      accessibilityLabel={label}
      style={{flex: 1}}
      styleURL={`mapbox://styles/mapbox/${scheme}-v11`}
      projection="mercator"
      // Android cannot clip a SurfaceView to round corners, or fade it.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO}
      attributionPosition={CREDITS}
      tintColor={PALETTES[scheme].soft}
      onPress={({geometry}) => onPress?.(pointAt(geometry.coordinates))}
      onLongPress={({geometry}) => onLongPress?.(pointAt(geometry.coordinates))}
      onCameraChanged={
        onMove &&
        (({properties: {center, zoom}}) => onMove({...pointAt(center), zoom}))
      }
    >
      <MapboxCamera region={region} moveMs={moveMs} />
      <Images images={MARKER_IMAGES} />
      <BackgroundLayer {...FLOOR} />
      {sources.map((source, index) => (
        <MapboxSource
          key={source.id}
          {...source}
          above={sources[index - 1]?.layers.at(-1)?.id ?? FLOOR.id}
          onTap={onSourceTap}
        />
      ))}
      {showsPosition && <LocationPuck />}
    </MapView>
  );
}
