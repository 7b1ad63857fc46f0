import {
  fileName,
  remoteFolder,
  remotePathOf,
  VARIANTS,
} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';

import type {MediaStore} from './mediaStore';

/**
 * Makes each remotePath say what the media server really holds. Whichever device
 * has a file that turns out to be missing then sends it again. True if any
 * was wrong.
 */
export async function correctRemotePaths(
  diary: Diary,
  mediaStore: MediaStore,
  isQueued: (id: string) => boolean,
) {
  const {store} = diary;
  // Read first: the listing says nothing of a record that changes after it began.
  const records = store.records('attachments');
  if (!records.length) return false;
  const listing = await mediaStore.list(remoteFolder(store.uid));
  const held = new Set(listing.flatMap(({name, bytes}) => (bytes ? name : [])));
  const isHeld = (attachment: Attachment) =>
    VARIANTS.every(variant => held.has(fileName(attachment, variant)));
  const wrong = new Set(
    records.filter(each =>
      each.remotePath ? !isHeld(each) : isHeld(each) && !isQueued(each.id),
    ),
  );
  await diary.amend(
    'attachments',
    Array.from(wrong, ({id}) => id),
    record =>
      wrong.has(record)
        ? {
            remotePath: record.remotePath
              ? null
              : remotePathOf(store.uid, record, 'full'),
          }
        : null,
  );
  return wrong.size > 0;
}
