import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';

import type {Head} from '@/domain/records/userRecord';

/** Starts a batch as a device would. Returns the seq for its documents. */
export function moveHead(
  transaction: Transaction,
  user: DocumentReference,
  head: Head,
) {
  const [seq, mark] = [head.seq + 1, randomUUID()];
  transaction.update(user, {seq, mark, previousMark: head.mark ?? null});
  transaction.create(user.collection('marks').doc(mark), {seq});
  return seq;
}
