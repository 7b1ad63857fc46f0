import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {error as logError} from 'firebase-functions/logger';
import {onSchedule} from 'firebase-functions/scheduler';

import type {DeletionStatus} from '@/domain/account/deletion';

import {defineCall} from '../defineCall';
import {deletions, dormancies, users} from './documents';
import {forEachDocument} from '../forEachDocument';
import {removeDiary, REMOVING} from './removeDiary';
import {allowMissingUser, requireUser} from './requireUser';
import {LATE_UPLOAD_MS} from '../media/bucket';

const mark = (uid: string) =>
  getFirestore().runTransaction(async transaction => {
    const record = await transaction.get(users().doc(uid));
    if (record.exists) transaction.update(record.ref, {pendingDelete: true});
    const now = Date.now();
    transaction.set(deletions().doc(uid), {
      requestedAt: now,
      finished: false,
      sweepAt: now + LATE_UPLOAD_MS,
    });
  });

async function removeAccount(uid: string) {
  await removeDiary(uid);
  await dormancies().doc(uid).delete();
  await getAuth().deleteUser(uid).catch(allowMissingUser);
  await deletions().doc(uid).update({finished: true});
}

async function tryToRemove(uid: string): Promise<DeletionStatus> {
  try {
    await removeAccount(uid);
    return 'finished';
  } catch (error) {
    logError('A deletion is unfinished, and will be retried.', error);
    return 'pending';
  }
}

async function statusOf(uid: string): Promise<DeletionStatus> {
  const marker = (await deletions().doc(uid).get()).data();
  if (!marker) return 'none';
  return marker.finished ? 'finished' : 'pending';
}

/** The device names the account that it shows, lest its token be another's. */
export const deleteAccount = defineCall(
  'deleteAccount',
  REMOVING,
  async ({uid}, caller) => {
    await requireUser(caller === uid ? uid : undefined);
    await mark(uid);
    return tryToRemove(uid);
  },
);

/** Needs no session, since a deleted account's devices have none. */
export const deletionStatus = defineCall('deletionStatus', {}, ({uid}) =>
  statusOf(uid),
);

/** Needs no session either: it only finishes what the owner asked for. */
export const resumeDeletion = defineCall(
  'resumeDeletion',
  REMOVING,
  async ({uid}) => {
    const status = await statusOf(uid);
    return status === 'pending' ? tryToRemove(uid) : status;
  },
);

/** Finishes what was cut short, and removes media that arrived late. */
export const sweepDeletions = onSchedule(
  {...REMOVING, schedule: 'every 60 minutes'},
  () =>
    forEachDocument(
      deletions().where('sweepAt', '<=', Date.now()).orderBy('sweepAt'),
      async ({id: uid, ref}) => {
        // To the back of the queue, lest one that uses up a run do so every time.
        await ref.update({sweepAt: Date.now() + 1});
        await removeAccount(uid);
        await ref.update({sweepAt: null});
      },
    ),
);
