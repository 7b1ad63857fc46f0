import {useEffect, useMemo, useRef, useState} from 'react';
import {Dimensions, View, type LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  atZoom,
  regionToFit,
  type Framing,
  type MapWindow,
  type Region,
  type Size,
} from '@/domain/map/camera';
import {useOverride} from '@/hooks/common/useOverride';
import {useScheme} from '@/hooks/common/useTheme';
import type {MapViewProps} from '@/services/map/mapView';
import type {PhotoPin} from '@/services/map/photoPins';
import {sourcesFor, type MapData} from '@/services/map/sources';
import {services} from '@/services/services';
import {closePlaceSearch} from '@/store/placeSearchStore';

import MapNotLoaded from './MapNotLoaded';
import ZoomButtons from './ZoomButtons';

export type MapFrameProps = Pick<
  MapViewProps,
  | 'label'
  | 'coveredBelow'
  | 'onPress'
  | 'onSourceTap'
  | 'onLongPress'
  | 'onPinsDrawn'
> & {
  data: MapData;
  photos?: readonly PhotoPin[];
  moveMs?: number;
  /** The camera moves whenever this is another object. */
  framing: Framing;
  /** A picture, which takes no gestures. */
  still?: boolean;
  zoomButtons?: boolean;
  /** Once the camera has come to rest. */
  onRegionChange?(region: Region): void;
  /** Then too, and as soon as it is sent somewhere. */
  onWindowChange?(window: MapWindow): void;
};

const MOVE_MS = 600;
const AT_REST_MS = 120;

const closingSearch =
  <Touch,>(handle?: (touch: Touch) => void) =>
  (touch: Touch) => {
    closePlaceSearch();
    handle?.(touch);
  };

/** The map engine, with the camera rules that every map in the app shares. */
export default function MapFrame({
  data,
  photos,
  moveMs = MOVE_MS,
  framing,
  still = false,
  zoomButtons = !still,
  onRegionChange,
  onWindowChange,
  ...props
}: MapFrameProps) {
  const {View: MapView} = services().map;
  const scheme = useScheme();
  const reducedMotion = useReducedMotion();
  const sources = useMemo(
    () => sourcesFor(data, scheme, photos),
    [data, scheme, photos],
  );

  // Measured once, so that a keyboard or a growing panel moves no camera.
  const [size, setSize] = useState<Size>();
  const measure = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (!size && layout.width && layout.height) setSize(layout);
  };
  const [region, moveTo] = useOverride(
    useMemo(
      () =>
        'fit' in framing
          ? regionToFit(
              framing.fit,
              size ?? Dimensions.get('window'),
              framing.clear,
            )
          : framing,
      [framing, size],
    ),
  );

  const viewed = useRef<Region>(undefined);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);

  useEffect(() => {
    if (size) onWindowChange?.({region, size});
  }, [region, size, onWindowChange]);

  function follow(moved: Region) {
    viewed.current = moved;
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      onRegionChange?.(moved);
      if (size) onWindowChange?.({region: moved, size});
    }, AT_REST_MS);
  }

  function zoomBy(steps: number) {
    const from = viewed.current ?? region;
    moveTo(atZoom(from, from.zoom + steps));
  }

  const [plain, setPlain] = useState(false);
  /** A new engine, since the old one would go on waiting for its style. */
  function restart(asPlain: boolean) {
    moveTo(viewed.current ?? region);
    setPlain(asPlain);
  }

  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={measure}>
      <MapView
        key={String(plain)}
        {...props}
        onPress={closingSearch(props.onPress)}
        onSourceTap={closingSearch(props.onSourceTap)}
        onLongPress={closingSearch(props.onLongPress)}
        plain={plain}
        onStyleFailure={() => restart(true)}
        scheme={scheme}
        sources={sources}
        images={photos}
        region={region}
        moveMs={still || reducedMotion ? 0 : moveMs}
        interactive={!still}
        onMove={still ? undefined : follow}
      />
      {plain && <MapNotLoaded still={still} onRetry={() => restart(false)} />}
      {zoomButtons && <ZoomButtons onZoom={zoomBy} />}
    </View>
  );
}
