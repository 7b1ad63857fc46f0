import {countBy} from '../lists';
import type {Entry} from '../records/schemas';

const A_FEW_WORDS = 3;

// Thai, Lao, Japanese and Chinese have no spaces, so two letters count as a word.
const WORD =
  /[\u0e00-\u0eff\u3040-\u9fff]{1,2}|[^\s\u0e00-\u0eff\u3040-\u9fff]+/g;

const wordsOf = ({title, body}: Entry) =>
  `${title ?? ''} ${body}`.match(WORD) ?? [];

const ownName = (entry: Entry) => (entry.autoNamed ? null : entry.placeName);

const isMissing = (text: string | null, from: string | null) =>
  !(from ?? '').includes(text ?? '');

/** Whether anything that was typed or walked is not in what replaces it. */
export const losesAnything = (before: Entry, after: Entry) =>
  isMissing(before.title, after.title) ||
  isMissing(before.body, after.body) ||
  isMissing(before.route, after.route) ||
  isMissing(ownName(before), ownName(after));

/** Whether a save takes away more than correcting a typo does. */
export function losesMuch(before: Entry, after: Entry) {
  if (isMissing(before.route, after.route)) return true;
  const left = countBy(wordsOf(after), word => word);
  let removed = 0;
  for (const word of wordsOf(before)) {
    const count = left.get(word);
    if (count) left.set(word, count - 1);
    else removed++;
  }
  return removed > A_FEW_WORDS;
}
