import {dequal} from 'dequal';

import {
  entryIn,
  findVersion,
  keepAsVersion,
  markSynced,
  planEdit,
  type Replica,
} from './changes';
import {losesAnything} from './losses';
import {isOnTopOf, mergeParts, unseenParts} from './mergeParts';
import {takeParts, type Part} from './parts';
import {isWhollyUnsent, unsentParts} from './revisions';
import {isLater} from './times';
import {findSparedGroup, isUndone} from './undo';
import {
  liveRecord,
  toChange,
  type Change,
  type RowChange,
  type Row,
} from '../records/rows';
import type {Collection} from '../records/schemas';

/** Keeps the merged entry as it would be with the loser's parts, if they held words. */
function keepLostParts(
  replica: Replica,
  loser: Row,
  merged: Row,
  parts: Part[],
) {
  const [lost, result] = [loser, merged].map(row => entryIn('entries', row)!);
  const kept = {...takeParts(result, lost, parts), updatedAt: lost.updatedAt};
  return losesAnything(kept, result)
    ? keepAsVersion(replica, kept, 'conflict')
    : [];
}

/** Keeps an entry that loses to a delete, unless that was made on top of it. */
function keepDeleted(replica: Replica, loser: Row, tombstone: Row) {
  const entry = entryIn('entries', loser);
  const isTyped = loser.origin ? loser.origin === 'edit' : !loser.imported;
  return entry && isTyped && !isOnTopOf(tombstone, loser)
    ? keepAsVersion(replica, entry, 'conflict')
    : [];
}

/** Keeps the unsent words of an entry's row that another copy on the disk hides. */
export function keepHidden(replica: Replica, hidden: Row, shown: Row) {
  if (hidden.origin !== 'edit' || hidden.record.deleted) return [];
  if (shown.record.deleted) return keepDeleted(replica, hidden, shown);
  const parts = unseenParts(hidden, shown, Object.keys(unsentParts(hidden)));
  return keepLostParts(replica, hidden, shown, parts);
}

function mergeLiving(replica: Replica, ours: Row, pulled: RowChange) {
  const {collection, row: theirs} = pulled;
  const {row, won, lost} = mergeParts(replica, ours, theirs);
  const merged = row === theirs ? markSynced(pulled) : {...pulled, row};
  if (collection !== 'entries') return [merged];
  return [
    ...keepLostParts(replica, theirs, row, unseenParts(theirs, ours, won)),
    ...keepLostParts(replica, ours, row, unseenParts(ours, theirs, lost)),
    merged,
  ];
}

/** Where either is a tombstone, one of the two stands whole. */
function oursWins(
  replica: Replica,
  collection: Collection,
  ours: Row,
  theirs: Row,
) {
  if (isUndone(ours))
    return (
      theirs.imported === true &&
      theirs.record.updatedAt === ours.record.updatedAt
    );
  if (ours.origin === 'automatic') return false;
  if (ours.origin === 'import') return isUndone(theirs);
  if (collection === 'attachments' && theirs.record.deleted) return false;
  return (
    theirs.imported ||
    isUndone(theirs) ||
    isOnTopOf(ours, theirs) ||
    isLater(replica, ours.record.updatedAt, theirs.record.updatedAt)
  );
}

function mergeDeleted(replica: Replica, ours: Row, pulled: RowChange) {
  const {collection, row: theirs} = pulled;
  const stands = oursWins(replica, collection, ours, theirs);
  const [winner, loser] = stands ? [ours, theirs] : [theirs, ours];
  return [
    ...(collection === 'entries' ? keepDeleted(replica, loser, winner) : []),
    stands
      ? toChange(collection, {...ours, syncState: 'pending'})
      : markSynced(pulled),
  ];
}

/**
 * An attachment's tombstone always wins, since its files are gone from the
 * server. If its entry may come back, our record is kept beside it, so that
 * the sweeper can upload this device's copy again.
 */
function noteReturnable(replica: Replica, pulled: RowChange): RowChange {
  const {collection, id, row} = pulled;
  if (collection !== 'attachments' || !row.record.deleted) return pulled;
  const ours = replica.row(collection, id);
  const returnable = liveRecord(ours) ?? ours?.returnable;
  if (!ours || returnable?.removedAt !== null) return pulled;
  const entry = replica.row('entries', returnable.entryId);
  const mayReturn =
    row.record.entryId ||
    ours.unsentParts?.removedAt?.length ||
    (entry?.origin === 'edit' && isWhollyUnsent(entry)) ||
    dequal(ours.record, row.record);
  return mayReturn ? {...pulled, row: {...row, returnable}} : pulled;
}

/** Two devices that delete one entry each keep it. The one to sync first stands. */
function dropOwnDuplicate(replica: Replica, {collection, row}: RowChange) {
  const theirs =
    collection === 'versions' && liveRecord(row as Row<'versions'>);
  const id = theirs && findVersion(replica, theirs)?.id;
  return id && replica.row(collection, id)?.syncState === 'pending'
    ? [{collection, id, row: null}]
    : [];
}

/** What to store for a row that came from the server. */
export function planMerge(replica: Replica, arrived: RowChange): Change[] {
  const pulled = noteReturnable(replica, arrived);
  const {collection, id, row: theirs} = pulled;
  const ours = replica.row(collection, id);
  if (ours && dequal(ours.record, theirs.record)) {
    // The same object, so that no screen draws it again.
    const row = {...theirs, record: ours.record};
    return dequal(row, ours) ? [] : [markSynced({...pulled, row})];
  }
  const spared = findSparedGroup(replica, pulled);
  if (spared) return [planEdit(replica, collection, spared)];
  if (!ours) return [markSynced(pulled), ...dropOwnDuplicate(replica, pulled)];
  if (ours.syncState === 'synced') return [markSynced(pulled)];
  return ours.record.deleted || theirs.record.deleted
    ? mergeDeleted(replica, ours, pulled)
    : mergeLiving(replica, ours, pulled);
}
