import {isTag} from '../tags';
import {FIELD_BREAK} from './corpus';
import {fold} from './fold';
import {GAP} from './locate';

export type Term = {
  /** As it stands in the query, with its quotes. */
  typed: string;
  /** Folded. A space in it stands for any gap between two words. */
  text: string;
  kind: 'word' | 'quoted' | 'tag';
};

const QUOTE = /[“”„«»＂]/g;
// A phrase that is still being typed has no closing quote yet. A quote that
// opens nothing, as in 12", is text. A comma ends a word, but not in 1,000.
const PHRASE_OR_WORD = /"\s*([^"\s][^"]*)"?|(?:[^\s,，、]|,(?=\d))+/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const IN_BRACKETS = /^\(?([#\p{L}\p{M}\p{N} ]+)\)?$/u;

const loosen = (text: string) => text.split(GAP).filter(Boolean).join(' ');

/** One word keeps its punctuation, so that ":D" can be found. */
function foldExactly(typed: string) {
  const text = fold(typed).trim();
  return /\s/.test(text) ? loosen(text) : text;
}

function readWord(typed: string): Term {
  const folded = foldExactly(typed);
  if (!LETTER_OR_DIGIT.test(folded)) return {typed, kind: 'word', text: folded};
  const text = loosen(folded).replace(IN_BRACKETS, '$1').trim();
  const tag = text.replaceAll(' ', '-');
  return isTag(tag)
    ? {typed, kind: 'tag', text: tag}
    : {typed, kind: 'word', text};
}

/** A query's words, tags and quoted phrases. An entry must match them all. */
export function termsOf(query: string) {
  const parts = query
    .replace(QUOTE, '"')
    .replaceAll(FIELD_BREAK, ' ')
    .matchAll(PHRASE_OR_WORD);
  return Array.from(parts, ([typed, phrase]): Term =>
    phrase
      ? {typed, kind: 'quoted', text: foldExactly(phrase)}
      : readWord(typed),
  ).filter(
    (term, index, all) =>
      term.text && all.findIndex(other => isSameTerm(other, term)) === index,
  );
}

export const isSameTerm = (a: Term, b: Term) =>
  a.kind === b.kind && a.text === b.text;
