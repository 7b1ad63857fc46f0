import {
  fileName,
  idOfFile,
  remoteFolder,
  remotePathOf,
  VARIANTS,
} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';
import type {RemoteMedia} from '@/services/encryption/sealedMedia';
import {inPieces} from '@/services/slices';

const RECORDS_AT_ONCE = 400;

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
  // By the records' own ids, since a lifetime's file names would fill tens of megabytes.
  const held = VARIANTS.map(variant => ({variant, ids: new Set<string>()}));
  await remoteMedia.list(remoteFolder(store.uid), files => {
    for (const {name, bytes} of files) {
      const record = store.record('attachments', idOfFile(name) ?? '');
      if (record && bytes)
        held
          .find(({variant}) => fileName(record, variant) === name)
          ?.ids.add(record.id);
    }
  });
  const isHeld = ({id}: Attachment) => held.every(({ids}) => ids.has(id));

  let wasWrong = false;
  // A commit for each piece, so that a save does not wait for them all.
  await inPieces(records, RECORDS_AT_ONCE, async piece => {
    const found = new Set(
      piece.filter(
        each => !each.remotePath && isHeld(each) && !isQueued(each.id),
      ),
    );
    const missing = piece.filter(each => each.remotePath && !isHeld(each));
    const ids = [...missing, ...found].map(({id}) => id);
    if (!ids.length) return;
    wasWrong = true;
    await diary.amend('attachments', ids, record => {
      if (found.has(record))
        return {remotePath: remotePathOf(store.uid, record, 'full')};
      return record.remotePath && !isHeld(record) ? {remotePath: null} : null;
    });
  });
  return wasWrong;
}
