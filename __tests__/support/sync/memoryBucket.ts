import {idOfFile} from '@/domain/media/names';
import type {MediaStore} from '@/services/media/mediaStore';
import {possibleFileNames} from '@/services/media/ownFiles';

import type {MemoryServer} from './memoryServer';

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** One media server for several devices, guarded as the Cloud Functions guard it. */
export function createMemoryBucket(server: MemoryServer) {
  const objects = new Map<string, Uint8Array>();
  const recordOf = (path: string) =>
    server.peek('attachments', idOfFile(nameOf(path))!);

  server.onWrite(({collection, id, data}) => {
    if (collection === 'attachments' && data.deleted)
      possibleFileNames(id).forEach(name => objects.delete(name));
  });

  /** For the device that has these files. */
  const storeFor = (disk: Map<string, Uint8Array>): MediaStore => ({
    async upload(file, path, onProgress) {
      const bytes = disk.get(file);
      if (!bytes) throw new Error('The file is no longer on this device.');
      if (recordOf(path)?.deleted !== false)
        throw new Error('The file belongs to no synced entry.');
      objects.set(nameOf(path), bytes);
      onProgress(1);
    },
    async getUrl(path) {
      const bytes = objects.get(nameOf(path));
      if (bytes) disk.set(`fake-media-server/${path}`, bytes);
      return `memory:fake-media-server/${path}`;
    },
    async remove(path) {
      if (recordOf(path)?.deleted) objects.delete(nameOf(path));
    },
    list: async () =>
      Array.from(objects, ([name, {length}]) => ({name, bytes: length})),
  });

  return {objects, storeFor};
}
