import {
  toChange,
  type Change,
  type RowChange,
  type Row,
} from '@/domain/records/rows';
import {COLLECTIONS} from '@/domain/records/schemas';
import {isSourceId} from '@/domain/sourceId';
import {markSynced} from '@/domain/sync/changes';
import {documentText, type ServerDocument} from '@/domain/sync/documents';
import {isUndone} from '@/domain/sync/undo';
import type {LocalStore} from '@/services/diary/localStore';

import {applyPulled} from './pull';
import type {Round} from './round';

const BATCH_RECORDS = 200;
// In UTF-16 units of at most 3 bytes each. A request may be 10 MiB.
const BATCH_LENGTH = 1_000_000;

type Outgoing = RowChange & ServerDocument;

/** A version goes up before what replaces it, and goes away after its restore. */
function* pendingRows({unsynced: {pending}}: LocalStore) {
  const last: Row[] = [];
  for (const collection of COLLECTIONS)
    for (const row of pending[collection].values()) {
      if (collection === 'versions' && row.record.deleted) last.push(row);
      else yield toChange(collection, row);
    }
  for (const row of last) yield toChange('versions', row);
}

function nextBatch({store, pace}: Round, mayWait: (row: Row) => boolean) {
  const batch: Outgoing[] = [];
  let length = 0;
  for (const next of pendingRows(store)) {
    if (mayWait(next.row)) continue;
    const text = documentText(next.row);
    batch.push({...next, data: JSON.parse(text)});
    length += text.length;
    if (batch.length >= BATCH_RECORDS * pace || length >= BATCH_LENGTH * pace)
      break;
  }
  return batch;
}

function findUnchanged(store: LocalStore, sent: RowChange) {
  const row = store.row(sent.collection, sent.id);
  return row?.record === sent.row.record ? row : undefined;
}

/** A row that has changed since it was sent stays pending. */
const settle = (
  store: LocalStore,
  batch: Outgoing[],
  outcome: (row: RowChange) => Change,
) =>
  store.commit(() =>
    batch.flatMap(sent => {
      const row = findUnchanged(store, sent);
      return row ? outcome(toChange(sent.collection, row)) : [];
    }),
  );

const markRefused = ({collection, row}: RowChange) =>
  toChange(collection, {...row, syncState: 'error'});

/** Halves a refused batch until the bad record is alone and refused again. */
async function send(
  round: Round,
  batch: Outgoing[],
  refusedBefore = false,
): Promise<boolean> {
  if (!batch.length) return true;
  const {store, server} = round;
  const {diaryId, cursor, mark: previousMark} = store.checkpoint;
  const [seq, mark] = [cursor + 1, round.newId()];
  if (await server.push({diaryId, seq, mark, previousMark}, batch)) {
    // The mark first, or a kill would leave synced rows that no mark vouches for.
    await store.saveCheckpoint({cursor: seq, mark});
    await settle(store, batch, markSynced);
    return true;
  }

  const head = await server.readHead();
  const isUnmoved =
    head?.seq === cursor &&
    head.diaryId === diaryId &&
    (head.mark ?? null) === previousMark;
  if (!isUnmoved || head.pendingDelete) return false;
  if (batch.length === 1 && refusedBefore) {
    await settle(store, batch, markRefused);
    return true;
  }
  const half = Math.ceil(batch.length / 2);
  return (
    (await send(round, batch.slice(0, half), true)) &&
    send(round, batch.slice(half), true)
  );
}

/**
 * Our own archive brings records under ids whose tombstones the device has
 * dropped, so the server is asked whether they were deleted.
 */
async function withoutDeleted({store, server}: Round, batch: Outgoing[]) {
  const doubtful = batch.filter(
    ({id, row}) =>
      (row.origin === 'import' || isUndone(row)) && !isSourceId(id),
  );
  for (const name of new Set(doubtful.map(each => each.collection))) {
    const ids = doubtful.flatMap(each =>
      each.collection === name ? each.id : [],
    );
    await applyPulled(store, await server.readDocuments(name, ids));
  }
  return batch.filter(sent => findUnchanged(store, sent));
}

/** Sends all that is pending. False if the head moved, so that a pull is due. */
export async function push(round: Round) {
  const {store} = round;
  // Automatic writes can come without end, and other devices need their turn.
  const due = new Set(Array.from(pendingRows(store), ({row}) => row));
  const mayWait = (row: Row) => row.origin === 'automatic' && !due.has(row);
  for (let batch; (batch = nextBatch(round, mayWait)).length;) {
    // Words that this app cannot read could not be kept as a version.
    const blind = batch.filter(row => store.isUnreadable(row));
    if (blind.length) await settle(store, blind, markRefused);
    else if (!(await send(round, await withoutDeleted(round, batch))))
      return false;
  }
  return true;
}
