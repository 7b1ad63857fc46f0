import {useState} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import Button from '@/components/common/Button';
import TextField from '@/components/common/TextField';
import PinPlacer from '@/components/editor/PinPlacer';
import {setPin, setPlaceName} from '@/domain/bulkEdits';
import {hasPlace} from '@/domain/entry';
import {LIMITS} from '@/domain/limits';
import {wellFormed} from '@/domain/text';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';
import {goBack} from '@/services/navigation';

import {editChosen} from './bulkActions';

function save(...change: Parameters<typeof editChosen>) {
  goBack();
  void editChosen(...change);
}

/** One pin, one place name or both, for all these entries. */
export default function PlaceChooser({entries}: {entries: Timeline}) {
  const [typed, setTyped] = useState('');
  const name = wellFormed(typed).trim();

  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <PinPlacer
        title="Set the place"
        entry={entries.find(hasPlace)}
        action={`Put ${formats.entries(entries.length)} here`}
        onPlace={point =>
          save(setPin(point, name), count => `Placed ${count}.`)
        }
      >
        <TextField
          clearable
          icon="pencil-outline"
          label="Place name (optional)"
          enterKeyHint="done"
          maxLength={LIMITS.placeName}
          value={typed}
          onChangeText={setTyped}
        />
        {name !== '' && (
          <Button
            look="plain"
            label="Change only the name"
            onPress={() =>
              save(setPlaceName(name), count => `Named the place of ${count}.`)
            }
          />
        )}
      </PinPlacer>
    </KeyboardAvoidingView>
  );
}
