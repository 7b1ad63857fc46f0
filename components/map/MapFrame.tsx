import {useEffect, useMemo, useRef, useState} from 'react';
import {Dimensions, View, type LayoutChangeEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {
  atZoom,
  regionToFit,
  type Framing,
  type Region,
  type Size,
} from '@/domain/map/camera';
import {useOverride} from '@/hooks/common/useOverride';
import {useScheme} from '@/hooks/common/useTheme';
import type {MapViewProps} from '@/services/map/mapView';
import {sourcesFor, type MapData} from '@/services/map/sources';
import {services} from '@/services/services';

import MapNotLoaded from './MapNotLoaded';
import ZoomButtons from './ZoomButtons';

export type MapFrameProps = Pick<
  MapViewProps,
  'label' | 'showsPosition' | 'onPress' | 'onSourceTap' | 'onLongPress'
> & {
  data: MapData;
  /** The camera moves whenever this is another object. */
  framing: Framing;
  /** A picture, which takes no gestures. */
  still?: boolean;
  zoomButtons?: boolean;
  /** Once the camera has come to rest. */
  onRegionChange?(region: Region): void;
};

const MOVE_MS = 600;
const AT_REST_MS = 120;

/** The map engine, with the camera rules that every map in the app shares. */
export default function MapFrame({
  data,
  framing,
  still = false,
  zoomButtons = !still,
  onRegionChange,
  ...props
}: MapFrameProps) {
  const {View: MapView} = services().map;
  const scheme = useScheme();
  const reducedMotion = useReducedMotion();

  // Measured once, so that a keyboard or a growing panel moves no camera.
  const [size, setSize] = useState<Size>();
  const measure = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (!size && layout.width && layout.height) setSize(layout);
  };
  const [region, moveTo] = useOverride(
    useMemo(
      () =>
        'fit' in framing
          ? regionToFit(framing.fit, size ?? Dimensions.get('window'))
          : framing,
      [framing, size],
    ),
  );

  const viewed = useRef<Region>(undefined);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);

  function follow(moved: Region) {
    viewed.current = moved;
    clearTimeout(resting.current);
    resting.current = setTimeout(() => onRegionChange?.(moved), AT_REST_MS);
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
        plain={plain}
        onStyleFailure={() => restart(true)}
        scheme={scheme}
        sources={sourcesFor(data, scheme)}
        region={region}
        moveMs={still || reducedMotion ? 0 : MOVE_MS}
        interactive={!still}
        onMove={still ? undefined : follow}
      />
      {plain && <MapNotLoaded still={still} onRetry={() => restart(false)} />}
      {zoomButtons && <ZoomButtons onZoom={zoomBy} />}
    </View>
  );
}
