import {
  CHUNK_BYTES,
  countChunks,
  SEAL_BYTES,
} from '@/domain/encryption/sealedFiles';
import type {FilePath, FileRef, Files} from '@/services/files/files';
import {withReader} from '@/services/files/readPart';

import type {CipherKey} from './cipher';

/** `path` is the file's plain path on the media server. */
type Copy = {from: FileRef; to: FilePath; path: string};

export class DamagedFile extends Error {
  constructor() {
    super('This file is damaged in your backup, and does not open.');
  }
}

/** Each chunk is bound to its place, so a file that is cut or reordered does not open. */
const copyInChunks = (
  files: Files,
  {from, to, path}: Copy,
  chunkBytes: number,
  change: CipherKey['seal'],
) =>
  withReader(files, from, async reader => {
    const count = countChunks(reader.size, chunkBytes);
    const writer = await files.write(to);
    try {
      for (let index = 0; index < count; index++) {
        const chunk = await reader.read(index * chunkBytes, chunkBytes);
        const address = `${path}/${index}/${index === count - 1}`;
        await writer.write(await change(chunk, address));
      }
    } finally {
      await writer.close();
    }
  });

export const sealFile = (files: Files, key: CipherKey, copy: Copy) =>
  copyInChunks(files, copy, CHUNK_BYTES, key.seal);

/** If it rejects, part of a file may be left. */
export const openFile = (files: Files, key: CipherKey, copy: Copy) =>
  copyInChunks(files, copy, CHUNK_BYTES + SEAL_BYTES, (chunk, address) =>
    key.open(chunk, address).catch(() => {
      throw new DamagedFile();
    }),
  );
