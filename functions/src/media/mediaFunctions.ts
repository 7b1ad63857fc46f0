import {HttpsError} from 'firebase-functions/https';

import {BAD_SIZE_MESSAGE} from '@/domain/calls';
import {
  openedSize,
  parseStoredName,
  sealedSize,
} from '@/domain/encryption/sealedFiles';
import {LIMITS} from '@/domain/limits';
import {
  contentTypeOf,
  fileName,
  fileType,
  idOfFile,
  remoteFolder,
} from '@/domain/media/names';
import type {Attachment} from '@/domain/records/schemas';

import {defineCall, requireSignIn} from '../defineCall';
import {listKeys, MEDIA_SECRETS, signUrl} from './bucket';
import {readAttachment, removeIfDeleted} from './leftovers';
import {notePlainSigning, reserveRoom} from './quota';
import {users} from '../account/documents';

const OPTIONS = {secrets: MEDIA_SECRETS};

/** Only a bare name is taken from the caller: `a/../b` would be signed as `b`. */
function callersFile(path: string, caller: string | undefined) {
  const uid = requireSignIn(caller);
  const folder = remoteFolder(uid);
  const {name, keyId} = parseStoredName(path.slice(folder.length));
  const id = idOfFile(name);
  if (!path.startsWith(folder) || !id)
    throw new HttpsError('permission-denied', 'This is not one of your files.');
  return {uid, id, name, keyId, key: path};
}

type CallersFile = ReturnType<typeof callersFile>;

const isFileOf = (attachment: Attachment, name: string, bytes: number) =>
  name === fileName(attachment, 'thumbnail')
    ? bytes <= LIMITS.thumbnailBytes
    : name === fileName(attachment, 'full') && bytes === attachment.bytes;

/** A deleted user's token stays valid for up to an hour. */
async function requireOpenDiary({uid, keyId}: CallersFile) {
  const user = (await users().doc(uid).get()).data();
  const refuse = (why: string) => new HttpsError('permission-denied', why);
  if (user?.pendingDelete !== false || !user.diaryId)
    throw refuse('This account takes no uploads.');
  if (user.keyId !== keyId)
    throw refuse("The file is not sealed with this backup's words.");
  return user;
}

/** Such a file needs no record and no room, since the plain one goes for it. */
async function isSealedTwin({uid, name}: CallersFile, bytes: number) {
  const key = remoteFolder(uid) + name;
  for await (const files of listKeys(key))
    if (
      files.some(each => each.key === key && sealedSize(each.bytes) === bytes)
    )
      return true;
  return false;
}

async function admitNewFile(file: CallersFile, bytes: number) {
  const {uid, id, name, keyId, key} = file;
  const plainBytes = keyId ? openedSize(bytes) : bytes;
  const {maxBytes} = fileType(name);
  if (!Number.isInteger(bytes) || plainBytes < 1 || plainBytes > maxBytes)
    throw new HttpsError('invalid-argument', BAD_SIZE_MESSAGE);

  const attachment = await readAttachment(uid, id);
  if (attachment.get('deleted') !== false)
    throw new HttpsError('not-found', 'The file belongs to no synced entry.');
  if (!isFileOf(attachment.data() as Attachment, name, plainBytes))
    throw new HttpsError(
      'invalid-argument',
      'The file is not the one that its entry describes.',
    );
  await reserveRoom(uid, key, bytes);
  if (keyId) return;
  // In this order, encryption either stops the upload or knows to wait for it.
  await notePlainSigning(uid);
  await requireOpenDiary(file);
}

export const signMediaUpload = defineCall(
  'signMediaUpload',
  OPTIONS,
  async ({path, bytes}, caller) => {
    const file = callersFile(path, caller);
    const {converting} = await requireOpenDiary(file);
    if (!converting || !(await isSealedTwin(file, bytes)))
      await admitNewFile(file, bytes);

    return signUrl('PUT', file.key, {
      'Content-Type': contentTypeOf(file.key),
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
    await removeIfDeleted(uid, id, [key]);
  },
);
