import {countLeading} from './binarySearch';
import {wallTime} from './dates';
import type {Entry} from './records/schemas';

/**
 * Entries newest first, by their own clocks. So local dates never rise along a
 * timeline, and a range of days is one slice of it.
 */
export type Timeline = readonly Entry[];

const MAX_PARTS = 1000;

/** An import dates each further part of a long entry a millisecond past the first. */
function partOf({occurredAt, createdAt}: Entry) {
  const late = occurredAt - createdAt;
  return late > 0 && late < MAX_PARTS ? late : 0;
}

/** The parts of a long entry stay in reading order. */
export const newestFirst = (a: Entry, b: Entry) =>
  wallTime(b) - partOf(b) - (wallTime(a) - partOf(a)) ||
  partOf(a) - partOf(b) ||
  (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** Only reversing a timeline would put a long entry's last part first. */
export const oldestFirst = (timeline: Timeline) =>
  [...timeline].reverse().sort((a, b) => wallTime(a) - wallTime(b));

/** Where the entry stands, or would stand. */
export const positionOf = (timeline: Timeline, entry: Entry) =>
  countLeading(timeline.length, at => newestFirst(timeline[at], entry) < 0);

/** Both days are included. */
export const entriesBetween = (timeline: Timeline, from: string, to: string) =>
  timeline.slice(
    countLeading(timeline.length, at => timeline[at].localDate > to),
    countLeading(timeline.length, at => timeline[at].localDate >= from),
  );

/** A new timeline, made by copying the unchanged stretches whole. */
export function reviseTimeline(
  timeline: Timeline,
  gone: Entry[],
  added: Entry[],
): Timeline {
  const steps = [
    ...added.map(entry => ({entry, add: true})),
    ...gone.map(entry => ({entry, add: false})),
  ].sort((a, b) => newestFirst(a.entry, b.entry));

  const stretches: Timeline[] = [];
  let copied = 0;
  let run: Entry[] = [];
  for (const {entry, add} of steps) {
    const position = positionOf(timeline, entry);
    if (position > copied) {
      stretches.push(run, timeline.slice(copied, position));
      run = [];
      copied = position;
    }
    if (add) run.push(entry);
    else copied = position + 1;
  }
  return ([] as Entry[]).concat(...stretches, run, timeline.slice(copied));
}
