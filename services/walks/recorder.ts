import pLimit from 'p-limit';
import * as v from 'valibot';

import type {Fix} from '@/domain/walks/fixes';
import {
  applyClockJump,
  markPaused,
  markRunning,
  pauseIfAbandoned,
  withFix,
  type Recording,
} from '@/domain/walks/recording';
import type {KeyValueStore} from '@/services/storage/keys';
import {createStoredValue} from '@/services/storage/storedValue';

import {watchClock} from './clockWatch';
import {createRecordingStorage} from './recordingStorage';
import type {Tracker} from './tracker';

type Watcher = {
  onChange(recording: Recording | null): void;
  /** Fixes could not be stored, and there is no caller to tell. */
  onFailure(error: unknown): void;
};

/**
 * It is the device's and no account's, since the system may wake it with none
 * open. Each step reads the recording from storage and writes it back, so after
 * a kill it just carries on.
 */
export function createRecorder(storage: KeyValueStore, tracker: Tracker) {
  /** The account whose walk the device is following. */
  const walker = createStoredValue(storage, 'walker', v.string());
  const watchers = new Map<string | undefined, Watcher>();
  const queue = pLimit(1);
  const storageOf = (uid: string) => createRecordingStorage(storage, uid);

  const takeClockJump = watchClock(tracker);

  /** For a step that stores it again. */
  async function load(uid: string) {
    const recording = await storageOf(uid).read();
    const jumpMs = takeClockJump();
    return recording && applyClockJump(recording, jumpMs);
  }

  async function store(uid: string, recording: Recording) {
    await storageOf(uid).write(recording);
    watchers.get(uid)?.onChange(recording);
    return recording;
  }

  async function startTracking(uid: string) {
    await walker.write(uid);
    await tracker.start();
  }

  async function stopTracking() {
    await tracker.stop();
    await walker.remove();
  }

  return {
    prepare: () => tracker.prepare(),

    read: (uid: string) => queue(storageOf(uid).read),

    watch(uid: string, watcher: Watcher) {
      watchers.set(uid, watcher);
      return () => void watchers.delete(uid);
    },

    /** Resumes the account's recording, or else starts this fresh one. */
    run: (uid: string, fresh: Recording) =>
      queue(async () => {
        const recording = markRunning((await load(uid)) ?? fresh, Date.now());
        try {
          await startTracking(uid);
          await store(uid, recording);
        } catch (error) {
          await stopTracking();
          throw error;
        }
      }),

    pause: (uid: string) =>
      queue(async () => {
        await stopTracking();
        const recording = await load(uid);
        return recording && store(uid, markPaused(recording, Date.now()));
      }),

    /** At launch: carries on where a kill broke off, or else leaves it paused. */
    restore: (uid: string) =>
      queue(async () => {
        const [tracked, stored] = await Promise.all([
          walker.read(),
          storageOf(uid).read(),
        ]);
        const recording = stored && pauseIfAbandoned(stored, Date.now());
        if (tracked === uid && recording?.runningSince) {
          try {
            await startTracking(uid);
            return watchers.get(uid)?.onChange(recording);
          } catch (error) {
            watchers.get(uid)?.onFailure(error);
          }
        }
        if (tracked) await stopTracking();
        if (recording) await store(uid, markPaused(recording, Date.now()));
      }),

    clear: (uid: string) =>
      queue(async () => {
        await stopTracking();
        await storageOf(uid).remove();
        watchers.get(uid)?.onChange(null);
      }),

    /** For sign-out. Resolves once no fix can be written any more. */
    stopTracking: () => queue(stopTracking),

    addFixes: (fixes: Fix[]) =>
      queue(async () => {
        const uid = await walker.read();
        try {
          let recording = uid ? await load(uid) : undefined;
          // The system restores a task that a crash left registered.
          if (!uid || !recording?.runningSince) return await stopTracking();
          for (const fix of fixes)
            recording = await storageOf(uid).storeFullLeg(
              withFix(recording, fix),
            );
          await store(uid, recording);
        } catch (error) {
          watchers.get(uid)?.onFailure(error);
        }
      }),
  };
}

export type Recorder = ReturnType<typeof createRecorder>;
