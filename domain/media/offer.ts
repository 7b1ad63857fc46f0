import {MINUTE_MS, shiftDate, wallAtOffset, type When} from '../dates';
import {redate, type Draft} from '../draft';
import {hasPlace, nightsOf} from '../entry';
import {metresBetween} from '../geo';
import type {PhotoFacts} from './photoFacts';
import {movePin} from '../places/naming';
import type {Entry, Point} from '../records/schemas';

const SAME_TIME_MS = 15 * MINUTE_MS;
const SAME_PLACE_M = 100;

/** A photo's date and place, where they differ from the entry's. */
export type Offer = {when?: When; point?: Point};

function takenAt({wall, offsetMin}: PhotoFacts, draft: Draft, zone: string) {
  if (wall === undefined) return undefined;
  return offsetMin === undefined
    ? redate(draft, wall, zone)
    : wallAtOffset(wall, offsetMin);
}

export function offerFrom(
  facts: PhotoFacts,
  draft: Draft,
  {now, zone}: {now: number; zone: string},
): Offer | undefined {
  const {entry} = draft;
  const {point} = facts;
  const when = takenAt(facts, draft, zone);
  const offer: Offer = {};
  if (
    when &&
    when.occurredAt <= now &&
    Math.abs(when.occurredAt - entry.occurredAt) > SAME_TIME_MS
  )
    offer.when = when;
  // A walk's pin belongs to its route.
  if (
    point &&
    !(entry.kind === 'walk' && entry.route) &&
    (!hasPlace(entry) || metresBetween(entry, point) > SAME_PLACE_M)
  )
    offer.point = point;
  return offer.when || offer.point ? offer : undefined;
}

/** The entry's changes. A stay keeps its number of nights. */
export const applyOffer = (
  entry: Entry,
  {when, point}: Offer,
): Partial<Entry> => ({
  ...(point && movePin(entry, point)),
  ...when,
  ...(when &&
    entry.lastDate && {lastDate: shiftDate(when.localDate, nightsOf(entry))}),
});
