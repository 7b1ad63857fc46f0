import {createStore} from 'zustand/vanilla';

import {createEntry} from '@/domain/entry';
import type {Entry} from '@/domain/records/schemas';
import {asWalk} from '@/domain/walks/drawing';
import {
  joinLegs,
  newRecording,
  recoverRecording,
  ridesOf,
  type Recording,
} from '@/domain/walks/recording';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';

import {createRecordingStorage} from './recordingStorage';

/** The walk that is being recorded, or is paused. */
export const initialWalksState = () => ({recording: null as Recording | null});

/** An account's side of the recorder: from Record to a saved walk. */
export function openWalks(context: AccountContext, drafts: Drafts) {
  const {uid, services, diary, view, lifetime, report, hereAndNow} = context;
  const {recorder} = services;
  const state = createStore(initialWalksState);
  const storage = createRecordingStorage(services.storage, uid);

  async function restore() {
    const legs = await storage.readLegsOfDamagedHead();
    if (legs) {
      await storage.write(
        recoverRecording(services.newId(), hereAndNow(), legs),
      );
      report('Your recorded walk was damaged.')(
        'All but its last stretch was recovered, and it is paused. Check its date when you keep it.',
      );
    }
    await recorder.restore(uid);
  }

  /** Stores the walk alone. What else its open editor holds stays a change to that. */
  async function saveAsEntry(
    {id, started}: Recording,
    makeWalk: (entry: Entry) => Entry,
  ) {
    await view.ready;
    const {findEntry} = view.state.getState();
    const stored = findEntry(id);
    const walk = makeWalk(
      stored ??
        drafts.get(id)?.opened.entry ??
        createEntry({id, userId: uid, createdAt: services.now(), ...started}),
    );
    await diary.saveEntry(walk, stored ?? null);
    if (!drafts.get(id)) return void drafts.beginEdit(findEntry(id) ?? walk);

    drafts.revise(id, ({entry, opened}) => ({
      isNew: false,
      entry: makeWalk(entry),
      opened: {...opened, entry: makeWalk(opened.entry)},
    }));
  }

  const onFailure = report('Your walk is not being recorded.');
  lifetime.onEnd(
    recorder.watch(uid, {
      onChange: recording => state.setState({recording}),
      onFailure,
    }),
  );
  const restored = restore().catch(onFailure);
  lifetime.onEnd(() => restored);

  return {
    state,
    readFullLegs: storage.readFullLegs,
    pause: () => recorder.pause(uid),
    discard: () => recorder.clear(uid),

    /**
     * Starts a recording for the entry with this id, or resumes the paused one.
     * Resolves with what is in the way, if anything is.
     */
    async record(id = services.newId()) {
      await restored;
      const obstacle = await recorder.prepare();
      if (!obstacle) await recorder.run(uid, newRecording(id, hereAndNow()));
      return obstacle;
    },

    /** Saves the walk, so that no Cancel can lose an afternoon, and leaves a draft of it. */
    async keep(recording: Recording) {
      const {fullLegs, leg} = recording;
      const segments = joinLegs([
        ...(await storage.readFullLegs(fullLegs)),
        leg,
      ]);
      await saveAsEntry(recording, entry => ({
        ...entry,
        ...asWalk(entry, segments, ridesOf(recording)),
      }));
      await recorder.clear(uid);
    },
  };
}
