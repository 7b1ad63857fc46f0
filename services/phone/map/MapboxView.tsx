import {Camera, Images, MapView} from '@rnmapbox/maps';
import {useEffect, useMemo, useRef, useState} from 'react';

import {MARKER_IMAGES} from '@/assets/map';
import {PALETTES} from '@/constants/theme';
import {pointAt, ZOOM, type Region} from '@/domain/map/camera';
import type {MapViewProps} from '@/services/map/mapView';
import {PIN_LAYER_IDS} from '@/services/map/sources';

import Anchors from './Anchors';
import MapboxSource from './MapboxSource';
import {useMapStyle} from './mapStyle';
import {useImageFiles} from './sourceFiles';

const creditsAbove = (covered: number) => ({
  logoPosition: {bottom: covered + 4, left: 8},
  attributionPosition: {bottom: covered + 4, left: 96},
});
/** A mini map may be no wider than the logo. */
const STILL_CREDITS = {
  logoPosition: {bottom: 2, left: 4},
  attributionPosition: {top: 0, right: 0},
};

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
  images,
  region,
  moveMs,
  interactive,
  coveredBelow = 0,
  plain,
  onStyleFailure,
  onPress,
  onSourceTap,
  onLongPress,
  onMove,
  onPinsDrawn,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const mapStyle = useMapStyle({scheme, plain, onStyleFailure});
  const photos = useImageFiles(images);
  const allImages = useMemo(() => ({...MARKER_IMAGES, ...photos}), [photos]);

  // An empty box is the whole view. A map that has gone meanwhile refuses.
  const reportPins = () =>
    map.current?.queryRenderedFeaturesInRect([], [], PIN_LAYER_IDS).then(
      drawn => drawn && onPinsDrawn?.(drawn.features),
      () => {},
    );

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={{flex: 1}}
      {...mapStyle}
      projection="mercator"
      // Android cannot clip a SurfaceView to round corners, or fade it.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      {...(interactive ? creditsAbove(coveredBelow) : STILL_CREDITS)}
      tintColor={PALETTES[scheme].soft}
      onPress={({geometry}) => onPress?.(pointAt(geometry.coordinates))}
      onLongPress={({geometry}) => onLongPress?.(pointAt(geometry.coordinates))}
      onMapIdle={onPinsDrawn && reportPins}
      onCameraChanged={
        onMove &&
        (({properties: {center, zoom}}) => onMove({...pointAt(center), zoom}))
      }
    >
      <MapboxCamera region={region} moveMs={moveMs} />
      <Images images={allImages} />
      <Anchors />
      {sources.map(source => (
        <MapboxSource
          key={source.id}
          {...source}
          plain={plain}
          onTap={onSourceTap}
        />
      ))}
    </MapView>
  );
}
