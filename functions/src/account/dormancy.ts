import {getFirestore} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/scheduler';

import {dormancyCutoff} from '@/domain/account/dormancy';

import {dormancies, users} from './documents';
import {forEachDocument} from '../forEachDocument';
import {removeDiary, REMOVING} from './removeDiary';

const CLAIM_MS = 2 * REMOVING.timeoutSeconds * 1000;

/**
 * Checks once more, and closes the diary to writes. Only one removal may run:
 * a second, still going, would take the new diary of an owner who has returned.
 */
const claim = (uid: string) =>
  getFirestore().runTransaction(async transaction => {
    const now = Date.now();
    const record = (await transaction.get(users().doc(uid))).data();
    const marker = (await transaction.get(dormancies().doc(uid))).data();
    if (!record || record.pendingDelete) return false;
    if (record.lastActiveAt > dormancyCutoff('removal', now)) return false;
    if (marker && marker.claimedUntil > now) return false;

    transaction.update(users().doc(uid), {diaryId: null});
    transaction.set(dormancies().doc(uid), {
      lastActiveAt: record.lastActiveAt,
      claimedUntil: now + CLAIM_MS,
    });
    return true;
  });

/** Removes the data, and keeps the sign-in record. */
export async function removeIfDormant(uid: string) {
  if (!(await claim(uid))) return;
  try {
    await removeDiary(uid);
  } catch (error) {
    await dormancies().doc(uid).update({claimedUntil: 0});
    throw error;
  }
}

export const removeDormantDiaries = onSchedule(
  {...REMOVING, schedule: 'every 60 minutes'},
  () =>
    forEachDocument(
      users()
        .where('lastActiveAt', '<=', dormancyCutoff('removal', Date.now()))
        .orderBy('lastActiveAt'),
      ({id}) => removeIfDormant(id),
    ),
);
