import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import Bar from '@/components/common/Bar';
import BottomBar from '@/components/common/BottomBar';
import FloatingBar from '@/components/common/FloatingBar';
import IconButton from '@/components/common/IconButton';
import KeepClear from '@/components/common/KeepClear';
import DeniedBanner from '@/components/map/DeniedBanner';
import LocateButton from '@/components/map/LocateButton';
import MapCanvas from '@/components/map/MapCanvas';
import {ZOOM} from '@/domain/map/camera';
import {usePalette} from '@/hooks/common/useTheme';
import type {Crosshair} from '@/hooks/walks/useCrosshair';

// Wide enough apart to frame a pin.
const HAIRS = 'M0 0h.01M0 -30v11M0 30v-11M-30 0h11M30 0h-11';

const ARROWS = [
  {icon: 'chevron-left', way: 'west', step: [-1, 0]},
  {icon: 'chevron-up', way: 'north', step: [0, -1]},
  {icon: 'chevron-down', way: 'south', step: [0, 1]},
  {icon: 'chevron-right', way: 'east', step: [1, 0]},
] as const;

type Props = Omit<
  ComponentProps<typeof MapCanvas>,
  'framing' | 'onRegionChange'
> & {
  crosshair: Crosshair;
  /** Floats at the top of the map. */
  overlay?: ReactNode;
  /** The panel below the map. */
  children: ReactNode;
};

/** A map for choosing points, which can be worked with buttons alone. */
export default function CrosshairMap({
  crosshair,
  overlay,
  children,
  ...map
}: Props) {
  const palette = usePalette();
  return (
    <>
      <View className="flex-1">
        <MapCanvas
          {...map}
          framing={crosshair.framing}
          onRegionChange={crosshair.follow}
        />
        <View
          aria-hidden
          className="pointer-events-none absolute inset-0 items-center justify-center"
        >
          <Svg
            width={68}
            height={68}
            viewBox="-34 -34 68 68"
            strokeLinecap="round"
          >
            <Path d={HAIRS} stroke={palette.paper} strokeWidth={6} />
            <Path d={HAIRS} stroke={palette.ink} strokeWidth={3} />
          </Svg>
        </View>
        <KeepClear className="absolute bottom-0 right-4 items-end gap-2 pb-11">
          <FloatingBar>
            <LocateButton
              onFound={here => crosshair.aimAt(here, ZOOM.street)}
            />
          </FloatingBar>
          <FloatingBar className="flex-row">
            {ARROWS.map(({icon, way, step: [east, south]}) => (
              <IconButton
                key={way}
                icon={icon}
                label={`Move ${way}`}
                onPress={() => crosshair.nudge(east, south)}
              />
            ))}
          </FloatingBar>
        </KeepClear>
        <Bar className="absolute inset-x-4 top-3 gap-2">
          {overlay}
          <DeniedBanner />
        </Bar>
      </View>
      <BottomBar className="gap-3 p-4">{children}</BottomBar>
    </>
  );
}
