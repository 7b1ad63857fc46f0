import {toChange, tombstoneOf, type Row} from '@/domain/records/rows';
import {COLLECTIONS, type Collection} from '@/domain/records/schemas';
import {REWOUND} from '@/domain/sync/checkpoint';
import {readDocument} from '@/domain/sync/documents';
import type {LocalStore} from '@/services/diary/localStore';

import {applyPulled} from './pull';

/** Gives what is stuck another chance: the app or the rules may be newer now. */
export async function requeueStuck(store: LocalStore) {
  await applyPulled(store, store.unreadable().filter(readDocument));
  await store.commit(() =>
    COLLECTIONS.flatMap(collection =>
      [...store.unsynced.error[collection].values()].map(row =>
        toChange(collection, {...row, syncState: 'pending'}),
      ),
    ),
  );
}

function markPending(collection: Collection, row: Row) {
  const {record} = row;
  return toChange(collection, {
    ...row,
    record: 'remotePath' in record ? {...record, remotePath: null} : record,
    syncState: 'pending',
    origin: row.imported ? 'import' : 'edit',
  });
}

/** The server expires a deleted entry's versions only if it has the tombstone. */
const droppedTombstones = (store: LocalStore) =>
  store
    .records('versions')
    .filter(({entry}) => !store.row('entries', entry.id))
    .map(({entry}) =>
      toChange('entries', {
        record: tombstoneOf(entry),
        syncState: 'pending',
        origin: 'automatic',
      }),
    );

/** Makes the device's whole diary new to the server, whose copy was removed. */
export async function requeueAll(store: LocalStore) {
  await store.commit(() => [
    ...COLLECTIONS.flatMap(collection =>
      store.rows(collection).map(row => markPending(collection, row)),
    ),
    ...droppedTombstones(store),
  ]);
  await store.quarantine([], store.unreadable());
  // Last, so that after a crash the diarist is simply asked again.
  await store.saveCheckpoint({...REWOUND, diaryId: null});
}
