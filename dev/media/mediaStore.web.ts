import type {CallFunction} from '@/services/backend/call';
import type {Files} from '@/services/files/files';
import {createSignedMediaStore} from '@/services/media/signedMediaStore';

import {createFakeMediaStore} from './fakeMediaStore';

/** Set localStorage.mediaStore to 'failing', or to 'real' and reload. */
const choice = () => localStorage.getItem('mediaStore');

function failure() {
  if (choice() === 'failing')
    return new Error('The fake media server was told to fail.');
}

export const chooseMediaStore = (call: CallFunction, files: Files) =>
  choice() === 'real'
    ? createSignedMediaStore(call, files)
    : createFakeMediaStore(files, failure);
