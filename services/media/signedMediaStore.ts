import DataLoader from 'dataloader';

import {DOWNLOADS_PER_CALL, type CallAnswer} from '@/domain/calls';
import {contentTypeOf} from '@/domain/media/names';
import type {FunctionsApi} from '@/services/backend/functionsApi';
import type {Files} from '@/services/files/files';

import {OutOfReach, StoreFull, type MediaStore} from './mediaStore';

/** The codes with which the functions themselves say no. */
const REFUSALS =
  /^functions\/(failed-precondition|permission-denied|invalid-argument|not-found)$/;

/** Long enough for a screenful of thumbnails to ask. */
const GATHER_MS = 40;

function explainRefusal(
  error: Error & {code?: string; details?: unknown},
): never {
  // Functions that are at their cap of instances give the same code, bare.
  const isFull = error.code === 'functions/resource-exhausted' && error.details;
  if (!isFull && !REFUSALS.test(error.code ?? '')) throw new OutOfReach();
  // The SDK appends the HTTP status to the function's sentence.
  const sentence = error.message.replace(/ \[\d+\]$/, '');
  throw isFull ? new StoreFull(sentence) : new Error(sentence);
}

/** Plain HTTPS to URLs that our Cloud Functions sign for an S3-compatible server. */
export function createSignedMediaStore(
  api: FunctionsApi,
  files: Files,
): MediaStore {
  const downloads = new DataLoader<string, string>(
    paths => api.signMediaDownloads([...paths]).catch(explainRefusal),
    {
      // A signed URL expires.
      cache: false,
      maxBatchSize: DOWNLOADS_PER_CALL,
      batchScheduleFn: send => setTimeout(send, GATHER_MS),
    },
  );

  return {
    async upload(localUri, path, onProgress, signal) {
      const bytes = await files.size(localUri);
      if (!bytes) throw new Error('The file is no longer on this device.');
      const url = await api.signMediaUpload(path, bytes).catch(explainRefusal);
      const status = await files
        .send(localUri, url, {type: contentTypeOf(path), onProgress, signal})
        .catch(() => {
          throw new Error('The media server cannot be reached.');
        });
      if (status < 200 || status >= 300)
        throw new Error(`The media server refused the file (HTTP ${status}).`);
    },
    getUrl: path => downloads.load(path),
    remove: async path =>
      void (await api.removeMedia(path).catch(explainRefusal)),
    sweepPlain: () => api.sweepPlainMedia().catch(explainRefusal),
    async list(folder, onPage) {
      let after: string | null = null;
      do {
        const page: CallAnswer<'listMedia'> = await api
          .listMedia(folder, after)
          .catch(explainRefusal);
        onPage(page.files);
        after = page.next;
      } while (after);
    },
  };
}
