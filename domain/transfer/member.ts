import type {Job} from './job';

/** An open file. */
export type Bytes = {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
};

/** A file inside the chosen one. Its path is only ever compared, never opened. */
export type Member = {
  path: string;
  size: number;
  chunks(): AsyncGenerator<Uint8Array>;
  /** For a few parts of it. No read may begin before the last one did. */
  open(job: Job): Promise<Bytes>;
};

// A prime: the JSON parser holds a list back while pieces keep ending between items.
const CHUNK = 65_521;

export async function* chunksOf(bytes: Bytes, length = CHUNK) {
  for (let offset = 0; offset < bytes.size; offset += length)
    yield await bytes.read(offset, Math.min(length, bytes.size - offset));
}
