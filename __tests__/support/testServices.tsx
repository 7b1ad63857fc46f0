import DateTimeInput from '@/services/phone/DateTimeInput';

import {UID} from './entries';
import {createFakeDocuments} from './fakeDocuments';
import {createFakeMap} from './fakeMap';
import {createFakeMedia} from './fakeMedia';
import {createFakeReminder} from './fakeReminder';
import {createFakeTracker} from './fakeTracker';
import {createMemoryStorage} from './memoryStorage';
import {createOfflineServer} from './sync/memoryServer';

export const ACCOUNT = {uid: UID, email: 'diarist@example.com'};

/** A phone with no connection. */
export const createTestServices = (overrides = {}) => ({
  storage: createMemoryStorage(),
  auth: {
    signIn: jest.fn(async () => ACCOUNT),
    signOut: jest.fn(async () => {}),
  },
  call: jest.fn(() => Promise.reject(new Error('Network request failed'))),
  reminder: createFakeReminder(),
  tracker: createFakeTracker(),
  deviceLock: {
    verifyOwner: jest.fn(async () => 'passed'),
    hideInAppSwitcher: jest.fn(async () => {}),
    showInAppSwitcher: jest.fn(async () => {}),
  },
  syncServer: createOfflineServer,
  map: createFakeMap(),
  ...createFakeMedia(),
  documents: createFakeDocuments(),
  DateTimeInput,
  openSystemSettings: jest.fn(),
  applyTheme: jest.fn(),
  ...overrides,
});
