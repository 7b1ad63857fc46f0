import {sourceId} from '@/domain/sourceId';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {services} from '@/services/services';
import {
  createAttachment,
  whileAddingMedia,
} from '@/store/media/attachmentFiles';
import {currentMedia} from '@/store/media/mediaSession';

import {drawLandscape} from './drawLandscape';

/**
 * Draws a picture for each id, so an entry that is listed twice gets two. The
 * fake media server is each device's own, so each device draws them again.
 */
export const addSamplePictures = (entryIds: string[]) =>
  whileAddingMedia(async () => {
    const {diary, own} = await currentMedia();
    for (const [seed, entryId] of entryIds.entries()) {
      const id = sourceId(`sample-picture/${entryId}/${seed}`);
      if (own.get(id) || diary.store.row('attachments', id)?.record.deleted)
        continue;

      const file = `${TEMPORARY_FOLDER}/sample/${id}.bmp` as const;
      const writer = await services().files.write(file);
      await writer.write(drawLandscape(seed));
      await writer.close();
      await diary.addImported('attachments', [
        await createAttachment({id, entryId, order: seed, file, kind: 'photo'}),
      ]);
    }
  });
