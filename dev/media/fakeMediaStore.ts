import {sortPlainFiles} from '@/domain/encryption/sealedFiles';
import type {FilePath, Files} from '@/services/files/files';
import type {MediaStore} from '@/services/media/mediaStore';

const CHUNK_BYTES = 1024 * 1024;

// It plays the server, so signing out leaves it alone.
const kept = (path: string): FilePath => `documents/fake-media-server/${path}`;

/** Keeps files on the device. While `failure` gives an error, every call fails. */
export function createFakeMediaStore(
  files: Files,
  failure: () => Error | undefined = () => undefined,
  listElsewhere: MediaStore['list'] = async () => {},
): MediaStore {
  function failIfTold() {
    const error = failure();
    if (error) throw error;
  }

  async function listHere(folder: string) {
    const listed = [];
    for (const name of await files.list(kept(folder.replace(/\/$/, ''))))
      listed.push({name, bytes: (await files.size(kept(folder + name))) ?? 0});
    return listed;
  }

  return {
    async upload(localUri, path, onProgress) {
      failIfTold();
      const source = await files.read(localUri);
      try {
        const copy = await files.write(kept(path));
        for (let sent = 0; sent < source.size; sent += CHUNK_BYTES) {
          await copy.write(await source.read(sent, CHUNK_BYTES));
          onProgress(Math.min(1, (sent + CHUNK_BYTES) / source.size));
        }
        await copy.close();
      } finally {
        source.close();
      }
    },
    async getUrl(path) {
      failIfTold();
      return files.uri(kept(path));
    },
    async remove(path) {
      failIfTold();
      await files.remove(kept(path));
    },
    async list(folder, onPage) {
      failIfTold();
      await listElsewhere(folder, onPage);
      onPage(await listHere(folder));
    },
    async sweepPlain(folder, keyId) {
      failIfTold();
      const listing = await listHere(folder);
      const {replaced, left, sealed} = sortPlainFiles(listing, keyId);
      for (const {name} of replaced) await files.remove(kept(folder + name));
      return {files: left, left: left.length, sealed};
    },
  };
}
