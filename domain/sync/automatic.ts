import type {Row} from '../records/rows';
import type {Attachment, Collection, Entry} from '../records/schemas';

const withLookup = (entry: Entry, other: Entry): Entry =>
  other.lookedUp &&
  !entry.lookedUp &&
  other.lat === entry.lat &&
  other.lng === entry.lng
    ? {
        ...entry,
        ...(entry.placeName === null &&
          other.autoNamed && {placeName: other.placeName, autoNamed: true}),
        city: other.city,
        countryCode: other.countryCode,
        lookedUp: true,
      }
    : entry;

const withUpload = (attachment: Attachment, {remotePath}: Attachment) =>
  remotePath && !attachment.remotePath
    ? {...attachment, remotePath}
    : attachment;

/**
 * The record with what automatic writes gave the copy that it replaces: a
 * place's name, or an upload's path. The same object if that is nothing.
 */
export function withAutomatic(
  collection: Collection,
  record: Row['record'],
  replaced: Row['record'] | undefined,
): Row['record'] {
  if (record.deleted || !replaced || replaced.deleted) return record;
  if (collection === 'entries')
    return withLookup(record as Entry, replaced as Entry);
  if (collection === 'attachments')
    return withUpload(record as Attachment, replaced as Attachment);
  return record;
}
