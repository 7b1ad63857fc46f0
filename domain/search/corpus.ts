import type {Entry} from '../records';
import {fold} from './fold';

/** Parts the title from the place. No term holds it, so none runs across. */
export const FIELD_BREAK = '\x1f';

/** An entry's words, folded. Joining the body on would mean copying it. */
export type Folded = {entry: Entry; labels: string; body: string};

/** Folds each entry, and each place's name, only once. */
export function createCorpus() {
  // An edit makes a new object, so a stale text is never found, and is freed.
  const entries = new WeakMap<Entry, Folded>();
  const places = new Map<string, string>();

  function foldPlace(name: string) {
    let folded = places.get(name);
    if (folded === undefined) places.set(name, (folded = fold(name)));
    return folded;
  }

  return (entry: Entry) => {
    let folded = entries.get(entry);
    if (!folded) {
      const place = foldPlace(entry.placeName ?? '');
      folded = {
        entry,
        labels: entry.title
          ? [fold(entry.title), place].join(FIELD_BREAK)
          : place,
        body: fold(entry.body),
      };
      entries.set(entry, folded);
    }
    return folded;
  };
}
