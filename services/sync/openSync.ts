import {dequal} from 'dequal';
import {createStore} from 'zustand/vanilla';

import {backoffMs} from '@/domain/backoff';
import type {Version} from '@/domain/records/schemas';
import {wasReplaced} from '@/domain/sync/checkpoint';
import type {CheckIn} from '@/services/account/checkIn';
import type {AccountContext} from '@/services/account/context';
import type {Committed} from '@/services/diary/localStore';
import type {Media} from '@/services/media/openMedia';
import {pause} from '@/services/slices';

import {SyncEngine} from './engine';
import {describeFailure, haltOf} from './failure';
import {stuckRecords} from './stuck';
import {initialSyncState, type SyncState} from './syncState';

const POLL_MS = 15_000;
const RETRY = {firstMs: 2000, maxMs: 60_000};
const RACE_JITTER_MS = 200;
/** Automatic writes wait for one another, the longer the more of them come. */
const GATHER = {firstMs: 250, maxMs: POLL_MS};

const isNewWork = ({before, after}: Committed) =>
  after?.syncState === 'pending' && after.record !== before?.record;

const isByHand = ({after}: Committed) => after?.origin !== 'automatic';

const isSentDeleteForGood = ({collection, before, after}: Committed) =>
  collection === 'versions' && !after && !!before && 'entryId' in before.record;

const isNewConflict = ({before, after}: Committed) =>
  after?.unread && !before?.unread;

/** Decides when the engine runs, and keeps the status that screens show. */
export function openSync(
  context: AccountContext,
  checkIn: CheckIn,
  media: Media,
) {
  const {uid, services, preferences, keyring, presence, view, lifetime} =
    context;
  const {store} = context.diary;
  const state = createStore(initialSyncState);
  let runs = 0;
  let failures = 0;
  let hasDeletedForGood = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  let gathering: typeof timer;
  let gathered = {times: 0, at: -Infinity};

  function publish(fields: Partial<SyncState> = {}) {
    const {diaryId, firstPullCount, damaged, damageDismissed} =
      store.checkpoint;
    const counts = store.unsynced.counts();
    state.setState(({unsynced}) => ({
      running: runs > 0,
      unsynced: dequal(unsynced, counts) ? unsynced : counts,
      stuck: stuckRecords(store).length,
      firstPull:
        firstPullCount !== null ? 'running' : diaryId ? 'done' : 'waiting',
      damaged: damaged.length > 0 && !damageDismissed,
      ...fields,
    }));
  }

  const engine = new SyncEngine({
    store,
    server: services.syncServer(uid),
    keyring,
    newId: services.newId,
    openAccount: checkIn.send,
    pause: lostRaces => pause(Math.random() * RACE_JITTER_MS * lostRaces),
    onFirstPullProgress: firstPullProgress =>
      publish({firstPullProgress, failure: null}),
    onSealingProgress: sealingProgress => publish({sealingProgress}),
    onCaughtUp: media.followSync,
    preferences,
  });

  /** If this never gets through, the server's daily run does the same. */
  function askServerToEnd() {
    hasDeletedForGood = false;
    services.api.endDeleted().then(syncNow, () => (hasDeletedForGood = true));
  }

  /** A sync that gets no answer leaves a removed diary just as removed. */
  const findHalt = (error: unknown) =>
    haltOf(error) ?? (wasReplaced(store.checkpoint) ? 'diary-removed' : null);

  async function run(job: 'sync' | 'retryStuck' | 'backUpAgain') {
    if (!lifetime.isAlive()) return;
    runs++;
    publish();
    checkIn.sendIfDue();

    const outcome = await view.ready
      .then(() => engine[job]())
      .then(
        () => ({halt: null, failure: null, lastSyncedAt: services.now()}),
        error => ({halt: findHalt(error), failure: describeFailure(error)}),
      );
    runs--;
    publish(outcome);
    if (!lifetime.isAlive() || runs) return;

    if (outcome.halt === 'session-invalid' || outcome.halt === 'being-deleted')
      context.onAccessDenied();
    if (hasDeletedForGood && !outcome.failure) askServerToEnd();
    failures = outcome.failure ? failures + 1 : 0;
    clearTimeout(timer);
    timer = setTimeout(
      () => presence.state.getState().foreground && syncNow(),
      failures ? backoffMs(failures, RETRY) : POLL_MS,
    );
  }
  const syncNow = () => run('sync');
  const retry = () => run('retryStuck');

  /** A push for each finished upload would make other devices lose every race. */
  function syncAfterGathering() {
    if (gathering) return;
    const wasQuiet = Math.abs(services.now() - gathered.at) > POLL_MS;
    const times = wasQuiet ? 1 : gathered.times + 1;
    gathering = setTimeout(
      () => {
        gathering = undefined;
        gathered = {times, at: services.now()};
        void syncNow();
      },
      backoffMs(times, GATHER),
    );
  }

  function followCommit(changes: Committed[]) {
    hasDeletedForGood ||= changes.some(isSentDeleteForGood);
    const work = changes.filter(isNewWork);
    if (work.some(isByHand)) void syncNow();
    else if (work.length) syncAfterGathering();
    publish();
    const conflict = changes.find(isNewConflict)?.after;
    if (conflict) context.onConflict(conflict.record as Version);
  }

  lifetime.onEnd(() => {
    engine.stop();
    clearTimeout(gathering);
    clearTimeout(timer);
  });
  context.afterLoad(() => {
    store.subscribe(followCommit);
    presence.onWake(syncNow);
    keyring.state.subscribe(({status}, before) => {
      if (status === 'starting' || before.status === 'locked') void retry();
    });
    lifetime.onEnd(
      preferences.state.subscribe(({unsent}) => {
        if (Object.keys(unsent).length) void syncNow();
      }),
    );
    publish({lastSyncedAt: store.checkpoint.syncedAt});
    return retry();
  });

  return {
    state,
    /** These three never reject: how it went is in `state` when they end. */
    syncNow,
    retry,
    backUpAgain: () => run('backUpAgain'),

    listStuck: () => stuckRecords(store),

    async dismissDamage() {
      await store.saveCheckpoint({damageDismissed: true});
      publish();
    },
  };
}

export type Sync = ReturnType<typeof openSync>;
