import pLimit from 'p-limit';

import {fileName, type Named, type Variant} from '@/domain/media/names';
import {MediaRefusal} from '@/domain/media/refusal';
import type {Attachment} from '@/domain/records';
import {TEMPORARY_FOLDER, type FileRef} from '@/services/files/files';
import {ownPath} from '@/services/media/ownFiles';
import {prepareMedia, type Source} from '@/services/media/prepare';
import {services} from '@/services/services';

import {currentMedia} from './mediaSession';

/** Until the work ends, files that no record or draft names yet are left alone. */
export const whileAddingMedia = async <T>(work: () => Promise<T>) =>
  (await currentMedia()).sweeper.whileAdding(work);

type Request = Source &
  Pick<Attachment, 'id' | 'entryId' | 'order'> & {keepSource?: boolean};

/**
 * Stores a photo's or video's files, and returns its record for the caller to
 * save. The source is used up, unless it is to be kept or the device is at fault.
 */
export async function createAttachment({
  id,
  entryId,
  order,
  keepSource,
  ...source
}: Request): Promise<Attachment> {
  const {diary, own, sweeper} = await currentMedia();
  const {files} = services();
  const {kind} = source;
  sweeper.suspect(id);
  // A video is stored as it is, which would move the source that is to be kept.
  async function spare(file: FileRef) {
    if (!keepSource || file !== source.file) return file;
    const copy = `${TEMPORARY_FOLDER}/${id}` as const;
    await files.copy(file, copy);
    return copy;
  }
  const measures = await prepareMedia(source, async made =>
    own.add({id, kind}, {...made, full: await spare(made.full)}),
  ).catch(async error => {
    if (error instanceof MediaRefusal && !keepSource)
      await files.remove(source.file);
    throw error;
  });
  if (!keepSource) await files.remove(source.file);
  return {
    ...measures,
    id,
    userId: diary.store.uid,
    updatedAt: Date.now(),
    deleted: false,
    entryId,
    kind,
    remotePath: null,
    order,
    removedAt: null,
  };
}

// Apart, so that a video on its way holds up no thumbnail.
const IN_TURN = {thumbnail: pLimit(4), full: pLimit(3)};

/** Fetches it if need be, unless `signal` aborts before its turn comes. */
export async function attachmentFile(
  attachment: Named,
  variant: Variant,
  signal?: AbortSignal,
) {
  const {diary, fetched} = await currentMedia();
  const path = ownPath(diary.store.uid, attachment, variant);
  if (await services().files.size(path)) return path;

  const name = fileName(attachment, variant);
  return (
    (await fetched.find(name)) ??
    IN_TURN[variant](async () => {
      if (signal?.aborted) throw new Error('The file is no longer wanted.');
      return (await fetched.find(name)) ?? fetched.fetch(name);
    })
  );
}
