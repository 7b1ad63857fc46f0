import pLimit from 'p-limit';

import {MINUTE_MS} from '@/domain/dates';
import type {ListedFile} from '@/domain/encryption/sealedFiles';
import {remoteFolder} from '@/domain/media/names';
import {withTimeout} from '@/services/backend/timeout';
import {withTemporaryFile} from '@/services/files/withTemporaryFile';
import {signDownload} from '@/services/media/download';
import {OutOfReach} from '@/services/media/mediaStore';
import {ownFolder} from '@/services/media/ownFiles';
import type {Services} from '@/services/services';
import type {Progress} from '@/services/sync/round';

import type {Keys} from './keys';
import type {RemoteMedia} from './sealedMedia';

const AT_ONCE = 3;
/** 1 Mbit/s, which the files under way share. */
const SLOW_BYTES_PER_MS = 125 / AT_ONCE;

/** Enough to fetch a file and send it back. */
const timeoutFor = ({bytes}: ListedFile) =>
  10 * MINUTE_MS + (2 * bytes) / SLOW_BYTES_PER_MS;

type Pass = {
  services: Pick<Services, 'mediaStore' | 'files' | 'newId'>;
  remoteMedia: RemoteMedia;
  keys: Keys;
  signal: AbortSignal;
  /** False while uploads wait for Wi-Fi. */
  mayUpload(): boolean;
  onProgress(progress: Progress): void;
};

async function convertFile(
  {services, remoteMedia, keys: {uid}, signal}: Pass,
  {name, bytes}: ListedFile,
) {
  const path = remoteFolder(uid) + name;
  const isWhole = async (file: string) =>
    (await services.files.size(file)) === bytes;
  const send = (file: string) =>
    remoteMedia.upload(file, path, () => {}, signal);

  const original = `${ownFolder(uid)}/${name}`;
  if (await isWhole(original)) return send(original);
  return withTemporaryFile(services, async copy => {
    const download = await signDownload(services, path);
    await download(copy, signal);
    if (!(await isWhole(copy)))
      throw new Error('The media server sent only part of a file.');
    await send(copy);
  });
}

/**
 * Sends a sealed twin of each plain file. The bucket is the list of work, so a
 * kill loses none. A file that fails holds up no other, and fails the pass at its
 * end. False if the rest waits for Wi-Fi.
 */
export async function convertFiles(pass: Pass) {
  const {services, keys, signal, mayUpload, onProgress} = pass;
  const limit = pLimit(AT_ONCE);
  const tried = new Set<string>();
  let failure: unknown = new Error('The media server did not keep a file.');
  const mustStop = () => signal.aborted || failure instanceof OutOfReach;

  while (!mustStop()) {
    const {files, left, sealed} = await services.mediaStore.sweepPlain(
      remoteFolder(keys.uid),
      keys.keyId,
    );
    if (!left) return true;
    let done = sealed;
    const total = sealed + left;
    onProgress({done, total});
    if (!mayUpload()) return false;

    const untried = files.filter(({name}) => !tried.has(name));
    if (files.length && !untried.length) break;
    const tryFile = async (file: ListedFile) => {
      if (mustStop()) return;
      tried.add(file.name);
      await withTimeout(convertFile(pass, file), timeoutFor(file)).then(
        () => onProgress({done: ++done, total}),
        error => (failure = error),
      );
    };
    await Promise.all(untried.map(file => limit(tryFile, file)));
  }
  if (signal.aborted) return false;
  throw failure;
}
