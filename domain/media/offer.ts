import {MINUTE_MS} from '../dates';
import {moveDate, type Draft} from '../draft';
import {hasPlace} from '../entry';
import {metresBetween} from '../geo';
import type {Capture} from './capture';
import {movePin} from '../places/naming';
import type {Entry} from '../records/schemas';

const SAME_TIME_MS = 15 * MINUTE_MS;
const SAME_PLACE_M = 100;

/** The date and place of the first attachments that know theirs, where they differ from the entry's. */
export function offerOf({entry, attachments, captures}: Draft): Capture {
  const known = attachments.flatMap(({id}) => captures?.[id] ?? []);
  const when = known.find(each => each.when)?.when;
  const point = known.find(each => each.point)?.point;

  const isOtherTime =
    when && Math.abs(when.occurredAt - entry.occurredAt) > SAME_TIME_MS;
  const isOtherPlace =
    point && (!hasPlace(entry) || metresBetween(entry, point) > SAME_PLACE_M);
  // A walk's pin belongs to its route.
  const isPinned = entry.kind === 'walk' && entry.route;
  return {
    when: isOtherTime ? when : undefined,
    point: isOtherPlace && !isPinned ? point : undefined,
  };
}

export const applyOffer = (entry: Entry, {when, point}: Capture): Entry => ({
  ...entry,
  ...(point && movePin(entry, point)),
  ...(when && moveDate(entry, when)),
});
