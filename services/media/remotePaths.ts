import {
  fileName,
  remoteFolder,
  remotePathOf,
  VARIANTS,
} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';
import type {RemoteMedia} from '@/services/encryption/sealedMedia';

/**
 * Makes each remotePath say what the media server really holds. Whichever device
 * has a file that turns out to be missing then sends it again. True if any
 * was wrong.
 */
export async function correctRemotePaths(
  diary: Diary,
  remoteMedia: RemoteMedia,
  isQueued: (id: string) => boolean,
) {
  const {store} = diary;
  // Read first: the listing says nothing of an upload that ends after it began.
  const records = store.records('attachments');
  if (!records.length) return false;
  const listing = await remoteMedia.list(remoteFolder(store.uid));
  const held = new Set(listing.flatMap(({name, bytes}) => (bytes ? name : [])));
  const isHeld = (attachment: Attachment) =>
    VARIANTS.every(variant => held.has(fileName(attachment, variant)));
  const found = new Set(
    records.filter(
      each => !each.remotePath && isHeld(each) && !isQueued(each.id),
    ),
  );
  const missing = records.filter(each => each.remotePath && !isHeld(each));
  const ids = [...missing, ...found].map(({id}) => id);
  await diary.amend('attachments', ids, record => {
    if (found.has(record))
      return {remotePath: remotePathOf(store.uid, record, 'full')};
    return record.remotePath && !isHeld(record) ? {remotePath: null} : null;
  });
  return ids.length > 0;
}
