import {idFrom} from '@/domain/import/found';
import type {Shot} from '@/domain/photos/shots';
import type {Attachment} from '@/domain/records/schemas';
import {chooseImportIds, type Importer} from '@/services/encryption/importIds';

/**
 * An attachment's id comes from its file, and from how often that has been
 * added. So any device can tell what is in the diary, with no list to keep.
 */
export function traceShot(importer: Importer, key: string) {
  const {diary} = importer;
  const chooseId = chooseImportIds(importer);
  const {store} = diary;
  const strays: Attachment[] = [];
  let added: Shot['added'];
  for (let times = 0; ; times++) {
    const freeId = chooseId('attachments', idFrom('photos', key, times));
    if (diary.canImport('attachments', freeId)) return {freeId, added, strays};

    const attachment = store.record('attachments', freeId);
    // A kill can leave it stored without its entry, which is not to have added it.
    if (attachment && diary.canImport('entries', attachment.entryId)) {
      strays.push(attachment);
      continue;
    }
    const isHere =
      attachment?.removedAt === null &&
      store.record('entries', attachment.entryId);
    added = isHere ? 'here' : (added ?? 'removed');
  }
}
