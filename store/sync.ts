import {dequal} from 'dequal';

import type {Committed, LocalStore} from '@/services/diary/localStore';
import {services} from '@/services/services';
import {SyncEngine} from '@/services/sync/engine';
import {describeFailure, haltOf} from '@/services/sync/failure';
import {stuckRecords} from '@/services/sync/stuck';
import {pauseAfterRace, nextSyncIn} from '@/services/sync/timing';

import {checkIn, checkInIfDue} from './checkIn';
import {followPreferences, usePreferencesStore} from './preferencesStore';
import {onWake, usePresenceStore} from './presenceStore';
import {useSyncStore, type SyncState} from './syncStore';

type Session = {
  store: LocalStore;
  engine: SyncEngine;
  runs: number;
  failures: number;
  timer?: ReturnType<typeof setTimeout>;
  subscriptions: (() => void)[];
};

let current: Session | undefined;

function publish(session: Session, fields: Partial<SyncState> = {}) {
  if (session !== current) return;
  const {store} = session;
  const {diaryId, filled, damaged, damageDismissed} = store.checkpoint;
  const counts = store.unsynced.counts();
  useSyncStore.setState(({unsynced}) => ({
    running: session.runs > 0,
    unsynced: dequal(unsynced, counts) ? unsynced : counts,
    stuck: stuckRecords(store).length,
    holds: filled !== null ? 'part' : diaryId ? 'all' : 'unknown',
    damaged: damaged.length > 0 && !damageDismissed,
    ...fields,
  }));
}

async function run(job: 'sync' | 'retryStuck' | 'backUpAgain') {
  const session = current;
  if (!session) return;
  session.runs++;
  publish(session);
  // The diary does not wait for this, and the next sync tries it again.
  checkInIfDue().catch(() => {});

  const outcome = await session.engine[job]().then(
    () => ({halt: null, failure: null, lastSyncedAt: Date.now()}),
    error => ({halt: haltOf(error), failure: describeFailure(error)}),
  );
  session.runs--;
  publish(session, outcome);
  if (session !== current || session.runs) return;

  session.failures = outcome.failure ? session.failures + 1 : 0;
  clearTimeout(session.timer);
  session.timer = setTimeout(() => {
    if (usePresenceStore.getState().foreground) void syncNow();
  }, nextSyncIn(session.failures));
}

/** These never reject: how it went is in useSyncStore when they end. */
export const syncNow = () => run('sync');
export const retrySync = () => run('retryStuck');
export const backUpAgain = () => run('backUpAgain');

export async function dismissDamage() {
  const session = current;
  await session?.store.saveCheckpoint({damageDismissed: true});
  if (session) publish(session);
}

const isNewWork = ({before, after}: Committed) =>
  after?.syncState === 'pending' && after.record !== before?.record;

export function startSync(store: LocalStore) {
  stopSync();
  const session: Session = {
    store,
    runs: 0,
    failures: 0,
    engine: new SyncEngine({
      store,
      server: services().syncServer(store.uid),
      openAccount: checkIn,
      pause: pauseAfterRace,
      onFilling: filling => publish(session, {filling, failure: null}),
      preferences: {
        unsent: () => usePreferencesStore.getState().unsent,
        follow: followPreferences,
      },
    }),
    subscriptions: [
      onWake(syncNow),
      store.subscribe(changes => {
        if (changes.some(isNewWork)) void syncNow();
        else publish(session);
      }),
      usePreferencesStore.subscribe(({unsent}) => {
        if (Object.keys(unsent).length) void syncNow();
      }),
    ],
  };
  current = session;
  publish(session, {lastSyncedAt: store.checkpoint.syncedAt});
  void retrySync();
}

export function stopSync() {
  current?.engine.stop();
  current?.subscriptions.forEach(unsubscribe => unsubscribe());
  clearTimeout(current?.timer);
  current = undefined;
}
