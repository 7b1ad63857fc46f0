import type {Picture} from './collage';
import type {Heading} from './headings';
import {SPACE, TYPE, type BookPaper, type Type} from './paper';
import {countLines, cutText} from './textFit';
import {LIMITS} from '../../limits';
import type {Size} from '../../map/camera';
import type {Attachment, Entry} from '../../records/schemas';

/** An entry, or as much of it as stands on one page. */
export type Piece = {
  entry: Entry;
  heading: Heading;
  words: string;
  pictures: Picture[];
  /** Of the heading and the words, as estimated. */
  textHeight: number;
};

/** The least share of a page's height for an entry's pictures, and for each of them. */
const MIN_SHARE = {all: 0.32, each: 0.14};
const WALK: Picture = {aspect: 1.5, tallest: Infinity};
const BLURRED_BELOW_PPI = 130;
/** Spaced capitals take this much more room than the words' own letters. */
const CAPITALS = 1.5;

export function pictureOf(attachment: Attachment, paper: BookPaper): Picture {
  const {kind, width, height} = attachment;
  const aspect = width && height ? width / height : 1;
  // Of a video, only a small first frame is stored.
  const longEdge =
    kind === 'video' ? LIMITS.thumbnailEdge : Math.max(width, height, 200);
  const inches = longEdge / Math.max(1, aspect) / BLURRED_BELOW_PPI;
  return {attachment, aspect, tallest: (inches * 72) / paper.scale};
}

function measure(piece: Omit<Piece, 'textHeight'>, column: Size): Piece {
  const heightOf = (text = '', {size, line, above}: Type, stretch = 1) =>
    text ? above + line * countLines(text, column.width / size / stretch) : 0;
  const {chapter, date, title, facts = []} = piece.heading;
  return {
    ...piece,
    textHeight:
      (chapter ? TYPE.chapter.line + SPACE.underChapter : 0) +
      heightOf(date, TYPE.date, CAPITALS) +
      heightOf(title, TYPE.title) +
      heightOf(facts.join('  ·  '), TYPE.facts) +
      heightOf(piece.words, TYPE.words),
  };
}

export const wholePiece = (
  entry: Entry,
  heading: Heading,
  photos: Picture[],
  column: Size,
) =>
  measure(
    {
      entry,
      heading,
      words: entry.body
        .trim()
        .replace(/\r\n?/g, '\n')
        .replace(/\n\s*\n/g, '\n\n'),
      pictures: entry.route ? [...photos, WALK] : photos,
    },
    column,
  );

export const minPicturesHeight = ({pictures: {length}}: Piece, column: Size) =>
  length && column.height * Math.max(MIN_SHARE.all, length * MIN_SHARE.each);

export const minHeightOf = (piece: Piece, column: Size) =>
  piece.textHeight + minPicturesHeight(piece, column);

/** How many of the pictures stand in the room under the words, and on each page after. */
function distributePictures(count: number, room: number, column: Size) {
  const perPage = Math.floor(1 / MIN_SHARE.each) - 1;
  const share = room / column.height;
  const fit = share < MIN_SHARE.all ? 0 : Math.floor(share / MIN_SHARE.each);
  if (count <= fit) return [count];
  const pages = Math.ceil((count - fit) / perPage);
  const here = Math.min(fit, Math.ceil((count * share) / (share + pages)));
  return [
    here,
    ...Array.from({length: pages}, (_, page) =>
      Math.floor((count - here + page) / pages),
    ),
  ];
}

/** A piece for each page of a long entry. The first page has only `room` left. */
export function cutPiece(whole: Piece, room: number, column: Size) {
  const {continued} = whole.heading;
  const pieces: Piece[] = [];
  const nextPiece = (words = '') =>
    measure(
      {
        ...whole,
        heading: pieces.length ? {date: continued, continued} : whole.heading,
        words,
      },
      column,
    );

  let rest = whole.words;
  do {
    if (pieces.length) room = column.height;
    const {size, line, above} = TYPE.words;
    const lines = Math.floor((room - nextPiece().textHeight - above) / line);
    const [words, after] = cutText(
      rest,
      column.width / size,
      Math.max(0, lines),
    );
    pieces.push(nextPiece(words));
    rest = after;
  } while (rest);

  const last = pieces.length - 1;
  const pictures = [...whole.pictures];
  const counts = distributePictures(
    pictures.length,
    room - pieces[last].textHeight,
    column,
  );
  return [...pieces, ...counts.slice(1).map(() => nextPiece())].map(
    (piece, at) => ({
      ...piece,
      pictures: pictures.splice(0, counts[at - last] ?? 0),
    }),
  );
}

export const isContinued = ({heading}: Piece) =>
  heading.date === heading.continued;
