import {isInWord} from './locate';

/** Shorter words lie one slip from too many others. */
const SHORTEST = 4;
/** So that ligthouse is offered lighthouses, but best is not offered restaurant. */
const LONGEST_ENDING = 3;
// Numbers, and scripts where one character is a syllable or words have no spaces.
const NEVER_GUESSED =
  /[\p{N}\u0e00-\u0eff\u1100-\u11ff\u2e80-\u9fff\uac00-\ufaff]|[^\p{L}\p{M}]/u;
const HAS_DIGIT = /\p{N}/u;

export const mayHaveSlip = (word: string) =>
  word.length >= SHORTEST && !NEVER_GUESSED.test(word);

type Likeness = 'whole' | 'start' | null;

/** Whether one letter added, dropped, changed or swapped makes the word, or its start. */
function compare(typed: string, word: string): Likeness {
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same++;
  if (same === typed.length) return null;

  const tail = word.slice(same);
  const [first, second = ''] = typed.slice(same, same + 2);
  const rest = typed.slice(same + 2);
  const mended = [
    second + rest,
    second + first + rest,
    tail.slice(0, 1) + second + rest,
    tail.slice(0, 1) + first + second + rest,
  ];
  if (mended.includes(tail)) return 'whole';
  const mayBeInflected = word.length <= typed.length + LONGEST_ENDING;
  return mayBeInflected && mended.some(start => tail.startsWith(start))
    ? 'start'
    : null;
}

/**
 * Gathers the words of folded texts that lie one slip from a typed one. A slip
 * cannot touch both sides of the middle letter, so only the words that hold one
 * of those sides are compared, and no vocabulary is needed.
 */
export class NearWords {
  private seen = new Map<string, Likeness>();
  private head: string;
  private tail: string;

  constructor(private typed: string) {
    const middle = typed.length >> 1;
    this.head = typed.slice(0, middle);
    this.tail = typed.slice(middle + 1);
  }

  /** Whole words if there are any, else those that begin so. */
  list() {
    const having = (likeness: Likeness) =>
      [...this.seen].flatMap(([word, its]) => (its === likeness ? word : []));
    const whole = having('whole');
    return whole.length ? whole : having('start');
  }

  /** False if the text cannot match any word that is ever listed. */
  read(text: string) {
    const {head, tail, typed} = this;
    let possible = false;
    for (let at = -1; (at = text.indexOf(head, at + 1)) >= 0;) {
      possible = true;
      this.consider(text, at);
    }
    for (let at = -1; (at = text.indexOf(tail, at + 1)) >= 0;) {
      possible = true;
      const start = at + tail.length - typed.length;
      for (let shift = -1; shift <= 1; shift++)
        this.consider(text, start + shift);
    }
    return possible;
  }

  private consider(text: string, start: number) {
    if (isInWord(text, start - 1) || !isInWord(text, start)) return;
    let end = start + 1;
    // A hyphen within the typed length may be the slip: wifi for Wi-Fi.
    const reach = start + this.typed.length - 1;
    while (isInWord(text, end) || (end < reach && text[end] === '-')) end++;
    const word = text.slice(start, end);
    if (!this.seen.has(word))
      this.seen.set(
        word,
        HAS_DIGIT.test(word) ? null : compare(this.typed, word),
      );
  }
}
