import {toByteArray} from 'base64-js';

import {LIMITS} from '@/domain/limits';
import type {Attachment} from '@/domain/records/schemas';
import type {Account} from '@/services/account/openAccount';
import {TEMPORARY_FOLDER, type FilePath} from '@/services/files/files';
import {writeWhole} from '@/services/files/wholeFile';

const FOLDER = `${TEMPORARY_FOLDER}/shared` as const;

/**
 * The file stays until the next is shared, since on Android the chosen app goes
 * on reading it. Each has a path of its own, or that app may show the last one.
 */
async function shareJpeg(
  {services: {files, documents, newId}}: Account,
  name: string,
  store: (path: FilePath) => Promise<void>,
) {
  const path: FilePath = `${FOLDER}/${newId()}/${name}`;
  await files.remove(FOLDER);
  await store(path);
  await documents.share({uri: await files.uri(path), name, kind: 'jpg'});
}

export const sharePostcard = (account: Account, base64: string) =>
  shareJpeg(account, 'Postcard.jpg', path =>
    writeWhole(account.services.files, path, toByteArray(base64)),
  );

/** It is encoded anew, since one from an archive was stored with whatever it held. */
export async function sharePhoto(account: Account, photo: Attachment) {
  const {files, encodeJpeg} = account.services;
  const stored = await account.media.findFile(photo, 'full');
  const {uri} = await encodeJpeg(await files.uri(stored), LIMITS.photoEdge);
  await shareJpeg(account, 'Photo.jpg', path => files.move(uri, path));
}
