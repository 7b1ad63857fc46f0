import {countLeading} from '../binarySearch';
import type {Folded} from './corpus';

/** A shorter term is in so many words that reading the texts is quicker. */
const SHORTEST_TERM = 3;
const SPACE = 32;
const BUCKETS = 1 << 16;

/**
 * The distinct words of the texts that it has read, with the texts that hold
 * each. It need never be complete or corrected: an edited entry is simply a
 * text that it has not read.
 *
 * A diary has millions of words. Cutting each out to look it up in a Map takes
 * five times as long as hashing it in place, into the flat lists below.
 */
export class Vocabulary {
  /** Each word, with whatever punctuation clung to it, and a space. */
  joined = '';

  // By word, from 1. Two hashes of 32 bits tell words apart.
  private starts = [0];
  private hashes = [0];
  private checks = [0];
  private nextInBucket = [0];
  private lastHolding = [0];

  private buckets = new Int32Array(BUCKETS);
  /** Pairs: a text's number, and where the same word's holding before it stands. */
  private holdings = new Int32Array(1024);
  private holdingsEnd = 2;
  private textsRead = 0;

  read(text: Folded) {
    if (text.number) return;
    text.number = ++this.textsRead;
    const firstHolding = this.holdingsEnd;
    for (const field of [text.body, text.title, text.place.text])
      this.addWords(field, firstHolding);
  }

  /** Whether a text's body, title or place name holds these letters, if that is known. */
  lookUp(letters: string): (text: Folded) => boolean | undefined {
    const {joined, starts, holdings, textsRead} = this;
    if (!textsRead || letters.length < SHORTEST_TERM) return () => undefined;

    const holds = new Uint8Array(textsRead + 1);
    for (let at = -1; (at = joined.indexOf(letters, at + 1)) >= 0;) {
      const word = countLeading(starts.length, each => starts[each] <= at) - 1;
      for (let held = this.lastHolding[word]; held; held = holdings[held + 1])
        holds[holdings[held]] = 1;
    }
    return ({number}) =>
      number && number <= textsRead ? holds[number] === 1 : undefined;
  }

  private addWords(text: string, firstHolding: number) {
    const {length} = text;
    for (let start = 0, end = 0; start < length; start = ++end) {
      let hash = 1;
      let check = 1;
      for (
        let code;
        end < length && (code = text.charCodeAt(end)) !== SPACE;
        end++
      ) {
        hash = (hash * 31 + code) | 0;
        check = (check * 65599 + code) | 0;
      }
      const word =
        this.findWord(hash, check) ||
        this.addWord(text.slice(start, end), hash, check);
      if (this.lastHolding[word] < firstHolding) this.addHolding(word);
    }
  }

  private findWord(hash: number, check: number) {
    let word = this.buckets[hash & (BUCKETS - 1)];
    while (word && (this.hashes[word] !== hash || this.checks[word] !== check))
      word = this.nextInBucket[word];
    return word;
  }

  private addWord(text: string, hash: number, check: number) {
    const bucket = hash & (BUCKETS - 1);
    this.starts.push(this.joined.length);
    this.hashes.push(hash);
    this.checks.push(check);
    this.nextInBucket.push(this.buckets[bucket]);
    this.lastHolding.push(0);
    this.joined += `${text} `;
    return (this.buckets[bucket] = this.starts.length - 1);
  }

  private addHolding(word: number) {
    const at = this.holdingsEnd;
    if (at === this.holdings.length) {
      const full = this.holdings;
      this.holdings = new Int32Array(at * 2);
      this.holdings.set(full);
    }
    this.holdings[at] = this.textsRead;
    this.holdings[at + 1] = this.lastHolding[word];
    this.lastHolding[word] = at;
    this.holdingsEnd += 2;
  }
}
