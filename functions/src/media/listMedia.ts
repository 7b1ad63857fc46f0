import {HttpsError} from 'firebase-functions/https';

import {remoteFolder} from '@/domain/media/names';

import {defineCall, requireSignIn} from '../defineCall';
import {listPage, MEDIA_SECRETS} from './bucket';

/** A page of the caller's own files. */
export const listMedia = defineCall(
  'listMedia',
  {secrets: MEDIA_SECRETS},
  async ({path, after}, caller) => {
    const folder = remoteFolder(requireSignIn(caller));
    if (path !== folder)
      throw new HttpsError('permission-denied', 'This is not your folder.');
    const {files, next = null} = await listPage(folder, after ?? undefined);
    return {
      files: files.map(({key, bytes}) => ({
        name: key.slice(folder.length),
        bytes,
      })),
      next,
    };
  },
);
