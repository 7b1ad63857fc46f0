import {memo, useState} from 'react';

import TextField from '@/components/common/TextField';
import {placeLabel} from '@/domain/entry';
import {setOwnName, sameSpotAndName} from '@/domain/places/naming';
import type {Entry} from '@/domain/records/schemas';
import {useDraftPlace} from '@/hooks/places/useDraftPlace';
import {changeEntry} from '@/store/draftStore';

type Props = {entry: Entry; readOnly: boolean};

function PlaceField({entry, readOnly}: Props) {
  const looking = useDraftPlace(entry);
  // A name that arrived under the cursor would get the next letters added to it.
  const [aboutToType, setAboutToType] = useState(false);

  return (
    <TextField
      icon="map-marker-outline"
      label="Place name"
      placeholder={looking ? 'Finding the name…' : placeLabel(entry)}
      value={aboutToType && entry.autoNamed ? '' : (entry.placeName ?? '')}
      readOnly={readOnly}
      autoCapitalize="words"
      enterKeyHint="done"
      selectTextOnFocus={entry.autoNamed}
      onFocus={() => setAboutToType(!entry.placeName)}
      onBlur={() => setAboutToType(false)}
      onChangeText={text => {
        setAboutToType(!text);
        changeEntry(entry.id, setOwnName(text));
      }}
    />
  );
}

export default memo(
  PlaceField,
  (a, b) => a.readOnly === b.readOnly && sameSpotAndName(a.entry, b.entry),
);
