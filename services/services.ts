import type {ComponentType, ReactElement} from 'react';

import type {Formats} from '@/domain/formats';

import type {AuthService} from './auth/auth';
import type {FunctionsApi} from './backend/functionsApi';
import type {Cipher, KeyStore} from './encryption/cipher';
import type {Documents} from './files/documents';
import type {Files} from './files/files';
import type {haptics} from './haptics';
import type {DeviceLock} from './lock/deviceLock';
import type {MapService} from './map/mapView';
import type {encodeJpeg, encodePngStrips, InspectVideo} from './media/jpeg';
import type {MediaStore} from './media/mediaStore';
import type {picker} from './picks/picker';
import type {WatchPresence} from './presence/presence';
import type {ReminderService} from './reminder/reminder';
import type {KeyValueStore} from './storage/keys';
import type {SyncServer} from './sync/server';
import type {Recorder} from './walks/recorder';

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
  now(): number;
  deviceZone(): string;
  newId(): string;
  formats: Formats;
  haptics: typeof haptics;
  watchPresence: WatchPresence;
  storage: KeyValueStore;
  cipher: Cipher;
  keyStore: KeyStore;
  auth: AuthService;
  api: FunctionsApi;
  documents: Documents;
  files: Files;
  mediaStore: MediaStore;
  picker: typeof picker;
  encodeJpeg: typeof encodeJpeg;
  encodePngStrips: typeof encodePngStrips;
  inspectVideo: InspectVideo;
  syncServer(uid: string): SyncServer;
  map: MapService;
  deviceLock: DeviceLock;
  recorder: Recorder;
  reminder: ReminderService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  openSystemSettings(): void;
  openPrivacyPolicy(): Promise<unknown>;
  /** Makes the system's own controls, such as the keyboard, follow the theme. */
  applyTheme(theme: 'light' | 'dark' | 'system'): void;
};

let provided: Services | undefined;

export function provideServices(value: Services) {
  provided = value;
}

/** For screens and the background task. An engine is handed its services instead. */
export function services() {
  if (!provided) throw new Error('The entry point has provided no services.');
  return provided;
}
