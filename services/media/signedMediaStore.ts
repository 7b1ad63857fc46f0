import {fileType} from '@/domain/media/names';
import type {CallFunction} from '@/services/backend/call';
import type {Files} from '@/services/files/files';

import {OutOfReach, type MediaStore} from './mediaStore';

/** The codes with which the functions themselves say no. */
const REFUSALS =
  /^functions\/(failed-precondition|permission-denied|invalid-argument|not-found)$/;

/** Plain HTTPS to URLs that our Cloud Functions sign for an S3-compatible server. */
export function createSignedMediaStore(
  call: CallFunction,
  files: Files,
): MediaStore {
  const ask = <Result>(name: string, data: object) =>
    call<Result>(name, data).catch((error: Error & {code?: string}) => {
      if (!REFUSALS.test(error.code ?? '')) throw new OutOfReach();
      // The SDK appends the HTTP status to the function's sentence.
      throw new Error(error.message.replace(/ \[\d+\]$/, ''));
    });

  return {
    async upload(localUri, path, onProgress, signal) {
      const bytes = await files.size(localUri);
      if (!bytes) throw new Error('The file is no longer on this device.');
      const url = await ask<string>('signMediaUpload', {path, bytes});
      const status = await files
        .send(localUri, url, {type: fileType(path).type, onProgress, signal})
        .catch(() => {
          throw new Error('The media server cannot be reached.');
        });
      if (status < 200 || status >= 300)
        throw new Error(`The media server refused the file (HTTP ${status}).`);
    },
    getUrl: path => ask('signMediaDownload', {path}),
    remove: async path => void (await ask('removeMedia', {path})),
  };
}
