/** What may stand between two words of a phrase: space and a sentence's punctuation. */
export const GAP = /[\s,.:;!?¿¡、。-]+/;

/** Where a term next stands in a folded text, or -1. */
export type Locator = (text: string, from: number) => number;

const phrasePattern = (term: string) =>
  new RegExp(
    term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replaceAll(' ', GAP.source),
    'y',
  );

/** The pattern runs only where the first word stands, since Hermes runs patterns slowly. */
export function locatorOf(term: string): Locator {
  if (!term.includes(' ')) return (text, from) => text.indexOf(term, from);
  const [opening] = term.split(' ');
  const phrase = phrasePattern(term);
  return (text, from) => {
    for (let at = from - 1; (at = text.indexOf(opening, at + 1)) >= 0;) {
      phrase.lastIndex = at;
      if (phrase.test(text)) return at;
    }
    return -1;
  };
}

/** Where a term that stands at `start` ends. */
export function endOf(term: string, text: string, start: number) {
  if (!term.includes(' ')) return start + term.length;
  const phrase = phrasePattern(term);
  phrase.lastIndex = start;
  phrase.test(text);
  return phrase.lastIndex;
}

const LETTER = /[\p{L}\p{M}\p{N}]/u;

/** By character code, filled as each is met: 1 for a letter or digit, else -1. */
const letters = new Int8Array(0x10000);

export function isInWord(text: string, at: number) {
  if (at < 0 || at >= text.length) return false;
  return (letters[text.charCodeAt(at)] ||= LETTER.test(text[at]) ? 1 : -1) > 0;
}

/** Whether a word of the folded name begins with the term. */
export function opensWord(name: string, locate: Locator) {
  for (let at = -1; (at = locate(name, at + 1)) >= 0;)
    if (!isInWord(name, at - 1)) return true;
  return false;
}
