import {fromByteArray} from 'base64-js';

import type {ReadPicture} from '@/domain/export/book/markup';
import {listPictures, type Book} from '@/domain/export/book/planBook';
import {toOmission} from '@/domain/export/selection';
import type {Omission} from '@/domain/import/found';
import type {Attachment} from '@/domain/records/schemas';
import type {Job} from '@/domain/transfer/job';
import type {FilePath} from '@/services/files/files';
import {readWhole} from '@/services/files/wholeFile';
import type {Services} from '@/services/services';

/** What a book is made with. */
export type BookContext = Pick<
  Services,
  'files' | 'documents' | 'encodeJpeg'
> & {
  job: Job;
  /** For the pictures, the parts and the finished volumes. */
  folder: FilePath;
  /** A photo, or a video's first frame. Fetches it if need be. */
  findPicture(attachment: Attachment): Promise<FilePath>;
};

const FETCHED_AHEAD = 2;

const pathOf = (folder: FilePath, {id}: Attachment): FilePath =>
  `${folder}/pictures/${id}.jpg`;

/**
 * Stores each picture at its printed size, before any page is printed. Resolves
 * to those that cannot be had, by their ids.
 */
export async function gatherPictures(book: Book, context: BookContext) {
  const {job, files, folder, findPicture, encodeJpeg} = context;
  const entries = new Map(book.entries.map(entry => [entry.id, entry]));
  const pictures = listPictures(book);
  const missing = new Map<string, Omission>();
  for (const [at, {attachment, longEdge}] of pictures.entries()) {
    const later = pictures[at + FETCHED_AHEAD];
    // A failure is met again, and listed, when its turn comes.
    if (later) findPicture(later.attachment).catch(() => {});
    try {
      const stored = await job.wait(findPicture(attachment));
      const {uri} = await encodeJpeg(await files.uri(stored), longEdge);
      await files.move(uri, pathOf(folder, attachment));
    } catch (error) {
      const entry = entries.get(attachment.entryId)!;
      missing.set(attachment.id, toOmission(error, attachment, entry));
    }
    await job.advance(1);
  }
  return missing;
}

/** Brings some of the gathered pictures into memory. */
export async function loadPictures(
  {files, folder}: BookContext,
  attachments: (Attachment | undefined)[],
): Promise<ReadPicture> {
  const loaded = new Map<string, string>();
  for (const one of attachments)
    if (one)
      loaded.set(
        one.id,
        fromByteArray(await readWhole(files, pathOf(folder, one))),
      );
  return ({id}) => loaded.get(id)!;
}
