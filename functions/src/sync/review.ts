import {
  FieldValue,
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import {chunk} from '@/domain/lists';
import {isReservedId, type Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import {
  CLEAR_FIELDS,
  entryIdOf,
  isTemporary,
  planEndings,
  type ClearFields,
  type StoredDocument,
} from '@/domain/sync/endings';

import {pagesOf} from '../pagesOf';
import {moveHead} from './moveHead';

const IDS_PER_QUERY = 30;

export const READ_FIELDS = ['seq', ...CLEAR_FIELDS];

/** The fields by which a document names its entry. */
const LINKS = [
  ['versions', 'entry.id'],
  ['versions', 'entryId'],
  ['attachments', 'entryId'],
];

export const toStored = (snapshot: DocumentSnapshot): StoredDocument => ({
  collection: snapshot.ref.parent.id as Collection,
  id: snapshot.id,
  seq: snapshot.get('seq'),
  writtenAt: snapshot.updateTime!.toMillis(),
  data: snapshot.data() as ClearFields,
});

/** The documents as they are now, with all others of their entries. */
async function readWithSiblings(
  transaction: Transaction,
  user: DocumentReference,
  documents: StoredDocument[],
) {
  const ids = [...new Set(documents.flatMap(each => entryIdOf(each) ?? []))];
  const named = [
    ...documents,
    ...ids.flatMap(id => (isReservedId(id) ? [] : {collection: 'entries', id})),
  ];
  const snapshots = await transaction.getAll(
    ...named.map(({collection, id}) => user.collection(collection).doc(id)),
    {fieldMask: READ_FIELDS},
  );
  for (const [collection, field] of ids.length ? LINKS : []) {
    const linked = user.collection(collection).where(field, 'in', ids);
    snapshots.push(
      ...(await transaction.get(linked.select(...READ_FIELDS))).docs,
    );
  }
  const byPath = new Map(snapshots.map(each => [each.ref.path, each]));
  return [...byPath.values()].filter(({exists}) => exists).map(toStored);
}

const applyEndings = (
  user: DocumentReference,
  documents: StoredDocument[],
  now: number,
) =>
  getFirestore().runTransaction(async transaction => {
    const withSiblings = await readWithSiblings(transaction, user, documents);
    const endings = planEndings(withSiblings, now);
    if (!endings.length) return;
    const head = (await transaction.get(user)).data() as UserRecord | undefined;
    if (!head?.diaryId || head.pendingDelete) return;

    const seq = moveHead(transaction, user, head);
    // A record that is only dated moves up as it is, and may still be readable.
    if (head.converting && endings.some(({tombstone}) => !tombstone))
      transaction.update(user, 'converting.upTo', seq);
    for (const {document, tombstone, expiresAt} of endings) {
      const target = user.collection(document.collection).doc(document.id);
      if (tombstone) transaction.set(target, {...tombstone, seq});
      else
        transaction.update(target, {
          expiresAt: expiresAt ?? FieldValue.delete(),
          seq,
        });
    }
  });

/** Ends whatever of these documents' entries is due, and dates the rest. */
export async function reviewDocuments(
  user: DocumentReference,
  documents: StoredDocument[],
  now: number,
) {
  for (const some of chunk(documents, IDS_PER_QUERY))
    await applyEndings(user, some, now);
}

/** Reviews what has been written to a diary since its last review. */
export async function reviewDiary(head: DocumentSnapshot, now: number) {
  const {seq = 0, reviewedSeq = 0, diaryId} = (head.data() ?? {}) as UserRecord;
  if (seq <= reviewedSeq) return;

  const living = new Set<string | undefined>();
  const mayEnd = (document: StoredDocument) =>
    isTemporary(document) ||
    document.data.expiresAt ||
    (entryIdOf(document) && !living.has(entryIdOf(document)));

  for (const collection of ['entries', 'versions', 'attachments']) {
    const written = head.ref
      .collection(collection)
      .where('seq', '>', reviewedSeq);
    for await (const page of pagesOf(written.select(...READ_FIELDS))) {
      const documents = page.map(toStored);
      if (collection === 'entries')
        for (const {id, data} of documents) if (!data.deleted) living.add(id);
      await reviewDocuments(head.ref, documents.filter(mayEnd), now);
    }
  }

  await getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(head.ref)).get('diaryId') === diaryId)
      transaction.update(head.ref, {reviewedSeq: seq});
  });
}
