import {yearTextOf} from '../calendar';
import {countryName} from '../countries';
import type {Omission} from '../import/found';
import {LIMITS} from '../limits';
import {pinOf, type Proposal} from './proposals';
import type {Place} from '../places/place';
import type {Point} from '../records/schemas';

/** The chosen photos and videos, as they stand until they are added. */
export type Roll = {
  proposals: readonly Proposal[];
  leftOut: Omission[];
  /** By pin, as far as the lookup has answered. Null is the open sea. */
  places: ReadonlyMap<Point | undefined, Place | null>;
  /** Undefined until the diarist chooses, which leaves the suggested group. */
  groupId?: string | null;
};

export const EMPTY_ROLL: Roll = {proposals: [], leftOut: [], places: new Map()};

export const tickedIn = ({proposals}: Roll) =>
  proposals.filter(({ticked}) => ticked);

/** The first and last day of a roll, and its cities and countries in the order visited. */
export function surveyRoll({proposals, places}: Roll) {
  const days = proposals
    .flatMap(({shots}) => shots[0].when?.localDate ?? [])
    .sort();
  const visited = proposals.flatMap(each => places.get(pinOf(each)) ?? []);
  return {
    first: days.at(0),
    last: days.at(-1),
    cities: [...new Set(visited.flatMap(({city}) => city ?? []))],
    countries: [...new Set(visited.map(each => countryName(each.countryCode)))],
  };
}

/**
 * "Kyoto 2026", "Japan 2026", "Spain and Portugal 2026", or else "December 2026".
 * Unticked proposals count too, so a roll that is added in two goes has one group.
 */
export function suggestGroupName(
  roll: Roll,
  nameMonth: (date: string) => string,
) {
  const {first, cities, countries} = surveyRoll(roll);
  if (!first) return null;
  const where =
    cities.length === 1 && countries.length === 1 ? cities : countries;
  const name = `${where.join(' and ')} ${yearTextOf(first)}`;
  return where.length && where.length <= 2 && name.length <= LIMITS.groupName
    ? name
    : nameMonth(first);
}
