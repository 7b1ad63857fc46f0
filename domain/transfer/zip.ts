// This is the build without WebAssembly.
import {
  configure,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.js';

import {DEFLATE} from './deflate';
import {TRANSFER_LIMITS} from './limits';
import type {Bytes, Member} from './member';
import {checkLimit, Unreadable} from './unreadable';

type Texts = AsyncIterator<string> | Iterator<string>;

configure({useWebWorkers: false, ...DEFLATE});

const STORED_OR_DEFLATED = [0, 8];

class BytesReader extends Reader<Bytes> {
  constructor(private bytes: Bytes) {
    super(bytes);
    this.size = bytes.size;
  }

  readUint8Array(offset: number, length: number) {
    // zip.js finds the end of a file by reading past it.
    return this.bytes.read(
      offset,
      Math.max(0, Math.min(length, this.size - offset)),
    );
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
  const zip = new ZipReader(new BytesReader(bytes));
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
      if (!STORED_OR_DEFLATED.includes(entry.compressionMethod))
        throw new Unreadable(
          'The ZIP uses a rare kind of compression. Choose the export as it came, or zip it again with Deflate.',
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

function encoded(texts: Texts) {
  const encoder = new TextEncoder();
  return new ReadableStream<Uint8Array>({
    async pull(controller) {
      const next = await texts.next();
      if (next.done) controller.close();
      else controller.enqueue(encoder.encode(next.value));
    },
  });
}

/** Writes each file straight through. Add one at a time. */
export function createZip(write: (bytes: Uint8Array) => Promise<void>) {
  const zip = new ZipWriter(new WritableStream({write}));
  return {
    addText: (path: string, texts: Texts) => zip.add(path, encoded(texts)),
    /** Photos and videos are packed already. */
    addMedia: (path: string, bytes: Bytes) =>
      zip.add(path, new BytesReader(bytes), {level: 0}),
    close: () => zip.close(),
  };
}
