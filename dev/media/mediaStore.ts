import type {CallFunction} from '@/services/backend/call';
import type {Files} from '@/services/files/files';

import {createFakeMediaStore} from './fakeMediaStore';

export const chooseMediaStore = (_call: CallFunction, files: Files) =>
  createFakeMediaStore(files);
