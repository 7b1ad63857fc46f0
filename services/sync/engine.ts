import pLimit from 'p-limit';

import type {Preferences} from '@/domain/preferences';
import {COLLECTIONS} from '@/domain/records/schemas';
import type {UserRecord} from '@/domain/records/userRecord';
import {rewindForDamage, REWOUND} from '@/domain/sync/checkpoint';
import {convertRecords} from '@/services/encryption/convertRecords';
import {exchangeSalts} from '@/services/encryption/exchangeSalts';
import type {Keyring} from '@/services/encryption/keyring';
import {sealServer} from '@/services/encryption/sealedServer';

import {HaltError} from './failure';
import {sharesHistory} from './history';
import {pull} from './pull';
import {push} from './push';
import {
  refetchUnopened,
  requeueAfterRemoval,
  requeueAfterRollback,
  requeueStuck,
} from './requeue';
import type {Progress, Round} from './round';
import {interceptRequests, type SyncServer} from './server';

const MAX_LOST_RACES = 8;
const SLOWEST_PACE = 1 / 32;
/** So that an idle app does not write to the disk at every look at the head. */
const STAMP_EVERY_MS = 60_000;

type Options = Omit<Round, 'pace'> & {
  keyring: Keyring;
  /** Hears how the sealing of earlier records goes, and null when it pauses or ends. */
  onSealingProgress(progress: Progress | null): void;
  /** Has the server create the user record. */
  openAccount(): Promise<unknown>;
  /** Waits a random while, so that two racing devices fall out of step. */
  pause(lostRaces: number): Promise<void>;
  /** No pull runs until it has ended. */
  onCaughtUp(): Promise<void>;
  preferences: {
    unsent(): Partial<Preferences>;
    follow(account: Preferences): Promise<void>;
  };
};

/** Pulls, merges and pushes on top, as docs/engineers/sync.md describes. */
export class SyncEngine {
  private round: Round;
  /** The server with its documents as they are stored, sealed or not. */
  private link: SyncServer;
  private queue = pLimit(1);
  private waiting?: Promise<void>;
  private stopped = false;
  private mustRefetch = false;
  /** Names the last pass of conversion that came to its end. */
  private converted?: string;

  constructor(private options: Options) {
    const failIfStopped = () => {
      if (this.stopped) throw new Error('Sync has stopped.');
    };
    this.link = interceptRequests(options.server, async (send, name) => {
      failIfStopped();
      try {
        return await send();
      } catch (error) {
        if (name === 'readPage' || name === 'push')
          this.round.pace = Math.max(SLOWEST_PACE, this.round.pace / 2);
        throw error;
      } finally {
        failIfStopped();
      }
    });
    const server = sealServer(this.link, options.keyring);
    this.round = {...options, server, pace: 1};
  }

  /** Ends when a sync that began after this call has. One runs at a time. */
  sync() {
    return (this.waiting ??= this.queue(async () => {
      this.waiting = undefined;
      await this.run();
      this.round.pace = Math.min(1, this.round.pace * 2);
    }));
  }

  retryStuck() {
    return this.syncAfter(store => {
      this.mustRefetch = true;
      this.converted = undefined;
      return requeueStuck(store);
    });
  }

  backUpAgain() {
    return this.syncAfter(requeueAfterRemoval);
  }

  /** No request is sent after this, and no reply is acted on. */
  stop() {
    this.stopped = true;
  }

  private async syncAfter(prepare: typeof requeueStuck) {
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
      await server.updateUser(unsent);
      await preferences.follow({...head, ...unsent});
    }
    const {syncedAt} = store.checkpoint;
    if (syncedAt === null || Math.abs(store.now() - syncedAt) > STAMP_EVERY_MS)
      await store.saveCheckpoint({syncedAt: store.now()});
    await this.options.onCaughtUp();
    await this.convert(head);
  }

  /** A pass that loses a race is left to the next sync, or to the winner. */
  private async convert({diaryId, converting}: UserRecord) {
    const pass = `${diaryId}/${converting?.upTo}`;
    const {keyring, onSealingProgress} = this.options;
    const keys = await keyring.readKeys();
    if (!keys || !converting || pass === this.converted) return;
    const isDone = await convertRecords(this.round, {
      link: this.link,
      keys,
      upTo: converting.upTo,
      onProgress: onSealingProgress,
    }).finally(() => onSealingProgress(null));
    if (isDone) this.converted = pass;
  }

  private async exchangeRecords() {
    const {store} = this.round;
    for (let lostRaces = 0; lostRaces < MAX_LOST_RACES;) {
      const head = await this.readHead();
      await this.options.preferences.follow(head);
      const keys = await this.options.keyring.readKeys();
      if (keys) await exchangeSalts(this.round, keys, head);
      const {cursor, mark, firstPullCount} = store.checkpoint;
      const behind =
        cursor < head.seq ||
        mark !== (head.mark ?? null) ||
        firstPullCount !== null;
      if (behind) await pull(this.round, head);
      if (this.mustRefetch) await refetchUnopened(this.round);
      this.mustRefetch = false;

      if (!(await push(this.round))) await this.options.pause(++lostRaces);
      // A record that changed during a pull has moved beyond it. Only a push
      // that was taken shows that none did, so otherwise look again.
      else if (!behind || store.checkpoint.cursor > head.seq) return head;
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

    const {diaryId, serverTime} = store.checkpoint;
    if (head.lastActiveAt - serverTime > STAMP_EVERY_MS)
      await store.saveCheckpoint({serverTime: head.lastActiveAt});
    if (head.diaryId === diaryId) {
      if (!(await sharesHistory(this.round, head)))
        await requeueAfterRollback(store);
      return head;
    }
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
