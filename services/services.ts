import type {ComponentType, ReactElement} from 'react';

import type {AuthService} from './auth/auth';
import type {CallFunction} from './backend/call';
import type {Files} from './files/files';
import type {DeviceLock} from './lock/deviceLock';
import type {MapService} from './map/mapView';
import type {InspectVideo} from './media/jpeg';
import type {MediaStore} from './media/mediaStore';
import type {ReminderService} from './reminder/reminder';
import type {KeyValueStore} from './storage/keys';
import type {SyncServer} from './sync/server';
import type {Documents} from './transfer/documents';
import type {Tracker} from './walks/tracker';

export type DateTimeInputProps = {
  label: string;
  mode: 'date' | 'time';
  /** Wall times, as in domain/dates. */
  value: number;
  min?: number;
  max?: number;
  onChange(wall: number): void;
  /** For a platform whose picker has no control of its own to open it. */
  renderButton(open: () => void): ReactElement;
};

/** The outside world, as an entry point hands it to the app. */
export type Services = {
  storage: KeyValueStore;
  auth: AuthService;
  call: CallFunction;
  documents: Documents;
  files: Files;
  mediaStore: MediaStore;
  inspectVideo: InspectVideo;
  syncServer(uid: string): SyncServer;
  map: MapService;
  deviceLock: DeviceLock;
  tracker: Tracker;
  reminder: ReminderService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  openSystemSettings(): void;
  /** Makes the system's own controls, such as the keyboard, follow the theme. */
  applyTheme(theme: 'light' | 'dark' | 'system'): void;
};

let provided: Services | undefined;

export function provideServices(value: Services) {
  provided = value;
}

/** Not a React context, because stores and background tasks need them too. */
export function services() {
  if (!provided) throw new Error('The entry point has provided no services.');
  return provided;
}
