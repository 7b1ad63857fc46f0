import {
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {onSchedule} from 'firebase-functions/scheduler';

import {tombstoneOf} from '@/domain/records/rows';
import type {UserRecord} from '@/domain/records/userRecord';
import {expiryCutoff} from '@/domain/sync/recentlyDeleted';

const PAGE_SIZE = 300;

type Search = {
  transaction: Transaction;
  user: DocumentReference;
  candidate: QueryDocumentSnapshot;
  cutoff: number;
};

/** A deleted entry's versions and attachments, once the newest version is due. */
async function dueWithVersion({transaction, user, candidate, cutoff}: Search) {
  const entryId: string = candidate.get('entry.id');
  const entry = await transaction.get(user.collection('entries').doc(entryId));
  if (entry.get('deleted') !== true) return [];

  const {docs: versions} = await transaction.get(
    user.collection('versions').where('entry.id', '==', entryId),
  );
  if (versions.some(version => version.get('keptAt') > cutoff)) return [];
  const {docs: attachments} = await transaction.get(
    user.collection('attachments').where('entryId', '==', entryId),
  );
  return [...versions, ...attachments];
}

async function dueAttachment({transaction, candidate, cutoff}: Search) {
  const attachment = await transaction.get(candidate.ref);
  return (attachment.get('removedAt') ?? Infinity) <= cutoff
    ? [attachment]
    : [];
}

const SWEEPS = [
  {collection: 'versions', since: 'keptAt', findDue: dueWithVersion},
  {collection: 'attachments', since: 'removedAt', findDue: dueAttachment},
];

/** Writes tombstones and moves the head, as a device would. */
const writeTombstones = (
  user: DocumentReference,
  findDue: (transaction: Transaction) => Promise<DocumentSnapshot[]>,
) =>
  getFirestore().runTransaction(async transaction => {
    const due = await findDue(transaction);
    if (!due.length) return;
    const head = (await transaction.get(user)).data() as UserRecord | undefined;
    if (!head?.diaryId || head.pendingDelete) return;

    const seq = head.seq + 1;
    transaction.update(user, {seq});
    for (const document of due) {
      // Not dated now, so that any edit made since still wins.
      const updatedAt = document.get('updatedAt');
      const tombstone = tombstoneOf({
        id: document.id,
        userId: user.id,
        updatedAt,
      });
      const undone = document.get('undone') && {undone: true};
      transaction.set(document.ref, {...tombstone, ...undone, seq});
    }
  });

async function* olderThan(collection: string, since: string, cutoff: number) {
  const query = getFirestore()
    .collectionGroup(collection)
    .where(since, '<=', cutoff)
    .select(since, 'entry.id')
    .limit(PAGE_SIZE);
  let {docs} = await query.get();
  while (docs.length) {
    yield* docs;
    ({docs} = await query.startAfter(docs.at(-1)).get());
  }
}

/** Ends the stay of whatever has had its days in Recently deleted. */
export const expireDeleted = onSchedule(
  {schedule: 'every 24 hours', timeoutSeconds: 1800},
  async () => {
    const cutoff = expiryCutoff(Date.now());
    const failures: unknown[] = [];
    for (const {collection, since, findDue} of SWEEPS)
      for await (const candidate of olderThan(collection, since, cutoff)) {
        const user = candidate.ref.parent.parent!;
        await writeTombstones(user, transaction =>
          findDue({transaction, user, candidate, cutoff}),
        ).catch(error => failures.push(error));
      }
    if (failures.length)
      throw new AggregateError(failures, 'Some items did not expire.');
  },
);
