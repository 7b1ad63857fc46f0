import type {FunctionsApi} from '@/services/backend/functionsApi';
import type {Files} from '@/services/files/files';
import {createSignedMediaStore} from '@/services/media/signedMediaStore';

import {createFakeMediaStore} from './fakeMediaStore';
import {sentElsewhere} from './sentElsewhere';

/** Set localStorage.mediaStore to 'failing', or to 'real' and reload. */
const choice = () => localStorage.getItem('mediaStore');

function failure() {
  if (choice() === 'failing')
    return new Error('The fake media server was told to fail.');
}

export const chooseMediaStore = (api: FunctionsApi, files: Files) =>
  choice() === 'real'
    ? createSignedMediaStore(api, files)
    : createFakeMediaStore(files, failure, sentElsewhere(files));
