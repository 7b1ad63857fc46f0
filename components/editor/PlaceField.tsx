import {useState} from 'react';
import {View} from 'react-native';

import Input from '@/components/common/Input';
import {placeLabel} from '@/domain/entry';
import {setOwnName} from '@/domain/places/naming';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {useDraftPlace} from '@/hooks/places/useDraftPlace';
import {changeEntry} from '@/store/draftStore';
import {useWritingStore} from '@/store/writingStore';

import CityField from './CityField';

export default function PlaceField({readOnly}: {readOnly: boolean}) {
  const spot = useEntryFields('lat', 'lng', 'lookedUp');
  const {id, placeName, autoNamed} = useEntryFields('placeName', 'autoNamed');
  const looking = useDraftPlace(spot);
  const locating = useWritingStore(state => state.locating?.id === id);
  const awaited = locating ? 'Finding you…' : looking && 'Finding the name…';
  // A name that arrived under the cursor would get the next letters added to it.
  const [aboutToType, setAboutToType] = useState(false);

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <Input
        multiline
        label="Place name"
        placeholder={awaited || placeLabel({...spot, placeName})}
        value={aboutToType && autoNamed ? '' : (placeName ?? '')}
        readOnly={readOnly}
        scrollEnabled={false}
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        selectTextOnFocus={autoNamed}
        onFocus={() => setAboutToType(!placeName)}
        onBlur={() => setAboutToType(false)}
        onChangeText={text => {
          setAboutToType(!text);
          changeEntry(id, setOwnName(text.replace(/\n/g, ' ')));
        }}
        className="min-w-11 max-w-full px-0 pb-2 pt-3 text-[17px] font-bold"
      />
      <CityField />
    </View>
  );
}
