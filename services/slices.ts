/** It runs inside the caller's own render or keystroke. */
const FIRST_SLICE_MS = 5;
/** On a phone the shortest pause lasts until the next frame, so this fills most of one. */
const SLICE_MS = 12;

export const pause = (ms: number) =>
  new Promise(resolve => setTimeout(resolve, ms));

/**
 * Goes through a long list without holding up a frame or a keystroke. False if
 * it stopped because the work was no longer wanted.
 */
export async function inSlices<T>(
  items: Iterable<T>,
  step: (item: T) => void,
  isWanted: () => boolean,
) {
  let sliceEnd = Date.now() + FIRST_SLICE_MS;
  for (const item of items) {
    step(item);
    if (Date.now() < sliceEnd) continue;
    await pause(0);
    if (!isWanted()) return false;
    sliceEnd = Date.now() + SLICE_MS;
  }
  return true;
}
