import {isSealed} from '@/domain/encryption/envelope';
import {chunk} from '@/domain/lists';
import {toChange, tombstoneOf, type Row} from '@/domain/records/rows';
import {COLLECTIONS, type Version} from '@/domain/records/schemas';
import {REWOUND} from '@/domain/sync/checkpoint';
import {readDocument} from '@/domain/sync/documents';
import {everyPart, revisionOf} from '@/domain/sync/revisions';
import type {LocalStore} from '@/services/diary/localStore';

import {applyPulled} from './pull';
import type {Round} from './round';

const IDS_AT_ONCE = 300;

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

/** Asks again for what did not open, or was pulled by an app that had no key. */
export async function refetchUnopened({store, server}: Round) {
  const unopened = store.unreadable().filter(isSealed);
  for (const name of COLLECTIONS) {
    const ids = unopened.flatMap(({collection, id}) =>
      collection === name ? id : [],
    );
    for (const some of chunk(ids, IDS_AT_ONCE)) {
      const found = await server.readDocuments(name, some);
      // Whatever has moved on comes with the next pull.
      await applyPulled(
        store,
        found.filter(({seq}) => seq <= store.checkpoint.cursor),
      );
    }
  }
}

/** The server may lack any part of it. Each keeps the time of its last edit. */
const markPending = (row: Row): Row => ({
  ...row,
  syncState: 'pending',
  origin: row.imported ? 'import' : 'edit',
  unsentParts: row.unsentParts && {
    ...everyPart(row.record),
    ...row.unsentParts,
  },
});

const isOfDelete = ({reason}: Version) => reason === 'deleted';

/**
 * The tombstones that were dropped, as the versions imply them. One that no
 * delete's version dates yields to any entry that the server has.
 */
const droppedTombstones = (store: LocalStore) =>
  store
    .records('versions')
    .filter(({entry}) => !store.row('entries', entry.id))
    .sort(
      (a, b) =>
        Number(isOfDelete(a)) - Number(isOfDelete(b)) ||
        a.updatedAt - b.updatedAt,
    )
    .map(version =>
      toChange('entries', {
        record: tombstoneOf({...version.entry, updatedAt: version.updatedAt}),
        syncState: 'pending',
        origin: isOfDelete(version) ? 'edit' : 'automatic',
        baseRevisions: [revisionOf(version.entry)],
      }),
    );

async function requeueAll(store: LocalStore, revise: (row: Row) => Row) {
  await store.commit(() => [
    ...COLLECTIONS.flatMap(collection =>
      store
        .rows(collection)
        // The server ended such a photo with its entry, which may be back by now.
        .filter(row => !row.returnable)
        .map(row => toChange(collection, revise(row))),
    ),
    ...droppedTombstones(store),
  ]);
  await store.quarantine([], store.unreadable());
}

/**
 * The server has lost batches that this device saw. All is merged again, and
 * what the server turns out to lack goes up.
 */
export async function requeueAfterRollback(store: LocalStore) {
  const {firstPullCount} = store.checkpoint;
  await requeueAll(store, markPending);
  // Last, so that after a crash the loss is noticed again.
  await store.saveCheckpoint({
    ...REWOUND,
    firstPullCount: firstPullCount === null ? null : 0,
  });
}

/** Makes the device's whole diary new to the server, whose copy was removed. */
export async function requeueAfterRemoval(store: LocalStore) {
  await requeueAll(store, ({record, ...row}) =>
    markPending({
      ...row,
      record: 'remotePath' in record ? {...record, remotePath: null} : record,
    }),
  );
  // Last, so that after a crash the diarist is simply asked again.
  await store.saveCheckpoint({...REWOUND, diaryId: null});
}
