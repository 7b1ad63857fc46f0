import * as v from 'valibot';

import {MINUTE_MS} from '../dates';
import {metresBetween} from '../geo';
import {PointSchema} from '../records/schemas';

const WORST_ACCURACY_M = 50;
const SHORTEST_STEP_M = 5;
/** Past either of these, nobody knows which way the walker went. */
const LONGEST_STEP_M = 200;
const LONGEST_GAP_MS = 2 * MINUTE_MS;
const USUAL_GAP_MS = 5000;
const JOGGING_M_PER_MS = 4 / 1000;
const WOBBLE_M = 20;
const SHARPEST_CHANGE_OF_PACE = 3;

const FixSchema = v.object({
  ...PointSchema.entries,
  at: v.number(),
  // iOS marks a fix that is no position at all with a negative accuracy.
  accuracyM: v.pipe(v.number(), v.minValue(0), v.maxValue(WORST_ACCURACY_M)),
});

/** All that must be remembered to judge the next fix. */
export const SieveSchema = v.object({
  /** The last two fixes of the line. */
  trusted: v.array(FixSchema),
  /** The last two since then that did not fit it. */
  doubted: v.array(FixSchema),
});

export type Fix = v.InferOutput<typeof FixSchema>;
type Sieve = v.InferOutput<typeof SieveSchema>;

export const EMPTY_SIEVE: Sieve = {trusted: [], doubted: []};

export const isVague = ({accuracyM}: Fix) => accuracyM > WORST_ACCURACY_M;

export const newestIn = ({trusted, doubted}: Sieve) =>
  doubted.at(-1) ?? trusted.at(-1);

/**
 * By how much the clock was set between two fixes: the second is far older, or
 * is much later and yet only a step on. A long stand looks the same, and may.
 */
export function clockJumpBetween(last: Fix, fix: Fix) {
  const gap = fix.at - last.at;
  const jumped =
    gap < -USUAL_GAP_MS ||
    (gap > LONGEST_GAP_MS &&
      metresBetween(last, fix) <= WOBBLE_M + fix.accuracyM);
  return jumped && !isVague(fix) ? gap - USUAL_GAP_MS : 0;
}

const isUnbroken = (a: Fix, b: Fix) =>
  b.at - a.at <= LONGEST_GAP_MS && metresBetween(a, b) <= LONGEST_STEP_M;

const isOnFoot = (a: Fix, b: Fix) =>
  isUnbroken(a, b) &&
  metresBetween(a, b) <=
    WOBBLE_M + b.accuracyM + (b.at - a.at) * JOGGING_M_PER_MS;

/**
 * A phone on a café table wanders about within its accuracy. If this fix is
 * only that, these are the fixes with the last one's time brought up to date.
 */
function absorbDrift(fixes: Fix[], fix: Fix) {
  const last = fixes.at(-1);
  return last &&
    metresBetween(last, fix) < Math.max(SHORTEST_STEP_M, fix.accuracyM)
    ? [...fixes.slice(0, -1), {...last, at: fix.at}]
    : null;
}

/** A tram goes on at an even pace. A wild fix leaps, and then leaps back. */
function agree(a: Fix, b: Fix, c: Fix) {
  if (isOnFoot(a, b) && isOnFoot(b, c)) return true;
  const steps = [metresBetween(a, b), metresBetween(b, c)];
  const longer = Math.max(...steps);
  return (
    isUnbroken(a, b) &&
    isUnbroken(b, c) &&
    longer <= Math.min(...steps) * SHARPEST_CHANGE_OF_PACE &&
    longer <= metresBetween(a, c)
  );
}

/** `kept` is what to add to the line, and `breaks` that it starts a new one. */
export function filterFix(
  sieve: Sieve,
  fix: Fix,
): {sieve: Sieve; kept: Fix[]; breaks?: boolean} {
  const {trusted, doubted} = sieve;
  const newest = newestIn(sieve);
  if (!v.is(FixSchema, fix) || (newest && fix.at <= newest.at))
    return {sieve, kept: []};

  const [before, last] = trusted;
  if (last && (isOnFoot(last, fix) || agree(before, last, fix))) {
    const still = absorbDrift(trusted, fix);
    return {
      sieve: {trusted: still ?? [last, fix], doubted: []},
      kept: still ? [] : [fix],
    };
  }

  const still = absorbDrift(doubted, fix);
  if (still) return {sieve: {trusted, doubted: still}, kept: []};

  const [first, second] = doubted;
  if (!second || !agree(first, second, fix))
    return {sieve: {trusted, doubted: [...doubted.slice(-1), fix]}, kept: []};
  return {
    sieve: {trusted: [second, fix], doubted: []},
    kept: [first, second, fix],
    breaks: !last || !agree(last, first, second),
  };
}
