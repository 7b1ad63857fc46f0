import {dequal} from 'dequal';

import type {Entry} from '../records/schemas';
import {isAddedDefault} from '../records/upgrade';
import {sourceId} from '../sourceId';

/** Tells one state of an entry from all others, without holding its words. */
export type RevisionHash = string;

/** All that the diarist put in an entry, and nothing that came by itself. */
function contentOf(entry: Entry) {
  const {
    updatedAt,
    createdAt,
    city,
    countryCode,
    lookedUp,
    autoNamed,
    ...content
  } = entry;
  return {...content, placeName: autoNamed ? null : content.placeName};
}

export const hasSameContent = (entry: Entry, other: Entry | null | undefined) =>
  !!other && dequal(contentOf(entry), contentOf(other));

// Two slow clocks give two different edits the same updatedAt, so it is not enough.
export function hashRevision(entry: Entry): RevisionHash {
  const fields = Object.entries(contentOf(entry))
    // So that the hashes which an earlier app stored still match.
    .filter(([name, value]) => !isAddedDefault('entries', name, value))
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return sourceId(JSON.stringify([entry.updatedAt, fields]));
}
