import {dequal} from 'dequal';

import {partsOf, takeParts, type Part} from './parts';
import {partRevisionOf, revisionOf, unsentParts} from './revisions';
import {
  isLater,
  latestOf,
  readEditTimes,
  writeEditTimes,
  type Clock,
} from './times';
import type {Row} from '../records/rows';

export const isOnTopOf = (ours: Row, theirs: Row) =>
  ours.baseRevisions?.includes(revisionOf(theirs.record)) ?? false;

/** Of these parts, those that were edited in `loser` and that `winner` was not based on. */
export function unseenParts(loser: Row, winner: Row, parts: Part[]) {
  if (loser.origin === 'automatic' || isOnTopOf(winner, loser)) return [];
  const timeOf = readEditTimes(loser);
  return parts.filter(
    part =>
      timeOf(part) &&
      !winner.unsentParts?.[part]?.includes(partRevisionOf(loser, part)),
  );
}

/**
 * Lays our unsent parts over a living record from the server, wherever they
 * were made on top of it or later. The row is `theirs` if that adds nothing.
 */
export function mergeParts(clock: Clock, ours: Row, theirs: Row) {
  const unsent = unsentParts(ours);
  const [ourTime, theirTime] = [ours, theirs].map(readEditTimes);
  const isOnTop = isOnTopOf(ours, theirs);
  const won: Part[] = [];
  const lost: Part[] = [];
  const stillUnsent: Row['unsentParts'] = {};
  for (const part of partsOf(ours.record).filter(each => each in unsent)) {
    const revision = partRevisionOf(theirs, part);
    const wins =
      isOnTop ||
      unsent[part].includes(revision) ||
      isLater(clock, ourTime(part), theirTime(part));
    (wins ? won : lost).push(part);
    if (wins) stillUnsent[part] = [...new Set([...unsent[part], revision])];
  }

  const record = takeParts(theirs.record, ours.record, won);
  if (ours.origin === 'edit')
    record.updatedAt = theirs.imported
      ? ours.record.updatedAt
      : latestOf(clock, [ours.record.updatedAt, record.updatedAt]);
  if (dequal(record, theirs.record)) return {row: theirs, won, lost};

  const row: Row = {
    ...ours,
    // A push tells by the object whether a row has changed under it.
    record: dequal(record, ours.record) ? ours.record : record,
    syncState: 'pending',
    imported: ours.imported && theirs.imported,
    unsentParts: stillUnsent,
    editTimes: writeEditTimes(record, part =>
      (won.includes(part) ? ourTime : theirTime)(part),
    ),
  };
  return {row, won, lost};
}
