import type {FunctionsApi} from '@/services/backend/functionsApi';
import type {Files} from '@/services/files/files';

import {createFakeMediaStore} from './fakeMediaStore';
import {sentElsewhere} from './sentElsewhere';

export const chooseMediaStore = (_api: FunctionsApi, files: Files) =>
  createFakeMediaStore(files, undefined, sentElsewhere(files));
