import type {Collage, PlacedPicture} from './collage';
import {numberDay} from './headings';
import {dottedList, image, markup, moodDot, type ReadPicture} from './markup';
import type {PlacedPiece} from './paginate';
import type {Book, Page} from './planBook';
import {drawWalk} from './walkMap';
import {daysBetween} from '../../dates';
import type {Entry} from '../../records/schemas';

function drawPicture(
  {formats}: Book,
  entry: Entry,
  picture: PlacedPicture,
  read: ReadPicture,
) {
  const {attachment} = picture;
  if (!attachment) return drawWalk(entry, picture, formats);
  return [
    image(read(attachment)),
    attachment.kind === 'video' &&
      markup`<figcaption>Video · ${formats.duration(attachment.durationSec ?? 0)}</figcaption>`,
  ];
}

/** All is in percentages, so that it shrinks as one if the words need more room. */
function drawCollage(
  book: Book,
  entry: Entry,
  {width, height, pictures}: Collage,
  read: ReadPicture,
) {
  const [across, down] = [100 / width, 100 / height];
  const figures = pictures.map(
    one =>
      markup`<figure style="left: ${one.x * across}%; top: ${one.y * down}%; width: ${one.width * across}%; height: ${one.height * down}%">${drawPicture(book, entry, one, read)}</figure>`,
  );
  return markup`<div class="pictures" style="--height: ${height * book.paper.scale}pt"><div><div style="aspect-ratio: ${width} / ${height}">${figures}</div></div></div>`;
}

function drawPiece(book: Book, piece: PlacedPiece, read: ReadPicture) {
  const {entry, words, collage} = piece;
  const {chapter, date, title, facts = []} = piece.heading;
  return markup`<header>${[
    chapter && markup`<h2>${chapter}<span>.</span></h2>`,
    markup`<p class="date">${date}</p>`,
    title && markup`<h3 dir="auto">${title}</h3>`,
    facts.length > 0 &&
      markup`<p class="facts">${entry.mood && moodDot(entry.mood)}${dottedList(facts)}</p>`,
  ]}</header>${[
    words && markup`<p class="words">${words}</p>`,
    collage && drawCollage(book, entry, collage, read),
  ]}`;
}

/** Its head shows how far through the story the page is. */
export function drawEntryPage(
  book: Book,
  {pieces, number}: Page,
  read: ReadPicture,
) {
  const {story, formats} = book;
  const [{entry}] = pieces;
  const along = (daysBetween(story.first, entry.localDate) + 1) / story.days;
  return markup`<section class="entries"><nav>${numberDay(book, entry) ?? formats.monthAndYear(entry.localDate)}<div><div style="width: ${along * 100}%"></div></div><b>${number}</b></nav>${pieces.map(piece => drawPiece(book, piece, read))}</section>`;
}
