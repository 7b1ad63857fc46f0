import {getFirestore} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/scheduler';

import {dormancyCutoff} from '@/domain/account/dormancy';
import type {UserRecord} from '@/domain/records/userRecord';

import {dormancies, users} from './documents';
import {forEachDocument} from '../forEachDocument';
import {removeDiary, REMOVING} from './removeDiary';

const CLAIM_MS = 2 * REMOVING.timeoutSeconds * 1000;

type IsDue = (record: UserRecord) => boolean;

const carryOver = ({converting}: UserRecord, keyId: string) => ({
  keyId,
  ...(converting && {converting: {upTo: 0, plainSignedAt: Date.now()}}),
});

/**
 * Checks once more, and closes the diary to writes. Only one removal may run:
 * a second, still going, would take the new diary of an owner who has returned.
 */
const claim = (uid: string, isDue: IsDue, nextKeyId?: string) =>
  getFirestore().runTransaction(async transaction => {
    const now = Date.now();
    const record = (await transaction.get(users().doc(uid))).data();
    const marker = (await transaction.get(dormancies().doc(uid))).data();
    if (!record || record.pendingDelete) return false;
    const isHalfRemoved = record.diaryId === null;
    if (!isDue(record) && !isHalfRemoved) return false;
    if (marker && marker.claimedUntil > now) return false;

    const keyId = (isDue(record) && nextKeyId) || record.keyId;
    transaction.update(users().doc(uid), {
      diaryId: null,
      ...(keyId && {keyId}),
    });
    transaction.set(dormancies().doc(uid), {
      lastActiveAt: record.lastActiveAt,
      claimedUntil: now + CLAIM_MS,
      ...(keyId && {encryption: carryOver(record, keyId)}),
    });
    return true;
  });

/** Removes the data, or what an earlier try left of it, and keeps the sign-in record. */
export async function removeIf(uid: string, isDue: IsDue, nextKeyId?: string) {
  if (!(await claim(uid, isDue, nextKeyId))) return;
  try {
    await removeDiary(uid);
  } catch (error) {
    await dormancies().doc(uid).update({claimedUntil: 0});
    throw error;
  }
}

export const removeIfDormant = (uid: string) =>
  removeIf(
    uid,
    ({lastActiveAt}) => lastActiveAt <= dormancyCutoff('removal', Date.now()),
  );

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
