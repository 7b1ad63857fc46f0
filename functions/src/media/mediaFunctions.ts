import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {HttpsError} from 'firebase-functions/https';

import {BAD_SIZE_MESSAGE} from '@/domain/calls';
import {
  fileType,
  idOfFile,
  remoteFolder,
  remotePathOf,
  VARIANTS,
} from '@/domain/media/names';

import {defineCall, requireSignIn} from '../defineCall';
import {MEDIA_SECRETS, removeKeys, signUrl} from './bucket';
import {users} from '../account/documents';

const OPTIONS = {secrets: MEDIA_SECRETS};

/** Only a plain name is taken from the caller: `a/../b` would be signed as `b`. */
function callersFile(path: string, caller: string | undefined) {
  const uid = requireSignIn(caller);
  const folder = remoteFolder(uid);
  const name = path.slice(folder.length);
  const id = idOfFile(name);
  if (!path.startsWith(folder) || !id)
    throw new HttpsError('permission-denied', 'This is not one of your files.');
  return {uid, id, key: folder + name};
}

const readAttachment = (uid: string, id: string) =>
  users().doc(uid).collection('attachments').doc(id).get();

/** An undone import's wait too, since an edit of their entry may be on its way. */
const holdsFiles = (attachment: DocumentSnapshot) =>
  attachment.get('deleted') === false || Boolean(attachment.get('removedAt'));

export const signMediaUpload = defineCall(
  'signMediaUpload',
  OPTIONS,
  async ({path, bytes}, caller) => {
    const {uid, id, key} = callersFile(path, caller);
    const {type, maxBytes} = fileType(key);
    if (!Number.isInteger(bytes) || bytes < 1 || bytes > maxBytes)
      throw new HttpsError('invalid-argument', BAD_SIZE_MESSAGE);

    // A deleted user's token stays valid for up to an hour.
    const [user, attachment] = await Promise.all([
      users().doc(uid).get(),
      readAttachment(uid, id),
    ]);
    if (user.get('pendingDelete') !== false || !user.get('diaryId'))
      throw new HttpsError(
        'permission-denied',
        'This account takes no uploads.',
      );
    if (attachment.get('deleted') !== false)
      throw new HttpsError('not-found', 'The file belongs to no synced entry.');

    return signUrl('PUT', key, {
      'Content-Type': type,
      'Content-Length': String(bytes),
    });
  },
);

export const signMediaDownload = defineCall(
  'signMediaDownload',
  OPTIONS,
  async ({path}, caller) => signUrl('GET', callersFile(path, caller).key),
);

/**
 * An undone import may have been imported again, under the same ids. And if the
 * tombstone is merely yet to arrive, its trigger removes the files.
 */
async function removeUnlessHeld(uid: string, id: string, keys: string[]) {
  if (!holdsFiles(await readAttachment(uid, id))) await removeKeys(keys);
}

export const removeMedia = defineCall(
  'removeMedia',
  OPTIONS,
  async ({path}, caller) => {
    const {uid, id, key} = callersFile(path, caller);
    return removeUnlessHeld(uid, id, [key]);
  },
);

/** Whichever device or function made the tombstone, its files follow it. */
export const removeDeletedMedia = onDocumentUpdated(
  {...OPTIONS, document: 'users/{uid}/attachments/{id}', retry: true},
  async ({data, params: {uid, id}}) => {
    if (!data || holdsFiles(data.after) || !holdsFiles(data.before)) return;
    // A tombstone does not say which kind it was.
    const keys = (['photo', 'video'] as const).flatMap(kind =>
      VARIANTS.map(variant => remotePathOf(uid, {id, kind}, variant)),
    );
    await removeUnlessHeld(uid, id, [...new Set(keys)]);
  },
);
