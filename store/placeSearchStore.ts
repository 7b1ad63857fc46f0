import {Keyboard} from 'react-native';

import {metresBetween} from '@/domain/geo';
import {metresPerPixel} from '@/domain/map/camera';
import {nameFromResult} from '@/domain/places/found';
import type {FoundPlace} from '@/domain/places/place';
import type {Entry, Point} from '@/domain/records/schemas';

import {createAccountStore} from './accountStore';
import {lastRegion} from './mapStore';

/** From the Map's centre to its sides, on a phone. */
const IN_VIEW_PIXELS = 200;

type PlaceSearchState = {
  /** The result that was last chosen, until its name is typed over or cleared. */
  chosen: FoundPlace | null;
  /** The id of the search field whose results are showing. */
  openField: string | null;
};

export const usePlaceSearchStore = createAccountStore<PlaceSearchState>(() => ({
  chosen: null,
  openField: null,
}));

export const openPlaceSearch = (openField: string) =>
  usePlaceSearchStore.setState({openField});

export function closePlaceSearch() {
  if (!usePlaceSearchStore.getState().openField) return;
  usePlaceSearchStore.setState({openField: null});
  Keyboard.dismiss();
}

export const choosePlace = (chosen: FoundPlace | null) =>
  usePlaceSearchStore.setState({chosen});

/** The place just found, while the Map still shows it. */
export function chosenPlace() {
  const {chosen} = usePlaceSearchStore.getState();
  const viewed = lastRegion();
  const inViewM = IN_VIEW_PIXELS * metresPerPixel(viewed);
  return chosen && metresBetween(chosen, viewed) <= inViewM ? chosen : null;
}

/** "Eiffel Tower, Paris" for a point at the landmark just found. As any found name, it goes if the pin moves. */
export function chosenNameAt(point: Point): Partial<Entry> | null {
  const {chosen} = usePlaceSearchStore.getState();
  const placeName = chosen && nameFromResult(chosen, point);
  if (!placeName) return null;
  const {city, countryCode} = chosen;
  return {placeName, city, countryCode, autoNamed: true, lookedUp: true};
}
