import pLimit from 'p-limit';

import type {Preferences} from '@/domain/preferences';
import {COLLECTIONS} from '@/domain/records/schemas';
import {rewindForDamage, REWOUND} from '@/domain/sync/checkpoint';
import {TimeoutError} from '@/services/backend/timeout';

import {HaltError} from './failure';
import {pull} from './pull';
import {push} from './push';
import {requeueAll, requeueStuck} from './requeue';
import type {Round} from './round';
import {interceptRequests} from './server';

const MOST_LOST_RACES = 8;
const SLOWEST_PACE = 1 / 32;
/** So that an idle app does not write to the disk at every look at the head. */
const STAMP_EVERY_MS = 60_000;

type Options = Omit<Round, 'pace'> & {
  /** Has the server create the user record. */
  openAccount(): Promise<unknown>;
  /** Waits a random while, so that two racing devices fall out of step. */
  pause(lostRaces: number): Promise<void>;
  preferences: {
    unsent(): Partial<Preferences>;
    follow(account: Preferences): Promise<void>;
  };
};

/** Pulls, merges and pushes on top, as docs/sync.md describes. */
export class SyncEngine {
  private round: Round;
  private queue = pLimit(1);
  private waiting?: Promise<void>;
  private stopped = false;

  constructor(private options: Options) {
    const failIfStopped = () => {
      if (this.stopped) throw new Error('Sync has stopped.');
    };
    const server = interceptRequests(options.server, async send => {
      failIfStopped();
      return send().finally(failIfStopped);
    });
    this.round = {...options, server, pace: 1};
  }

  /** Ends when a sync that began after this call has. One runs at a time. */
  sync() {
    return (this.waiting ??= this.queue(async () => {
      this.waiting = undefined;
      try {
        await this.run();
        this.round.pace = 1;
      } catch (error) {
        if (error instanceof TimeoutError)
          this.round.pace = Math.max(SLOWEST_PACE, this.round.pace / 2);
        throw error;
      }
    }));
  }

  retryStuck() {
    return this.syncAfter(requeueStuck);
  }

  backUpAgain() {
    return this.syncAfter(requeueAll);
  }

  /** No request is sent after this, and no reply is acted on. */
  stop() {
    this.stopped = true;
  }

  private async syncAfter(prepare: typeof requeueAll) {
    await this.queue(() => prepare(this.round.store));
    await this.sync();
  }

  private async run() {
    const {store, server} = this.round;
    const {preferences} = this.options;
    const rewound = rewindForDamage(store.checkpoint, store.damage);
    if (rewound) await store.saveCheckpoint(rewound);
    const head = await this.exchangeRecords();

    const unsent = preferences.unsent();
    if (Object.keys(unsent).length) {
      await server.savePreferences(unsent);
      await preferences.follow({...head, ...unsent});
    }
    const {syncedAt} = store.checkpoint;
    if (syncedAt === null || Math.abs(store.now() - syncedAt) > STAMP_EVERY_MS)
      await store.saveCheckpoint({syncedAt: store.now()});
  }

  private async exchangeRecords() {
    for (let lostRaces = 0; lostRaces < MOST_LOST_RACES;) {
      const head = await this.readHead();
      await this.options.preferences.follow(head);
      const {cursor, firstPullCount} = this.round.store.checkpoint;
      const behind = cursor < head.seq || firstPullCount !== null;
      if (behind) await pull(this.round, head);

      if (!(await push(this.round))) await this.options.pause(++lostRaces);
      // A record that changed during a pull has moved beyond it: look again.
      else if (!behind) return head;
    }
    throw new Error('Another device is busy syncing.');
  }

  /** The head of the diary that the cursor counts in. */
  private async readHead() {
    const {store, server} = this.round;
    let head = await server.readHead();
    if (!head?.diaryId) {
      await this.options.openAccount();
      head = await server.readHead();
    }
    if (!head?.diaryId || head.pendingDelete)
      throw new HaltError('being-deleted');

    const {diaryId, cursor} = store.checkpoint;
    if (head.diaryId === diaryId && head.seq >= cursor) return head;
    if (diaryId && COLLECTIONS.some(name => store.records(name).length))
      throw new HaltError('diary-removed');
    await store.saveCheckpoint({
      ...REWOUND,
      diaryId: head.diaryId,
      firstPullCount: head.seq ? 0 : null,
    });
    return head;
  }
}
