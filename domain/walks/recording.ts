import {dequal} from 'dequal';
import * as v from 'valibot';

import {HOUR_MS, type When} from '../dates';
import {
  clockJumpBetween,
  EMPTY_SIEVE,
  isVague,
  newestIn,
  SieveSchema,
  filterFix,
  type Fix,
} from './fixes';
import {metresRidden, NO_PACE, updatePace, PaceSchema} from './pace';
import {addRide} from './rides';
import {metresAlong} from './route';
import {EntrySchema, PointSchema, type Point} from '../records/schemas';

/** A piece of the track. Each but the first opens with the point before it. */
export const LegSchema = v.array(v.array(PointSchema));

export const RecordingSchema = v.object({
  /** Of the entry that it will become. */
  id: v.string(),
  started: v.pick(EntrySchema, ['occurredAt', 'tzOffsetMin', 'localDate']),
  /** When it was last started or resumed; null while it is paused. */
  runningSince: v.nullable(v.number()),
  /** How long it had run before that. */
  earlierMs: v.number(),
  distanceM: v.number(),
  sieve: SieveSchema,
  pace: PaceSchema,
  /** The stretches that were too fast for walking. */
  rides: v.optional(
    v.pipe(
      v.array(v.pipe(v.tuple([v.number(), v.number()]), v.readonly())),
      v.readonly(),
    ),
    [],
  ),
  /** The latest fix was too vague to keep. */
  weakSignal: v.optional(v.boolean(), false),
  /** Full legs are stored apart, so that a fix never rewrites the whole walk. */
  fullLegs: v.number(),
  leg: LegSchema,
});

type Leg = v.InferOutput<typeof LegSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;

const POINTS_IN_A_LEG = 100;
const ABANDONED_AFTER_MS = HOUR_MS;

export const newRecording = (id: string, started: When): Recording => ({
  id,
  started,
  runningSince: null,
  earlierMs: 0,
  distanceM: 0,
  sieve: EMPTY_SIEVE,
  pace: NO_PACE,
  rides: [],
  weakSignal: false,
  fullLegs: 0,
  leg: [],
});

export const elapsedMs = ({earlierMs, runningSince}: Recording, now: number) =>
  earlierMs + Math.max(0, now - (runningSince ?? now));

export const lengthsOf = ({distanceM, pace}: Recording) => ({
  distanceM,
  riddenM: Math.round(metresRidden(pace)),
});

/** With the one that is still under way. */
export const ridesOf = ({rides, pace, distanceM}: Recording) =>
  addRide(rides, [distanceM - (metresRidden(pace) - pace.riddenM), distanceM]);

/** Keeps the stopwatch true when the device's clock is set. */
export const applyClockJump = (recording: Recording, jumpMs: number) => ({
  ...recording,
  runningSince: recording.runningSince && recording.runningSince + jumpMs,
});

export const markRunning = (recording: Recording, now: number): Recording => ({
  ...recording,
  runningSince: recording.runningSince ?? now,
});

/** Forgets the last fix, so that nothing can join on to it. */
export const markPaused = (recording: Recording, now: number): Recording => ({
  ...recording,
  runningSince: null,
  earlierMs: elapsedMs(recording, now),
  sieve: EMPTY_SIEVE,
  weakSignal: false,
});

/** Opening the app a day after it was killed must not start following again. */
export function pauseIfAbandoned(recording: Recording, now: number) {
  const heardAt =
    newestIn(recording.sieve)?.at ?? recording.runningSince ?? now;
  return now - heardAt > ABANDONED_AFTER_MS
    ? markPaused(recording, heardAt)
    : recording;
}

/** Restates the fixes that it remembers on a clock that has been set. */
function shiftFixes(recording: Recording, jumpMs: number): Recording {
  const {sieve, pace} = recording;
  const {stretch} = pace;
  const shift = <T extends {at?: number}>(fix: T) => ({
    ...fix,
    at: (fix.at ?? 0) + jumpMs,
  });
  return {
    ...recording,
    sieve: {
      trusted: sieve.trusted.map(shift),
      doubted: sieve.doubted.map(shift),
    },
    pace: {
      ...pace,
      stretch: stretch && {
        ...stretch,
        from: shift(stretch.from),
        to: shift(stretch.to),
      },
    },
  };
}

function extend(recording: Recording, fix: Fix, breaks: boolean): Recording {
  const point = {lat: fix.lat, lng: fix.lng};
  const leg = [...recording.leg];
  const line = breaks ? [] : (leg.pop() ?? []);
  const pace = updatePace(recording.pace, fix, !line.length);
  const distanceM =
    recording.distanceM + metresAlong([[...line.slice(-1), point]]);
  const justRiddenM = pace.riddenM - recording.pace.riddenM;
  return {
    ...recording,
    pace,
    distanceM,
    rides: addRide(recording.rides, [distanceM - justRiddenM, distanceM]),
    leg: [...leg, [...line, point]],
  };
}

export function withFix(before: Recording, fix: Fix): Recording {
  const newest = newestIn(before.sieve);
  // The system may open with a position that it has kept from earlier.
  if (before.runningSince === null || (!newest && fix.at < before.runningSince))
    return before;
  const recording = shiftFixes(
    before,
    newest ? clockJumpBetween(newest, fix) : 0,
  );
  const {sieve, kept, breaks = false} = filterFix(recording.sieve, fix);
  return kept.reduce<Recording>(
    (sofar, each, index) => extend(sofar, each, breaks && !index),
    {...recording, sieve, weakSignal: isVague(fix)},
  );
}

export const legIsFull = ({leg}: Recording) =>
  leg.flat().length >= POINTS_IN_A_LEG;

export const startNextLeg = (recording: Recording): Recording => ({
  ...recording,
  fullLegs: recording.fullLegs + 1,
  leg: [recording.leg.flat().slice(-1)],
});

/** Stands in for a recording whose head cannot be read. It is paused. */
export const recoverRecording = (
  id: string,
  started: When,
  legs: Leg[],
): Recording => ({
  ...newRecording(id, started),
  distanceM: metresAlong(joinLegs(legs)),
  fullLegs: legs.length,
});

export function joinLegs(legs: Leg[]) {
  const segments: Point[][] = [];
  for (const [opening = [], ...rest] of legs) {
    const open = segments.at(-1);
    // They differ only where a leg between them could not be read.
    if (open && dequal(open.at(-1), opening[0])) open.push(...opening.slice(1));
    else segments.push([...opening]);
    segments.push(...rest.map(line => [...line]));
  }
  return segments.filter(line => line.length > 1);
}
