import {useMemo} from 'react';

import Button from '@/components/common/Button';
import StackScreen from '@/components/common/StackScreen';
import PlaceSearch from '@/components/places/PlaceSearch';
import {hasPlace} from '@/domain/entry';
import {formatPoint} from '@/domain/geo';
import {movePin} from '@/domain/places/naming';
import type {Entry} from '@/domain/records/schemas';
import {decodeRoute} from '@/domain/walks/route';
import {useCrosshair} from '@/hooks/walks/useCrosshair';
import {haptics} from '@/services/haptics';
import {goBack} from '@/services/navigation';
import {changeEntry} from '@/store/draftStore';

import CrosshairMap from './CrosshairMap';
import Readout from './Readout';

export default function PinMover({entry}: {entry: Entry}) {
  const crosshair = useCrosshair(entry);
  const {kind, route, mood} = entry;
  const lines = useMemo(
    () =>
      kind === 'walk' && route ? [{segments: decodeRoute(route), mood}] : [],
    [kind, route, mood],
  );
  const aim = formatPoint(crosshair.centre);

  function place() {
    if (!hasPlace(entry) || formatPoint(entry) !== aim)
      changeEntry(entry.id, movePin(entry, crosshair.centre));
    haptics.drop();
    goBack();
  }

  return (
    <StackScreen paper title={hasPlace(entry) ? 'Move the pin' : 'Add a pin'}>
      <CrosshairMap
        label="Map for placing the pin"
        crosshair={crosshair}
        pins={[entry].filter(hasPlace)}
        lines={lines}
        overlay={<PlaceSearch onChoose={crosshair.aimAt} />}
        onPress={point => crosshair.aimAt(point)}
      >
        <Readout
          value={aim}
          hint="Tap the spot, or bring it under the crosshair."
        />
        <Button icon="map-marker" label="Put the pin here" onPress={place} />
      </CrosshairMap>
    </StackScreen>
  );
}
