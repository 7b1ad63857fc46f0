import {Atlas} from '@/domain/atlas/atlas';
import type {Entry} from '@/domain/records';
import type {LocalStore} from '@/services/diary/localStore';
import {inSlices, pause} from '@/services/slices';

import {createAccountStore} from './createAccountStore';
import {difference, useDiaryStore} from './diaryStore';

/**
 * `counted` is null until every entry is in. The atlas then changes in place,
 * and each change puts it in a new object.
 */
export const useAtlasStore = createAccountStore<{
  counted: {atlas: Atlas} | null;
}>(() => ({counted: null}));

/** Counts the diary once, between frames, and then only what changes. Returns its own end. */
export function keepAtlas(store: LocalStore) {
  const atlas = new Atlas();
  let wanted = true;
  let queue: Promise<unknown> = pause(0);

  function recount(gone: readonly Entry[], added: readonly Entry[]) {
    queue = queue.then(async () => {
      await inSlices(
        gone,
        entry => atlas.count(entry, -1),
        () => wanted,
      );
      await inSlices(
        added,
        entry => atlas.count(entry, 1),
        () => wanted,
      );
      if (wanted) useAtlasStore.setState({counted: {atlas}});
    });
  }

  recount([], useDiaryStore.getState().entries);
  const unsubscribe = store.subscribe(changes => {
    const entries = difference(changes, 'entries');
    if (entries) recount(...entries);
  });
  return () => {
    wanted = false;
    unsubscribe();
    useAtlasStore.setState({counted: null});
  };
}
