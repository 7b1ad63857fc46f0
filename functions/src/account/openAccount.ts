import {getFirestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {randomUUID} from 'node:crypto';

import {dormancyCutoff, type Absence} from '@/domain/account/dormancy';
import {DEFAULT_PREFERENCES} from '@/domain/preferences';

import {defineCall, requireSignIn} from '../defineCall';
import {deletions, dormancies, users} from './documents';
import {removeIfDormant} from './dormancy';
import {REMOVING} from './removeDiary';
import {requireUser} from './requireUser';

/** Null, with nothing written, while a dormant diary is half removed. */
const stamp = (uid: string, email = '') =>
  getFirestore().runTransaction<{absence: Absence | null} | null>(
    async transaction => {
      const now = Date.now();
      const reference = users().doc(uid);
      const record = (await transaction.get(reference)).data();
      // Only then, since Auth answers 500 such requests a second for the whole project.
      if (!record) await requireUser(uid);
      const deletion = await transaction.get(deletions().doc(uid));
      if (deletion.exists || record?.pendingDelete)
        throw new HttpsError(
          'failed-precondition',
          'This account is being deleted.',
        );

      const describeAbsence = (lastActiveAt: number, removed: boolean) => ({
        absence:
          lastActiveAt <= dormancyCutoff('notice', now)
            ? {lastActiveAt, removed}
            : null,
      });
      if (record) {
        const {diaryId, lastActiveAt} = record;
        if (diaryId === null) return null;
        transaction.update(reference, {email, lastActiveAt: now});
        return describeAbsence(lastActiveAt, false);
      }

      const dormancy = (await transaction.get(dormancies().doc(uid))).data();
      transaction.create(reference, {
        ...DEFAULT_PREFERENCES,
        uid,
        email,
        createdAt: now,
        lastActiveAt: now,
        pendingDelete: false,
        diaryId: randomUUID(),
        seq: 0,
        ...dormancy?.encryption,
      });
      if (!dormancy) return {absence: null};
      transaction.delete(dormancies().doc(uid));
      return describeAbsence(dormancy.lastActiveAt, true);
    },
  );

/** Creates the user record, or notes that its owner has opened the app. */
export const openAccount = defineCall(
  'openAccount',
  REMOVING,
  async (_request, caller, email) => {
    const uid = requireSignIn(caller);
    const answer =
      (await stamp(uid, email)) ??
      (await removeIfDormant(uid).then(() => stamp(uid, email)));
    if (answer) return answer;
    throw new HttpsError('unavailable', 'The old backup is being removed.');
  },
);
