import {countLeading} from '../binarySearch';
import type {Folded} from './corpus';

/** A shorter term is in so many words that reading the texts is quicker. */
const SHORTEST_TERM = 3;
const SPACE = 32;
/** Keeps a hash among the small integers, which a Map finds fastest. */
const HASH_BITS = 0x1fffffff;

// V8 has so many kinds of string that looking these up on each is the main cost.
const {charCodeAt, startsWith} = String.prototype;

type Word = {
  text: string;
  length: number;
  /** Where it stands in `joined`. */
  start: number;
  /** The numbers of the texts that hold it, rising. */
  holders: number[];
};

/**
 * The distinct words of the texts that it has read, with the texts that hold
 * each. It need never be complete or corrected: an edited entry is simply a
 * text that it has not read.
 */
export class Vocabulary {
  /** Each word, with whatever punctuation clung to it, and a space. */
  joined = '';

  private words: Word[] = [];
  private byHash = new Map<number, Word>();
  private textsRead = 0;

  read(text: Folded) {
    if (text.number) return;
    text.number = ++this.textsRead;
    this.addWords(text.body);
    this.addWords(text.title);
    this.addWords(text.place.text);
  }

  /** Whether a text's body, title or place name holds these letters, if that is known. */
  lookUp(letters: string): (text: Folded) => boolean | undefined {
    const {joined, words, textsRead} = this;
    if (!textsRead || letters.length < SHORTEST_TERM) return () => undefined;

    const holds = new Uint8Array(textsRead + 1);
    for (let at = -1; (at = joined.indexOf(letters, at + 1)) >= 0;) {
      const next = countLeading(
        words.length,
        index => words[index].start <= at,
      );
      for (const number of words[next - 1].holders) holds[number] = 1;
    }
    return ({number}) =>
      number && number <= textsRead ? holds[number] === 1 : undefined;
  }

  // Hashed in place: cutting each word out would take four times as long.
  private addWords(text: string) {
    const {length} = text;
    let start = 0;
    let hash = 0;
    for (let end = 0; end <= length; end++) {
      const code = end < length ? charCodeAt.call(text, end) : SPACE;
      if (code !== SPACE) hash = ((hash << 5) - hash + code) & HASH_BITS;
      else {
        const {holders} = this.findWord(text, start, end, hash);
        if (holders[holders.length - 1] !== this.textsRead)
          holders.push(this.textsRead);
        start = end + 1;
        hash = 0;
      }
    }
  }

  /** Adds it if it is new. Words whose hashes collide take the next free one. */
  private findWord(text: string, start: number, end: number, hash: number) {
    for (let word; (word = this.byHash.get(hash)); hash++)
      if (
        word.length === end - start &&
        startsWith.call(text, word.text, start)
      )
        return word;

    const word = {
      text: text.slice(start, end),
      length: end - start,
      start: this.joined.length,
      holders: [this.textsRead],
    };
    this.byHash.set(hash, word);
    this.words.push(word);
    this.joined += `${word.text} `;
    return word;
  }
}
