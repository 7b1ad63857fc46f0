import {getFirestore, type CollectionReference} from 'firebase-admin/firestore';

import type {UserRecord} from '@/domain/records/userRecord';

/** Kept for good, since another device may not ask for years. */
type Deletion = {
  requestedAt: number;
  finished: boolean;
  /** When the server goes over the account once more. Null once it has. */
  sweepAt: number | null;
};

/** Stands for a removed diary, until its owner returns and gets a new one. */
type Dormancy = {
  lastActiveAt: number;
  /** Until then a removal may still be running, and no other may start. */
  claimedUntil: number;
  /** For the new diary, or a device without the key would back it up readable. */
  encryption?: Pick<UserRecord, 'keyId' | 'converting'>;
};

const collection =
  <Data extends object>(name: string) =>
  () =>
    getFirestore().collection(name) as CollectionReference<Data>;

export const users = collection<UserRecord>('users');

// Markers by uid, which hold nothing of the diary and are closed to clients.
export const deletions = collection<Deletion>('deletions');
export const dormancies = collection<Dormancy>('dormancies');
