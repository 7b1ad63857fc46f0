import pLimit from 'p-limit';

import {causeOf} from '@/domain/failure';
import {remotePathOf, VARIANTS} from '@/domain/media/names';
import {
  countFailure,
  hasFailed,
  timeToRetry,
  clearFailure,
  type OwnFile,
} from '@/domain/media/uploads';
import {liveRecord} from '@/domain/records/rows';
import type {Diary} from '@/services/diary/diary';

import {OutOfReach, type MediaStore} from './mediaStore';
import {ownPath, type OwnFiles} from './ownFiles';

const AT_ONCE = 2;
const BACKOFF_MS = 30_000;

type Parts = {
  diary: Diary;
  own: OwnFiles;
  mediaStore: MediaStore;
  /** Only a hint: it excuses a failure, and never prevents a try. */
  seemsOnline(): boolean;
  /** False while uploads wait for Wi-Fi. */
  mayUpload(): boolean;
  /** `file` is undefined once nothing of it waits to go up. */
  onFile(id: string, file?: OwnFile): void;
  /** `fraction` is undefined when the try has ended. */
  onProgress(id: string, fraction?: number): void;
  /** Why the whole queue backs off, or undefined when it goes on. */
  onBackoff(cause?: string): void;
};

/**
 * Sends each own file whose attachment has no remotePath, and takes discarded
 * ones off the server. The work follows from stored rows, so it outlasts a
 * relaunch.
 */
export class UploadQueue {
  private limit = pLimit(AT_ONCE);
  private busy = new Map<string, Promise<void>>();
  private sending = new Map<string, AbortController>();
  private timers = new Map<string, ReturnType<typeof setTimeout>>();
  /** Waiting for a connection, or for Wi-Fi. */
  private held = new Set<string>();
  private backoff?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(private parts: Parts) {}

  /** Call it when a file's row or its attachment may have changed. */
  review(id: string) {
    if (this.stopped) return;
    const unsent = this.unsent(id);
    this.parts.onFile(id, unsent);
    if (!unsent) this.sending.get(id)?.abort();
    if (this.busy.has(id) || !this.nextStep(id)) return;

    // Decided again when its turn comes, which may be hours later.
    const turn = this.limit(async () => {
      try {
        return await this.nextStep(id)?.();
      } catch (error) {
        this.backOff(error);
      }
    }).then(outcome => {
      this.busy.delete(id);
      if (outcome === 'held') this.held.add(id);
      else this.review(id);
    });
    this.busy.set(id, turn);
  }

  /** Call it when the connection or the Wi-Fi setting has changed. */
  wake() {
    if (this.stopped) return;
    clearTimeout(this.backoff);
    this.backoff = undefined;
    this.parts.onBackoff();
    if (!this.parts.mayUpload()) this.sending.forEach(each => each.abort());
    const ids = [...this.held];
    this.held.clear();
    ids.forEach(id => this.review(id));
  }

  /** Gives the files their retries back, and sends them now. */
  async retry(ids: string[]) {
    const {own} = this.parts;
    const failing = ids.flatMap(id => {
      const file = own.get(id);
      return file?.lastFailure ? file : [];
    });
    await own.replace(failing.map(file => [file, clearFailure(file)]));
    this.wake();
    failing.forEach(({id}) => this.review(id));
  }

  async settled() {
    while (this.busy.size) await Promise.all(this.busy.values());
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.backoff);
    this.timers.forEach(timer => clearTimeout(timer));
    this.sending.forEach(each => each.abort());
  }

  private unsent(id: string) {
    const file = this.parts.own.get(id);
    const record = liveRecord(this.parts.diary.store.row('attachments', id));
    return record?.remotePath === null && !file?.discarded ? file : undefined;
  }

  /** What can be done now. For what must wait, it arranges a later review. */
  private nextStep(id: string): (() => Promise<'held' | void>) | undefined {
    const {own, diary, mayUpload} = this.parts;
    const file = own.get(id);
    clearTimeout(this.timers.get(id));
    this.timers.delete(id);
    if (!file || this.stopped) return;
    if (file.discarded)
      return this.backoff ? void this.held.add(id) : () => this.withdraw(file);

    if (!this.unsent(id) || hasFailed(file)) return;
    // The record goes first, so the server holds no file that nothing names.
    if (diary.store.row('attachments', id)?.syncState !== 'synced') return;
    if (this.backoff || !mayUpload()) return void this.held.add(id);
    const wait = timeToRetry(file, Date.now());
    if (wait <= 0) return () => this.upload(file);
    this.timers.set(
      id,
      setTimeout(() => this.review(id), wait),
    );
  }

  private async upload(listed: OwnFile) {
    const {own, diary, mediaStore, seemsOnline, onProgress} = this.parts;
    const {uid} = diary.store;
    const {id} = listed;
    const file: OwnFile = listed.tried ? listed : {...listed, tried: true};
    const control = new AbortController();
    const {signal} = control;
    this.sending.set(id, control);
    onProgress(id, 0);
    try {
      if (file !== listed) await own.replace([[listed, file]]);
      for (const variant of VARIANTS) {
        if (signal.aborted) return;
        await mediaStore.upload(
          ownPath(uid, file, variant),
          remotePathOf(uid, file, variant),
          fraction => {
            if (variant === 'full' && !signal.aborted) onProgress(id, fraction);
          },
          signal,
        );
      }
      if (signal.aborted) return;
      await diary.amend('attachments', [id], () => ({
        remotePath: remotePathOf(uid, file, 'full'),
      }));
      if (file.lastFailure) await own.replace([[file, clearFailure(file)]]);
    } catch (error) {
      if (signal.aborted) return;
      if (!seemsOnline()) throw new OutOfReach();
      if (error instanceof OutOfReach || own.get(id) !== file) throw error;
      await own.replace([
        [file, countFailure(file, causeOf(error), Date.now())],
      ]);
    } finally {
      this.sending.delete(id);
      if (!this.stopped) onProgress(id);
    }
  }

  /** The server does the same for a tombstone, but an upload may land after it. */
  private async withdraw(file: OwnFile) {
    const {own, diary, mediaStore} = this.parts;
    try {
      for (const variant of VARIANTS)
        await mediaStore.remove(remotePathOf(diary.store.uid, file, variant));
    } catch (error) {
      if (error instanceof OutOfReach) throw error;
      // Tried again at the next wake, without holding up the uploads.
      return own.get(file.id) === file ? 'held' : undefined;
    }
    await own.replace([[file, null]]);
  }

  /** For a fault that is no one file's, so it uses up nobody's retries. */
  private backOff(error: unknown) {
    if (this.stopped || this.backoff) return;
    this.backoff = setTimeout(() => this.wake(), BACKOFF_MS);
    this.parts.onBackoff(causeOf(error));
  }
}
