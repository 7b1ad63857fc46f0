import {getFirestore, type CollectionReference} from 'firebase-admin/firestore';

import type {UserRecord} from '@/domain/records/userRecord';

/** Kept for good, since another device may not ask for years. */
type Deletion = {
  requestedAt: number;
  finished: boolean;
  /** When the server goes over the account once more. Null once it has. */
  sweepAt: number | null;
};

/** Kept until the owner returns and is told. */
type Dormancy = {
  lastActiveAt: number;
  /** Until then a removal may still be running, and no other may start. */
  claimedUntil: number;
};

const collection =
  <Data extends object>(name: string) =>
  () =>
    getFirestore().collection(name) as CollectionReference<Data>;

export const users = collection<UserRecord>('users');

// Markers by uid, which hold nothing of the diary and are closed to clients.
export const deletions = collection<Deletion>('deletions');
export const dormancies = collection<Dormancy>('dormancies');
