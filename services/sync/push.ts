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

import {sendBatch, takeBatch} from './batch';
import {applyPulled} from './pull';
import type {Round} from './round';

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

const send = (round: Round, batch: Outgoing[]) =>
  sendBatch(round, batch, (sent, outcome) =>
    settle(round.store, sent, outcome === 'taken' ? markSynced : markRefused),
  );

/**
 * Our own archive brings records under ids whose tombstones the device has
 * dropped, so the server is asked whether they were deleted.
 */
async function withoutDeleted({store, server}: Round, batch: Outgoing[]) {
  const maybeDeleted = batch.filter(
    ({id, row}) =>
      (row.origin === 'import' || isUndone(row)) && !isSourceId(id),
  );
  for (const name of new Set(maybeDeleted.map(each => each.collection))) {
    const ids = maybeDeleted.flatMap(each =>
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
  function* dueRows() {
    for (const next of pendingRows(store))
      if (next.row.origin !== 'automatic' || due.has(next.row)) yield next;
  }
  const nextBatch = () =>
    takeBatch(round, dueRows(), ({row}) => documentText(row));

  for (let batch; (batch = nextBatch()).length;) {
    // Words that this app cannot read could not be kept as a version.
    const heldBack = batch.filter(row => store.isUnreadable(row));
    if (heldBack.length) await settle(store, heldBack, markRefused);
    else if (!(await send(round, await withoutDeleted(round, batch))))
      return false;
  }
  return true;
}
