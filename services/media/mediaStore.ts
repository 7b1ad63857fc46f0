import type {ListedFile} from '@/domain/encryption/sealedFiles';
import type {FileRef} from '@/services/files/files';

/** Where photos and videos are backed up. Paths come from remotePathOf. */
export type MediaStore = {
  /** Resolves only once the whole file is stored. */
  upload(
    localUri: FileRef,
    path: string,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** A URL to fetch soon. */
  getUrl(path: string): Promise<string>;
  /** A file that is not there is no error. */
  remove(path: string): Promise<void>;
  /** Hands over every file in the folder, a page at a time. It rejects if it cannot tell of them all. */
  list(folder: string, onPage: (files: ListedFile[]) => void): Promise<void>;
  /**
   * Removes the plain files that have a whole sealed twin. It counts those that
   * are left and those that are sealed, and names the next to seal.
   */
  sweepPlain(
    folder: string,
    keyId: string,
  ): Promise<{files: ListedFile[]; left: number; sealed: number}>;
};

/** The account may store no more, whichever file it sends. */
export class StoreFull extends Error {}

/** Our own back end is out of reach, which says nothing of the media server. */
export class OutOfReach extends Error {
  constructor() {
    super('Your backup is out of reach. Check your connection.');
  }
}
