// This is the build without WebAssembly.
import {
  configure,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.js';
import {Deflate} from 'fflate';

import {TRANSFER_LIMITS} from './limits';
import type {Bytes, Member} from './member';
import {checkLimit, Unreadable} from './unreadable';
import {ZipMember} from '../import/unpack';

type Texts = AsyncIterator<string> | Iterator<string>;

/** Twice as fast on a diary as the default, for texts that are 7% larger. */
const QUICK = {level: 2, mem: 6} as const;

/** A phone has no CompressionStream. This serves everywhere, so tests run it too. */
class DeflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const deflate = new Deflate(QUICK);
    super({
      start(controller) {
        deflate.ondata = bytes => controller.enqueue(bytes);
      },
      transform: bytes => deflate.push(bytes),
      flush: () => deflate.push(new Uint8Array(), true),
    });
  }
}

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  CompressionStreamZlib: DeflateStream,
});

const METHODS = {stored: 0, deflated: 8};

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

const memberOf = (zip: Bytes, entry: FileEntry) =>
  new ZipMember(
    zip,
    entry.filename.replace(/\\/g, '/'),
    entry.uncompressedSize,
    {
      offset: entry.offset,
      compressedSize: entry.compressedSize,
      deflated: entry.compressionMethod === METHODS.deflated,
      crc: entry.signature,
    },
  );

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
      if (!Object.values(METHODS).includes(entry.compressionMethod))
        throw new Unreadable(
          'The ZIP uses a rare kind of compression. Choose the export as it came, or zip it again with Deflate.',
        );
      unpacked += entry.uncompressedSize;
      if (unpacked > TRANSFER_LIMITS.expansionFreeBytes)
        checkLimit('expansion', unpacked / bytes.size);
      yield memberOf(bytes, entry);
    }
  } catch (error) {
    throw error instanceof Unreadable
      ? error
      : new Unreadable(
          'The ZIP is cut off or damaged. Download or export it again.',
        );
  }
}

function encodeTexts(texts: Texts) {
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
    addText: (path: string, texts: Texts) => zip.add(path, encodeTexts(texts)),
    /** Photos and videos are packed already. */
    addMedia: (path: string, bytes: Bytes) =>
      zip.add(path, new BytesReader(bytes), {level: 0}),
    close: () => zip.close(),
  };
}
