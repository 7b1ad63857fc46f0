import {DAY_MS} from '../dates';
import {partsOf, type Part} from './parts';
import type {Row} from '../records/rows';

export type Clock = {
  now(): number;
  /** A time that the server's clock has passed. */
  readonly serverTime: number;
};

/** A time far in the future came from a wrong clock, and must outrank nothing. */
const isPlausible = (clock: Clock, time: number) =>
  time <= Math.max(clock.now(), clock.serverTime) + DAY_MS;

/** Whether our change came after one from the server, which wins a tie. */
export const isLater = (clock: Clock, ours: number, theirs: number) =>
  ours > theirs && isPlausible(clock, ours);

export function latestOf(clock: Clock, times: number[]) {
  const believable = times.filter(time => isPlausible(clock, time));
  return believable.length ? Math.max(...believable) : Math.min(...times);
}

/** A slow clock must not date a change before those that it replaces. */
export const dateAfter = (clock: Clock, replaced: number[]) =>
  latestOf(clock, [clock.now(), ...replaced.map(time => time + 1)]);

/** Gives when the diarist last changed each part: 0 if it is as imported. */
export function readEditTimes({record, editTimes, imported}: Row) {
  if (editTimes === undefined) return () => (imported ? 0 : record.updatedAt);
  const [rest, ...pairs] = editTimes.split(',');
  const named = new Map(pairs.map(pair => pair.split('=') as [Part, string]));
  return (part: Part) => Number(named.get(part) ?? rest) || 0;
}

/**
 * As "1767225600000,mood=1767312000000": one time for all the parts that are
 * not named. It is text so that the rules can check it in one expression.
 */
export function writeEditTimes(
  record: Row['record'],
  timeOf: (part: Part) => number,
) {
  const parts = partsOf(record).sort();
  const rest = Math.min(...parts.map(timeOf));
  const named = parts.filter(part => timeOf(part) !== rest);
  return [rest, ...named.map(part => `${part}=${timeOf(part)}`)].join();
}
