import {getFirestore} from 'firebase-admin/firestore';

import {users} from './documents';
import {MEDIA_SECRETS, removeAllMedia} from '../media/bucket';

/** The options of every function that may remove a diary. */
export const REMOVING = {secrets: MEDIA_SECRETS, timeoutSeconds: 540};

const DELETES_PER_SECOND = 2000;

/**
 * Cut short, it can be run again. The user record goes last, because it is
 * what keeps devices from writing meanwhile.
 */
export async function removeDiary(uid: string) {
  await removeAllMedia(uid);

  const firestore = getFirestore();
  const record = users().doc(uid);
  const writer = firestore.bulkWriter({
    throttling: {initialOpsPerSecond: DELETES_PER_SECOND},
  });
  try {
    for (const collection of await record.listCollections())
      await firestore.recursiveDelete(collection, writer);
  } finally {
    await writer.close();
  }
  await record.delete();
}
