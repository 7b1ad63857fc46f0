import {createStore} from 'zustand/vanilla';

import {createMemoryFiles} from '@/__tests__/support/memoryFiles';
import {createMemoryStorage} from '@/__tests__/support/memoryStorage';
import {createMemoryKeyStore, nodeCipher} from '@/__tests__/support/nodeCipher';
import {anEngine} from '@/__tests__/support/sync/engine';
import {DAY_MS, HOUR_MS} from '@/domain/dates';
import {isSealed} from '@/domain/encryption/envelope';
import {parseStoredName} from '@/domain/encryption/sealedFiles';
import type {Entry} from '@/domain/records/schemas';
import {
  createAccountContext,
  type AccountContext,
  type AccountOptions,
} from '@/services/account/context';
import {createFunctionsApi} from '@/services/backend/functionsApi';
import {TimeoutError} from '@/services/backend/timeout';
import {initialDraftsState} from '@/services/drafts/openDrafts';
import {OutOfReach, type MediaStore} from '@/services/media/mediaStore';
import {openMedia, type Media} from '@/services/media/openMedia';
import {ownFolder} from '@/services/media/ownFiles';
import type {SyncEngine} from '@/services/sync/engine';
import {interceptRequests, type SyncServer} from '@/services/sync/server';

import {UID, type World} from './world';

const CLOCK_ERRORS = [0, 0, -HOUR_MS, HOUR_MS, -5000, -400 * DAY_MS];
export const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

export type Engines = AccountContext & {engine: SyncEngine; media: Media};

/** The app, from a launch to a crash. */
type App = {engines?: Engines; editing?: Entry};

/** The real local store, sync and uploads, on a disk and a link that the world runs. */
export class Device {
  online = true;
  diskFull = false;
  clockError = 0;
  app: App = {};
  /** It sent something unsealed though it knew of encryption. */
  sentPlain = false;
  readonly keyStore = createMemoryKeyStore();
  readonly files = createMemoryFiles();

  private storage = createMemoryStorage();
  private knowsOfKey = false;

  constructor(
    private world: World,
    private onRemove: (path: string, engines: Engines) => void,
    /** It runs an app from before encryption. */
    public isOld = false,
  ) {
    this.clockError = world.pick(CLOCK_ERRORS)!;
    this.relaunch();
  }

  now = () => this.world.time + this.clockError;

  setClock() {
    // Days from any word of the server's, a clock that is set back cannot be
    // told from one that was ahead and has been corrected.
    const heardAt = this.app.engines?.diary.store.serverTime ?? 0;
    if (this.world.time - heardAt < DAY_MS)
      this.clockError = this.world.pick(CLOCK_ERRORS)!;
  }

  /** Leaves a picture in the cache, as the camera and the encoder do. */
  makeJpeg = () => {
    const uri = `cache/${this.world.newId()}.jpg`;
    this.files.contents.set(uri, JPEG);
    const size = {width: 1, height: 1};
    return {uri, ...size, original: size};
  };

  /** Kills the app wherever it is. Only the disk, and requests sent, live on. */
  relaunch() {
    const {world} = this;
    world.kill(this.app);
    const app: App = (this.app = {});
    const turn = () =>
      app === this.app ? world.turn(app) : new Promise<void>(() => {});
    const relay = <T>(send: () => Promise<T>) =>
      app === this.app ? this.carry(send).finally(turn) : turn().then(send);

    const noteSending = (isPlain: boolean) =>
      (this.sentPlain ||= isPlain && this.knowsOfKey && app === this.app);

    const services = {
      ...this.diskServices(turn),
      mediaStore: this.mediaStore(relay, noteSending),
      cipher: nodeCipher,
      api: createFunctionsApi((name, request) =>
        relay(() => Object(world.server)[name](request)),
      ),
      now: this.now,
      newId: world.newId,
      encodeJpeg: async () => this.makeJpeg(),
      watchPresence: () => () => {},
    };
    const options = {services, onFailure() {}} as unknown as AccountOptions;
    const context = createAccountContext(UID, options);
    const {diary, keyring} = context;
    keyring.state.subscribe(
      ({status}) => (this.knowsOfKey ||= status !== 'off'),
    );
    const media = openMedia(context, {state: createStore(initialDraftsState)});
    const server = interceptRequests(world.server, (send, name) =>
      relay(name === 'readPage' ? () => send().then(this.cutShort) : send),
    );
    const push: SyncServer['push'] = (head, documents) => {
      noteSending(!documents.every(isSealed));
      return server.push(head, documents);
    };
    const engine = anEngine(
      diary,
      {...server, push},
      {
        keyring: this.isOld
          ? {...keyring, follow: keyring.readStatus}
          : keyring,
        openAccount: services.api.openAccount,
        newId: world.newId,
        onCaughtUp: media.followSync,
      },
    );
    context.afterLoad(() => (app.engines = {...context, engine, media}));
  }

  update() {
    if (!this.isOld) return;
    this.isOld = false;
    this.relaunch();
  }

  sync() {
    // A failure is what the storm is for. What it left undone shows at the end.
    this.app.engines?.engine.sync().catch(() => {});
  }

  /** A kill can come on either side of each write. */
  private diskServices(turn: () => Promise<void>) {
    const {storage, keyStore, files} = this;
    const change = (land: () => Promise<void>) => turn().then(land).then(turn);
    const write = (land: () => Promise<void>) =>
      change(() =>
        this.diskFull ? Promise.reject(new Error('ENOSPC')) : land(),
      );
    return {
      storage: {
        ...storage,
        setItem: (key: string, value: string) =>
          write(() => storage.setItem(key, value)),
      },
      keyStore: {
        ...keyStore,
        write: (uid: string, words: string) =>
          write(() => keyStore.write(uid, words)),
      },
      files: {
        ...files,
        move: (file: string, to: string) => write(() => files.move(file, to)),
        remove: async (file: string) => {
          if (!file.startsWith(ownFolder(UID))) files.contents.delete(file);
          if (!files.contents.has(file)) return;
          if (this.app.engines) this.onRemove(file, this.app.engines);
          await change(() => files.remove(file));
        },
      },
    };
  }

  private mediaStore(
    relay: <T>(send: () => Promise<T>) => Promise<T>,
    noteSending: (isPlain: boolean) => void,
  ): MediaStore {
    const store = this.world.bucket.storeFor(this.files.contents);
    return {
      upload: (file, path, onProgress) => {
        noteSending(!parseStoredName(path).keyId);
        return relay(() => store.upload(file, path, onProgress));
      },
      getUrl: path => relay(() => store.getUrl(path)),
      remove: path => relay(() => store.remove(path)),
      list: (...request) =>
        this.isOld
          ? Promise.reject(new OutOfReach())
          : relay(() => store.list(...request)),
      sweepPlain: (...request) => relay(() => store.sweepPlain(...request)),
    };
  }

  private cutShort = <T>(page: T) =>
    this.world.stormy && this.world.chance(0.05)
      ? ((page as unknown[]).slice(0, -1) as T)
      : page;

  private async carry<T>(send: () => Promise<T>) {
    const {world} = this;
    if (!this.online) throw new OutOfReach();
    await world.turn();
    if (world.stormy && world.chance(0.02)) {
      this.linger()
        .then(send)
        .catch(() => {});
      throw new TimeoutError();
    }
    const reply = await send();
    if (world.stormy && world.chance(0.04)) throw new TimeoutError();
    return reply;
  }

  private async linger() {
    do await this.world.turn();
    while (this.world.chance(0.85));
  }
}
