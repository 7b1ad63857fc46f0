import {
  parseStoredName,
  sealedSize,
  sortPlainFiles,
} from '@/domain/encryption/sealedFiles';
import {idOfFile} from '@/domain/media/names';
import type {MediaStore} from '@/services/media/mediaStore';

import type {MemoryServer} from './memoryServer';

const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
const idOf = (path: string) => idOfFile(parseStoredName(nameOf(path)).name)!;

/** One media server for several devices, guarded as the Cloud Functions guard it. */
export function createMemoryBucket(server: MemoryServer) {
  const objects = new Map<string, Uint8Array>();
  const recordOf = (path: string) => server.peek('attachments', idOf(path));
  const list = () =>
    Array.from(objects, ([name, {length}]) => ({name, bytes: length}));

  server.bucket.hasPlain = () => [...objects.keys()].some(idOfFile);
  server.bucket.empty = () => objects.clear();
  server.onWrite(({collection, id, data}) => {
    if (collection === 'attachments' && data.deleted)
      for (const name of objects.keys())
        if (idOf(name) === id) objects.delete(name);
  });

  /** For the device that has these files. */
  const storeFor = (disk: Map<string, Uint8Array>): MediaStore => ({
    async upload(file, path, onProgress) {
      const head = await server.readHead();
      const bytes = disk.get(file);
      if (!bytes) throw new Error('The file is no longer on this device.');
      const {name, keyId} = parseStoredName(nameOf(path));
      if (keyId !== head?.keyId)
        throw new Error("The file is not sealed with this backup's words.");
      const plain = head?.converting && objects.get(name);
      const isTwin = plain && sealedSize(plain.length) === bytes.length;
      if (!isTwin && recordOf(path)?.deleted !== false)
        throw new Error('The file belongs to no synced entry.');
      objects.set(nameOf(path), bytes);
      onProgress(1);
    },
    async getUrl(path) {
      const bytes = objects.get(nameOf(path));
      if (bytes) disk.set(`fake-media-server/${path}`, bytes);
      else disk.delete(`fake-media-server/${path}`);
      return `memory:fake-media-server/${path}`;
    },
    async remove(path) {
      if (recordOf(path)?.deleted) objects.delete(nameOf(path));
    },
    list: async (_, onPage) => onPage(list()),
    async sweepPlain() {
      const keyId = (await server.readHead())?.keyId;
      if (!keyId) return {files: [], left: 0, sealed: 0};
      for (const name of objects.keys())
        if (idOfFile(name) && recordOf(name)?.deleted) objects.delete(name);
      const {replaced, left, sealed} = sortPlainFiles(list(), keyId);
      replaced.forEach(({name}) => objects.delete(name));
      return {files: left, left: left.length, sealed};
    },
  });

  return {objects, storeFor};
}
