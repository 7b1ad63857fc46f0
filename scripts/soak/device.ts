import {createMemoryStorage} from '@/__tests__/support/memoryStorage';
import {anEngine} from '@/__tests__/support/sync/engine';
import type {Entry} from '@/domain/records/schemas';
import {TimeoutError} from '@/services/backend/timeout';
import {loadDiary, type Diary} from '@/services/diary/diary';
import type {SyncEngine} from '@/services/sync/engine';
import {interceptRequests} from '@/services/sync/server';

import {UID, type World} from './world';

const HOUR_MS = 3_600_000;
const CLOCK_ERRORS = [0, 0, -HOUR_MS, HOUR_MS, -5000, -400 * 24 * HOUR_MS];

/** The app, from a launch to a crash. */
type App = {diary?: Diary; engine?: SyncEngine; editing?: Entry};

/** The real engine and local store, on a disk and a link that the world runs. */
export class Device {
  online = true;
  app: App = {};

  private disk = createMemoryStorage();
  private clockError = 0;

  constructor(private world: World) {
    this.setClock();
    this.relaunch();
  }

  now = () => this.world.time + this.clockError;

  setClock() {
    this.clockError = this.world.pick(CLOCK_ERRORS)!;
  }

  /** Kills the app wherever it is. Only the disk, and requests sent, live on. */
  relaunch() {
    const {world, disk} = this;
    world.kill(this.app);
    const app: App = (this.app = {});
    const turn = () =>
      app === this.app ? world.turn(app) : new Promise<void>(() => {});
    const write = (land: () => Promise<void>) => turn().then(land).then(turn);
    const storage: typeof disk = {
      ...disk,
      setItem: (key, value) => write(() => disk.setItem(key, value)),
      multiRemove: keys => write(() => disk.multiRemove(keys)),
    };
    const server = interceptRequests(world.server, send =>
      this.carry(send).finally(turn),
    );
    void loadDiary(UID, {storage, now: this.now}).then(diary =>
      Object.assign(app, {diary, engine: anEngine(diary, server)}),
    );
  }

  sync() {
    // A failure is what the storm is for. What it left undone shows at the end.
    this.app.engine?.sync().catch(() => {});
  }

  private async carry<T>(send: () => Promise<T>) {
    const {world} = this;
    if (!this.online) throw new Error('Offline');
    await world.turn();
    if (world.stormy && world.chance(0.04)) {
      void this.linger().then(send);
      throw new TimeoutError();
    }
    const reply = await send();
    if (world.stormy && world.chance(0.06)) throw new TimeoutError();
    return reply;
  }

  private async linger() {
    do await this.world.turn();
    while (this.world.chance(0.85));
  }
}
