import {fold} from './fold';
import {endOf, isInWord, locatorOf} from './locate';
import {type Term} from './terms';
import {oneLine} from '../text';

type Piece = {text: string; marked: boolean};
type Span = [start: number, end: number];

// In characters. A line of a card holds at least this many on a small phone.
const LINE = 24;
const LENGTH = 160;
/** Chinese, Japanese and Korean take twice the room. */
const WIDE = /[\u3000-\ud7a3]/;

// What folds, and is drawn, as one: a character with its accents, voicing
// marks, Korean vowels and finals, skin tone or joined emoji.
const CLUSTER =
  /[^](?:\u200d[^]|\p{M}|[\u1160-\u11ff\uff9e\uff9f]|[\u{1f3fb}-\u{1f3ff}])*/gu;

const foldedLengths = new Map<string, number>();

function foldedLength(cluster: string) {
  let length = foldedLengths.get(cluster);
  if (length === undefined)
    foldedLengths.set(cluster, (length = fold(cluster).length));
  return length;
}

function* findSpans(folded: string, {text, kind}: Term, from = 0) {
  const locate = locatorOf(text);
  for (let at = from - 1; (at = locate(folded, at + 1)) >= 0;) {
    const end = endOf(text, folded, at);
    if (kind !== 'tag' || !isInWord(folded, end)) yield [at, end] as Span;
  }
}

/** Where the terms stand within a passage's length of the anchor, in order. */
function spansAround(anchor: number, folded: string, terms: readonly Term[]) {
  const spans: Span[] = [];
  for (const term of terms)
    for (const span of findSpans(folded, term, anchor - LENGTH)) {
      if (span[0] >= anchor + LENGTH) break;
      spans.push(span);
    }
  return spans.sort(([a], [b]) => a - b);
}

/** Walks the line as it was written, since folding changes lengths: ß is ss. */
function clustersAround(anchor: number, line: string, spans: Span[]) {
  // As far as the line is ASCII with no apostrophe, it folds to the same length.
  const asciiEnd = line.search(/[^\0-~]|'|$/);
  let at = line.lastIndexOf(' ', Math.min(asciiEnd, anchor - LENGTH)) + 1;
  let next = 0;
  const before: Piece[] = [];
  const after: Piece[] = [];
  for (const [text] of line.slice(at).matchAll(CLUSTER)) {
    if (at >= anchor + LENGTH) break;
    while (next < spans.length && spans[next][1] <= at) next++;
    at += foldedLength(text);
    const marked = next < spans.length && spans[next][0] < at;
    (at > anchor ? after : before).push({text, marked});
  }
  return {before, after};
}

/** Little enough that the match still shows, from a word's start if one is near. */
function leadIn(before: Piece[], lines: number) {
  const isWide = before.slice(-LINE).some(({text}) => WIDE.test(text));
  const perLine = isWide ? LINE / 2 : LINE;
  if (before.length <= perLine * (lines - 1 / 3)) return before;
  const tail = before.slice(-1 - (perLine * lines) / 2);
  const space = tail.findIndex(({text}) => text === ' ');
  return [{text: '…', marked: false}, ...tail.slice(space + 1)];
}

/** The part of a text to show on so many lines, or null if no term is in it. */
export function passageOf(text: string, terms: readonly Term[], lines: number) {
  const line = oneLine(text);
  const folded = fold(line);
  // The longest term says most about why the entry was found.
  const [anchor] = [...terms]
    .sort((a, b) => b.text.length - a.text.length)
    .flatMap(term => findSpans(folded, term).next().value ?? []);
  if (anchor === undefined) return null;

  const {before, after} = clustersAround(
    anchor,
    line,
    spansAround(anchor, folded, terms),
  );

  const pieces: Piece[] = [];
  for (const cluster of [...leadIn(before, lines), ...after]) {
    const last = pieces.at(-1);
    if (last?.marked === cluster.marked) last.text += cluster.text;
    else pieces.push(cluster);
  }
  return pieces;
}
