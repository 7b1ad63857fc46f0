import {collection, getDocs, getFirestore} from 'firebase/firestore/lite';

import {fileName, VARIANTS} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';
import type {Files} from '@/services/files/files';
import {ownPath} from '@/services/media/ownFiles';

/**
 * The files that other devices have sent to fakes of their own, as the emulator's
 * records tell. Were they not listed, a second browser would report them lost.
 */
export const sentElsewhere = (files: Files) => async (folder: string) => {
  const {docs} = await getDocs(
    collection(getFirestore(), `${folder}attachments`),
  );
  const listed = [];
  for (const each of docs.map(snapshot => snapshot.data() as Attachment)) {
    if (!each.remotePath) continue;
    if (await files.size(ownPath(each.userId, each, 'full'))) continue;
    for (const variant of VARIANTS)
      listed.push({name: fileName(each, variant), bytes: each.bytes});
  }
  return listed;
};
