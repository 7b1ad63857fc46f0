import {gunzip} from './unpack';
import type {Job} from '../transfer/job';
import {TRANSFER_LIMITS} from '../transfer/limits';
import {type Member} from '../transfer/member';
import {extensionOf} from '../transfer/paths';
import {checkLimit, Unreadable} from '../transfer/unreadable';

/** A file that may hold entries, open for reading. */
export type Document = {
  path: string;
  /** How it begins, by which a reader knows its format. */
  head: string;
  /** All of it, in pieces. It can be gone through once. */
  texts: AsyncIterable<string>;
};

const HEAD_BYTES = 256 * 1024;

/** A .gz states its unpacked size only at its end, so that is checked on the way. */
async function* unpackChunks(member: Member, job: Job) {
  async function* readStored() {
    for await (const chunk of member.chunks()) {
      yield chunk;
      await job.advance(chunk.length);
    }
  }
  if (extensionOf(member.path) !== 'gz') return yield* readStored();

  let size = 0;
  for await (const chunk of gunzip(readStored())) {
    checkLimit('textBytes', (size += chunk.length));
    if (size > TRANSFER_LIMITS.expansionFreeBytes)
      checkLimit('expansion', size / member.size);
    yield chunk;
  }
}

export async function openDocument(
  member: Member,
  job: Job,
): Promise<Document> {
  const chunks = unpackChunks(member, job);
  const decoder = new TextDecoder('utf-8', {fatal: true});
  async function nextText() {
    const {done, value} = await chunks.next();
    try {
      return done ? undefined : decoder.decode(value, {stream: true});
    } catch {
      throw new Unreadable(
        'It is not text in UTF-8. If it is an export, save it as UTF-8.',
      );
    }
  }

  let head = '';
  for (let text; head.length < HEAD_BYTES; head += text)
    if ((text = await nextText()) === undefined) break;
  async function* texts() {
    yield head;
    for (let text; (text = await nextText()) !== undefined;) yield text;
  }
  return {path: member.path, head, texts: texts()};
}

/** For a format that cannot be read in pieces. */
export async function readWholeText({texts}: Document) {
  let whole = '';
  for await (const text of texts)
    checkLimit('pieceBytes', (whole += text).length);
  return whole;
}
