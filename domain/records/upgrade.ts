import * as v from 'valibot';

import {SCHEMAS, type Collection} from './schemas';

/** A field with a default in its schema is one that an earlier app did not write. */
const ADDED_FIELDS = Object.fromEntries(
  Object.entries(SCHEMAS).map(([collection, {entries}]) => [
    collection,
    Object.entries<v.GenericSchema>(entries)
      .map(([field, schema]) => ({field, value: v.getDefault(schema)}))
      .filter(({value}) => value !== undefined),
  ]),
);

/**
 * Brings a record that an earlier app stored up to today's shape. Whatever is
 * read from a page, a draft, the server or an archive comes through here. It
 * works in place, since a launch passes every entry, and it checks nothing.
 */
export function upgradeRecord<T>(collection: Collection, stored: T) {
  const record: Record<string, unknown> = Object(stored);
  if (record.deleted === true) return stored;
  for (const {field, value} of ADDED_FIELDS[collection])
    if (record[field] === undefined) record[field] = value;
  if (collection === 'versions') upgradeRecord('entries', record.entry);
  return stored;
}

/** True if an earlier app would have said the same by leaving the field out. */
export const isAddedDefault = (
  collection: Collection,
  name: string,
  current: unknown,
) =>
  ADDED_FIELDS[collection].some(
    ({field, value}) => field === name && value === current,
  );

function renameField(
  stored: Record<string, unknown>,
  from: string,
  to: string,
) {
  if (stored[from] === undefined) return;
  stored[to] = stored[from];
  delete stored[from];
}

const BESIDE_THE_RECORD = ['editTimes', 'expiresAt'];

/** An earlier app pulled these as fields, and did not update them with an edit. */
function moveBesideTheRecord(row: Record<string, unknown>) {
  const record = Object(row.record);
  for (const field of BESIDE_THE_RECORD) {
    if (row.syncState === 'synced' && record[field] !== undefined)
      row[field] = record[field];
    delete record[field];
  }
}

/** It asks for each field by name, which is far quicker than by a key, for every row at each launch. */
export function upgradeRow<T>(collection: Collection, stored: T) {
  const row = Object(stored);
  const {editTimes, expiresAt, deleted} = row.record ?? {};
  if (row.seen) renameField(row, 'seen', 'baseRevisions');
  if (editTimes || expiresAt) moveBesideTheRecord(row);
  // An app from before encryption took a sealed tombstone's envelope for the record.
  if (deleted) delete row.record.sealed;
  upgradeRecord(collection, row.record);
  return stored;
}

export function upgradeCheckpoint(stored: unknown) {
  renameField(Object(stored), 'filled', 'firstPullCount');
  return stored;
}
