import {isInWord} from './locate';

/** Shorter words lie one typo from too many others. */
const SHORTEST = 4;
/** So that ligthouse is offered lighthouses, but best is not offered restaurant. */
const LONGEST_ENDING = 3;
// Numbers, and scripts where one character is a syllable or words have no spaces.
const NEVER_GUESSED =
  /[\p{N}\u0e00-\u0eff\u1100-\u11ff\u2e80-\u9fff\uac00-\ufaff]|[^\p{L}\p{M}]/u;
const HAS_DIGIT = /\p{N}/u;

export const mayHaveTypo = (word: string) =>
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
  const corrected = [
    second + rest,
    second + first + rest,
    tail.slice(0, 1) + second + rest,
    tail.slice(0, 1) + first + second + rest,
  ];
  if (corrected.includes(tail)) return 'whole';
  const mayBeInflected = word.length <= typed.length + LONGEST_ENDING;
  return mayBeInflected && corrected.some(start => tail.startsWith(start))
    ? 'start'
    : null;
}

/**
 * The words of a folded text that lie one typo from a typed one: whole, or by
 * their start. A typo cannot touch both sides of the middle letter, so only the
 * words that hold one of those sides are compared.
 */
export function findNearWords(typed: string, text: string) {
  const near = {whole: new Set<string>(), start: new Set<string>()};
  function consider(start: number) {
    if (isInWord(text, start - 1) || !isInWord(text, start)) return;
    // A hyphen within the typed length may be the typo: wifi for Wi-Fi.
    const reach = start + typed.length - 1;
    let end = start + 1;
    while (
      isInWord(text, end) ||
      (end < reach && text[end] === '-' && isInWord(text, end + 1))
    )
      end++;
    const word = text.slice(start, end);
    const likeness = compare(typed, word);
    if (likeness && !HAS_DIGIT.test(word)) near[likeness].add(word);
  }

  const middle = typed.length >> 1;
  const head = typed.slice(0, middle);
  const tail = typed.slice(middle + 1);
  for (let at = -1; (at = text.indexOf(head, at + 1)) >= 0;) consider(at);
  for (let at = -1; (at = text.indexOf(tail, at + 1)) >= 0;)
    for (let before = middle; before <= middle + 2; before++)
      consider(at - before);
  return near;
}
