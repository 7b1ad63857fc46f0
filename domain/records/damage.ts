import * as v from 'valibot';

import {atOffset, startOf} from '../dates';
import {createEntry} from '../entry';
import {ORIGINS, SYNC_STATES, type Row} from './rows';
import {GROUP_COLORS, schemaOf, SCHEMAS, type Collection} from './schemas';

const LIMIT_CHECKS = ['max_length', 'min_value', 'max_value', 'integer'];

/** True also of one that is past a limit, which the diarist can see and correct. */
export const isReadableRecord = (collection: Collection, record: unknown) =>
  v
    .safeParse(schemaOf(collection, record), record)
    .issues?.every(({type}) => LIMIT_CHECKS.includes(type)) ?? true;

export const isSoundRow = (collection: Collection, {record, syncState}: Row) =>
  syncState === 'synced'
    ? v.is(schemaOf(collection, record), record)
    : SYNC_STATES.includes(syncState) && isReadableRecord(collection, record);

type Owner = {userId: string; now: number};

/** Keeps each field that still reads, and gives the others a blank value. */
function salvageRecord(
  collection: Collection,
  stored: unknown,
  {userId, now}: Owner,
): unknown {
  if (isReadableRecord(collection, stored)) return stored;
  const damaged = Object(stored);
  const fields = Object.entries<v.GenericSchema>(SCHEMAS[collection].entries);
  const sound = fields.filter(([name, schema]) => v.is(schema, damaged[name]));
  // It is more likely a tombstone, of which a blank entry must not be made.
  if (sound.length <= fields.length / 2) return undefined;

  const values = Object.fromEntries(
    sound.map(([name]) => [name, damaged[name]]),
  );
  // An entry's instant and its day each give the other.
  const {localDate, occurredAt = localDate ? startOf(localDate) : now} = values;
  const when = atOffset(occurredAt, values.tzOffsetMin ?? 0);
  const blanks = {
    entries: createEntry({id: '', userId, createdAt: now, ...when}),
    groups: {name: 'Group', color: GROUP_COLORS.Teal, order: 0},
    attachments: {
      remotePath: null,
      width: 0,
      height: 0,
      durationSec: null,
      order: 0,
      removedAt: null,
    },
    versions: {reason: 'replaced', keptAt: now},
  };
  return {
    userId,
    updatedAt: now,
    deleted: false,
    ...blanks[collection],
    ...values,
    ...(collection === 'versions' && {
      entry: salvageRecord('entries', damaged.entry, {userId, now}),
    }),
  };
}

/**
 * What takes a damaged row's place. A synced one needs nothing, since the
 * server has it. An unsent one is the only copy, so all that reads is kept.
 */
export function salvageRow(
  collection: Collection,
  row: Row,
  owner: Owner,
): Row | null {
  if (!row.origin && !['pending', 'error'].includes(row.syncState)) return null;
  const record = salvageRecord(collection, row.record, owner);
  if (!isReadableRecord(collection, record)) return null;
  return {
    ...row,
    record: record as Row['record'],
    syncState: 'pending',
    origin: ORIGINS.find(origin => origin === row.origin) ?? 'edit',
  };
}
