import type {Row} from '../records/rows';
import type {Entry} from '../records/schemas';
import {isAddedDefault} from '../records/upgrade';
import {sourceId} from '../sourceId';
import {differingParts, partsOf, valuesOf, type Part} from './parts';
import {readEditTimes} from './times';

/** Tells one state of a record or a part from all others, without holding its words. */
export type Revision = string;

const isEntry = (record: Row['record']): record is Entry => 'body' in record;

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

export const differingContent = (entry: Entry, other: Entry) =>
  differingParts(contentOf(entry), contentOf(other));

export const hasSameContent = (entry: Entry, other: Entry) =>
  !differingContent(entry, other).length;

export function revisionOf(record: Row['record']): Revision {
  if (!isEntry(record)) return `${record.updatedAt}/${record.deleted}`;
  // Two slow clocks give two different edits the same updatedAt, so it is not enough.
  const fields = Object.entries(contentOf(record))
    // So that the hashes which an earlier app stored still match.
    .filter(([name, value]) => !isAddedDefault('entries', name, value))
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return sourceId(JSON.stringify([record.updatedAt, fields]));
}

export function partRevisionOf(row: Row, part: Part): Revision {
  const {record} = row;
  const values = valuesOf(isEntry(record) ? contentOf(record) : record, part);
  return sourceId(JSON.stringify([readEditTimes(row)(part), values]));
}

export const everyPart = (record: Row['record']): Record<Part, Revision[]> =>
  Object.fromEntries(partsOf(record).map(part => [part, []]));

/** The parts that the server lacks. A row that does not list them lacks all. */
export const unsentParts = (row: Row) =>
  row.syncState === 'synced' ? {} : (row.unsentParts ?? everyPart(row.record));

/** As it is of a record that is new, or back from a delete. */
export function isWhollyUnsent(row: Row) {
  const unsent = unsentParts(row);
  return partsOf(row.record).every(part => part in unsent);
}
