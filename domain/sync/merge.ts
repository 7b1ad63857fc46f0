import {dequal} from 'dequal';

import {withAutomatic} from './automatic';
import {
  markSynced,
  planEdit,
  entryIn,
  keepAsVersion,
  type Replica,
} from './changes';
import {hasSameContent, hashRevision} from './revisions';
import {isUndone, findSparedByUndo} from './undo';
import {toChange, type Change, type RowChange, type Row} from '../records/rows';
import type {Collection, Entry} from '../records/schemas';

function oursWins(collection: Collection, ours: Row, theirs: Row) {
  if (isUndone(ours))
    return (
      theirs.imported === true &&
      theirs.record.updatedAt === ours.record.updatedAt
    );
  if (ours.origin === 'automatic') return false;
  if (ours.origin === 'import') return isUndone(theirs);
  // Its file went with it, so there is nothing to bring back.
  if (collection === 'attachments' && theirs.record.deleted) return false;
  if (theirs.imported || isUndone(theirs)) return true;
  return ours.record.updatedAt > theirs.record.updatedAt;
}

/** Keeps the entry, unless `winner` says the same or was made on top of it. */
export const keepLoser = (replica: Replica, entry: Entry, winner?: Row) =>
  hasSameContent(entry, entryIn('entries', winner)) ||
  winner?.baseRevisions?.includes(hashRevision(entry))
    ? []
    : keepAsVersion(replica, entry, 'conflict');

/** What to store for a row that came from the server. */
export function planMerge(replica: Replica, pulled: RowChange): Change[] {
  const {collection, id, row: theirs} = pulled;
  const ours = replica.row(collection, id);
  if (ours && dequal(ours.record, theirs.record))
    return ours.syncState === 'synced'
      ? []
      : [markSynced(toChange(collection, ours))];
  const spared = findSparedByUndo(replica, pulled);
  if (spared) return [planEdit(replica, collection, spared)];
  if (!ours || ours.syncState === 'synced') return [markSynced(pulled)];

  const won = oursWins(collection, ours, theirs);
  const [winner, loser] = won ? [ours, theirs] : [theirs, ours];
  const wasTyped = won ? !theirs.imported : ours.origin === 'edit';
  const lost = wasTyped && entryIn(collection, loser);
  const record = withAutomatic(collection, winner.record, loser.record);
  return [
    ...(lost ? keepLoser(replica, lost, winner) : []),
    record === theirs.record
      ? markSynced(pulled)
      : toChange(collection, {
          origin: 'automatic',
          ...winner,
          record,
          syncState: 'pending',
        }),
  ];
}
