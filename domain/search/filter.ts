import type {Entry, Kind, Mood, Weather} from '../records/schemas';

export type SearchFilter = {
  text: string;
  moods: readonly Mood[];
  weathers: readonly Weather[];
  kinds: readonly Kind[];
  groupIds: readonly string[];
  /** YYYY-MM-DD. Both days are included. */
  from: string | null;
  to: string | null;
};

/** Far more than anyone types, and a bound on what a paste can cost. */
export const QUERY_LIMIT = 300;

export const NO_FILTER: SearchFilter = {
  text: '',
  moods: [],
  weathers: [],
  kinds: [],
  groupIds: [],
  from: null,
  to: null,
};

export const isFiltering = ({text, ...facets}: SearchFilter) =>
  text.trim() !== '' || Object.values(facets).some(facet => facet?.length);

export const rangeError = ({from, to}: SearchFilter) =>
  from && to && from > to ? 'The start date is after the end date.' : null;

const admits = <T>(chosen: readonly T[], value: T | null) =>
  chosen.length === 0 || chosen.includes(value as T);

/** Every filter but the text. */
export const passesFacets = (filter: SearchFilter, entry: Entry) =>
  admits(filter.moods, entry.mood) &&
  admits(filter.weathers, entry.weather) &&
  admits(filter.kinds, entry.kind) &&
  admits(filter.groupIds, entry.groupId) &&
  (!filter.from || entry.localDate >= filter.from) &&
  (!filter.to || entry.localDate <= filter.to);
