import {causeOf} from '@/domain/failure';
import type {Amendment} from '@/domain/import/amendments';
import type {Omission} from '@/domain/import/found';
import {
  labelOf,
  mediaOmission,
  partsOn,
  type Part,
  type PlannedMedia,
} from '@/domain/import/parts';
import {MediaRefusal} from '@/domain/media/refusal';
import type {Attachment, Entry} from '@/domain/records/schemas';
import {Cancelled, type Job} from '@/domain/transfer/job';
import {Unreadable} from '@/domain/transfer/unreadable';
import type {Diary} from '@/services/diary/diary';

import {applyAmendments} from './applyAmendments';
import {importGroups} from './importGroups';
import {countMedia, type Preview} from './preview';
import {
  countRestoration,
  isOwnArchive,
  restore,
  type Restored,
} from './restoration';
import {undoUnusedGroups} from './undoImport';

/** found = imported + alreadyHere + restored.deleted + skipped.length, however the import ends. */
export type Receipt = {
  found: number;
  imported: number;
  alreadyHere: number;
  skipped: Omission[];
  photos: number;
  videos: number;
  continued: number;
  amendments: Amendment[];
  restored: Restored;
  leftOut: Omission[];
  /** Why it ended early, if it did. */
  stopped: {cancelled: boolean; cause: string} | null;
};

export type Attach = (
  media: PlannedMedia,
  place: Pick<Attachment, 'entryId' | 'order'>,
) => Promise<Attachment>;

type Options = {
  diary: Diary;
  job: Job;
  attach: Attach;
  importedAt: number;
  /** For the entries that have none. */
  date: string;
};

// Each commit wakes every screen, so entries go in batches. A crash loses at
// most one batch's work, and photos are by far the slowest part of it.
const BATCH = {entries: 500, attachments: 20};
const MEDIA_WEIGHT = 200;

const emptyBatch = () => ({
  sources: 0,
  continued: 0,
  entries: [] as Entry[],
  edited: new Map<string, number>(),
  attachments: [] as Attachment[],
  skipped: [] as Omission[],
  leftOut: [] as Omission[],
});

const isFull = ({entries, attachments}: ReturnType<typeof emptyBatch>) =>
  entries.length >= BATCH.entries || attachments.length >= BATCH.attachments;

export const addedAnything = ({
  imported,
  photos,
  videos,
  amendments,
}: Receipt) => imported + photos + videos + amendments.length > 0;

/** If it is cut short, what was written stays, and the receipt tells the rest. */
export async function runImport(preview: Preview, options: Options) {
  const {diary, job, attach, importedAt, date} = options;
  const toRestore = countRestoration(preview.restoration);
  const receipt: Receipt = {
    found: preview.found,
    imported: 0,
    alreadyHere: preview.alreadyHere,
    skipped: [...preview.skipped],
    photos: 0,
    videos: 0,
    continued: 0,
    amendments: [],
    restored: {...countRestoration(), deleted: toRestore.deleted},
    leftOut: [...preview.noRoom, ...preview.unread],
    stopped: null,
  };
  let batch = emptyBatch();
  let written = 0;

  async function takeFiles(
    {entry, media}: Part,
    isWanted = (_id: string) => true,
  ) {
    const attachments: Attachment[] = [];
    for (const [order, one] of media.entries()) {
      try {
        if (isWanted(one.id))
          attachments.push(await attach(one, {entryId: entry.id, order}));
      } catch (error) {
        if (!(error instanceof MediaRefusal || error instanceof Unreadable))
          throw error;
        batch.leftOut.push(mediaOmission(one, entry, error.message));
      }
      await job.advance(MEDIA_WEIGHT);
    }
    return attachments;
  }

  async function addMedia(part: Part) {
    const isNew = (id: string) => diary.canImport('attachments', id);
    for (const attachment of await takeFiles(part, isNew))
      batch.attachments.push({...attachment, updatedAt: importedAt});
  }

  /** An entry made from photos has nothing of its own to keep. */
  const lostAllItsPhotos = ({id, body}: Entry) =>
    preview.sources.includes('Photos') &&
    !body &&
    batch.attachments.at(-1)?.entryId !== id;

  async function commit() {
    // An entry counts as here, so it must not arrive before its photos.
    await diary.addImported('attachments', batch.attachments);
    await diary.addImported('entries', batch.entries, batch.edited);
    written += batch.sources;
    receipt.imported += batch.entries.length;
    receipt.continued += batch.continued;
    receipt.skipped.push(...batch.skipped);
    for (const omission of batch.leftOut) receipt.leftOut.push(omission);
    countMedia(receipt, batch.attachments);
    batch = emptyBatch();
  }

  try {
    const {restoration, photos, videos} = preview;
    const {differing, files, returning} = toRestore;
    const returningFiles =
      restoration?.returning.flatMap(({media}) => media).length ?? 0;
    job.begin(
      preview.entries.length +
        differing +
        returning +
        (photos + videos + files + returningFiles) * MEDIA_WEIGHT,
    );
    if (restoration)
      await restore(restoration, {
        diary,
        job,
        takeFiles,
        restored: receipt.restored,
      });
    const joined = await importGroups(preview, diary, importedAt);
    for (const planned of preview.entries) {
      await job.advance(1);
      for (const part of partsOn(planned, date)) {
        if (part.media.length) await addMedia(part);
        if (lostAllItsPhotos(part.entry)) {
          const cause = 'None of its photos or videos could be read.';
          batch.skipped.push({kind: 'entry', name: labelOf(part.entry), cause});
          continue;
        }
        if (isOwnArchive(preview))
          batch.edited.set(part.entry.id, part.entry.updatedAt);
        batch.entries.push({
          ...part.entry,
          groupId: joined.get(part.entry.groupId) ?? part.entry.groupId,
          updatedAt: importedAt,
        });
      }
      batch.sources++;
      if (planned.parts.length > 1) batch.continued++;
      for (const omission of planned.leftOut) batch.leftOut.push(omission);
      if (isFull(batch)) await commit();
    }
    for (const part of preview.completed) {
      await addMedia(part);
      if (isFull(batch)) await commit();
    }
    await commit();
    await applyAmendments(preview.amendments, options, applied =>
      receipt.amendments.push(...applied),
    );
  } catch (error) {
    const cause = causeOf(error);
    receipt.stopped = {cancelled: error instanceof Cancelled, cause};
    for (const planned of preview.entries.slice(written))
      for (const {entry} of partsOn(planned, date))
        // A commit that fails may have stored some of its pages.
        if (diary.canImport('entries', entry.id))
          receipt.skipped.push({kind: 'entry', name: labelOf(entry), cause});
        else receipt.imported++;
    // Its groups must not outstay an import that added nothing else.
    if (!addedAnything(receipt) && receipt.stopped.cancelled)
      await undoUnusedGroups(diary, importedAt);
  }
  return receipt;
}
