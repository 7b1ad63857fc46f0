import {getFirestore} from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import {AT_ONCE} from '../forEachDocument';
import {users} from './documents';
import {MEDIA_SECRETS, removeAllMedia} from '../media/bucket';

/** The options of every function that may remove a diary. */
export const REMOVING = {
  secrets: MEDIA_SECRETS,
  timeoutSeconds: 540,
  memory: '512MiB' as const,
};

const DELETES_PER_SECOND = 2000;

/** For the whole instance, since each holds thousands of deletes in memory. */
const removals = pLimit(AT_ONCE);

async function removeRecords(uid: string) {
  const firestore = getFirestore();
  const writer = firestore.bulkWriter({
    throttling: {initialOpsPerSecond: DELETES_PER_SECOND},
  });
  try {
    for (const collection of await users().doc(uid).listCollections())
      await firestore.recursiveDelete(collection, writer);
  } finally {
    await writer.close();
  }
}

/**
 * Cut short, it can be run again. The words go first, so that they never wait
 * for the media server. The user record goes last, because it is what keeps
 * devices from writing meanwhile.
 */
export async function removeDiary(uid: string) {
  await removals(() => removeRecords(uid));
  await removeAllMedia(uid);
  await users().doc(uid).delete();
}
