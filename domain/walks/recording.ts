import {dequal} from 'dequal';
import * as v from 'valibot';

import {MINUTE_MS, type When} from '../dates';
import {EMPTY_SIEVE, SieveSchema, sift, type Fix} from './fixes';
import {metresRidden, NO_PACE, updatePace, PaceSchema} from './pace';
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
  /** Full legs are stored apart, so that a fix never rewrites the whole walk. */
  fullLegs: v.number(),
  leg: LegSchema,
});

type Leg = v.InferOutput<typeof LegSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;

const POINTS_IN_A_LEG = 100;
const ABANDONED_AFTER_MS = 60 * MINUTE_MS;

export const newRecording = (id: string, started: When): Recording => ({
  id,
  started,
  runningSince: null,
  earlierMs: 0,
  distanceM: 0,
  sieve: EMPTY_SIEVE,
  pace: NO_PACE,
  fullLegs: 0,
  leg: [],
});

export const elapsedMs = ({earlierMs, runningSince}: Recording, now: number) =>
  earlierMs + Math.max(0, now - (runningSince ?? now));

export const lengthsOf = ({distanceM, pace}: Recording) => ({
  distanceM,
  riddenM: Math.round(metresRidden(pace)),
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
});

/** Opening the app a day after it was killed must not start following again. */
export function afterRelaunch(recording: Recording, now: number) {
  const {trusted, doubted} = recording.sieve;
  const heardAt =
    [...trusted, ...doubted].at(-1)?.at ?? recording.runningSince ?? now;
  return now - heardAt > ABANDONED_AFTER_MS
    ? markPaused(recording, heardAt)
    : recording;
}

export function withFix(recording: Recording, fix: Fix): Recording {
  // The system may open with a position that it has kept from earlier.
  if (recording.runningSince === null || fix.at < recording.runningSince)
    return recording;
  const {sieve, kept, breaks} = sift(recording.sieve, fix);
  if (!kept.length) return {...recording, sieve};

  const points = kept.map(({lat, lng}) => ({lat, lng}));
  const leg = [...recording.leg];
  const line = breaks ? [] : (leg.pop() ?? []);
  return {
    ...recording,
    sieve,
    pace: kept.reduce(
      (pace, each, index) => updatePace(pace, each, !index && !line.length),
      recording.pace,
    ),
    distanceM:
      recording.distanceM + metresAlong([[...line.slice(-1), ...points]]),
    leg: [...leg, [...line, ...points]],
  };
}

export const legIsFull = ({leg}: Recording) =>
  leg.flat().length >= POINTS_IN_A_LEG;

export const onNextLeg = (recording: Recording): Recording => ({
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
