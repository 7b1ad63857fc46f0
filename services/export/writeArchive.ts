import {yearTextOf} from '@/domain/calendar';
import {
  asGeoJson,
  asJson,
  asMarkdown,
  type Layout,
} from '@/domain/export/archiveTexts';
import {
  attachmentsOf,
  toOmission,
  type Selection,
} from '@/domain/export/selection';
import type {Omission} from '@/domain/import/found';
import {groupBy, sumBy} from '@/domain/lists';
import {fileExtension} from '@/domain/media/names';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {checkImportable} from '@/domain/transfer/importable';
import type {Job} from '@/domain/transfer/job';
import type {Bytes} from '@/domain/transfer/member';
import {createZip} from '@/domain/transfer/zip';
import type {FileReader} from '@/services/files/files';

type Options = {
  job: Job;
  /** Fetches the file first, if need be. */
  open(attachment: Attachment): Promise<FileReader>;
  write(bytes: Uint8Array): Promise<void>;
  /** What the caller knows to be missing from the selection. */
  absent?: Omission[];
};

const PIECE_LENGTH = 32_000;
/** An entry in one text file takes about as long as so many bytes of media. */
const ENTRY_WEIGHT = 10_000;
const TEXT_FILES = 3;

async function* textOf(layout: Layout, entries: readonly Entry[], job: Job) {
  let piece = layout.head;
  for (const [index, entry] of entries.entries()) {
    piece += (index ? layout.between : '') + layout.entry(entry);
    await job.advance(ENTRY_WEIGHT);
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  yield piece + layout.tail;
}

const reportReads = (file: Bytes, job: Job): Bytes => ({
  size: file.size,
  async read(offset, length) {
    await job.advance(length);
    return file.read(offset, length);
  },
});

const groupByYear = (entries: readonly Entry[]) =>
  groupBy(entries, entry => yearTextOf(entry.localDate));

/** Streams the ZIP to `write`. Resolves to what could not be included. */
export async function writeArchive(
  selection: Selection,
  {job, open, write, absent = []}: Options,
) {
  const {entries} = selection;
  const media = entries.flatMap(entry =>
    attachmentsOf(selection, entry).map(attachment => ({entry, attachment})),
  );
  checkImportable(entries, media.length);
  job.begin(
    entries.length * ENTRY_WEIGHT * TEXT_FILES +
      sumBy(media, ({attachment}) => attachment.bytes),
  );

  const zip = createZip(write);
  const omissions = [...absent];
  const paths = new Map<string, string>();
  // Media go first, so that the texts point only at files that are there.
  for (const {entry, attachment} of media) {
    const file = await job
      .wait(open(attachment))
      .catch(
        error => void omissions.push(toOmission(error, attachment, entry)),
      );
    await job.advance(file ? 0 : attachment.bytes);
    if (!file) continue;
    const path = `media/${entry.localDate}-${attachment.id}.${fileExtension(attachment)}`;
    await zip.addMedia(path, reportReads(file, job)).finally(file.close);
    paths.set(attachment.id, path);
  }

  await zip.addText(
    'diary.json',
    textOf(asJson(selection, paths), entries, job),
  );
  await zip.addText(
    'diary.geojson',
    textOf(asGeoJson(selection), entries, job),
  );
  for (const [year, ofYear] of groupByYear(entries))
    await zip.addText(
      `markdown/${year}.md`,
      textOf(asMarkdown(selection, paths, year), ofYear, job),
    );
  if (omissions.length)
    await zip.addText(
      'not-included.txt',
      omissions
        .map(({kind, name, cause}) => `${name} (${kind}): ${cause}\n`)
        .values(),
    );
  await zip.close();
  return omissions;
}
