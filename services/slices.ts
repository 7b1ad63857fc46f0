const SLICE_MS = 5;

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
  let sliceEnd = Date.now() + SLICE_MS;
  for (const item of items) {
    step(item);
    if (Date.now() < sliceEnd) continue;
    await pause(0);
    if (!isWanted()) return false;
    sliceEnd = Date.now() + SLICE_MS;
  }
  return true;
}
