import {movePin, setOwnName} from './places/naming';
import type {Entry, Point} from './records/schemas';
import {appendTag} from './tags';

/** Why an entry was left as it is. */
export type Obstacle = 'deleted' | 'edited' | 'full' | 'route';

export type EntryChange = (entry: Entry) => Partial<Entry> | Obstacle;

/** One change for many entries. Taking it back spares whatever has changed since. */
export type BulkEdit = {
  apply: EntryChange;
  revert(entry: Entry, before: Entry): Partial<Entry> | Obstacle;
};

const pick = (entry: Entry, names: (keyof Entry)[]): Partial<Entry> =>
  Object.fromEntries(names.map(name => [name, entry[name]]));

const makeReversible = (apply: EntryChange): BulkEdit => ({
  apply,
  revert(entry, before) {
    const written = apply(before) as Partial<Entry>;
    const names = Object.keys(written) as (keyof Entry)[];
    return names.every(name => entry[name] === written[name])
      ? pick(before, names)
      : 'edited';
  },
});

export const setFields = (fields: Partial<Entry>) =>
  makeReversible(() => fields);

export const setPlaceName = (name: string) => setFields(setOwnName(name));

export const addTag = (tag: string) =>
  makeReversible(entry => {
    const body = appendTag(entry.body, tag);
    return body === null ? 'full' : {body};
  });

/** Without a name, each entry keeps the one that the diarist gave it, or is looked up. */
export function setPin({lat, lng}: Point, name = ''): BulkEdit {
  const isThere = (entry: Entry) => entry.lat === lat && entry.lng === lng;
  return {
    apply: entry =>
      entry.route
        ? 'route'
        : {
            ...(!isThere(entry) && movePin(entry, {lat, lng})),
            ...(name && setOwnName(name)),
          },
    // The lookup has named the new pin meanwhile, and its answer goes with it.
    revert(entry, before) {
      if (!isThere(entry)) return 'edited';
      const isRenamed =
        !entry.autoNamed && entry.placeName && entry.placeName !== name;
      return {
        ...pick(before, ['lat', 'lng', 'city', 'countryCode', 'lookedUp']),
        ...(!isRenamed && pick(before, ['placeName', 'autoNamed'])),
      };
    },
  };
}
