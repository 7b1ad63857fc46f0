import type {Fix} from '@/domain/walks/fixes';
import {
  afterRelaunch,
  paused,
  running,
  withFix,
  type Recording,
} from '@/domain/walks/recording';
import {services} from '@/services/services';

import {
  readRecording,
  readWalker,
  removeRecording,
  shelveFullLeg,
  writeRecording,
  writeWalker,
} from './recordingStorage';

// Each step reads the recording from storage and writes it back. Nothing lives
// in memory, so a task that the system wakes after a kill just carries on.

type Watcher = {
  onChange(recording: Recording | null): void;
  /** Fixes could not be stored, and there is no caller to tell. */
  onFailure(error: unknown): void;
};

const watchers = new Map<string | undefined, Watcher>();
let queue: Promise<unknown> = Promise.resolve();

function inTurn<T>(step: () => Promise<T>) {
  const turn = queue.then(step);
  queue = turn.catch(() => {});
  return turn;
}

async function keep(uid: string, recording: Recording) {
  await writeRecording(uid, recording);
  watchers.get(uid)?.onChange(recording);
  return recording;
}

async function follow(uid: string) {
  await writeWalker(uid);
  await services().tracker.start();
}

async function unfollow() {
  await services().tracker.stop();
  await writeWalker(null);
}

export function watchRecording(uid: string, watcher: Watcher) {
  watchers.set(uid, watcher);
  return () => void watchers.delete(uid);
}

/** Resumes the account's recording, or else starts this fresh one. */
export const runRecording = (uid: string, fresh: Recording) =>
  inTurn(async () => {
    const recording = running((await readRecording(uid)) ?? fresh, Date.now());
    try {
      await follow(uid);
      await keep(uid, recording);
    } catch (error) {
      await unfollow();
      throw error;
    }
  });

export const pauseRecording = (uid: string) =>
  inTurn(async () => {
    await unfollow();
    const recording = await readRecording(uid);
    return recording && keep(uid, paused(recording, Date.now()));
  });

/** At launch: carries on where a kill broke off, or else leaves it paused. */
export const restoreRecording = (uid: string) =>
  inTurn(async () => {
    const [walker, stored] = await Promise.all([
      readWalker(),
      readRecording(uid),
    ]);
    const recording = stored && afterRelaunch(stored, Date.now());
    if (walker === uid && recording?.runningSince) {
      try {
        await follow(uid);
        return watchers.get(uid)?.onChange(recording);
      } catch (error) {
        watchers.get(uid)?.onFailure(error);
      }
    }
    if (walker) await unfollow();
    if (recording) await keep(uid, paused(recording, Date.now()));
  });

export const clearRecording = (uid: string) =>
  inTurn(async () => {
    await unfollow();
    await removeRecording(uid);
    watchers.get(uid)?.onChange(null);
  });

/** For sign-out. Resolves once no fix can be written any more. */
export const stopFollowing = () => inTurn(unfollow);

export const addFixes = (fixes: Fix[]) =>
  inTurn(async () => {
    const uid = await readWalker();
    try {
      let recording = uid ? await readRecording(uid) : undefined;
      // The system restores a task that a crash left registered.
      if (!uid || !recording?.runningSince) return await unfollow();
      for (const fix of fixes)
        recording = await shelveFullLeg(uid, withFix(recording, fix));
      await keep(uid, recording);
    } catch (error) {
      watchers.get(uid)?.onFailure(error);
    }
  });
