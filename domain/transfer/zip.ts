// This build has its own deflate in JavaScript, and needs no WebAssembly.
import {
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.js';

import {TRANSFER_LIMITS} from './limits';
import type {Bytes, Member} from './member';
import {checkLimit, Unreadable} from './unreadable';

type Texts = AsyncIterable<string> | string[];

const ON_THIS_THREAD = {useWebWorkers: false};

class BytesReader extends Reader<Bytes> {
  constructor(private bytes: Bytes) {
    super(bytes);
    this.size = bytes.size;
  }

  readUint8Array(offset: number, length: number) {
    return this.bytes.read(offset, length);
  }
}

async function* unpack(entry: FileEntry) {
  const {readable, writable} = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const stop = () => reader.cancel().catch(() => {});
  const unpacking = entry.getData(writable, {checkSignature: true});
  // A fault in the header would otherwise leave the stream open for ever.
  unpacking.catch(stop);
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read())
      yield next.value;
    await unpacking;
  } catch {
    throw new Unreadable('The ZIP is damaged, and cannot be unpacked.');
  } finally {
    await stop();
  }
}

/** The files of a ZIP, from its central directory. Nothing is unpacked yet. */
export async function* listZip(bytes: Bytes): AsyncGenerator<Member> {
  const zip = new ZipReader(new BytesReader(bytes), ON_THIS_THREAD);
  let unpacked = 0;
  let listed = 0;
  try {
    for await (const entry of zip.getEntriesGenerator({
      onprogress: async (_, total) => void (listed = total),
    })) {
      checkLimit('zipMembers', listed);
      if (entry.directory) continue;
      if (entry.encrypted)
        throw new Unreadable(
          'The ZIP is encrypted. Export it again without a password.',
        );
      unpacked += entry.uncompressedSize;
      if (unpacked > TRANSFER_LIMITS.expansionFreeBytes)
        checkLimit('expansion', unpacked / bytes.size);
      yield {
        path: entry.filename.replace(/\\/g, '/'),
        size: entry.uncompressedSize,
        chunks: () => unpack(entry),
      };
    }
  } catch (error) {
    throw error instanceof Unreadable
      ? error
      : new Unreadable(
          'The ZIP is cut off or damaged. Download or export it again.',
        );
  }
}

/** Writes each file straight through. Add one at a time. */
export function createZip(write: (bytes: Uint8Array) => Promise<void>) {
  const zip = new ZipWriter(new WritableStream({write}), ON_THIS_THREAD);

  async function add(
    path: string,
    chunks: AsyncGenerator<Uint8Array>,
    options: {level?: number},
  ) {
    const readable = new ReadableStream<Uint8Array>({
      async pull(controller) {
        const next = await chunks.next();
        if (next.done) controller.close();
        else controller.enqueue(next.value);
      },
    });
    try {
      await zip.add(path, readable, options);
    } finally {
      await chunks.return(undefined);
    }
  }

  async function* encoded(texts: Texts) {
    const encoder = new TextEncoder();
    for await (const text of texts) yield encoder.encode(text);
  }

  return {
    addText: (path: string, texts: Texts) => add(path, encoded(texts), {}),
    /** Photos and videos are packed already. */
    addMedia: (path: string, chunks: AsyncGenerator<Uint8Array>) =>
      add(path, chunks, {level: 0}),
    close: () => zip.close(),
  };
}
