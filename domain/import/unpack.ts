import {Inflate, ZipPassThrough} from 'fflate';

import {chunksOf, type Bytes} from '../transfer/member';
import {Unreadable} from '../transfer/unreadable';

/**
 * Where a file lies in a ZIP. zip.js could unpack it too, but only from its own
 * entry, and at 10 KB each those of a large library would fill a phone's memory.
 */
export type Packed = {
  offset: number;
  compressedSize: number;
  uncompressedSize: number;
  deflated: boolean;
  crc: number;
};

const HEADER = {length: 30, nameLengthAt: 26, extraLengthAt: 28};

/** Small, since what it inflates to is worked through without a pause. */
const DEFLATED_CHUNK = 8 * 1024;

const damaged = () =>
  new Unreadable('The ZIP is damaged, and cannot be unpacked.');

async function dataOf(zip: Bytes, packed: Packed): Promise<Bytes> {
  const header = await zip.read(packed.offset, HEADER.length);
  const lengthAt = (at: number) => header[at] + header[at + 1] * 256;
  const start =
    packed.offset +
    HEADER.length +
    lengthAt(HEADER.nameLengthAt) +
    lengthAt(HEADER.extraLengthAt);
  if (!(start + packed.compressedSize <= zip.size)) throw damaged();
  return {
    size: packed.compressedSize,
    read: (offset, length) => zip.read(start + offset, length),
  };
}

async function* inflated(data: Bytes) {
  const output: Uint8Array[] = [];
  const inflate = new Inflate(bytes => output.push(bytes));
  let left = data.size;
  for await (const chunk of chunksOf(data)) {
    for (let at = 0; at < chunk.length; at += DEFLATED_CHUNK) {
      const piece = chunk.subarray(at, at + DEFLATED_CHUNK);
      try {
        inflate.push(piece, (left -= piece.length) === 0);
      } catch {
        throw damaged();
      }
      yield* output.splice(0).filter(bytes => bytes.length);
    }
  }
}

/** The file's bytes. Throws if their length or checksum is not the listed one. */
export async function* unpack(zip: Bytes, packed: Packed) {
  const data = await dataOf(zip, packed);
  const tally = new ZipPassThrough('');
  tally.ondata = () => {};
  for await (const chunk of packed.deflated ? inflated(data) : chunksOf(data)) {
    tally.push(chunk);
    if (tally.size > packed.uncompressedSize) throw damaged();
    yield chunk;
  }
  tally.push(new Uint8Array(), true);
  if (tally.size < packed.uncompressedSize || tally.crc >>> 0 !== packed.crc)
    throw damaged();
}
