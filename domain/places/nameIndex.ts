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

/** The positions from `first` up to `end`. */
type Range = {first: number; end: number};

const countBelow = (index: NameIndex, text: string) =>
  countLeading(index.length, position => index.spellingAt(position) < text);

/** Where the spellings lie that are `text` itself, or that start with it. */
const locate = (index: NameIndex, text: string, as: 'whole' | 'start') => ({
  first: countBelow(index, text),
  end: countBelow(index, text + (as === 'whole' ? '\0' : '\uffff')),
});

const listPositions = ({first, end}: Range) =>
  Array.from({length: end - first}, (_, offset) => first + offset);

export const findStarts = (indexes: NameIndex[], typed: string) =>
  indexes.flatMap(index => {
    const pastWhole = locate(index, typed, 'whole').end;
    return listPositions(locate(index, typed, 'start')).map(
      (position): Hit => ({
        index,
        position,
        likeness: position < pastWhole ? 'whole' : 'start',
      }),
    );
  });

const KEYS = [...'abcdefghijklmnopqrstuvwxyz '];
/** A shorter word is one typo away from too many, and no name is much longer. */
const TYPO_LENGTHS = {least: 5, most: 40};
/** Reading so many spellings costs less than looking up one letter's corrections. */
const FEW_SPELLINGS = 1000;

/** What was meant, if the letter at `typoAt` is extra, out of turn, wrong or missing. */
function listCorrections(typed: string, typoAt: number) {
  const rest = typed.slice(typoAt);
  return [
    rest.slice(1),
    rest.slice(1, 2) + rest.slice(0, 1) + rest.slice(2),
    ...KEYS.flatMap(key => [key + rest.slice(1), key + rest]),
  ].map(ending => typed.slice(0, typoAt) + ending);
}

/** The whole names that are one typo away. */
export function findTypos(indexes: NameIndex[], typed: string) {
  if (typed.length < TYPO_LENGTHS.least || typed.length > TYPO_LENGTHS.most)
    return [];
  const byTypoAt = Array.from({length: typed.length + 1}, (_, typoAt) =>
    listCorrections(typed, typoAt),
  );
  const corrections = new Set(byTypoAt.flat());

  function findIn(index: NameIndex, typoAt: number): number[] {
    // Every correction from this letter on starts with what was typed before it.
    const range = locate(index, typed.slice(0, typoAt), 'start');
    if (range.end - range.first <= FEW_SPELLINGS || typoAt === typed.length)
      return listPositions(range).filter(at =>
        corrections.has(index.spellingAt(at)),
      );
    return byTypoAt[typoAt]
      .flatMap(meant => listPositions(locate(index, meant, 'whole')))
      .concat(findIn(index, typoAt + 1));
  }

  return indexes.flatMap(index =>
    findIn(index, 0).map((position): Hit => ({
      index,
      position,
      likeness: 'typo',
    })),
  );
}
