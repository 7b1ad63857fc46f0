import {countLeading} from '../binarySearch';
import {splitLines, type Cell} from './cell';
import {decodeSite, type Site} from './site';

/** Every spelling of some sites' names, sorted. The world's is one, and so is a cell's. */
export type NameIndex = {
  length: number;
  spellingAt(position: number): string;
  /** How likely it is that the spelling means its site. */
  weightAt(position: number): number;
  siteAt(position: number): Site;
};

export function openCellNames(cell: Cell): NameIndex {
  const lines = splitLines(cell.names);
  let sites: string[] | undefined;
  const numberAt = (position: number, field: number) =>
    Number(lines[position].split('\t')[field]);
  return {
    length: lines.length,
    spellingAt: position =>
      lines[position].slice(0, lines[position].indexOf('\t')),
    weightAt: position => numberAt(position, 1),
    siteAt: position =>
      decodeSite((sites ??= splitLines(cell.sites))[numberAt(position, 2)]),
  };
}

/** How a spelling matches what was typed. */
export type Likeness = 'whole' | 'start' | 'typo';

export type Hit = {index: NameIndex; position: number; likeness: Likeness};

const countBelow = (index: NameIndex, text: string) =>
  countLeading(index.length, position => index.spellingAt(position) < text);

/** The positions from where `text` would stand, for as long as they pass. */
function listFrom(
  index: NameIndex,
  text: string,
  passes: (spelling: string) => boolean,
  most = Infinity,
) {
  const positions = [];
  for (
    let at = countBelow(index, text);
    at < index.length &&
    positions.length < most &&
    passes(index.spellingAt(at));
    at++
  )
    positions.push(at);
  return positions;
}

export function findStarts(index: NameIndex, typed: string): Hit[] {
  const [first, pastWhole, end] = ['', '\0', '\uffff'].map(tail =>
    countBelow(index, typed + tail),
  );
  return Array.from({length: end - first}, (_, offset) => ({
    index,
    position: first + offset,
    likeness: first + offset < pastWhole ? 'whole' : 'start',
  }));
}

const KEYS = [...'abcdefghijklmnopqrstuvwxyz '];
/** A shorter word is one slip away from too many, and no name is much longer. */
const TYPO_LENGTHS = {least: 5, most: 40};

/** What was meant, if the first letter is extra, out of turn, wrong or missing. */
const mendStart = (text: string) => [
  text.slice(1),
  text.slice(1, 2) + text.slice(0, 1) + text.slice(2),
  ...KEYS.flatMap(key => [key + text.slice(1), key + text]),
];

/** The whole names that are one slip away. */
export function findTypos(index: NameIndex, typed: string): Hit[] {
  if (typed.length < TYPO_LENGTHS.least || typed.length > TYPO_LENGTHS.most)
    return [];
  const meanings = new Set<string>();
  for (let slip = 0; slip <= typed.length; slip++) {
    const sound = typed.slice(0, slip);
    // The slip cannot lie past the letters that some name starts with.
    if (!listFrom(index, sound, name => name.startsWith(sound), 1).length)
      break;
    for (const rest of mendStart(typed.slice(slip))) meanings.add(sound + rest);
  }
  return [...meanings]
    .flatMap(meant => listFrom(index, meant, name => name === meant))
    .map(position => ({index, position, likeness: 'typo'}));
}
