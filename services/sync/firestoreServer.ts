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

import type {Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import {withTimeout} from '@/services/backend/timeout';

import {HaltError} from './failure';
import type {SyncServer} from './server';

const SMALL_MS = 20_000;
const LARGE_MS = 60_000;
const IDS_PER_QUERY = 30;
const REFUSALS = ['permission-denied', 'invalid-argument', 'not-found'];

// Otherwise a failed request goes to the system log whole, diary and all.
setLogLevel('silent');

export function createFirestoreServer(auth: Auth, uid: string): SyncServer {
  const firestore = getFirestore(auth.app);
  const user = doc(firestore, 'users', uid);

  const request = <T>(timeoutMs: number, send: () => Promise<T>) =>
    withTimeout(
      auth.authStateReady().then(() => {
        if (auth.currentUser?.uid !== uid)
          throw new HaltError('session-invalid');
        return send();
      }),
      timeoutMs,
    );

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

    readPage: ({collection: name, cursor, head, after, size}) =>
      read(
        name,
        where('seq', '>', cursor),
        where('seq', '<=', head),
        orderBy('seq'),
        orderBy(documentId()),
        ...(after ? [startAfter(after.seq, after.id)] : []),
        limit(size),
      ),

    async readDocuments(name, ids) {
      const reads = [];
      for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
        const some = ids.slice(start, start + IDS_PER_QUERY);
        reads.push(read(name, where(documentId(), 'in', some)));
      }
      return (await Promise.all(reads)).flat();
    },

    async countEntries() {
      const live = query(
        collection(user, 'entries'),
        where('deleted', '==', false),
      );
      return (await request(SMALL_MS, () => getCount(live))).data().count;
    },

    push: (head, documents) =>
      request(LARGE_MS, async () => {
        const batch = writeBatch(firestore).update(user, head);
        for (const {collection: name, id, data} of documents)
          batch.set(doc(user, name, id), {...data, seq: head.seq});
        await batch.commit();
        return true;
      }).catch((error: FirestoreError) => {
        if (REFUSALS.includes(error.code)) return false;
        throw error;
      }),

    savePreferences: preferences =>
      request(SMALL_MS, () => updateDoc(user, preferences)),
  };
}
