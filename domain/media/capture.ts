import {wallAtOffset, wallInZone, type When} from '../dates';
import type {PhotoFacts} from './photoFacts';
import type {Point} from '../records/schemas';
import {zoneOf} from '../zones';

/** When and where a photo or video was taken, as far as that is known. */
export type Capture = {when?: When; point?: Point};

/**
 * A clock that states no offset is taken for its place's, or else for `zone`'s.
 * A date in the future is a wrong clock's, and so no date.
 */
export function captureOf(
  {wall, offsetMin, point}: PhotoFacts,
  {now, zone}: {now: number; zone: string},
): Capture {
  if (wall === undefined) return {point};
  const when =
    offsetMin === undefined
      ? wallInZone(wall, zoneOf(point, zone))
      : wallAtOffset(wall, offsetMin);
  return when.occurredAt <= now ? {when, point} : {point};
}
