import {createArranger, type Arrange, type Collage} from './collage';
import {SPACE} from './paper';
import {
  cutPiece,
  isContinued,
  minPicturesHeight,
  minHeightOf,
  type Piece,
} from './pieces';
import {sumBy} from '../../lists';
import type {Size} from '../../map/camera';

export type PlacedPiece = Piece & {collage?: Collage};

type Column = Size & {arrange: Arrange};

/** A long entry begins under another only if it has this share of the page. */
const ROOM_TO_BEGIN = 0.4;
/** A month that begins lower on a page is as bad as this share of a page left blank. */
const LOW_CHAPTER = 0.45;

/** The pictures share what the words leave. `cost` grows with the blank paper below and beside them. */
function fillPage(pieces: readonly Piece[], column: Column) {
  let room = pieces.reduce(
    (left, {textHeight}) => left - textHeight - SPACE.betweenEntries,
    column.height + SPACE.betweenEntries,
  );
  let wanted = sumBy(pieces, piece => minPicturesHeight(piece, column));
  let narrowing = 0;
  const placed = pieces.map((piece): PlacedPiece => {
    const least = minPicturesHeight(piece, column);
    if (!least) return piece;
    const collage = column.arrange(piece.pictures, {
      width: column.width,
      height: (room * least) / wanted - SPACE.abovePictures,
    });
    wanted -= least;
    room -= collage.height + SPACE.abovePictures;
    narrowing += (1 - collage.width / column.width) ** 2;
    return {...piece, collage};
  });
  const lowChapters = pieces.slice(1).filter(({heading}) => heading.chapter);
  const cost =
    (room / column.height) ** 2 +
    narrowing +
    lowChapters.length * LOW_CHAPTER ** 2;
  return {pieces: placed, room, cost};
}

type Filled = ReturnType<typeof fillPage>;

/** Of all the ways to put whole pieces on pages, the one with the least cost in all. */
function breakIntoPages(pieces: readonly Piece[], column: Column) {
  /** For the first so many pieces: the cost of their best pages, and the last of those. */
  const best: {total: number; page?: Filled}[] = [{total: 0}];
  for (let end = 1; end <= pieces.length; end++) {
    best[end] = {total: Infinity};
    let needed = -SPACE.betweenEntries;
    for (let start = end - 1; start >= 0; start--) {
      needed += minHeightOf(pieces[start], column) + SPACE.betweenEntries;
      if (best[end].page && needed > column.height) break;
      const page = fillPage(pieces.slice(start, end), column);
      const total = best[start].total + page.cost;
      if (total < best[end].total) best[end] = {total, page};
      if (isContinued(pieces[start])) break;
    }
  }
  const pages: Filled[] = [];
  for (let end = pieces.length; end; end -= best[end].page!.pieces.length)
    pages.push(best[end].page!);
  return pages.reverse();
}

/** What stands on each page. Only an entry that fits on no page is cut. */
export function paginate(entries: readonly Piece[], size: Size) {
  const column = {...size, arrange: createArranger()};
  const pages: Filled[] = [];
  let waiting: Piece[] = [];
  for (const entry of entries) {
    if (minHeightOf(entry, column) <= column.height) {
      waiting.push(entry);
      continue;
    }
    pages.push(...breakIntoPages(waiting, column));
    const room = (pages.at(-1)?.room ?? 0) - SPACE.betweenEntries;
    const above =
      room >= ROOM_TO_BEGIN * column.height ? pages.pop()!.pieces : [];
    const [first, ...rest] = cutPiece(
      entry,
      above.length ? room : column.height,
      column,
    );
    pages.push(fillPage([...above, first], column));
    waiting = rest;
  }
  return [...pages, ...breakIntoPages(waiting, column)].map(
    page => page.pieces,
  );
}
