import {createFunctionsApi} from '@/services/backend/functionsApi';
import {createRecorder} from '@/services/walks/recorder';

import {UID} from './entries';
import {createFakeDocuments} from './fakeDocuments';
import {createFakeMedia} from './fakeMedia';
import {createFakeReminder} from './fakeReminder';
import {createFakeTracker} from './fakeTracker';
import {createMemoryStorage} from './memoryStorage';
import {createMemoryKeyStore, nodeCipher} from './nodeCipher';
import {createOfflineServer} from './sync/memoryServer';

export const ACCOUNT = {uid: UID, email: 'diarist@example.com'};

const keyStores = new WeakMap();

/** So that a relaunch with the same storage finds the same key. */
function keyStoreBeside(storage) {
  if (!keyStores.has(storage)) keyStores.set(storage, createMemoryKeyStore());
  return keyStores.get(storage);
}

/** A phone with no connection. `call` answers for the Cloud Functions. */
export const createFakeServices = ({
  storage = createMemoryStorage(),
  tracker = createFakeTracker(),
  call = jest.fn(() => Promise.reject(new Error('Network request failed'))),
  ...overrides
} = {}) => ({
  storage,
  cipher: nodeCipher,
  keyStore: keyStoreBeside(storage),
  tracker,
  call,
  api: createFunctionsApi(call),
  recorder: createRecorder(storage, tracker),
  auth: {
    signIn: jest.fn(async () => ACCOUNT),
    signOut: jest.fn(async () => {}),
  },
  reminder: createFakeReminder(),
  deviceLock: {
    verifyOwner: jest.fn(async () => 'passed'),
    hideInAppSwitcher: jest.fn(async () => {}),
    showInAppSwitcher: jest.fn(async () => {}),
  },
  syncServer: createOfflineServer,
  map: {clearData: jest.fn(async () => {})},
  ...createFakeMedia(overrides.files),
  documents: createFakeDocuments(),
  openSystemSettings: jest.fn(),
  openPrivacyPolicy: jest.fn(async () => {}),
  applyTheme: jest.fn(),
  ...overrides,
});
