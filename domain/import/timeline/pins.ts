import type {History} from './segments';
import {findSpan} from './spans';
import {countLeading} from '../../binarySearch';
import {MINUTE_MS} from '../../dates';
import type {Pin} from '../plan';
import type {ImportContext} from '../reader';

/** On the move, an older position says too little. */
const FRESH_MS = 15 * MINUTE_MS;

/** Where the diarist was when each placeless entry was written, if the history knows. */
export async function findPins(
  {visits, fixes}: History,
  {placeless, job}: ImportContext,
) {
  const pins: Pin[] = [];
  const moving: {id: string; at: number; gap: number; pin?: Pin}[] = [];
  for (const {id, occurredAt} of placeless) {
    const visit = findSpan(visits, occurredAt);
    if (visit) pins.push({id, lat: visit.lat, lng: visit.lng});
    else moving.push({id, at: occurredAt, gap: FRESH_MS});
  }
  if (!moving.length) return pins;

  moving.sort((a, b) => a.at - b.at);
  await fixes.forEach(job, ({at, lat, lng}) => {
    let next = countLeading(
      moving.length,
      index => moving[index].at < at - FRESH_MS,
    );
    for (; moving[next]?.at <= at + FRESH_MS; next++) {
      const entry = moving[next];
      const gap = Math.abs(entry.at - at);
      if (gap <= entry.gap)
        Object.assign(entry, {gap, pin: {id: entry.id, lat, lng}});
    }
  });
  return [...pins, ...moving.flatMap(({pin}) => pin ?? [])];
}
