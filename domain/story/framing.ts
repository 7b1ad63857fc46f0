import {countLeading} from '../binarySearch';
import {wallTime} from '../dates';
import {metresBetween} from '../geo';
import type {Stop} from './stops';
import {atZoom, ZOOM, zoomAround, type Framing} from '../map/camera';
import type {Entry} from '../records/schemas';
import {decodeRoute} from '../walks/route';

/** A stop that is far from the others is still shown in its own region. */
const WIDEST_ZOOM = 5;
/** A story's map is less tall than a phone is wide. */
const ROOM = 1.5;

/** The stop that had been reached when the entry was written. */
export const stopAt = (
  stops: readonly Stop[],
  entry: Entry,
): Stop | undefined =>
  stops[
    countLeading(
      stops.length,
      at => wallTime(stops[at].entries[0]) <= wallTime(entry),
    ) - 1
  ];

/** An entry's route, or else its stop with the nearest other. With no entry, every stop. */
export function frameReading(stops: readonly Stop[], entry?: Entry): Framing {
  const route = decodeRoute(entry?.route ?? null).flat();
  if (route.length) return {fit: route};
  if (stops.length === 1) return atZoom(stops[0], ZOOM.town);
  const stop = entry && stopAt(stops, entry);
  if (!stop) return {fit: stops};

  const nearestM = Math.min(
    ...[stops[stop.number - 2], stops[stop.number]].map(other =>
      other ? metresBetween(stop, other) : Infinity,
    ),
  );
  return atZoom(stop, Math.max(WIDEST_ZOOM, zoomAround(stop, nearestM * ROOM)));
}
