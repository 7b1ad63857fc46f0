import {memo, useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';

import TextField from '@/components/common/TextField';
import {LIMITS} from '@/domain/limits';
import {zoomAround} from '@/domain/map/camera';
import type {FoundPlace} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';
import {usePlaceSearch} from '@/hooks/places/usePlaceSearch';
import {haptics} from '@/services/haptics';
import {flyTo} from '@/store/mapStore';
import {choosePlace} from '@/store/placeSearchStore';

import PlaceResults from './PlaceResults';

type Props = {onChoose?(point: Point, zoom: number): void};

function PlaceSearch({onChoose = flyTo}: Props) {
  const [text, setText] = useState('');
  const [stage, setStage] = useState<'closed' | 'open' | 'submitted'>('closed');
  const search = usePlaceSearch(text, stage !== 'closed');

  function choose(place: FoundPlace) {
    const {name, lat, lng, radiusM} = place;
    choosePlace(place);
    setText(name);
    setStage('closed');
    Keyboard.dismiss();
    haptics.select();
    onChoose({lat, lng}, zoomAround({lat, lng}, radiusM));
  }

  function chooseBest() {
    if (search.places.length) choose(search.places[0]);
    else setStage('open');
  }

  // The keyboard's Search key takes the best result, which may be yet to come.
  useEffect(() => {
    if (stage === 'submitted' && search.status !== 'searching') chooseBest();
  });

  return (
    <View className="gap-2">
      <TextField
        floating
        clearable
        icon="magnify"
        label="Search for a place"
        value={text}
        maxLength={LIMITS.placeName}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        selectTextOnFocus={stage === 'closed' && text !== ''}
        onFocus={() => setStage('open')}
        onSubmitEditing={() => setStage('submitted')}
        onChangeText={typed => {
          choosePlace(null);
          setText(typed);
          setStage(typed ? 'open' : 'closed');
        }}
      />
      {search.query !== '' && (
        <PlaceResults search={search} onChoose={choose} />
      )}
    </View>
  );
}

export default memo(PlaceSearch);
