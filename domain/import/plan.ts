import {causeOf} from '../failure';
import type {FoundEntry, FoundGroup, Omission} from './found';
import {labelOf, planEntry, type PlannedEntry} from './parts';
import {sumBy} from '../lists';
import type {Point} from '../records/schemas';

/** A place for an entry that is in the diary without one. */
export type Pin = Point & {id: string};

/** All that a source would add. Making it changes nothing. */
export type Plan = {
  sources: string[];
  entries: PlannedEntry[];
  groups: FoundGroup[];
  pins: Pin[];
  skipped: Omission[];
  /** Files that belong to no entry. */
  unread: Omission[];
};

export const emptyPlan = (): Plan => ({
  sources: [],
  entries: [],
  groups: [],
  pins: [],
  skipped: [],
  unread: [],
});

/** As the diary will count them: a long entry once for each of its parts. */
export const countEntries = (entries: readonly PlannedEntry[]) =>
  sumBy(entries, ({parts}) => parts.length);

export const foundIn = ({entries, skipped}: Plan) =>
  countEntries(entries) + skipped.length;

type Contents = Partial<Pick<Plan, 'groups' | 'skipped'>> & {
  source: string;
  entries: FoundEntry[];
  leftOut?: Omission[];
};

/** The plan of a source that is not a file, such as a choice of photos. */
export function planEntries(
  {source, entries, groups = [], skipped = [], leftOut = []}: Contents,
  userId: string,
) {
  const plan: Plan = {
    ...emptyPlan(),
    sources: [source],
    groups,
    skipped: [...skipped],
    unread: leftOut,
  };
  for (const [index, found] of entries.entries())
    try {
      plan.entries.push(planEntry(found, userId));
    } catch (error) {
      skipEntry(plan, `Entry ${index + 1}`, causeOf(error));
    }
  return withoutRepeats(plan);
}

export const skipEntry = (
  {skipped}: Pick<Plan, 'skipped'>,
  name: string,
  cause: string,
) => void skipped.push({kind: 'entry', name, cause});

export function withoutRepeats(plan: Plan): Plan {
  const ids = new Set<string>();
  const skipped = [...plan.skipped];
  const entries = plan.entries.filter(({parts: [{entry}]}) => {
    if (!ids.has(entry.id)) return ids.add(entry.id);
    skipEntry({skipped}, labelOf(entry), 'The file holds it more than once.');
  });
  return {...plan, entries, skipped};
}
