import {
  liveRecord,
  toChange,
  tombstoneOf,
  type Change,
  type RowChange,
  type Row,
} from '../records/rows';
import type {Collection, Entry, Version} from '../records/schemas';
import {isSourceId} from '../sourceId';
import {differingParts, type Part} from './parts';
import {
  hasSameContent,
  partRevisionOf,
  revisionOf,
  unsentParts,
} from './revisions';
import {dateAfter, readEditTimes, writeEditTimes, type Clock} from './times';

/** A device's rows and clock, as a change finds them. */
export type Replica = Clock & {
  row<C extends Collection>(collection: C, id: string): Row<C> | undefined;
  rows(collection: 'entries'): Row<'entries'>[];
  records(collection: 'versions'): Version[];
  versionsOf(entryId: string): readonly Version[];
  newId(): string;
};

export const entryIn = (collection: Collection, row?: Row) =>
  collection === 'entries' ? liveRecord(row as Row<'entries'>) : undefined;

/** The row with a new record, noting what each changed part was made on top of. */
function changeParts(row: Row, record: Row['record'], parts: Part[]): Row {
  const unsent = {...unsentParts(row)};
  for (const part of parts)
    unsent[part] = [...(unsent[part] ?? []), partRevisionOf(row, part)];
  const {expiresAt, ...rest} = row;
  return {
    origin: 'automatic',
    ...rest,
    record,
    syncState: 'pending',
    unsentParts: unsent,
  };
}

/** A write that the diarist did not make. It dates nothing, so it beats nothing. */
export const planAutomatic = (
  collection: Collection,
  row: Row,
  record: Row['record'],
) =>
  toChange(
    collection,
    changeParts(row, record, differingParts(record, row.record)),
  );

/** The `forced` parts count as edited even if they are as they were. */
export function editParts(
  clock: Clock,
  before: Row,
  record: Row['record'],
  forced: Part[] = [],
): Row {
  const parts = [
    ...new Set([...differingParts(record, before.record), ...forced]),
  ];
  const timeOf = readEditTimes(before);
  const {updatedAt} = before.record;
  const now = dateAfter(clock, [
    updatedAt,
    record.updatedAt,
    ...parts.map(timeOf),
  ]);
  const row = {
    ...changeParts(before, {...record, updatedAt}, parts),
    editTimes: writeEditTimes(record, part =>
      parts.includes(part) ? now : timeOf(part),
    ),
  };
  // A reorder is dated against other reorders, but it revives nothing.
  if (parts.join() === 'order') return row;
  const {imported, ...edited} = row;
  return {...edited, record: {...record, updatedAt: now}, origin: 'edit'};
}

/**
 * The diarist's own change to a record. If that had been deleted, `lastKnown`
 * tells the parts that are new from those that merely come back.
 */
export function planEdit(
  replica: Replica,
  collection: Collection,
  record: Row['record'],
  lastKnown?: Entry | null,
): RowChange {
  const stored = replica.row(collection, record.id);
  if (stored && !stored.record.deleted && !record.deleted)
    return toChange(collection, editParts(replica, stored, record));

  const updatedAt = dateAfter(replica, [
    record.updatedAt,
    stored?.record.updatedAt ?? 0,
  ]);
  const whole: Row = {
    record: {...record, updatedAt},
    syncState: 'pending',
    origin: 'edit',
    baseRevisions: stored && [
      ...(stored.baseRevisions ?? []),
      revisionOf(stored.record),
    ],
  };
  return toChange(
    collection,
    lastKnown
      ? editParts(replica, {...whole, record: lastKnown}, whole.record)
      : whole,
  );
}

/** Deletes records for good. `entryId` names the entry that they go with, if they do. */
export const planRemoval = (
  replica: Replica,
  collection: Collection,
  ids: readonly string[],
  entryId?: string,
) =>
  ids.flatMap(id => {
    const record = liveRecord(replica.row(collection, id));
    if (!record) return [];
    const change = planEdit(replica, collection, {
      ...tombstoneOf(record),
      ...(entryId && {entryId}),
    });
    // Not dated now, so that it loses to a restore that has yet to arrive.
    if (collection === 'attachments')
      change.row.record.updatedAt = record.updatedAt + 1;
    return change;
  });

export const findVersion = (
  replica: Replica,
  {entry, reason}: Pick<Version, 'entry' | 'reason'>,
) =>
  replica
    .versionsOf(entry.id)
    .find(
      kept =>
        kept.reason === reason &&
        kept.entry.updatedAt === entry.updatedAt &&
        hasSameContent(kept.entry, entry),
    );

/**
 * Keeps an entry as a version, once, though a merge be repeated after a crash.
 * The id is random, since the server could test guesses against a hash.
 */
export function keepAsVersion(
  replica: Replica,
  entry: Entry,
  reason: Version['reason'],
): Change[] {
  if (findVersion(replica, {entry, reason})) return [];
  const {userId, updatedAt} = entry;
  const {row} = planEdit(replica, 'versions', {
    id: replica.newId(),
    userId,
    updatedAt,
    deleted: false,
    reason,
    keptAt: replica.now(),
    entry,
  });
  return [
    toChange('versions', reason === 'conflict' ? {...row, unread: true} : row),
  ];
}

/** An imported record's tombstone is kept, to tell the next import what became of it. */
const isImportTombstone = (collection: Collection, {record}: Row) =>
  collection !== 'versions' && (isSourceId(record.id) || 'undone' in record);

/**
 * The row once the server is known to hold it. A tombstone is then dropped, but
 * an attachment's only after its files.
 */
export function markSynced({collection, id, row}: RowChange): Change {
  const {origin, baseRevisions, unsentParts: sent, ...lasting} = row;
  const synced: Row = {...lasting, syncState: 'synced'};
  if (row.record.deleted && collection === 'attachments') synced.unswept = true;
  const stays =
    !row.record.deleted || synced.unswept || isImportTombstone(collection, row);
  return {collection, id, row: stays ? synced : null};
}

export const markSwept = ({unswept, returnable, ...row}: Row): Change => ({
  collection: 'attachments',
  id: row.record.id,
  row: isImportTombstone('attachments', row) ? row : null,
});
