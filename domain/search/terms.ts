import {FIELD_BREAK, type Folded} from './corpus';
import {fold} from './fold';

// A phrase that is still being typed has no closing quote yet. A quote that
// opens nothing, as in 12", is text like any other character.
const PHRASE_OR_WORD = /"\s*([^"\s][^"]*)"?|\S+/g;

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

/** A query's words and quoted phrases, folded. An entry must hold them all. */
export function termsOf(query: string) {
  const parts = fold(query)
    .replaceAll(FIELD_BREAK, ' ')
    .matchAll(PHRASE_OR_WORD);
  return [
    ...new Set(
      Array.from(parts, ([word, phrase]) => (phrase ? oneLine(phrase) : word)),
    ),
  ];
}

/** A phrase may run over a line break or a double space. */
function phraseLocator(term: string) {
  const [opening] = term.split(' ');
  const phrase = new RegExp(
    term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replaceAll(' ', '\\s+'),
    'y',
  );
  return (text: string, from: number) => {
    for (let at = from - 1; (at = text.indexOf(opening, at + 1)) >= 0;) {
      phrase.lastIndex = at;
      if (phrase.test(text)) return at;
    }
    return -1;
  };
}

/** Where a term next stands in the body; its end if only the labels hold it; else -1. */
export type Finder = (folded: Folded, from: number) => number;

export function finderOf(term: string): Finder {
  const locate = term.includes(' ')
    ? phraseLocator(term)
    : (text: string, from: number) => text.indexOf(term, from);
  return ({body, labels}, from) => {
    const inBody = from < body.length ? locate(body, from) : -1;
    if (inBody >= 0) return inBody;
    return locate(labels, 0) < 0 ? -1 : body.length;
  };
}
