import {keepAsVersion, planEdit, type Replica} from './changes';
import {losesAnything} from './losses';
import {takeParts} from './parts';
import {differingContent} from './revisions';
import {isLater, readEditTimes} from './times';
import {liveRecord, type Change} from '../records/rows';
import type {Entry} from '../records/schemas';

/**
 * Takes from an archive's copy of a living entry what it changed later, and keeps
 * the words that lose. Nothing, once the same copy has been taken.
 */
export function planArchived(replica: Replica, archived: Entry): Change[] {
  const row = replica.row('entries', archived.id);
  const here = liveRecord(row);
  if (!row || !here) return [];
  const timeOf = readEditTimes(row);
  const later = differingContent(archived, here).filter(part =>
    isLater(replica, archived.updatedAt, timeOf(part)),
  );
  const next = takeParts(here, archived, later);
  return [
    ...[here, archived]
      .filter(entry => losesAnything(entry, next))
      .flatMap(entry => keepAsVersion(replica, entry, 'replaced')),
    ...(later.length ? [planEdit(replica, 'entries', next)] : []),
  ];
}
