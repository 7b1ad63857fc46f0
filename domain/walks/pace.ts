import * as v from 'valibot';

import {metresBetween} from '../geo';
import {PointSchema} from '../records/schemas';

/** Long enough that no wobble of the fixes looks like speed. */
const STRETCH_M = 500;
/** 18 km/h, so that a run still counts. */
export const FASTEST_M_PER_MS = 5 / 1000;
/** No walker's track leaps so far, whatever its times say. */
const LONGEST_LEAP_M = 25_000;

const TimedSchema = v.object({
  ...PointSchema.entries,
  at: v.optional(v.number()),
});

/** All that must be remembered to tell which parts of a track were ridden. */
export const PaceSchema = v.object({
  riddenM: v.number(),
  /** The end of the track, which is still too short to judge. */
  stretch: v.nullable(
    v.object({from: TimedSchema, to: TimedSchema, metres: v.number()}),
  ),
});

export type Timed = v.InferOutput<typeof TimedSchema>;
type Pace = v.InferOutput<typeof PaceSchema>;

export const NO_PACE: Pace = {riddenM: 0, stretch: null};

function isTooFast(from: Timed, to: Timed) {
  const metres = metresBetween(from, to);
  const ms = from.at && to.at ? to.at - from.at : 0;
  return metres > LONGEST_LEAP_M || (ms > 0 && metres > ms * FASTEST_M_PER_MS);
}

/** An end too short to judge can finish a ride, but not be the only one. */
export const metresRidden = ({riddenM, stretch}: Pace) =>
  riddenM && stretch && isTooFast(stretch.from, stretch.to)
    ? riddenM + stretch.metres
    : riddenM;

export function updatePace(
  pace: Pace,
  to: Timed,
  startsSegment: boolean,
): Pace {
  const anew = {from: to, to, metres: 0};
  if (startsSegment || !pace.stretch)
    return {riddenM: metresRidden(pace), stretch: anew};

  const {riddenM, stretch} = pace;
  const {from} = stretch;
  const metres = stretch.metres + metresBetween(stretch.to, to);
  return metresBetween(from, to) < STRETCH_M
    ? {riddenM, stretch: {from, to, metres}}
    : {riddenM: riddenM + (isTooFast(from, to) ? metres : 0), stretch: anew};
}
