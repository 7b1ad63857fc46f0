import {yearTextOf} from '../calendar';
import {hasPlace} from '../entry';
import type {Entry, Group, Kind, Mood, Weather} from '../records/schemas';
import type {AttachmentsByEntry} from '../story/covers';
import {tagsOf} from '../tags';
import type {Timeline} from '../timeline';
import {fold} from './fold';

/** Every filter but the text. */
export type Facets = {
  moods: readonly Mood[];
  weathers: readonly Weather[];
  kinds: readonly Kind[];
  /** May hold NO_GROUP. */
  groupIds: readonly string[];
  /** Each with its #. */
  tags: readonly string[];
  years: readonly string[];
  /** YYYY-MM-DD. Both days are included. */
  from: string | null;
  to: string | null;
  starred: boolean;
  withPhotos: boolean;
  noPlace: boolean;
};

export type SearchFilter = Facets & {text: string};

/** As much of the diary as a search reads. */
export type SearchSource = {
  entries: Timeline;
  groups: readonly Group[];
  albums: AttachmentsByEntry;
};

/** Far more than anyone types, and a bound on what a paste can cost. */
export const QUERY_LIMIT = 300;

/** No record's id has a space. */
export const NO_GROUP = 'no group';

export const NO_FILTER: SearchFilter = {
  text: '',
  moods: [],
  weathers: [],
  kinds: [],
  groupIds: [],
  tags: [],
  years: [],
  from: null,
  to: null,
  starred: false,
  withPhotos: false,
  noPlace: false,
};

export const hasFacets = ({text, ...facets}: SearchFilter) =>
  Object.values(facets).some(facet =>
    Array.isArray(facet) ? facet.length : facet,
  );

export const isFiltering = (filter: SearchFilter) =>
  filter.text.trim() !== '' || hasFacets(filter);

export const rangeError = ({from, to}: SearchFilter) =>
  from && to && from > to ? 'The start date is after the end date.' : null;

type Test = (entry: Entry) => boolean;

const anyOf = <T>(chosen: readonly T[], read: (entry: Entry) => T | null) =>
  chosen.length > 0 && ((entry: Entry) => chosen.includes(read(entry) as T));

/** A test for each facet that is set, the cheapest first. */
export function facetTests(facets: Facets, {groups, albums}: SearchSource) {
  const {from, to} = facets;
  const tags = facets.tags.map(fold);
  const living = new Set<string | null>(groups.map(({id}) => id));
  const tests: (Test | false)[] = [
    anyOf(facets.moods, entry => entry.mood),
    anyOf(facets.weathers, entry => entry.weather),
    anyOf(facets.kinds, entry => entry.kind),
    // A deleted group's id stays on its entries.
    anyOf(facets.groupIds, ({groupId}) =>
      living.has(groupId) ? groupId : NO_GROUP,
    ),
    facets.starred && (entry => entry.starred),
    facets.noPlace && (entry => !hasPlace(entry)),
    from !== null && (entry => entry.localDate >= from),
    to !== null && (entry => entry.localDate <= to),
    anyOf(facets.years, entry => yearTextOf(entry.localDate)),
    facets.withPhotos && (({id}) => !!albums.get(id)?.length),
    tags.length > 0 &&
      (({body}) => tagsOf(body).some(tag => tags.includes(fold(tag)))),
  ];
  return tests.filter(test => test !== false);
}
