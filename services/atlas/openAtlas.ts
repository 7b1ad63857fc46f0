import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

import {Atlas} from '@/domain/atlas/atlas';
import type {Entry} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';
import {diffRecords} from '@/services/diary/diaryView';
import {inSlices, pause} from '@/services/slices';

/**
 * `counted` is null until every entry is in. The atlas then changes in place,
 * and each change puts it in a new object.
 */
export const initialAtlasState = () => ({
  counted: null as {atlas: Atlas} | null,
});

/** Counts the diary once, between frames, and then only what changes. */
export function openAtlas({
  diary,
  view,
  lifetime,
  afterLoad,
  report,
}: AccountContext) {
  const state = createStore(initialAtlasState);
  const queue = pLimit(1);
  let latest = new Atlas();

  function count(gone: readonly Entry[], added: readonly Entry[]) {
    const atlas = latest;
    const isWanted = () => lifetime.isAlive() && atlas === latest;
    queue(async () => {
      await inSlices(gone, entry => atlas.count(entry, -1), isWanted);
      await inSlices(added, entry => atlas.count(entry, 1), isWanted);
      if (isWanted()) state.setState({counted: {atlas}});
    }).catch(report('The Atlas could not be counted.'));
  }

  function recount() {
    latest = new Atlas();
    // The screen draws the entries first.
    void queue(() => pause(0));
    count([], view.state.getState().entries);
  }

  afterLoad(() => {
    recount();
    diary.store.subscribe(changes => {
      const entries = diffRecords(changes, 'entries');
      if (entries) count(...entries);
    });
  });

  return {state, recount};
}
