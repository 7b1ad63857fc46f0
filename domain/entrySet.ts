import {lastOfMonth, yearTextOf} from './calendar';
import type {Formats} from './formats';
import type {Group} from './records/schemas';
import {entriesBetween, type Timeline} from './timeline';
import {nameTrip} from './trips/nameTrip';
import type {Trip} from './trips/trips';

/** Names some entries, for a story, a book or an export. It fits in a link. */
export type EntrySet =
  | 'diary'
  | 'search'
  /** YYYY */
  | `year:${string}`
  /** YYYY-MM */
  | `month:${string}`
  | `group:${string}`
  /** Its first and last date. */
  | `trip:${string}:${string}`
  /** Any other entries, such as a city's or a choice, which are held in memory. */
  | `list:${string}`;

export type TitledEntries = {title: string; entries: Timeline};

type Sources = {
  timeline: Timeline;
  groups: readonly Group[];
  formats: Formats;
  trips(): readonly Trip[];
  search(): TitledEntries;
  list(key: string): TitledEntries | undefined;
};

const FORM =
  /^(diary|search|year:\d{4}|month:\d{4}-(0[1-9]|1[0-2])|(group|list):[\w-]+|trip(:[\d-]{10}){2})$/;

/** Undefined for a link that names no set. */
export const parseEntrySet = (link: unknown) =>
  typeof link === 'string' && FORM.test(link) ? (link as EntrySet) : undefined;

export const setOfTrip = ({first, last}: Trip): EntrySet =>
  `trip:${first}:${last}`;

export const entriesOfYear = (timeline: Timeline, year: string) =>
  entriesBetween(timeline, `${year}-01-01`, `${year}-12-31`);

/** The years that have entries, newest first. */
export function yearsOf(timeline: Timeline) {
  const years: string[] = [];
  for (let index = 0; index < timeline.length;) {
    const year = yearTextOf(timeline[index].localDate);
    years.push(year);
    index += entriesOfYear(timeline, year).length || 1;
  }
  return years;
}

/** What no longer exists, such as a deleted group, has no entries. */
export function resolveEntrySet(
  set: EntrySet,
  {timeline, groups, formats, trips, search, list}: Sources,
): TitledEntries {
  const [kind, key, until] = set.split(':');
  switch (kind) {
    case 'search':
      return search();
    case 'year':
      return {title: key, entries: entriesOfYear(timeline, key)};
    case 'month':
      return {
        title: formats.monthAndYear(`${key}-01`),
        entries: entriesBetween(timeline, key, lastOfMonth(`${key}-01`)),
      };
    case 'group': {
      const group = groups.find(({id}) => id === key);
      return {
        title: group?.name ?? 'Deleted group',
        entries: group ? timeline.filter(({groupId}) => groupId === key) : [],
      };
    }
    case 'trip': {
      // An edit may have moved either end since the link was made.
      const trip =
        trips().find(({first, last}) => first === key && last === until) ??
        trips().find(({first, last}) => first <= until && last >= key);
      return {
        title: trip ? nameTrip(trip) : 'Trip',
        entries: trip?.entries ?? [],
      };
    }
    case 'list':
      return list(key) ?? {title: 'Entries', entries: []};
    default:
      return {title: 'My diary', entries: timeline};
  }
}
