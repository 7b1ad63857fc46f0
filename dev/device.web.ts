import type {Services} from '@/services/services';
import {createRecorder} from '@/services/walks/recorder';
import {notify} from '@/store/noticeStore';

import DateTimeInput from './browser/DateTimeInput';
import {deviceLock} from './browser/deviceLock';
import {documents} from './browser/documents';
import {files} from './browser/files';
import {keyStore} from './browser/keyStore';
import {reminder} from './browser/reminder';
import {storage} from './browser/storage';
import {tracker} from './browser/tracker';
import {mapLibre} from './map/mapLibre';
import {inspectVideo} from './media/inspectVideo';

/** Stand-ins for what a phone provides and a browser cannot. */
export const device = {
  storage,
  keyStore,
  reminder,
  recorder: createRecorder(storage, tracker),
  deviceLock,
  map: mapLibre,
  files,
  inspectVideo,
  documents,
  DateTimeInput,
  openSystemSettings: () =>
    notify({
      message:
        "A phone opens its settings here. Use the browser's site settings.",
    }),
  applyTheme(theme) {
    const scheme = theme === 'system' ? 'light dark' : theme;
    document.documentElement.style.colorScheme = scheme;
    localStorage.setItem('color-scheme', scheme);
  },
} satisfies Partial<Services>;
