import {fold} from './fold';
import {oneLine} from './terms';

export type Piece = {text: string; marked: boolean};
type Span = [start: number, end: number];

// In characters. A line of a card holds at least this many on a small phone.
const LINE = 24;
const LENGTH = 160;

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

/** Where the terms stand, from the first of them to a passage's length on. */
function spansIn(folded: string, terms: readonly string[]) {
  const starts = terms.map(term => folded.indexOf(term));
  const limit = Math.min(...starts.filter(at => at >= 0)) + LENGTH;
  const spans: Span[] = [];
  terms.forEach((term, index) => {
    for (
      let at = starts[index];
      at >= 0 && at < limit;
      at = folded.indexOf(term, at + 1)
    )
      spans.push([at, at + term.length]);
  });
  return spans.sort(([a], [b]) => a - b);
}

/** The line's clusters around the spans, since folding changes lengths (ß, ss). */
function clustersAround(line: string, spans: Span[]) {
  const [[first]] = spans;
  // Up to a space, the line's opening ASCII folds to the same length.
  const asciiEnd = line.search(/[^\0-~]|$/);
  const skipped = line.lastIndexOf(' ', Math.min(asciiEnd, first - LENGTH)) + 1;
  const clusters: Piece[] = [];
  let at = skipped;
  let next = 0;
  for (const [text] of line.slice(skipped).matchAll(CLUSTER)) {
    if (at >= first + LENGTH) break;
    while (next < spans.length && spans[next][1] <= at) next++;
    at += foldedLength(text);
    clusters.push({text, marked: next < spans.length && spans[next][0] < at});
  }
  return clusters;
}

/** Late enough that the first mark shows, and at a word's start if one is near. */
function openingOf(clusters: Piece[], lines: number) {
  const first = clusters.findIndex(cluster => cluster.marked);
  if (first <= LINE * (lines - 1 / 3)) return 0;
  const earliest = first - (LINE * lines) / 2;
  const space = clusters
    .slice(earliest - 1, first)
    .findIndex(({text}) => text === ' ');
  return earliest + Math.max(0, space);
}

/** The part of a text to show on so many lines, or null if no term is in it. */
export function passageOf(
  text: string,
  terms: readonly string[],
  lines: number,
) {
  const line = oneLine(text);
  const spans = spansIn(fold(line), terms);
  if (!spans.length) return null;

  const clusters = clustersAround(line, spans);
  const opening = openingOf(clusters, lines);
  const pieces: Piece[] = opening ? [{text: '…', marked: false}] : [];
  for (const cluster of clusters.slice(opening)) {
    const last = pieces.at(-1);
    if (last?.marked === cluster.marked) last.text += cluster.text;
    else pieces.push(cluster);
  }
  return pieces;
}
