import type {Diary} from '@/services/diary/diary';
import {openFetchedFiles} from '@/services/media/fetchedFiles';
import {openOwnFiles} from '@/services/media/ownFiles';
import {UploadQueue} from '@/services/media/uploadQueue';
import {services} from '@/services/services';

import {createSweeper} from './sweeper';
import {
  noteProgress,
  noteUnsent,
  restoreWifiOnly,
  useUploadStore,
} from './uploadStore';
import {onWake, usePresenceStore} from '../presenceStore';

const SLICE = 1000;

/** Lets the screen answer between one slice and the next. */
async function inSlices<T>(items: T[], visit: (slice: T[]) => void) {
  for (let from = 0; from < items.length; from += SLICE) {
    if (from) await new Promise(resolve => setTimeout(resolve));
    visit(items.slice(from, from + SLICE));
  }
}

/** A diary's files on this device, and the work that keeps them in step with it. */
export async function openMedia(diary: Diary) {
  const {store} = diary;
  const [own, fetched] = await Promise.all([
    openOwnFiles(store.uid, services()),
    openFetchedFiles(store.uid, services()),
    restoreWifiOnly(store.uid),
  ]);
  if (own.isDamaged) await own.relist(store.records('attachments'));

  const queue = new UploadQueue({
    diary,
    own,
    mediaStore: services().mediaStore,
    seemsOnline: () => usePresenceStore.getState().online,
    mayUpload: () =>
      !(
        useUploadStore.getState().wifiOnly &&
        usePresenceStore.getState().cellular
      ),
    onFile: noteUnsent,
    onProgress: noteProgress,
    onRest: restCause => useUploadStore.setState({restCause}),
  });
  const review = (ids: string[]) => ids.forEach(id => queue.review(id));
  const sweeper = createSweeper(diary, own, fetched, review);

  const ends = [
    store.subscribe(changes => {
      for (const {collection, id} of changes)
        if (collection === 'attachments') queue.review(id);
    }),
    onWake(() => queue.wake()),
    useUploadStore.subscribe((now, before) => {
      if (now.wifiOnly !== before.wifiOnly) queue.wake();
    }),
    () => queue.stop(),
    sweeper.stop,
  ];

  async function resume() {
    await inSlices(own.all(), files => {
      const ids = files.map(({id}) => id);
      review(ids);
      sweeper.sweepOrphans(ids, []);
    });
    await inSlices(fetched.names(), names => sweeper.sweepOrphans([], names));
  }

  return {
    diary,
    own,
    fetched,
    queue,
    sweeper,
    /** Resolves once every file has been looked at, and the counts are whole. */
    resumed: resume(),
    async close() {
      ends.forEach(end => end());
      await Promise.all([own.close(), fetched.close()]);
    },
  };
}

export type Media = Awaited<ReturnType<typeof openMedia>>;
