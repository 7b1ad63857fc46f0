import {isDiskFull} from '@/domain/failure';
import type {FilePath, Files} from '@/services/files/files';

import type {MediaStore} from './mediaStore';

/** If it rejects, part of a file may be left. */
export type Download = (to: FilePath, signal?: AbortSignal) => Promise<void>;

/** Signs now, so that many files share one call, and gives what fetches the file. */
export async function signDownload(
  {mediaStore, files}: {mediaStore: MediaStore; files: Files},
  path: string,
): Promise<Download> {
  const url = await mediaStore.getUrl(path);
  return (to, signal) =>
    files.fetch(url, to, signal).catch(error => {
      // The library's own message may spell out the signed URL.
      throw isDiskFull(error)
        ? error
        : new Error('The media server did not send the file.');
    });
}
