import {DAY_MS} from '../dates';
import {LIMITS} from '../limits';
import type {Attachment, Version} from '../records/schemas';

const KEPT_MS = LIMITS.recentlyDeletedDays * DAY_MS;

export type DeletedItem = {id: string; deletedAt: number} & (
  {versions: Version[]; attachment?: undefined} | {attachment: Attachment}
);

/** What was deleted at or before this has had its time. */
export const expiryCutoff = (now: number) => now - KEPT_MS;

export const daysLeft = (deletedAt: number, now: number) =>
  Math.min(
    LIMITS.recentlyDeletedDays,
    Math.max(0, Math.ceil((deletedAt - expiryCutoff(now)) / DAY_MS)),
  );

/**
 * Newest first. `versions` are those whose entries are gone: each entry's stay
 * together, for as long as the newest of them.
 */
export function recentlyDeleted(
  versions: readonly Version[],
  attachments: readonly Attachment[],
): DeletedItem[] {
  const items: DeletedItem[] = [];
  const byEntry = new Map<string, Version[]>();
  for (const version of [...versions].sort((a, b) => b.keptAt - a.keptAt)) {
    const {id} = version.entry;
    const ofEntry = byEntry.get(id) ?? [];
    if (!ofEntry.length)
      items.push({id, deletedAt: version.keptAt, versions: ofEntry});
    ofEntry.push(version);
    byEntry.set(id, ofEntry);
  }
  for (const attachment of attachments) {
    const {id, removedAt} = attachment;
    if (removedAt !== null) items.push({id, deletedAt: removedAt, attachment});
  }
  return items.sort((a, b) => b.deletedAt - a.deletedAt);
}

/** The version that holds a deleted entry's last words. */
export const lastWritten = (versions: Version[]) =>
  versions.reduce((last, version) =>
    version.entry.updatedAt > last.entry.updatedAt ? version : last,
  );
