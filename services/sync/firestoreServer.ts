import type {Auth} from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  setLogLevel,
  startAfter,
  updateDoc,
  where,
  writeBatch,
  type FirestoreError,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import {chunk} from '@/domain/lists';
import {isReservedId, type Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import {withFreshToken} from '@/services/backend/freshToken';
import {TimeoutError, withTimeout} from '@/services/backend/timeout';

import {abortRequests, makeRequestsAbortable} from './abortRequests';
import {HaltError} from './failure';
import type {Range, SyncServer} from './server';

const SMALL_MS = 20_000;
const LARGE_MS = 60_000;
const IDS_PER_QUERY = 30;
// The SDK calls any HTTP 400 a failed precondition.
const REFUSALS = [
  'permission-denied',
  'invalid-argument',
  'not-found',
  'failed-precondition',
];

// Otherwise a failed request goes to the system log whole, diary and all.
setLogLevel('silent');

const within = ({cursor, head, after}: Range) => [
  where('seq', '>', cursor),
  where('seq', '<=', head),
  orderBy('seq'),
  orderBy(documentId()),
  ...(after ? [startAfter(after.seq, after.id)] : []),
];

export function createFirestoreServer(auth: Auth, uid: string): SyncServer {
  makeRequestsAbortable();
  const firestore = getFirestore(auth.app);
  const user = doc(firestore, 'users', uid);

  const request = <T>(timeoutMs: number, send: () => Promise<T>) =>
    withTimeout(
      auth.authStateReady().then(() => {
        if (auth.currentUser?.uid !== uid)
          throw new HaltError('session-invalid');
        return withFreshToken(auth, send);
      }),
      timeoutMs,
    ).catch(error => {
      if (error instanceof TimeoutError) abortRequests();
      throw error;
    });

  async function count(name: Collection, ...constraints: QueryConstraint[]) {
    const snapshot = await request(SMALL_MS, () =>
      getCount(query(collection(user, name), ...constraints)),
    );
    return snapshot.data().count;
  }

  async function read(name: Collection, ...constraints: QueryConstraint[]) {
    const {docs} = await request(LARGE_MS, () =>
      getDocs(query(collection(user, name), ...constraints)),
    );
    return docs.map(snapshot => {
      const {seq, ...data} = snapshot.data();
      return {collection: name, id: snapshot.id, seq, data};
    });
  }

  return {
    async readHead() {
      const snapshot = await request(SMALL_MS, () => getDoc(user));
      return snapshot.data() as UserRecord | undefined;
    },

    hasMark: async mark =>
      (
        await request(SMALL_MS, () => getDoc(doc(user, 'marks', mark)))
      ).exists(),

    readPage: page => read(page.collection, ...within(page), limit(page.size)),

    countRange: range => count(range.collection, ...within(range)),

    async readDocuments(name, wanted) {
      const ids = wanted.filter(id => !isReservedId(id));
      const reads = chunk(ids, IDS_PER_QUERY).map(some =>
        read(name, where(documentId(), 'in', some)),
      );
      return (await Promise.all(reads)).flat();
    },

    countEntries: () => count('entries', where('deleted', '==', false)),

    push: (head, documents) =>
      request(LARGE_MS, async () => {
        const batch = writeBatch(firestore).update(user, head);
        if (head.mark)
          batch.set(doc(user, 'marks', head.mark), {seq: head.seq});
        for (const {collection: name, id, data} of documents)
          batch.set(doc(user, name, id), {...data, seq: head.seq});
        await batch.commit();
        return true;
      }).catch((error: FirestoreError) => {
        if (REFUSALS.includes(error.code)) return false;
        throw error;
      }),

    updateUser: fields => request(SMALL_MS, () => updateDoc(user, fields)),
  };
}
