import type {Files} from '@/services/files/files';

const SCHEME = 'memory:';

/** The Files service over a map. Addresses on the network are really asked. */
export function createMemoryFiles(contents = new Map<string, Uint8Array>()) {
  const keyOf = (file: string) => file.replace(SCHEME, '');
  const under = (folder: string) =>
    [...contents.keys()].filter(key => key.startsWith(`${folder}/`));
  function bytesOf(file: string) {
    const bytes = contents.get(keyOf(file));
    if (!bytes) throw new Error(`There is no file at ${file}`);
    return bytes;
  }

  return {
    contents,
    uri: async (path: string) => SCHEME + path,
    size: async (file: string) => contents.get(keyOf(file))?.length ?? null,
    async read(file: string) {
      const bytes = bytesOf(file);
      return {
        size: bytes.length,
        read: async (offset: number, length: number) =>
          new Uint8Array(bytes.subarray(offset, offset + length)),
        close() {},
      };
    },
    async write(path: string) {
      const chunks: Uint8Array[] = [];
      contents.set(path, new Uint8Array());
      return {
        write: async (bytes: Uint8Array) =>
          void chunks.push(Buffer.from(bytes)),
        close: async () => void contents.set(path, Buffer.concat(chunks)),
      };
    },
    async overwrite(file: string, offset: number, bytes: Uint8Array) {
      const changed = Buffer.from(bytesOf(file));
      changed.set(bytes, offset);
      contents.set(keyOf(file), changed);
    },
    async copy(file: string, to: string) {
      contents.set(to, bytesOf(file));
    },
    async move(file: string, to: string) {
      contents.set(to, bytesOf(file));
      contents.delete(keyOf(file));
    },
    async remove(file: string) {
      [keyOf(file), ...under(file)].forEach(key => contents.delete(key));
    },
    list: async (folder: string) => [
      ...new Set(
        under(folder).map(key => key.slice(folder.length + 1).split('/')[0]),
      ),
    ],
    async send(
      file: string,
      url: string,
      {type, onProgress, signal}: Parameters<Files['send']>[2],
    ) {
      const {status} = await fetch(url, {
        method: 'PUT',
        headers: {'Content-Type': type},
        body: new Uint8Array(bytesOf(file)),
        signal,
      });
      onProgress(1);
      return status;
    },
    async fetch(url: string, to: string, signal?: AbortSignal) {
      if (url.startsWith(SCHEME)) return void contents.set(to, bytesOf(url));
      const response = await fetch(url, {signal});
      if (!response.ok)
        throw new Error(`response has status ${response.status}`);
      contents.set(to, Buffer.from(await response.arrayBuffer()));
    },
    async clearLibraryCaches() {},
  };
}
