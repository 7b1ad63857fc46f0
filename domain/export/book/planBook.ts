import {hasPlace} from '../../entry';
import type {EntrySet} from '../../entrySet';
import type {Size} from '../../map/camera';
import type {Attachment} from '../../records/schemas';
import {composeStory, isJourney} from '../../story/story';
import {TRANSFER_LIMITS} from '../../transfer/limits';
import {attachmentsOf, type Selection} from '../selection';
import {headingOf, listChapters} from './headings';
import {paginate} from './paginate';
import {columnOf, coverPictureOf, PAPERS, type PaperName} from './paper';
import {pictureOf, wholePiece} from './pieces';

/** What the diarist has chosen, beside the entries and the title. */
export type BookOptions = {set: EntrySet; paper: PaperName; cover?: Attachment};

const {bookEntries} = TRANSFER_LIMITS;

export const TOO_MANY_FOR_A_BOOK = `A book holds up to ${bookEntries.toLocaleString('en')} entries. Choose a year, a group or a narrower search.`;

/** A tenth above the 200 that print needs, in case a system enlarges the page. */
const PIXELS_PER_POINT = 220 / 72;

/** Decides what stands on which page, from records alone. It needs an entry. */
export function planBook(selection: Selection, binding: BookOptions) {
  const {title, entries, attachments} = selection;
  if (entries.length > bookEntries) throw new Error(TOO_MANY_FOR_A_BOOK);
  const story = composeStory(
    {title, entries: [...entries].reverse()},
    attachments,
  )!;
  const subject = {...selection, story, journey: isJourney(story, binding.set)};
  const paper = PAPERS[binding.paper];
  const column = columnOf(paper);
  const chapters = listChapters(subject);
  const pieces = chapters.flatMap(chapter =>
    chapter.entries.map(entry =>
      wholePiece(
        entry,
        headingOf(subject, chapter, entry),
        attachmentsOf(selection, entry).map(one => pictureOf(one, paper)),
        column,
      ),
    ),
  );
  const pages = paginate(pieces, column).map((pieces, at) => ({
    pieces,
    number: at + 1,
  }));
  return {...subject, paper, cover: binding.cover, chapters, pages};
}

export type Book = ReturnType<typeof planBook>;
export type Page = Book['pages'][number];

/** With the cover, the totals, the contents and any map. */
export const countPages = ({pages, entries}: Book) =>
  pages.length + 3 + Number(entries.some(hasPlace));

/** How many pixels long each picture must be, to be sharp wherever it stands. */
export function listPictures({pages, paper, cover}: Book) {
  const longEdges = new Map<Attachment, number>();
  function want(attachment: Attachment, box: Size, scale: number) {
    const {aspect} = pictureOf(attachment, paper);
    const height = Math.max(box.height, box.width / aspect) * scale;
    const pixels = Math.ceil(height * Math.max(1, aspect) * PIXELS_PER_POINT);
    longEdges.set(attachment, Math.max(pixels, longEdges.get(attachment) ?? 0));
  }

  for (const {collage} of pages.flatMap(page => page.pieces))
    for (const {attachment, ...box} of collage?.pictures ?? []) {
      if (!attachment) continue;
      want(attachment, box, paper.scale);
      if (attachment.id === cover?.id)
        want(attachment, coverPictureOf(paper, cover), 1);
    }
  return [...longEdges].map(([attachment, longEdge]) => ({
    attachment,
    longEdge,
  }));
}
