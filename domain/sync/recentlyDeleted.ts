import {DAY_MS} from '../dates';
import {LIMITS} from '../limits';
import {liveRecord, type Row} from '../records/rows';
import type {Attachment, Version} from '../records/schemas';

export const KEPT_MS = LIMITS.recentlyDeletedDays * DAY_MS;

export type DeletedItem = {id: string; deletedAt: number} & (
  {versions: Version[]; attachment?: undefined} | {attachment: Attachment}
);

export const daysLeft = (deletedAt: number, now: number) =>
  Math.min(
    LIMITS.recentlyDeletedDays,
    Math.max(0, Math.ceil((deletedAt + KEPT_MS - now) / DAY_MS)),
  );

/** The server's clock counts the days. Until it has spoken, the device's will do. */
const deletionTime = ({expiresAt}: Row, byDevice: number) =>
  expiresAt === undefined ? byDevice : expiresAt - KEPT_MS;

/**
 * Newest first. The versions of an entry that is gone stay together, for as
 * long as the newest of them.
 */
export function recentlyDeleted(
  versions: readonly Row<'versions'>[],
  attachments: readonly Row<'attachments'>[],
  isGone: (entryId: string) => boolean,
): DeletedItem[] {
  const byEntry = new Map<string, DeletedItem & {versions: Version[]}>();
  for (const row of versions) {
    const version = liveRecord(row);
    if (!version || !isGone(version.entry.id)) continue;
    const {id} = version.entry;
    const item = byEntry.get(id) ?? {id, deletedAt: -Infinity, versions: []};
    item.deletedAt = Math.max(
      item.deletedAt,
      deletionTime(row, version.keptAt),
    );
    item.versions.push(version);
    byEntry.set(id, item);
  }

  const items: DeletedItem[] = [...byEntry.values()];
  for (const row of attachments) {
    const attachment = liveRecord(row);
    if (!attachment || attachment.removedAt === null) continue;
    const deletedAt = deletionTime(row, attachment.removedAt);
    items.push({id: attachment.id, deletedAt, attachment});
  }
  return items.sort((a, b) => b.deletedAt - a.deletedAt);
}

const isSuperseded = ({reason}: Version) =>
  Number(reason === 'edited' || reason === 'replaced');

const isConflict = ({reason}: Version) => Number(reason === 'conflict');

/** The version that holds a deleted entry's last words. */
export const lastWritten = (versions: Version[]) =>
  [...versions].sort(
    (a, b) =>
      isSuperseded(a) - isSuperseded(b) ||
      b.entry.updatedAt - a.entry.updatedAt ||
      // The words that lost a merge can share the merged entry's time.
      isConflict(a) - isConflict(b),
  )[0];
