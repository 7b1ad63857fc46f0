import {getFirestore, type DocumentSnapshot} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {error as logError} from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';

import {remoteFolder} from '@/domain/media/names';

import {forEachDocument} from '../forEachDocument';
import {LATE_UPLOAD_MS, listKeys, MEDIA_SECRETS, removeKeys} from './bucket';
import {users} from '../account/documents';

export const readAttachment = (uid: string, id: string) =>
  users().doc(uid).collection('attachments').doc(id).get();

/** An undone import's wait too, since an edit of their entry may be on its way. */
const holdsFiles = (attachment: DocumentSnapshot) =>
  attachment.get('deleted') === false || Boolean(attachment.get('removedAt'));

/**
 * Asks at the last moment, since an undone import may have been imported again
 * under the same ids. A file with no record stays: after a restore of the
 * database it may be the last copy. True if the files went.
 */
export async function removeIfDeleted(uid: string, id: string, keys: string[]) {
  if (!keys.length) return false;
  const attachment = await readAttachment(uid, id);
  const isDeleted = attachment.exists && !holdsFiles(attachment);
  if (isDeleted) await removeKeys(keys);
  return isDeleted;
}

/** By listing, because a tombstone does not say which files it had. */
async function removeFilesOf(uid: string, id: string) {
  for await (const files of listKeys(`${remoteFolder(uid)}${id}.`))
    await removeIfDeleted(
      uid,
      id,
      files.map(({key}) => key),
    );
}

/** Whichever device or function made the tombstone, its files follow it. */
export const removeDeletedMedia = onDocumentUpdated(
  {
    secrets: MEDIA_SECRETS,
    document: 'users/{uid}/attachments/{id}',
    retry: true,
  },
  async ({data, params: {uid, id}}) => {
    if (!data || holdsFiles(data.after) || !holdsFiles(data.before)) return;
    // A trigger's retries end after a day, and this note waits for good.
    await users()
      .doc(uid)
      .collection('leftovers')
      .doc(id)
      .set({sweepAt: Date.now() + LATE_UPLOAD_MS});
    await removeFilesOf(uid, id).catch(error =>
      logError("A deleted attachment's files wait for the sweep.", error),
    );
  },
);

/** Removes what the trigger could not, and uploads that landed after it. */
export const sweepLeftovers = onSchedule(
  {secrets: MEDIA_SECRETS, schedule: 'every 60 minutes', timeoutSeconds: 1800},
  () =>
    forEachDocument(
      getFirestore()
        .collectionGroup('leftovers')
        .where('sweepAt', '<=', Date.now())
        .orderBy('sweepAt'),
      async ({ref, updateTime}) => {
        await removeFilesOf(ref.parent.parent!.id, ref.id);
        await ref.delete({lastUpdateTime: updateTime});
      },
    ),
);
