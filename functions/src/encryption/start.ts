import {getFirestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';

import {users} from '../account/documents';
import {removeIf} from '../account/dormancy';
import {REMOVING} from '../account/removeDiary';
import {requireUser} from '../account/requireUser';
import {defineCall, requireSignIn} from '../defineCall';
import {moveHead} from '../sync/moveHead';

/** Sets the key id once. The caller learns from the head whether it was the first. */
export const startEncryption = defineCall(
  'startEncryption',
  {},
  async ({keyId}, caller) => {
    const user = users().doc(requireSignIn(caller));
    await getFirestore().runTransaction(async transaction => {
      const head = (await transaction.get(user)).data();
      if (!head?.diaryId || head.pendingDelete || head.keyId) return;
      // So that a plain batch on its way merely loses a race.
      const upTo = moveHead(transaction, user, head);
      transaction.update(user, {keyId, converting: {upTo}});
    });
  },
);

/** It names the lost key, so that a request which comes twice or late removes nothing. */
export const startOver = defineCall(
  'startOver',
  REMOVING,
  async ({lostKeyId, keyId}, caller) => {
    const {uid} = await requireUser(caller);
    await removeIf(uid, record => record.keyId === lostKeyId, keyId);
    const left = (await users().doc(uid).get()).data()?.keyId;
    if (left && left !== keyId)
      throw new HttpsError('aborted', 'The backup is already being replaced.');
  },
);
