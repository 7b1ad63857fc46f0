import pLimit from 'p-limit';

import {chunk} from '@/domain/lists';
import {Cancelled, type Job} from '@/domain/transfer/job';

/** It runs inside the caller's own render or keystroke. */
const FIRST_SLICE_MS = 5;
/** On a phone the shortest pause lasts until the next frame, so this fills most of one. */
const SLICE_MS = 12;
/** Behind a progress bar only Cancel must be answered, and fewer pauses end it sooner. */
const JOB_SLICE_MS = 40;

export const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Tells long work when to let the screen draw and answer. */
function createSlicer(sliceMs: number, firstMs = sliceMs) {
  let beganAt = Date.now() - (sliceMs - firstMs);
  return {
    // Either way, since the clock may be set back meanwhile.
    isDue: () => Math.abs(Date.now() - beganAt) >= sliceMs,
    async yieldToScreen() {
      await pause(0);
      beganAt = Date.now();
    },
  };
}

/**
 * Goes through a long list without holding up a frame or a keystroke. False if
 * it stopped because the work was no longer wanted.
 */
export async function inSlices<T>(
  items: Iterable<T>,
  step: (item: T) => void,
  isWanted: () => boolean,
) {
  const slicer = createSlicer(SLICE_MS, FIRST_SLICE_MS);
  for (const item of items) {
    step(item);
    if (!slicer.isDue()) continue;
    await slicer.yieldToScreen();
    if (!isWanted()) return false;
  }
  return true;
}

/** For work that is done on many items at once: the screen draws between the pieces. */
export async function inPieces<T>(
  items: readonly T[],
  size: number,
  work: (piece: T[]) => unknown,
) {
  for (const [at, piece] of chunk(items, size).entries()) {
    if (at) await pause(0);
    await work(piece);
  }
}

/** Runs calls that block in turn, and lets the screen draw when a run of them fills a frame. */
export function createPacer() {
  const queue = pLimit(1);
  let slicer = createSlicer(SLICE_MS);
  let endedAt = 0;
  return <T>(call: () => T) =>
    queue(async () => {
      const hasRested = Math.abs(Date.now() - endedAt) > SLICE_MS;
      if (hasRested) slicer = createSlicer(SLICE_MS);
      else if (slicer.isDue()) await slicer.yieldToScreen();
      try {
        return call();
      } finally {
        endedAt = Date.now();
      }
    });
}

export function createJob(
  onProgress: (fraction: number) => void = () => {},
): Job & {cancel(): void} {
  const slicer = createSlicer(JOB_SLICE_MS);
  let cancelled = false;
  let total = 1;
  let done = 0;
  let interrupt = () => {};

  return {
    cancel() {
      cancelled = true;
      interrupt();
    },
    wait: waiting =>
      new Promise((resolve, reject) => {
        interrupt = () => reject(new Cancelled());
        if (cancelled) interrupt();
        waiting.then(resolve, reject);
      }),
    begin(amount) {
      total = amount || 1;
      done = 0;
    },
    async advance(amount) {
      done += amount;
      if (slicer.isDue()) {
        onProgress(done / total);
        await slicer.yieldToScreen();
      }
      if (cancelled) throw new Cancelled();
    },
  };
}
