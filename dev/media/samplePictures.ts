import {sourceId} from '@/domain/sourceId';
import type {Account} from '@/services/account/openAccount';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {ownPath} from '@/services/media/ownFiles';

import {drawLandscape, type Landscape} from './drawLandscape';

type Picture = {entryId: string; order: number; landscape: Landscape};

/** The fake media server is each device's own, so each device draws them again. */
export const addSamplePictures = (
  {uid, diary, media, services: {files}}: Account,
  pictures: Picture[],
) =>
  media.whileAdding(async () => {
    for (const [seed, {entryId, order, landscape}] of pictures.entries()) {
      const photo = {
        id: sourceId(`sample-picture/${entryId}/${order}`),
        kind: 'photo',
      } as const;
      const isDeleted = diary.store.row('attachments', photo.id)?.record
        .deleted;
      if (isDeleted || (await files.size(ownPath(uid, photo, 'full'))))
        continue;

      const file = `${TEMPORARY_FOLDER}/sample/${photo.id}.bmp` as const;
      const writer = await files.write(file);
      await writer.write(drawLandscape(landscape, seed));
      await writer.close();
      await diary.addImported('attachments', [
        await media.createAttachment({...photo, entryId, order, file}),
      ]);
    }
  });
