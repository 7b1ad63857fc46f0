import {open} from 'node:fs/promises';

/** A file of this computer, as the importer reads one. */
export async function openBytes(path: string) {
  const file = await open(path);
  return {
    size: (await file.stat()).size,
    async read(offset: number, length: number) {
      const bytes = new Uint8Array(length);
      const {bytesRead} = await file.read(bytes, 0, length, offset);
      return bytesRead < length ? bytes.slice(0, bytesRead) : bytes;
    },
    close: () => file.close(),
  };
}
