import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {PORTS, PROJECT_ID} from '@/dev/addresses';
import {COLLECTIONS} from '@/domain/records/schemas';

import {signedInClient} from './emulatorClient';
import {anEntry} from './entries';

Object.assign(process.env, {
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
initializeApp({projectId: PROJECT_ID});

export const firestore = getFirestore();
export const auth = getAuth();

/** Stands in for the media server: who has files there. */
export const mediaOwners = new Set<string>();
export const removeAllMedia = jest.fn();

jest.doMock('@/functions/src/media/bucket', () => ({
  ...jest.requireActual('@/functions/src/media/bucket'),
  removeAllMedia,
}));
jest.doMock('firebase-functions/logger');

/** The Cloud Functions, run in the test's own process so that it can cut them. */
export const functions = {
  ...require('@/functions/src/account/deletion'),
  ...require('@/functions/src/account/dormancy'),
  ...require('@/functions/src/account/openAccount'),
  ...require('@/functions/src/encryption/conversion'),
  ...require('@/functions/src/encryption/start'),
  ...require('@/functions/src/media/leftovers'),
  ...require('@/functions/src/media/mediaFunctions'),
};

const clients = [];

beforeEach(() => {
  jest.restoreAllMocks();
  removeAllMedia.mockImplementation(async uid => mediaOwners.delete(uid));
});

afterAll(() =>
  Promise.all([firestore.terminate(), ...clients.map(one => one.close())]),
);

/** A signed-in device, whose diary has media and a document in each collection. */
export async function aDiarist(email?: string) {
  const client = await signedInClient(email);
  clients.push(client);
  const {uid} = client;
  const record = firestore.doc(`users/${uid}`);
  await client.call('openAccount');
  const {diaryId} = (await record.get()).data();
  await Promise.all(
    COLLECTIONS.map(name => record.collection(name).add({userId: uid})),
  );
  mediaOwners.add(uid);

  return {
    ...client,
    record,
    /** Whether the rules take an entry from this device. */
    canWrite() {
      const data = anEntry({userId: uid});
      return client
        .syncServer(uid)
        .push({diaryId, seq: 1}, [{collection: 'entries', id: data.id, data}]);
    },
  };
}

export async function whatRemains({uid, record}) {
  const counts = await Promise.all(
    COLLECTIONS.map(name => record.collection(name).count().get()),
  );
  return {
    media: mediaOwners.has(uid),
    documents: counts.reduce((sum, each) => sum + each.data().count, 0),
    userRecord: (await record.get()).exists,
    signInRecord: (await auth.getUsers([{uid}])).users.length > 0,
  };
}

export const EVERYTHING = {
  media: true,
  documents: COLLECTIONS.length,
  userRecord: true,
  signInRecord: true,
};

export const NOTHING = {
  media: false,
  documents: 0,
  userRecord: false,
  signInRecord: false,
};
