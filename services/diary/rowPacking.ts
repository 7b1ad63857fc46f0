import type {Row} from '@/domain/records/rows';
import type {Collection, Entry} from '@/domain/records/schemas';
import {upgradeRow} from '@/domain/records/upgrade';
import type {Packing} from '@/services/storage/pages';

/** This order is part of the stored format, so a new field goes at the end. */
const FIELDS = [
  'id',
  'userId',
  'updatedAt',
  'deleted',
  'kind',
  'lat',
  'lng',
  'placeName',
  'city',
  'countryCode',
  'lookedUp',
  'autoNamed',
  'title',
  'body',
  'occurredAt',
  'tzOffsetMin',
  'localDate',
  'lastDate',
  'route',
  'distanceM',
  'riddenM',
  'mood',
  'weather',
  'groupId',
  'resurface',
  'createdAt',
  'starred',
  'rides',
] satisfies (keyof Entry)[];

// Parsed, so that the engine gives it, and each copy, a fixed shape.
const BLANK: Record<string, unknown> = JSON.parse(
  `{${FIELDS.map(field => `"${field}":null`)}}`,
);

/**
 * An entry is stored as a list of its values, since its field names are a
 * quarter of its size. A tombstone, or an entry with other fields, keeps them.
 */
function packEntry(row: Row) {
  const values = FIELDS.map(field => (row.record as Entry)[field]);
  const fits =
    Object.keys(row.record).length === values.length &&
    !(values as unknown[]).includes(undefined);
  return fits ? {...row, record: values} : row;
}

/** A list from an earlier app is shorter, and its last fields come out undefined. */
function unpackEntry(stored: unknown) {
  const row = stored as {record: unknown};
  const values = row.record;
  if (Array.isArray(values)) {
    const record = {...BLANK};
    for (let at = 0; at < FIELDS.length; at++) record[FIELDS[at]] = values[at];
    row.record = record;
  }
  return row;
}

export const packingOf = (
  collection: Collection,
  uid: string,
): Packing<Row> => ({
  pack: collection === 'entries' ? packEntry : row => row,
  unpack(stored) {
    const row = upgradeRow(
      collection,
      collection === 'entries' ? unpackEntry(stored) : stored,
    ) as Row;
    // Parsing made a copy of it for each row.
    if (row.record.userId === uid) row.record.userId = uid;
    return row;
  },
});
