import {Gunzip, Inflate, ZipPassThrough} from 'fflate';

import type {Job} from '../transfer/job';
import {chunksOf, type Bytes, type Member} from '../transfer/member';
import {Unreadable} from '../transfer/unreadable';

/**
 * Where a file lies in a ZIP. zip.js could unpack it too, but only from its own
 * entry, and at 10 KB each those of a large library would fill a phone's memory.
 */
type Packed = {
  offset: number;
  compressedSize: number;
  deflated: boolean;
  crc: number;
};

const HEADER = {length: 30, nameLengthAt: 26, extraLengthAt: 28};

/** Small, since what it inflates to is worked through without a pause. */
const DEFLATED_CHUNK = 16 * 1024;

const createDamageError = () =>
  new Unreadable('The ZIP is damaged, and cannot be unpacked.');

async function dataOf(zip: Bytes, packed: Packed): Promise<Bytes> {
  const header = await zip.read(packed.offset, HEADER.length);
  const lengthAt = (at: number) => header[at] + header[at + 1] * 256;
  const start =
    packed.offset +
    HEADER.length +
    lengthAt(HEADER.nameLengthAt) +
    lengthAt(HEADER.extraLengthAt);
  if (!(start + packed.compressedSize <= zip.size)) throw createDamageError();
  return {
    size: packed.compressedSize,
    read: (offset, length) => zip.read(start + offset, length),
  };
}

async function* decompress(
  Expander: typeof Inflate | typeof Gunzip,
  chunks: AsyncIterable<Uint8Array>,
) {
  const output: Uint8Array[] = [];
  const expander = new Expander(bytes => output.push(bytes));
  function push(piece: Uint8Array) {
    try {
      expander.push(piece, !piece.length);
    } catch {
      throw createDamageError();
    }
    return output.splice(0).filter(bytes => bytes.length);
  }
  for await (const chunk of chunks)
    for (let at = 0; at < chunk.length; at += DEFLATED_CHUNK)
      yield* push(chunk.subarray(at, at + DEFLATED_CHUNK));
  yield* push(new Uint8Array());
}

export const gunzip = (chunks: AsyncIterable<Uint8Array>) =>
  decompress(Gunzip, chunks);

/** Deflate cannot be entered midway, so what lies before a read is passed through. */
function readForwards(
  chunks: AsyncIterator<Uint8Array>,
  job: Job,
): Bytes['read'] {
  let held: Uint8Array = new Uint8Array();
  let heldFrom = 0;
  return async (offset, length) => {
    while (heldFrom + held.length < offset + length) {
      const {done, value} = await chunks.next();
      if (done) break;
      const kept = held.subarray(offset - heldFrom);
      heldFrom += held.length - kept.length;
      held = new Uint8Array(kept.length + value.length);
      held.set(kept);
      held.set(value, kept.length);
      await job.advance(0);
    }
    return held.subarray(offset - heldFrom, offset - heldFrom + length);
  };
}

/** A class, since a closure for each of a library's files would add up. */
export class ZipMember implements Member {
  constructor(
    private zip: Bytes,
    readonly path: string,
    readonly size: number,
    private packed: Packed,
  ) {}

  /** Throws if their length or checksum is not the listed one. */
  async *chunks() {
    const {zip, packed, size} = this;
    const stored = chunksOf(await dataOf(zip, packed));
    const tally = new ZipPassThrough('');
    tally.ondata = () => {};
    for await (const chunk of packed.deflated
      ? decompress(Inflate, stored)
      : stored) {
      tally.push(chunk);
      if (tally.size > size) throw createDamageError();
      yield chunk;
    }
    tally.push(new Uint8Array(), true);
    if (tally.size < size || tally.crc >>> 0 !== packed.crc)
      throw createDamageError();
  }

  async open(job: Job) {
    return this.packed.deflated
      ? {size: this.size, read: readForwards(this.chunks(), job)}
      : dataOf(this.zip, this.packed);
  }
}
