import {useState} from 'react';

import Button from '@/components/common/Button';
import TextField from '@/components/common/TextField';
import PlaceSearch from '@/components/places/PlaceSearch';
import CrosshairMap from '@/components/walks/CrosshairMap';
import Readout from '@/components/walks/Readout';
import {setPin, setPlaceName} from '@/domain/bulkEdits';
import {hasPlace} from '@/domain/entry';
import {formatPoint} from '@/domain/geo';
import {LIMITS} from '@/domain/limits';
import {wellFormed} from '@/domain/text';
import type {Timeline} from '@/domain/timeline';
import {useCrosshair} from '@/hooks/walks/useCrosshair';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';

import {editChosen} from './bulkActions';

function save(...change: Parameters<typeof editChosen>) {
  goBack();
  void editChosen(...change);
}

/** One pin, one place name or both, for all these entries. */
export default function PlaceChooser({entries}: {entries: Timeline}) {
  const crosshair = useCrosshair(entries.find(hasPlace));
  const [typed, setTyped] = useState('');
  const name = wellFormed(typed).trim();

  return (
    <CrosshairMap
      label="Map for placing the entries"
      crosshair={crosshair}
      overlay={<PlaceSearch onChoose={crosshair.aimAt} />}
      onPress={point => crosshair.aimAt(point)}
    >
      <Readout
        value={formatPoint(crosshair.centre)}
        hint="Tap the spot, or bring it under the crosshair."
      />
      <TextField
        clearable
        icon="pencil-outline"
        label="Place name (optional)"
        enterKeyHint="done"
        maxLength={LIMITS.placeName}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        icon="map-marker"
        label={`Put ${formats.entries(entries.length)} here`}
        onPress={() =>
          save(setPin(crosshair.centre, name), count => `Placed ${count}.`)
        }
      />
      {name !== '' && (
        <Button
          look="link"
          label="Change only the name"
          className="-my-2"
          onPress={() =>
            save(setPlaceName(name), count => `Named the place of ${count}.`)
          }
        />
      )}
    </CrosshairMap>
  );
}
