import {clamp} from '../clamp';
import {hasPlace, type PlacedEntry} from '../entry';
import {metresBetween} from '../geo';
import {sumBy} from '../lists';
import {boundsOf} from '../map/camera';
import type {Point} from '../records/schemas';
import {oldestFirst, type Timeline} from '../timeline';

/** Entries that were written one after another in one place, oldest first. */
export type Stop = Point & {number: number; entries: PlacedEntry[]};

export const TOWN_M = 25_000;
/** A stop is a corner in the story of a town, and a town in that of a country. */
const RADIUS = {minM: 100, maxM: TOWN_M, shareOfExtent: 1 / 25};

/** In the order in which they were reached, numbered from 1. */
export function stopsOf(entries: Timeline, minM = RADIUS.minM) {
  const pinned = oldestFirst(entries).filter(hasPlace);
  const {south, west, north, east} = boundsOf(pinned);
  const extentM = metresBetween(
    {lat: south, lng: west},
    {lat: north, lng: Math.min(east, west + 180)},
  );
  const radiusM = clamp(extentM * RADIUS.shareOfExtent, minM, RADIUS.maxM);

  const stops: Stop[] = [];
  for (const entry of pinned) {
    const {lat, lng} = entry;
    const stop = stops.at(-1);
    if (stop && metresBetween(stop, entry) <= radiusM) stop.entries.push(entry);
    else stops.push({lat, lng, number: stops.length + 1, entries: [entry]});
  }
  return stops;
}

/** Straight from stop to stop, or along the stop's own routes where those are longer. */
export function metresTravelled(stops: readonly Stop[]) {
  let metres = 0;
  stops.forEach((stop, at) => {
    metres += Math.max(
      sumBy(stop.entries, entry => entry.distanceM ?? 0),
      metresBetween(stop, stops[at + 1] ?? stop),
    );
  });
  return metres;
}
