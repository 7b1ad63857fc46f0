import {cutText} from '../export/book/textFit';
import {oneLine} from '../text';

const OPENING = {ems: 22, lines: 4};

/** Whole sentences if they fit, and else as many words as do. */
export function openingWords(body: string) {
  const [words, rest] = cutText(oneLine(body), OPENING.ems, OPENING.lines);
  return rest && !/[.!?…。！？]["'”’»)」]*$/.test(words) ? `${words}…` : words;
}
