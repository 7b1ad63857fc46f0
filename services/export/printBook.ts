import {MINUTE_MS} from '@/domain/dates';
import {drawCoverPages} from '@/domain/export/book/coverPages';
import {drawEntryPage} from '@/domain/export/book/entryPage';
import type {Markup} from '@/domain/export/book/markup';
import type {Book, Page} from '@/domain/export/book/planBook';
import {toDocument} from '@/domain/export/book/styles';
import {drawSummaryPages} from '@/domain/export/book/summaryPages';
import {divideIntoVolumes, type Part} from '@/domain/export/book/volumes';
import {toFileName} from '@/domain/export/fileName';
import {TRANSFER_LIMITS} from '@/domain/transfer/limits';
import {TimeoutError, withTimeout} from '@/services/backend/timeout';
import type {FilePath} from '@/services/files/files';

import {loadPictures, type BookContext} from './bookPictures';

/** A WebView that the system has killed for its memory never answers. */
const PRINT_TIMEOUT_MS = 2 * MINUTE_MS;
/** So that the progress moves on, also in a book with no pictures. */
const PAGES_IN_A_PART = 40;
/** The rest is for the styles, and for letters that take three bytes each. */
const PART_CHARACTERS = TRANSFER_LIMITS.printBytes * 0.75;

/** Each page counts once as it is printed, and once as it is joined. */
export const STEPS_FOR_A_PAGE = 2;

type Print = (pages: Markup[], margin?: number) => Promise<FilePath>;

function createPrinter(book: Book, context: BookContext): Print {
  const {job, files, documents, folder} = context;
  let count = 0;
  return async (pages, margin = book.paper.margin) => {
    const paper = {...book.paper, margin};
    const printing = documents.print(
      toDocument(book.title, paper, pages),
      paper,
    );
    const printed = await job
      .wait(withTimeout(printing, PRINT_TIMEOUT_MS))
      .catch(error => {
        // Printing cannot be interrupted, so its file may come yet.
        printing.then(files.remove).catch(() => {});
        throw error instanceof TimeoutError
          ? new Error(
              'Printing did not finish. Close other apps, and try again.',
            )
          : error;
      });
    const path: FilePath = `${folder}/parts/${++count}.pdf`;
    await files.move(printed, path);
    return path;
  };
}

/** Only one part's pictures are in memory at a time. */
async function printEntries(book: Book, context: BookContext, print: Print) {
  const parts: Part[] = [];
  const drawn = new Map<Page, Markup>();
  let characters = 0;
  async function printPart() {
    const file = await print([...drawn.values()]);
    const bytes = (await context.files.size(file)) ?? 0;
    parts.push({file, bytes, pages: [...drawn.keys()]});
    drawn.clear();
    characters = 0;
  }

  for (const page of book.pages) {
    const pictures = page.pieces.flatMap(
      ({collage}) => collage?.pictures ?? [],
    );
    const read = await loadPictures(
      context,
      pictures.map(picture => picture.attachment),
    );
    const markup = drawEntryPage(book, page, read);
    const {length} = markup.source;
    if (
      drawn.size === PAGES_IN_A_PART ||
      (drawn.size && characters + length > PART_CHARACTERS)
    )
      await printPart();
    drawn.set(page, markup);
    characters += length;
    await context.job.advance(1);
  }
  await printPart();
  return parts;
}

/** Prints a book whose pictures have been gathered. Resolves to its volumes' file names. */
export async function printBook(book: Book, context: BookContext) {
  const {job, files, documents, folder} = context;
  const print = createPrinter(book, context);
  const parts = await printEntries(book, context, print);
  const cover = await loadPictures(context, [book.cover]);
  await files.remove(`${folder}/pictures`);

  const names: string[] = [];
  for (const volume of divideIntoVolumes(parts)) {
    const withVolume = (title: string) =>
      volume.name ? `${title}, ${volume.name}` : title;
    const name = `${withVolume(toFileName(book.title))}.pdf`;
    const sources = [
      await print([drawCoverPages(book, volume, cover)], 0),
      await print([drawSummaryPages(book, volume)]),
      ...volume.files,
    ];
    await documents.join(sources, `${folder}/${name}`, {
      title: withVolume(book.title),
      files,
      job,
    });
    for (const source of sources) await files.remove(source);
    await job.advance(volume.pages.length);
    names.push(name);
  }
  return names;
}
