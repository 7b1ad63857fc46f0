import {dequal} from 'dequal';

import type {Entry} from '../records';
import {sourceId} from '../sourceId';

/** Tells one state of an entry from all others, without holding its words. */
export type Sighting = string;

/** All that the diarist put in an entry, and nothing that came by itself. */
function wordsOf(entry: Entry) {
  const {
    updatedAt,
    createdAt,
    city,
    countryCode,
    lookedUp,
    autoNamed,
    ...words
  } = entry;
  return {...words, placeName: autoNamed ? null : words.placeName};
}

export const sameWords = (entry: Entry, other: Entry | null | undefined) =>
  !!other && dequal(wordsOf(entry), wordsOf(other));

// Two slow clocks give two different edits the same updatedAt, so it is not enough.
export function sightingOf(entry: Entry): Sighting {
  const fields = Object.entries(wordsOf(entry)).sort(([a], [b]) =>
    a < b ? -1 : 1,
  );
  return sourceId(JSON.stringify([entry.updatedAt, fields]));
}
