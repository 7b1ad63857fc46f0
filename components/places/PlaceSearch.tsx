import {memo, useEffect, useId, useState, type ReactNode} from 'react';
import {View} from 'react-native';

import TextField from '@/components/common/TextField';
import {LIMITS} from '@/domain/limits';
import {zoomAround} from '@/domain/map/camera';
import type {FoundPlace} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';
import {usePlaceSearch} from '@/hooks/places/usePlaceSearch';
import {haptics} from '@/services/haptics';
import {flyTo} from '@/store/mapStore';
import {
  choosePlace,
  closePlaceSearch,
  openPlaceSearch,
  usePlaceSearchStore,
} from '@/store/placeSearchStore';

import PlaceResults from './PlaceResults';

type Props = {
  onChoose?(point: Point, zoom: number): void;
  /** A button at the end of the field. */
  trailing?: ReactNode;
  /** Below the field, while no results are. */
  children?: ReactNode;
};

function PlaceSearch({onChoose = flyTo, trailing, children}: Props) {
  const id = useId();
  const [text, setText] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const isOpen = usePlaceSearchStore(state => state.openField === id);
  const search = usePlaceSearch(text, isOpen);
  const hasResults = search.query !== '';

  function open({submitted}: {submitted: boolean}) {
    openPlaceSearch(id);
    setSubmitted(submitted);
  }

  function choose(place: FoundPlace) {
    const {name, lat, lng, radiusM} = place;
    choosePlace(place);
    closePlaceSearch();
    setText(name);
    haptics.select();
    onChoose({lat, lng}, zoomAround({lat, lng}, radiusM));
  }

  function chooseBest() {
    setSubmitted(false);
    if (search.places.length) choose(search.places[0]);
  }

  // The keyboard's Search key takes the best result, which may be yet to come.
  useEffect(() => {
    if (isSubmitted && search.knowsBest) chooseBest();
  });

  return (
    <View pointerEvents="box-none" className="shrink gap-2">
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
        selectTextOnFocus={!isOpen && text !== ''}
        trailing={trailing}
        onFocus={() => open({submitted: false})}
        onSubmitEditing={() => open({submitted: true})}
        onChangeText={typed => {
          choosePlace(null);
          setText(typed);
          open({submitted: false});
        }}
      />
      {hasResults && <PlaceResults search={search} onChoose={choose} />}
      {children && (
        <View
          pointerEvents="box-none"
          className="shrink gap-2"
          style={hasResults && {display: 'none'}}
        >
          {children}
        </View>
      )}
    </View>
  );
}

export default memo(PlaceSearch);
