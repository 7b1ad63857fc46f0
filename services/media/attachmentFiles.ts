import pLimit from 'p-limit';

import {fileName, type Named, type Variant} from '@/domain/media/names';
import {MediaRefusal} from '@/domain/media/refusal';
import type {Attachment} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';

import type {FetchedFiles} from './fetchedFiles';
import {ownPath, type OwnFiles} from './ownFiles';
import {prepareMedia, type Source} from './prepare';
import type {Sweeper} from './sweeper';
import type {UploadQueue} from './uploadQueue';

type Folders = {
  own: OwnFiles;
  fetched: FetchedFiles;
  sweeper: Sweeper;
  queue: UploadQueue;
};

type Request = Source & Pick<Attachment, 'id' | 'entryId' | 'order'>;

/** Makes an attachment's files, and finds them again. */
export function createAttachmentFiles(
  {uid, services}: AccountContext,
  whenStarted: () => Promise<Folders>,
) {
  const {files} = services;
  // Apart, so that a video on its way holds up no thumbnail.
  const downloads = {thumbnail: pLimit(4), full: pLimit(3)};

  return {
    /** Until the work ends, files that no record or draft names yet are left alone. */
    whileAdding: async <T>(work: () => Promise<T>) =>
      (await whenStarted()).sweeper.whileAdding(work),

    /**
     * Stores a photo's or video's files, and returns its record for the caller to
     * save. The source is used up, unless it is to be kept or the device is at fault.
     */
    async createAttachment({
      id,
      entryId,
      order,
      ...source
    }: Request): Promise<Attachment> {
      const {own, sweeper, queue} = await whenStarted();
      const {kind, keepSource} = source;
      sweeper.sweepLater(id);
      const measures = await prepareMedia(services, source, made =>
        own.add({id, kind}, made),
      ).catch(async error => {
        if (error instanceof MediaRefusal && !keepSource)
          await files.remove(source.file);
        throw error;
      });
      if (!keepSource) await files.remove(source.file);
      // An archive may bring the file of a record that is here already.
      queue.review(id);
      return {
        ...measures,
        id,
        userId: uid,
        updatedAt: services.now(),
        deleted: false,
        entryId,
        kind,
        remotePath: null,
        order,
        removedAt: null,
      };
    },

    /** Fetches it if need be, unless `signal` aborts before its turn comes. */
    async findFile(attachment: Named, variant: Variant, signal?: AbortSignal) {
      const {fetched} = await whenStarted();
      const path = ownPath(uid, attachment, variant);
      if (await files.size(path)) return path;

      const name = fileName(attachment, variant);
      const kept = await fetched.find(name);
      if (kept) return kept;

      // Ahead of the queue, so that a screenful is signed in one call. A whole
      // file may wait there for longer than its URL lasts.
      const signed =
        variant === 'thumbnail' && !signal?.aborted
          ? await fetched.sign(name)
          : undefined;
      return downloads[variant](async () => {
        if (signal?.aborted) throw new Error('The file is no longer wanted.');
        return (await fetched.find(name)) ?? fetched.fetch(name, signed);
      });
    },
  };
}
