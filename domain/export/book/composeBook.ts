import type {Omission} from '../../import/found';
import type {Attachment} from '../../records/schemas';
import type {Job} from '../../transfer/job';
import {TRANSFER_LIMITS} from '../../transfer/limits';
import {attachmentsOf, notIncluded, type Selection} from '../selection';
import {article, bookPage, type Picture} from './pages';

type Options = {
  job: Job;
  picture(attachment: Attachment, longEdge: number): Promise<Picture>;
};

const {bookEntries, bookPhotos} = TRANSFER_LIMITS;

// The whole book is one string in memory, so its pictures share a budget of
// pixels: up to a hundred are sharp across the page, and more are smaller.
const SHARPEST_EDGE = 1200;
const SHARP_PICTURES = 100;

export const TOO_MANY_FOR_A_BOOK = `A book holds up to ${bookEntries.toLocaleString('en')} entries. Choose a year, a group or a narrower search.`;

/** The most pictures that each entry may show for the book to stay in its limit. */
function shareOut(counts: number[]) {
  const totalAt = (most: number) =>
    counts.reduce((sum, count) => sum + Math.min(count, most), 0);
  let each = Math.max(...counts);
  while (each > 1 && totalAt(each) > bookPhotos) each--;
  return {each, total: Math.min(totalAt(each), bookPhotos)};
}

/** The book as one HTML page, and what could not be included. */
export async function composeBook(
  selection: Selection,
  {job, picture}: Options,
) {
  const {entries} = selection;
  if (entries.length > bookEntries) throw new Error(TOO_MANY_FOR_A_BOOK);
  const {each, total} = shareOut(
    entries.map(entry => attachmentsOf(selection, entry).length),
  );
  const longEdge = Math.round(
    SHARPEST_EDGE * Math.sqrt(Math.min(1, SHARP_PICTURES / total)),
  );
  job.begin(total + entries.length);

  const omissions: Omission[] = [];
  const articles: string[] = [];
  let room = total;
  let month = '';
  for (const entry of entries) {
    const pictures: Picture[] = [];
    for (const attachment of attachmentsOf(selection, entry)) {
      try {
        if (pictures.length === each || !room)
          throw new Error(
            `A book holds up to ${bookPhotos.toLocaleString('en')} pictures.`,
          );
        pictures.push(await job.wait(picture(attachment, longEdge)));
        room--;
        await job.advance(1);
      } catch (error) {
        omissions.push(notIncluded(error, attachment, entry));
      }
    }
    const opensMonth = month !== entry.localDate.slice(0, 7);
    month = entry.localDate.slice(0, 7);
    articles.push(article(selection, entry, pictures, opensMonth));
    await job.advance(1);
  }
  return {html: bookPage(selection, articles), omissions};
}
