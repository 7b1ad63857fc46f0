import pLimit from 'p-limit';
import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import {DAY_MS, MINUTE_MS} from '@/domain/dates';
import {isAgreed} from '@/domain/encryption/stage';
import {causeOf} from '@/domain/failure';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import {TEMPORARY_FOLDER} from '@/services/files/files';

import {createAttachmentFiles} from './attachmentFiles';
import {createOwnCopyKeeper} from './ensureOwnCopy';
import {openFetchedFiles} from './fetchedFiles';
import {openOwnFiles} from './ownFiles';
import {correctRemotePaths} from './remotePaths';
import {createSweeper} from './sweeper';
import {openUploadFailures} from './uploadFailures';
import {UploadQueue} from './uploadQueue';
import {initialUploadState, noteProgress, noteUnsent} from './uploadState';

const RECHECK_AFTER_FAILURE_MS = 15 * MINUTE_MS;

/** A diary's files on this device, and the work that keeps them in step with it. */
export function openMedia(
  context: AccountContext,
  drafts: Pick<Drafts, 'state'>,
) {
  const {uid, services, diary, view, presence, lifetime, report} = context;
  const {keyring, remoteMedia} = context;
  const {store} = diary;
  const state = createStore(initialUploadState);
  // Kept on the device, since each has its own data plan.
  const wifiOnlySetting = context.storedValue('media/wifiOnly', v.boolean());
  const checks = pLimit(1);
  let checkFailedAt = -Infinity;

  const isQueued = (id: string) => state.getState().unsent.has(id);
  const waitsForWifi = () =>
    state.getState().wifiOnly && presence.state.getState().cellular;

  async function start() {
    await view.ready;
    const [own, fetched, failures, wifiOnly = false] = await Promise.all([
      openOwnFiles(uid, services),
      openFetchedFiles(uid, {...services, remoteMedia}),
      openUploadFailures(context),
      wifiOnlySetting.read(),
    ]);
    if (!lifetime.isAlive()) throw new Error('The diary is closed.');
    state.setState({wifiOnly});

    const ensureOwnCopy = createOwnCopyKeeper(services, own, fetched);
    const queue = new UploadQueue({
      diary,
      failures,
      ensureOwnCopy,
      remoteMedia,
      seemsOnline: () => presence.state.getState().online,
      mayUpload: () =>
        !waitsForWifi() && isAgreed(keyring.state.getState().status),
      onFile: (id, file) => state.setState(now => noteUnsent(now, id, file)),
      onProgress: (id, fraction) =>
        state.setState(now => noteProgress(now, id, fraction)),
      onBackoff: backoffCause => state.setState({backoffCause}),
    });
    lifetime.onEnd(() => {
      queue.stop();
      return Promise.all([own.close(), fetched.close()]);
    });

    const sweeper = createSweeper(context, {
      drafts,
      own,
      fetched,
      ensureOwnCopy,
    });
    presence.onWake(() => queue.wake());
    // A file that the server refused for its key was not at fault.
    keyring.state.subscribe((_now, before) =>
      before.status === 'unknown' ? queue.wake() : queue.retry(),
    );
    store.subscribe(changes => {
      for (const {collection, id, before, after} of changes) {
        const isNews = before?.record !== after?.record || isQueued(id);
        if (collection === 'attachments' && isNews) queue.review(id);
      }
    });
    sweeper.sweepOrphans();
    reviewAll(queue);
    return {own, fetched, queue, sweeper};
  }

  function reviewAll(queue: UploadQueue) {
    for (const {id, remotePath} of store.records('attachments'))
      if (!remotePath) queue.review(id);
  }

  let starting: ReturnType<typeof start> | undefined;
  /** A start that failed is tried again by whatever needs it next. */
  const whenStarted = () =>
    (starting ??= start().catch(error => {
      starting = undefined;
      throw error;
    }));

  /** True if a record was corrected. It never rejects: a failure goes into `state`. */
  const checkFiles = () =>
    checks(async () => {
      try {
        const corrected = await correctRemotePaths(
          diary,
          remoteMedia,
          isQueued,
        );
        await store.saveCheckpoint({filesCheckedAt: services.now()});
        state.setState({checkFailure: undefined});
        return corrected;
      } catch (error) {
        checkFailedAt = services.now();
        state.setState({checkFailure: causeOf(error)});
        return false;
      }
    });

  function checkFilesIfDue() {
    const since = (time: number) => Math.abs(services.now() - time);
    const isDue =
      since(store.checkpoint.filesCheckedAt) > DAY_MS ||
      state.getState().checkFailure;
    if (
      isDue &&
      !checks.activeCount &&
      since(checkFailedAt) > RECHECK_AFTER_FAILURE_MS
    )
      void checkFiles();
  }

  services.files
    .remove(TEMPORARY_FOLDER)
    .catch(report('Temporary files could not be removed.'));
  context.afterLoad(() =>
    whenStarted().catch(report('Uploads could not start.')),
  );

  return {
    state,
    ...createAttachmentFiles(context, whenStarted),
    checkFiles,
    waitsForWifi,

    /** For sync to call, and wait for, each time the device has caught up. */
    async followSync() {
      await (await whenStarted()).sweeper.sweepDeleted();
      checkFilesIfDue();
    },

    async countUnsent() {
      const {queue} = await whenStarted();
      await queue.reviewed;
      return state.getState().unsent.size;
    },

    /** Of the given attachments, or of all that are unsent. */
    retryUploads: (ids?: string[]) =>
      void whenStarted().then(
        ({queue}) => queue.retry(ids),
        report('The upload was not retried.'),
      ),

    /** Resolves once each file whose entry has synced has had one more try. */
    async flushUploads() {
      const {queue} = await whenStarted();
      reviewAll(queue);
      await queue.reviewed;
      queue.retry();
      await queue.settled();
    },

    async setWifiOnly(wifiOnly: boolean) {
      const {queue} = await whenStarted();
      await wifiOnlySetting.write(wifiOnly);
      state.setState({wifiOnly});
      queue.wake();
    },
  };
}

export type Media = ReturnType<typeof openMedia>;
