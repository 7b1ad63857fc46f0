import {useMemo, type ReactNode} from 'react';

import Button from '@/components/common/Button';
import StackScreen from '@/components/common/StackScreen';
import PlaceSearch from '@/components/places/PlaceSearch';
import CrosshairMap from '@/components/walks/CrosshairMap';
import Readout from '@/components/walks/Readout';
import {hasPlace} from '@/domain/entry';
import {formatPoint} from '@/domain/geo';
import type {Region} from '@/domain/map/camera';
import type {Entry} from '@/domain/records/schemas';
import {decodeRoute} from '@/domain/walks/route';
import {usePlaceAt} from '@/hooks/places/usePlaceAt';
import {useCrosshair} from '@/hooks/walks/useCrosshair';

type Props = {
  title: string;
  hint?: string;
  /** Its pin and route are shown, and the map opens on them. */
  entry?: Entry;
  /** The button's label. */
  action?: string;
  onPlace(at: Region): void;
  /** Above the button. */
  children?: ReactNode;
};

export default function PinPlacer({
  title,
  hint = 'Tap the spot, or bring it under the crosshair.',
  entry,
  action = 'Put the pin here',
  onPlace,
  children,
}: Props) {
  const pins = entry && hasPlace(entry) ? [entry] : [];
  const crosshair = useCrosshair(pins[0]);
  const place = usePlaceAt(crosshair.centre);
  const {kind, route, mood = null} = entry ?? {};
  const lines = useMemo(
    () =>
      kind === 'walk' && route ? [{segments: decodeRoute(route), mood}] : [],
    [kind, route, mood],
  );

  return (
    <StackScreen paper title={title}>
      <CrosshairMap
        label="Map for placing the pin"
        crosshair={crosshair}
        pins={pins}
        lines={lines}
        overlay={<PlaceSearch onChoose={crosshair.aimAt} />}
        onPress={point => crosshair.aimAt(point)}
      >
        <Readout
          value={place?.name ?? formatPoint(crosshair.centre)}
          hint={hint}
        />
        {children}
        <Button
          icon="map-marker"
          label={action}
          onPress={() => onPlace(crosshair.centre)}
        />
      </CrosshairMap>
    </StackScreen>
  );
}
