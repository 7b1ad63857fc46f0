import {sumBy} from '@/domain/lists';
import {liveRecord, type RowChange, type Row} from '@/domain/records/rows';
import {COLLECTIONS, type Collection} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import type {Position} from '@/domain/sync/checkpoint';
import {readDocument, type ServerDocument} from '@/domain/sync/documents';
import {planMerge} from '@/domain/sync/merge';
import type {LocalStore} from '@/services/diary/localStore';

import {followMark} from './history';
import type {Round} from './round';

const PAGE_SIZE = 500;

// Screens redo work on the whole diary after a commit. So each commit of a long
// pull holds this share of those before it, which keeps their total linear.
const COMMIT_GROWTH = 1 / 8;

/** A conflict that another device settled is news here too. */
function flagNewConflict(store: LocalStore, pulled: RowChange): RowChange {
  const {collection, id, row} = pulled;
  const known = store.row(collection, id);
  const isNews =
    collection === 'versions' &&
    liveRecord(row as Row<'versions'>)?.reason === 'conflict' &&
    (known ? known.unread : store.checkpoint.firstPullCount === null);
  return isNews ? {...pulled, row: {...row, unread: true}} : pulled;
}

/** Merges the documents that parse, and sets the others aside. */
export async function applyPulled(
  store: LocalStore,
  documents: ServerDocument[],
) {
  const rows: RowChange[] = [];
  const unreadable: ServerDocument[] = [];
  for (const document of documents) {
    const row = readDocument(document);
    if (row) rows.push(row);
    else unreadable.push(document);
  }
  await store.commit(() =>
    rows.flatMap(row => planMerge(store, flagNewConflict(store, row))),
  );
  await store.quarantine(unreadable, rows);
}

const pageSizeOf = ({pace}: Round) => Math.ceil(PAGE_SIZE * pace);

/** Resolves with how many documents came. */
async function pullCollection(
  round: Round,
  collection: Collection,
  {head, left, resumable}: {head: number; left: number; resumable: boolean},
  onCounted: (count: number) => void,
) {
  const {store, server} = round;
  const {cursor, reached} = store.checkpoint;
  const size = pageSizeOf(round);
  let {firstPullCount} = store.checkpoint;
  let after = reached[collection];
  let buffered: (ServerDocument & Position)[] = [];
  let stored = 0;

  async function storeBuffered() {
    const documents = buffered;
    buffered = [];
    if (!documents.length) return;
    await applyPulled(store, documents);
    if (resumable)
      await store.saveCheckpoint({
        reached: {...reached, [collection]: after},
        firstPullCount,
      });
    stored += documents.length;
  }

  try {
    while (left > 0) {
      const range = {collection, cursor, head};
      const page = await server.readPage({...range, after, size});
      left -= page.length;
      if (left > 0 && page.length < size) {
        // Either the rest has been rewritten since, or the reply was cut short.
        left = await server.countRange({...range, after});
        if (left && !page.length)
          throw new Error("The server's answer was cut short.");
      }
      if (resumable) await followMark(round);
      const last = page.at(-1);
      if (last) after = {seq: last.seq, id: last.id};
      buffered.push(...page);
      if (firstPullCount !== null && collection === 'entries') {
        firstPullCount += page.filter(({data}) => !data.deleted).length;
        onCounted(firstPullCount);
      }
      if (buffered.length >= stored * COMMIT_GROWTH) await storeBuffered();
    }
  } finally {
    await storeBuffered();
  }
  return stored;
}

/**
 * Brings the device up to the head: its mark first, then the rows, and the cursor
 * last. A record that is rewritten meanwhile moves beyond the head, and a restore
 * of the server could put it back behind the cursor. So a pull that gets fewer than
 * all is made again, unless it is a long one and has noted the mark of the rewrite.
 */
export async function pull(round: Round, user: UserRecord) {
  const {store, server, onFirstPullProgress} = round;
  const {seq: head, mark = null} = user;
  // If the head has not moved, what lies beyond it was left there by a restore.
  const isRepeat = round.pulledUpTo === `${head}/${mark}`;
  await store.saveCheckpoint({mark});
  const {cursor, reached, firstPullCount} = store.checkpoint;
  const [total, ...counts] = await Promise.all([
    firstPullCount === null ? 0 : server.countEntries(),
    ...COLLECTIONS.map(collection =>
      server.countRange({
        collection,
        cursor,
        head: isRepeat ? head : Number.MAX_SAFE_INTEGER,
        after: reached[collection],
      }),
    ),
  ]);
  const report = (done: number) =>
    onFirstPullProgress({done: Math.min(done, total), total});

  let missing = sumBy(counts, count => count);
  const resumable = missing > pageSizeOf(round);
  if (firstPullCount !== null) report(firstPullCount);
  for (const [index, collection] of COLLECTIONS.entries())
    missing -= await pullCollection(
      round,
      collection,
      {head, left: counts[index], resumable},
      report,
    );
  round.pulledUpTo = `${head}/${mark}`;
  if (missing > 0 && store.checkpoint.mark === mark)
    return store.saveCheckpoint({reached, firstPullCount});

  await store.saveCheckpoint({cursor: head, reached: {}, firstPullCount: null});
  if (firstPullCount !== null) onFirstPullProgress(null);
}
