import {
  hasFacets,
  NO_FILTER,
  type SearchFilter,
  type SearchSource,
} from './filter';
import {fold} from './fold';
import {passageOf} from './passage';
import {ENTRIES_PER_STEP, type Scan, type Searchable} from './scan';
import type {Searcher} from './searcher';
import {termsOf, type Term} from './terms';
import {findNearWords, mayHaveTypo} from './typos';
import type {Entry} from '../records/schemas';

/** A search that has matches, and how many. */
type Suggestion = {filter: SearchFilter; count: number};

/** Work that pauses now and then, so that it can be done in slices. */
type Steps<Result> = Generator<undefined, Result>;

const MAX_CORRECTED = 4;
const MAX_SHORTENED = 3;
/** Each word costs a pass over the diary, and more than this is a paste. */
const MAX_TERMS = 6;

const mostFirst = (a: {count: number}, b: {count: number}) => b.count - a.count;

/** Every word by which a finished scan's matches can be found, and some more. */
function* listWords(
  {corpus, groups, months}: Searchable,
  {matches, positions}: Scan,
): Steps<string> {
  for (let index = 0; index < matches.length; index++) {
    corpus.vocabulary.read(corpus.textAt(positions[index]));
    if (index % ENTRIES_PER_STEP === 0) yield;
  }
  const names = [
    ...corpus.areas,
    ...months.keys(),
    ...groups.map(({name}) => fold(name)),
  ];
  return corpus.vocabulary.joined + names.join(' ');
}

/** With the accents and apostrophe that the diarist gave it. */
function spell(word: string, {title, placeName, city, body}: Entry) {
  const words = [title, placeName, city, body].join(' ');
  const written = passageOf(words, termsOf(word), 1)?.find(
    ({marked}) => marked,
  )?.text;
  return written && fold(written) === word ? written.toLowerCase() : word;
}

/**
 * For a filter with no matches, the nearest that have some: a typo corrected, a
 * word dropped, or the facets taken off. The last step gives them, best first.
 */
export function* suggestSearches(
  searcher: Searcher,
  source: SearchSource,
  filter: SearchFilter,
): Generator<Suggestion[] | undefined, void> {
  const diary = searcher.open(source);
  const terms = termsOf(filter.text);
  const withWords = (words: string[]) => ({
    ...filter,
    text: words.filter(Boolean).join(' '),
  });
  const replacing = (term: Term, word: string) =>
    withWords(terms.map(other => (other === term ? word : other.typed)));

  function* search(wanted: SearchFilter): Steps<Scan> {
    const scan = searcher.begin(source, wanted);
    while (!scan.advance(ENTRIES_PER_STEP).isDone) yield;
    return scan;
  }

  function* offer(wanted: SearchFilter): Steps<Suggestion[]> {
    const count = (yield* search(wanted)).matches.length;
    return count && wanted.text ? [{filter: wanted, count}] : [];
  }

  /** The searches with a near word in a term's place. `among` holds all their matches. */
  function* correct(
    term: Term,
    among: Scan,
    searchFor: (word: string) => SearchFilter,
  ): Steps<Suggestion[]> {
    const hash = term.kind === 'tag' ? '#' : '';
    const typed = term.text.slice(hash.length);
    if (term.kind === 'quoted' || !mayHaveTypo(typed)) return [];

    const {whole, start} = findNearWords(typed, yield* listWords(diary, among));
    const corrected: Suggestion[] = [];
    for (const words of [whole, start]) {
      for (const word of words) {
        const {matches} = yield* search(searchFor(hash + word));
        if (!matches.length) continue;
        const spelled = spell(hash + word, matches[0]);
        corrected.push({filter: searchFor(spelled), count: matches.length});
      }
      if (corrected.length) break;
    }
    return corrected.sort(mostFirst);
  }

  function* changeOneWord(): Steps<Suggestion[]> {
    const corrected: Suggestion[] = [];
    const shortened: Suggestion[] = [];
    for (const term of terms) {
      const without = replacing(term, '');
      const rest = yield* search(without);
      if (without.text && term.kind !== 'quoted' && rest.matches.length)
        shortened.push({filter: without, count: rest.matches.length});
      corrected.push(
        ...(yield* correct(term, rest, word => replacing(term, word))),
      );
    }
    return [
      ...corrected.sort(mostFirst).slice(0, MAX_CORRECTED),
      // The fewer that are left, the more the remaining words say.
      ...shortened.sort(mostFirst).reverse().slice(0, MAX_SHORTENED),
    ];
  }

  /** The words that the diary has, corrected if need be: together, or else each alone. */
  function* changeSeveralWords(): Steps<Suggestion[]> {
    const all = yield* search(withWords([]));
    const alone: Suggestion[] = [];
    for (const term of terms) {
      const asTyped = yield* offer(withWords([term.typed]));
      const found = asTyped.length
        ? asTyped
        : yield* correct(term, all, word => withWords([word]));
      alone.push(...found.slice(0, 1));
    }
    const together = yield* offer(withWords(alone.map(one => one.filter.text)));
    return together.length
      ? together
      : alone.sort(mostFirst).reverse().slice(0, MAX_SHORTENED);
  }

  const nearest = terms.length <= MAX_TERMS ? yield* changeOneWord() : [];
  const isLoose = terms.every(({kind}) => kind !== 'quoted');
  if (!nearest.length && isLoose && terms[1] && terms.length <= MAX_TERMS)
    nearest.push(...(yield* changeSeveralWords()));
  if (terms.length && hasFacets(filter))
    nearest.unshift(...(yield* offer({...NO_FILTER, text: filter.text})));
  yield nearest;
}
