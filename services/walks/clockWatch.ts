import type {Tracker} from './tracker';

/** Smaller differences are the two clocks' own drift, or a nap of the processor. */
const SMALLEST_JUMP_MS = 30_000;

/** Returns what tells by how much the device's clock has been set since it was last asked. */
export function watchClock({sleepsBetweenFixes}: Tracker) {
  const look = () => ({wall: Date.now(), steady: performance.now()});
  let last = look();

  return function takeJump() {
    const before = last;
    last = look();
    const passed = last.steady - before.steady;
    const jump = last.wall - before.wall - passed;
    // The steady clock stops while a phone sleeps, which looks like a jump forward.
    const maySleep =
      jump > 0 && (sleepsBetweenFixes || passed > SMALLEST_JUMP_MS);
    return maySleep || Math.abs(jump) < SMALLEST_JUMP_MS ? 0 : Math.round(jump);
  };
}
