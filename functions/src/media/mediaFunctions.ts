import {HttpsError} from 'firebase-functions/https';

import {BAD_SIZE_MESSAGE} from '@/domain/calls';
import {LIMITS} from '@/domain/limits';
import {fileName, fileType, idOfFile, remoteFolder} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';

import {defineCall, requireSignIn} from '../defineCall';
import {MEDIA_SECRETS, signUrl} from './bucket';
import {readAttachment, removeIfDeleted} from './leftovers';
import {reserveRoom} from './quota';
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
  return {uid, id, name, key: folder + name};
}

const isFileOf = (attachment: Attachment, name: string, bytes: number) =>
  name === fileName(attachment, 'thumbnail')
    ? bytes <= LIMITS.thumbnailBytes
    : name === fileName(attachment, 'full') && bytes === attachment.bytes;

export const signMediaUpload = defineCall(
  'signMediaUpload',
  OPTIONS,
  async ({path, bytes}, caller) => {
    const {uid, id, name, key} = callersFile(path, caller);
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
    if (!isFileOf(attachment.data() as Attachment, name, bytes))
      throw new HttpsError(
        'invalid-argument',
        'The file is not the one that its entry describes.',
      );
    await reserveRoom(uid, key, bytes);

    return signUrl('PUT', key, {
      'Content-Type': type,
      'Content-Length': String(bytes),
    });
  },
);

export const signMediaDownloads = defineCall(
  'signMediaDownloads',
  OPTIONS,
  async ({paths}, caller) => {
    const keys = paths.map(path => callersFile(path, caller).key);
    return Promise.all(keys.map(key => signUrl('GET', key)));
  },
);

export const removeMedia = defineCall(
  'removeMedia',
  OPTIONS,
  async ({path}, caller) => {
    const {uid, id, key} = callersFile(path, caller);
    return removeIfDeleted(uid, id, [key]);
  },
);
