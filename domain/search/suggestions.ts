import {oncePerPlace, type Folded} from './corpus';
import {
  hasFacets,
  NO_FILTER,
  type SearchFilter,
  type SearchSource,
} from './filter';
import {fold} from './fold';
import {Matcher} from './matcher';
import {passageOf} from './passage';
import {ENTRIES_PER_STEP, type Scan, type Searchable} from './scan';
import type {Searcher} from './searcher';
import {mayHaveSlip, NearWords} from './slips';
import {termsOf, type Term} from './terms';

/** A search that has matches, and how many. */
export type Suggestion = {filter: SearchFilter; count: number};

/** Work that pauses now and then, so that it can be done in slices. */
type Steps<Result> = Generator<undefined, Result>;

const MOST_MENDED = 4;
const MOST_SHORTENED = 3;
/** Each word costs a pass over the diary, and more than this is a paste. */
const MOST_TERMS = 6;

const mostFirst = (a: {count: number}, b: {count: number}) => b.count - a.count;

/** Reads a finished scan's matches, and returns those that a near word could match. */
function* gatherNearWords(
  near: NearWords,
  {corpus, groups, months}: Searchable,
  {matches, positions}: Scan,
): Steps<Folded[]> {
  const groupIds = groups.flatMap(({id, name}) =>
    near.read(fold(name)) ? id : [],
  );
  const dateParts = [...months].flatMap(([name, part]) =>
    near.read(name) ? part : [],
  );
  const readPlace = oncePerPlace(corpus, ({name, area}) =>
    near.read(`${name} ${area}`),
  );

  const possible: Folded[] = [];
  for (let index = 0; index < matches.length; index++) {
    const text = corpus.textAt(positions[index]);
    const {groupId, localDate} = text.entry;
    const inBody = near.read(text.body);
    const inTitle = near.read(text.title);
    if (
      readPlace(text.place) ||
      inBody ||
      inTitle ||
      groupIds.some(id => id === groupId) ||
      dateParts.some(part => localDate.includes(part))
    )
      possible.push(text);
    if (index % ENTRIES_PER_STEP === 0) yield;
  }
  return possible;
}

/** With the accents and apostrophe that the diarist gave it. */
function spell(term: Term, {entry: {title, placeName, city, body}}: Folded) {
  const words = [title, placeName, city, body].join(' ');
  const written = passageOf(words, [term], 1)?.find(({marked}) => marked)?.text;
  return written && fold(written) === term.typed
    ? written.toLowerCase()
    : term.typed;
}

/** The words one slip from a term, each with how many of the scan's matches it keeps. */
function* mend(term: Term, diary: Searchable, among: Scan) {
  const mends: {typed: string; count: number}[] = [];
  const hash = term.kind === 'tag' ? '#' : '';
  const word = term.text.slice(hash.length);
  if (term.kind === 'quoted' || !mayHaveSlip(word)) return mends;

  const near = new NearWords(word);
  const possible = yield* gatherNearWords(near, diary, among);
  for (const other of near.list()) {
    const [mended] = termsOf(hash + other);
    const find = new Matcher(mended, diary).finderIn(diary.corpus);
    const kept: Folded[] = [];
    for (let index = 0; index < possible.length; index++) {
      if (find(possible[index], 0) >= 0) kept.push(possible[index]);
      if (index % ENTRIES_PER_STEP === 0) yield;
    }
    if (kept.length)
      mends.push({typed: spell(mended, kept[0]), count: kept.length});
  }
  return mends.sort(mostFirst);
}

/**
 * For a filter with no matches, the nearest that have some: a slip mended, a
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

  function* changeOneWord(): Steps<Suggestion[]> {
    const mended: Suggestion[] = [];
    const shortened: Suggestion[] = [];
    for (const term of terms) {
      const without = replacing(term, '');
      const rest = yield* search(without);
      if (without.text && term.kind !== 'quoted' && rest.matches.length)
        shortened.push({filter: without, count: rest.matches.length});
      for (const {typed, count} of yield* mend(term, diary, rest))
        mended.push({filter: replacing(term, typed), count});
    }
    return [
      ...mended.sort(mostFirst).slice(0, MOST_MENDED),
      // The fewer that are left, the more the remaining words say.
      ...shortened.sort(mostFirst).reverse().slice(0, MOST_SHORTENED),
    ];
  }

  /** The words that the diary has, mended if need be: together, or else each alone. */
  function* changeSeveralWords(): Steps<Suggestion[]> {
    const all = yield* search(withWords([]));
    const alone: Suggestion[] = [];
    for (const term of terms) {
      const [asTyped] = yield* offer(withWords([term.typed]));
      const [best] = asTyped ? [] : yield* mend(term, diary, all);
      if (asTyped) alone.push(asTyped);
      if (best)
        alone.push({filter: withWords([best.typed]), count: best.count});
    }
    const together = yield* offer(withWords(alone.map(one => one.filter.text)));
    return together.length
      ? together
      : alone.sort(mostFirst).reverse().slice(0, MOST_SHORTENED);
  }

  const nearest = terms.length <= MOST_TERMS ? yield* changeOneWord() : [];
  const isLoose = terms.every(({kind}) => kind !== 'quoted');
  if (!nearest.length && isLoose && terms[1] && terms.length <= MOST_TERMS)
    nearest.push(...(yield* changeSeveralWords()));
  if (terms.length && hasFacets(filter))
    nearest.unshift(...(yield* offer({...NO_FILTER, text: filter.text})));
  yield nearest;
}
