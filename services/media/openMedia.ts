import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import {fileName} from '@/domain/media/names';
import {MediaRefusal} from '@/domain/media/refusal';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import {TEMPORARY_FOLDER} from '@/services/files/files';
import {inSlices} from '@/services/slices';

import {createAttachmentFiles} from './attachmentFiles';
import {openFetchedFiles} from './fetchedFiles';
import {openOwnFiles} from './ownFiles';
import {prepareMedia} from './prepare';
import {createSweeper} from './sweeper';
import {UploadQueue} from './uploadQueue';
import {initialUploadState, noteProgress, noteUnsent} from './uploadState';

/** A diary's files on this device, and the work that keeps them in step with it. */
export function openMedia(context: AccountContext, drafts: Drafts) {
  const {uid, services, diary, view, presence, lifetime, report} = context;
  const {store} = diary;
  const state = createStore(initialUploadState);
  // Kept on the device, since each has its own data plan.
  const wifiOnlySetting = context.storedValue('media/wifiOnly', v.boolean());

  async function start() {
    await view.ready;
    const [own, fetched, wifiOnly = false] = await Promise.all([
      openOwnFiles(uid, services),
      openFetchedFiles(uid, services),
      wifiOnlySetting.read(),
    ]);
    if (!lifetime.isAlive()) throw new Error('The diary is closed.');
    state.setState({wifiOnly});

    const queue = new UploadQueue({
      diary,
      own,
      mediaStore: services.mediaStore,
      seemsOnline: () => presence.state.getState().online,
      mayUpload: () =>
        !(state.getState().wifiOnly && presence.state.getState().cellular),
      onFile: (id, file) => state.setState(now => noteUnsent(now, id, file)),
      onProgress: (id, fraction) =>
        state.setState(now => noteProgress(now, id, fraction)),
      onBackoff: backoffCause => state.setState({backoffCause}),
    });
    lifetime.onEnd(() => {
      queue.stop();
      return Promise.all([own.close(), fetched.close()]);
    });
    if (own.isDamaged) await own.relist(store.records('attachments'));

    const review = (id: string) => queue.review(id);
    const sweeper = createSweeper(context, {
      drafts,
      own,
      fetched,
      onSwept: review,
    });
    presence.onWake(() => queue.wake());
    store.subscribe(changes => {
      for (const {collection, id} of changes)
        if (collection === 'attachments') review(id);
    });

    /** Resolves once every file has been looked at, and the counts are whole. */
    const counted = inSlices(
      own.all(),
      ({id}) => review(id),
      lifetime.isAlive,
    ).then(sweeper.sweepOrphans);
    return {own, fetched, queue, sweeper, counted};
  }

  let starting: ReturnType<typeof start> | undefined;
  /** A start that failed is tried again by whatever needs it next. */
  const whenStarted = () =>
    (starting ??= start().catch(error => {
      starting = undefined;
      throw error;
    }));

  async function listUnsent() {
    await (
      await whenStarted()
    ).counted;
    return [...state.getState().unsent.keys()];
  }

  async function retry(ids?: string[]) {
    const {queue} = await whenStarted();
    await queue.retry(ids ?? (await listUnsent()));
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

    countUnsent: async () => (await listUnsent()).length,

    /** Of the given attachments, or of all that are unsent. */
    retryUploads: (ids?: string[]) =>
      void retry(ids).catch(report('The upload was not retried.')),

    /** Resolves once each file whose entry has synced has had one more try. */
    async flushUploads() {
      await retry();
      await (await whenStarted()).queue.settled();
    },

    async setWifiOnly(wifiOnly: boolean) {
      const {queue} = await whenStarted();
      await wifiOnlySetting.write(wifiOnly);
      state.setState({wifiOnly});
      queue.wake();
    },

    /**
     * For a diary that was removed from the server. What this device had fetched
     * may be the last copy, so it becomes its own, and goes up with the rest.
     */
    async uploadAllAgain() {
      const {own, fetched, queue} = await whenStarted();
      for (const attachment of store.records('attachments')) {
        const name = fileName(attachment, 'full');
        const file = await fetched.find(name);
        if (!file) continue;
        const source = {file, kind: attachment.kind, keepBytes: true};
        await prepareMedia(services, source, made =>
          own.add(attachment, made),
        ).catch(error => {
          if (!(error instanceof MediaRefusal)) throw error;
        });
        await fetched.forget([name]);
        queue.review(attachment.id);
      }
      await retry();
    },
  };
}

export type Media = ReturnType<typeof openMedia>;
