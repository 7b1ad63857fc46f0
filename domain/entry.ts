import {daysBetween, type When} from './dates';
import {formatPoint} from './geo';
import type {Entry, Point} from './records/schemas';

export type PlacedEntry = Entry & Point;

export const hasPlace = <Spot extends Pick<Entry, 'lat' | 'lng'>>(
  spot: Spot,
): spot is Spot & Point => spot.lat !== null && spot.lng !== null;

export const placeLabel = (entry: Pick<Entry, 'placeName' | 'lat' | 'lng'>) =>
  entry.placeName ?? (hasPlace(entry) ? formatPoint(entry) : 'No place');

export const titleOrPlace = (entry: Entry) => entry.title ?? placeLabel(entry);

/** A stay's last day, and any other entry's only one. */
export const lastDayOf = ({localDate, lastDate}: Entry) =>
  lastDate && lastDate > localDate ? lastDate : localDate;

/** A stay may end after the entries that follow it. */
export const lastDayAmong = (entries: readonly Entry[]) =>
  entries.map(lastDayOf).reduce((a, b) => (a > b ? a : b));

export const nightsOf = ({
  localDate,
  lastDate,
}: Pick<Entry, 'localDate' | 'lastDate'>) =>
  lastDate ? Math.max(0, daysBetween(localDate, lastDate)) : 0;

export type Lengths = Pick<Entry, 'distanceM' | 'riddenM'>;

export const metresWalked = ({distanceM, riddenM}: Lengths) =>
  Math.max(0, Math.round(distanceM ?? 0) - riddenM);

export const createEntry = (
  fields: Pick<Entry, 'id' | 'userId' | 'createdAt'> & When & Partial<Entry>,
): Entry => ({
  kind: 'moment',
  lat: null,
  lng: null,
  placeName: null,
  city: null,
  countryCode: null,
  lookedUp: false,
  autoNamed: false,
  title: null,
  body: '',
  lastDate: null,
  route: null,
  distanceM: null,
  riddenM: 0,
  mood: null,
  weather: null,
  groupId: null,
  resurface: true,
  starred: false,
  rides: null,
  updatedAt: fields.createdAt,
  deleted: false,
  ...fields,
});
