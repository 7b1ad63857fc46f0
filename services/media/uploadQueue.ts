import {backoffMs} from '@/domain/backoff';
import {MINUTE_MS} from '@/domain/dates';
import {causeOf} from '@/domain/failure';
import {LIMITS} from '@/domain/limits';
import {remotePathOf} from '@/domain/media/names';
import {
  countFailure,
  hasFailed,
  timeToRetry,
  type UnsentFile,
} from '@/domain/media/uploads';
import type {Attachment} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';
import type {RemoteMedia} from '@/services/encryption/sealedMedia';
import {inPieces} from '@/services/slices';

import {OutOfReach, StoreFull} from './mediaStore';
import {sendFile} from './sendFile';
import type {UploadFailures} from './uploadFailures';

const AT_ONCE = 2;
const LOOKS_AT_ONCE = 50;
const BACKOFF = {firstMs: 30_000, maxMs: 15 * MINUTE_MS};
/** Each write of a remotePath costs a page, so finished uploads share one. */
const GATHER_MS = 2000;

type Timer = ReturnType<typeof setTimeout>;

type Parts = {
  diary: Diary;
  remoteMedia: RemoteMedia;
  failures: UploadFailures;
  /** Resolves to the size of this device's copy, or null if it has none. */
  ensureOwnCopy(attachment: Attachment): Promise<number | null>;
  /** Only a hint: it excuses a failure, and never prevents a try. */
  seemsOnline(): boolean;
  /** False while uploads wait for Wi-Fi, or for the backup's key. */
  mayUpload(): boolean;
  /** `file` is undefined once nothing of it waits to go up. */
  onFile(id: string, file?: UnsentFile): void;
  /** `fraction` is undefined when the try has ended. */
  onProgress(id: string, fraction?: number): void;
  /** Why the whole queue backs off, or undefined when it goes on. */
  onBackoff(cause?: string): void;
};

/**
 * Sends each attachment that has no remotePath and whose file is on the disk.
 * It needs no list of its own, so there is none to lose.
 */
export class UploadQueue {
  /** Resolves once the disk has been asked for each file that is under review. */
  reviewed = Promise.resolve();

  private unreviewed = new Set<string>();
  /** The size of each unsent file. */
  private unsent = new Map<string, number>();
  private ready = new Set<string>();
  private retryTimers = new Map<string, Timer>();
  private sending = new Map<string, AbortController>();
  /** Sent, as the record then was, and yet to get its remotePath. */
  private uploaded = new Map<string, Attachment>();
  private gathering?: Timer;
  /** These two count since an upload last went well. */
  private failing = new Set<string>();
  private backoffs = 0;
  private backoff?: Timer;
  private underWay = new Set<Promise<void>>();
  private stopped = false;

  constructor(private parts: Parts) {}

  /** Call it when an attachment or its file may have changed. */
  review(id: string) {
    if (!this.findUnsentRecord(id)) return this.forget(id);
    if (!this.unreviewed.size)
      this.reviewed = this.track(() =>
        this.reviewed.then(() => this.lookForFiles()),
      );
    this.unreviewed.add(id);
  }

  /** Call it when the connection has changed, or what `mayUpload` answers. */
  wake() {
    if (this.stopped) return;
    clearTimeout(this.backoff);
    this.backoff = undefined;
    this.parts.onBackoff();
    if (!this.parts.mayUpload()) this.sending.forEach(each => each.abort());
    void this.track(() => this.recordUploaded());
  }

  /** Gives the files their retries back, and sends them now. */
  retry(ids = [...this.unsent.keys()]) {
    this.parts.failures.clear(ids);
    ids.forEach(id => this.schedule(id));
    this.wake();
  }

  async settled() {
    while (this.underWay.size) await Promise.all(this.underWay);
  }

  stop() {
    this.stopped = true;
    for (const timer of [
      this.backoff,
      this.gathering,
      ...this.retryTimers.values(),
    ])
      clearTimeout(timer);
    this.sending.forEach(each => each.abort());
  }

  private findUnsentRecord(id: string) {
    const record = this.parts.diary.store.record('attachments', id);
    return record?.remotePath === null ? record : undefined;
  }

  /** Thousands may be under review at once, as when the bucket has lost its files. */
  private lookForFiles() {
    const ids = [...this.unreviewed];
    this.unreviewed.clear();
    return inPieces(ids, LOOKS_AT_ONCE, piece =>
      Promise.all(piece.map(id => this.track(() => this.lookForFile(id)))),
    );
  }

  private async lookForFile(id: string) {
    if (this.stopped) return;
    const record = this.findUnsentRecord(id);
    const bytes = record && (await this.parts.ensureOwnCopy(record));
    if (!bytes || !this.findUnsentRecord(id)) return this.forget(id);
    this.unsent.set(id, bytes);
    this.schedule(id);
  }

  /** A fault that no one file is blamed for holds up the whole queue. */
  private track(work: () => Promise<void>) {
    const tracked: Promise<void> = work()
      .catch(error => this.backOff(error))
      .then(() => {
        this.underWay.delete(tracked);
        this.startUploads();
      });
    this.underWay.add(tracked);
    return tracked;
  }

  private forget(id: string) {
    if (!this.unsent.delete(id)) return;
    this.ready.delete(id);
    this.uploaded.delete(id);
    this.sending.get(id)?.abort();
    this.parts.failures.clear([id]);
    this.parts.onFile(id);
  }

  private schedule(id: string) {
    clearTimeout(this.retryTimers.get(id));
    this.retryTimers.delete(id);
    if (this.stopped || !this.unsent.has(id)) return;
    const file = {lastFailure: this.parts.failures.get(id)};
    this.parts.onFile(id, file);
    if (hasFailed(file) || this.sending.has(id) || this.uploaded.has(id))
      return;

    const wait = timeToRetry(file, Date.now());
    if (wait <= 0) return void this.ready.add(id);
    this.retryTimers.set(
      id,
      setTimeout(() => this.review(id), wait),
    );
  }

  private startUploads() {
    const {diary, mayUpload} = this.parts;
    // After a backoff, one file finds out whether the trouble is over.
    const most = this.backoffs ? 1 - this.uploaded.size : AT_ONCE;
    for (const id of this.ready) {
      if (this.stopped || this.backoff || !mayUpload()) return;
      if (this.sending.size >= most) return;
      this.ready.delete(id);
      const record = this.findUnsentRecord(id);
      // The record goes first, so the server holds no file that nothing names.
      if (record && diary.store.row('attachments', id)?.syncState === 'synced')
        void this.track(() => this.upload(record));
    }
  }

  private async upload(record: Attachment) {
    const {diary, remoteMedia, onProgress} = this.parts;
    const {id} = record;
    const bytes = this.unsent.get(id);
    const control = new AbortController();
    const {signal} = control;
    this.sending.set(id, control);
    onProgress(id, 0);
    try {
      // Two devices that import one photo make files of different sizes.
      if (bytes !== record.bytes)
        return await diary.amend('attachments', [id], () => ({bytes}));
      await sendFile(remoteMedia, record, {
        signal,
        onProgress: fraction => onProgress(id, fraction),
      }).then(
        () => (signal.aborted ? undefined : this.noteUploaded(record)),
        error => (signal.aborted ? undefined : this.noteFailure(id, error)),
      );
    } finally {
      this.sending.delete(id);
      if (!this.stopped) onProgress(id);
      this.schedule(id);
    }
  }

  private noteFailure(id: string, error: unknown) {
    const {failures, seemsOnline} = this.parts;
    if (!seemsOnline()) throw new OutOfReach();
    if (error instanceof OutOfReach || error instanceof StoreFull) throw error;
    failures.set(
      id,
      countFailure(failures.get(id), causeOf(error), Date.now()),
    );
    // When more fail than one entry holds, the fault is not theirs.
    if (this.failing.add(id).size > LIMITS.attachments) throw error;
  }

  private async noteUploaded(record: Attachment) {
    this.uploaded.set(record.id, record);
    const isLast = !this.ready.size && this.sending.size === 1;
    if (isLast || this.backoffs) return this.recordUploaded();
    this.gathering ??= setTimeout(
      () => this.track(() => this.recordUploaded()),
      GATHER_MS,
    );
  }

  /** On a full disk this alone is tried again, and no file is sent twice. */
  private async recordUploaded() {
    clearTimeout(this.gathering);
    this.gathering = undefined;
    const sent = new Map(this.uploaded);
    if (!sent.size) return;
    // A record that has been written anew may have lost its file in between.
    await this.parts.diary.amend('attachments', [...sent.keys()], record =>
      record.updatedAt === sent.get(record.id)?.updatedAt
        ? {remotePath: remotePathOf(record.userId, record, 'full')}
        : null,
    );
    this.backoffs = 0;
    this.failing.clear();
    for (const id of sent.keys())
      if (this.uploaded.delete(id)) this.schedule(id);
  }

  private backOff(error: unknown) {
    if (this.stopped || this.backoff) return;
    const wait = backoffMs(++this.backoffs, BACKOFF);
    this.backoff = setTimeout(() => this.wake(), wait);
    this.parts.onBackoff(causeOf(error));
  }
}
