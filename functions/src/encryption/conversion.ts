import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';

import {isReadable} from '@/domain/encryption/envelope';
import {sortPlainFiles, type ListedFile} from '@/domain/encryption/sealedFiles';
import {idOfFile, remoteFolder} from '@/domain/media/names';
import {COLLECTIONS, isReservedId} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';

import {users} from '../account/documents';
import {defineCall, requireSignIn} from '../defineCall';
import {
  LATE_UPLOAD_MS,
  listKeys,
  MEDIA_SECRETS,
  removeKeys,
} from '../media/bucket';
import {removeIfDeleted} from '../media/leftovers';
import {readPlainSignedAt} from '../media/quota';
import {pagesOf} from '../pagesOf';

const OPTIONS = {
  secrets: MEDIA_SECRETS,
  timeoutSeconds: 300,
  memory: '512MiB' as const,
};
const FILES_PER_CALL = 500;

async function listPlainFiles(uid: string, keyId: string) {
  const folder = remoteFolder(uid);
  const listing: ListedFile[] = [];
  for await (const page of listKeys(folder))
    for (const {key, bytes} of page)
      listing.push({name: key.slice(folder.length), bytes});
  return sortPlainFiles(listing, keyId);
}

/**
 * Removes the plain files that have a whole sealed twin or were deleted, and names
 * some of the rest. One with no record is named too: it may be the last copy.
 */
export const sweepPlainMedia = defineCall(
  'sweepPlainMedia',
  OPTIONS,
  async (_request, caller) => {
    const uid = requireSignIn(caller);
    const keyId = (await users().doc(uid).get()).data()?.keyId;
    if (!keyId) return {files: [], left: 0, sealed: 0};

    const keyOf = ({name}: ListedFile) => remoteFolder(uid) + name;
    const {replaced, left, sealed} = await listPlainFiles(uid, keyId);
    await removeKeys(replaced.map(keyOf));

    const next = left.splice(0, FILES_PER_CALL);
    const removed = await Promise.all(
      next.map(file => {
        const id = idOfFile(file.name)!;
        return !isReservedId(id) && removeIfDeleted(uid, id, [keyOf(file)]);
      }),
    );
    const files = next.filter((_, index) => !removed[index]);
    return {files, left: files.length + left.length, sealed};
  },
);

async function findPlainRecord(uid: string, upTo: number) {
  for (const collection of COLLECTIONS) {
    const earlier = users()
      .doc(uid)
      .collection(collection)
      .where('seq', '<=', upTo);
    for await (const page of pagesOf(
      earlier.select('seq', 'deleted', 'sealed'),
    ))
      if (page.some(each => isReadable({data: each.data()}))) return true;
  }
  return false;
}

/** Does nothing if the diary is no longer as it was found, with nothing readable. */
const endConversion = (uid: string, checked: UserRecord) =>
  getFirestore().runTransaction(async transaction => {
    const user = users().doc(uid);
    const head = (await transaction.get(user)).data();
    if (
      head?.diaryId === checked.diaryId &&
      isDeepStrictEqual(head.converting, checked.converting)
    )
      transaction.update(user, {converting: FieldValue.delete()});
  });

/** The only way in which a diary comes to count as encrypted. */
export const finishEncryption = defineCall(
  'finishEncryption',
  OPTIONS,
  async (_request, caller) => {
    const uid = requireSignIn(caller);
    const head = (await users().doc(uid).get()).data();
    if (!head?.keyId || !head.converting)
      return {hasPlainRecords: false, waitMs: 0};
    const {upTo, plainSignedAt = await readPlainSignedAt(uid)} =
      head.converting;
    if (await findPlainRecord(uid, upTo))
      return {hasPlainRecords: true, waitMs: 0};

    // The time comes before the listing, which then shows every late upload.
    const waitMs = Math.max(0, plainSignedAt + LATE_UPLOAD_MS - Date.now());
    if (!waitMs) {
      const {replaced, left} = await listPlainFiles(uid, head.keyId);
      if (!replaced.length && !left.length) await endConversion(uid, head);
    }
    return {hasPlainRecords: false, waitMs};
  },
);
