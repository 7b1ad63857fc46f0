import {fileExtension} from '@/domain/media/names';
import type {Job} from '@/domain/transfer/job';
import {extensionOf} from '@/domain/transfer/paths';
import type {Account} from '@/services/account/openAccount';
import type {FilePath} from '@/services/files/files';

import type {Attach} from './runImport';

type Options = {folder: FilePath; job: Job; keepBytes: boolean};

/** Unpacks each file under a name of our own, and stores it like a picked one. */
export const createAttach =
  ({services, media}: Account, {folder, job, keepBytes}: Options): Attach =>
  async ({id, kind, file: source}, place) => {
    const request = {id, kind, keepBytes, ...place};
    if ('uri' in source)
      return media.createAttachment({
        ...request,
        file: source.uri,
        keepSource: true,
      });

    // iOS chooses how to play a video by its extension.
    const extension =
      extensionOf(source.path) === 'mov' ? 'mov' : fileExtension({kind});
    const file: FilePath = `${folder}/${id}.${extension}`;
    const writer = await services.files.write(file);
    try {
      for await (const chunk of source.chunks()) {
        await writer.write(chunk);
        await job.advance(0);
      }
    } finally {
      await writer.close();
    }
    return media.createAttachment({...request, file});
  };
