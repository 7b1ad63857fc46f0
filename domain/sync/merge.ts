import {dequal} from 'dequal';

import type {Collection, Entry} from '../records';
import {located, type Change, type Located, type Row} from '../rows';
import {withAutomatic} from './automatic';
import {confirmed, edited, entryIn, kept, type Replica} from './changes';
import {isUndone, sparedFromUndo} from './undo';
import {sameWords, sightingOf} from './words';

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
export const keptIfLost = (replica: Replica, entry: Entry, winner?: Row) =>
  sameWords(entry, entryIn('entries', winner)) ||
  winner?.seen?.includes(sightingOf(entry))
    ? []
    : kept(replica, entry, 'conflict');

/** What to store for a row that came from the server. */
export function merged(replica: Replica, pulled: Located): Change[] {
  const {collection, id, row: theirs} = pulled;
  const ours = replica.row(collection, id);
  if (ours && dequal(ours.record, theirs.record))
    return ours.syncState === 'synced'
      ? []
      : [confirmed(located(collection, ours))];
  const spared = sparedFromUndo(replica, pulled);
  if (spared) return [edited(replica, collection, spared)];
  if (!ours || ours.syncState === 'synced') return [confirmed(pulled)];

  const won = oursWins(collection, ours, theirs);
  const [winner, loser] = won ? [ours, theirs] : [theirs, ours];
  const wasTyped = won ? !theirs.imported : ours.origin === 'edit';
  const lost = wasTyped && entryIn(collection, loser);
  const record = withAutomatic(collection, winner.record, loser.record);
  return [
    ...(lost ? keptIfLost(replica, lost, winner) : []),
    record === theirs.record
      ? confirmed(pulled)
      : located(collection, {
          origin: 'automatic',
          ...winner,
          record,
          syncState: 'pending',
        }),
  ];
}
