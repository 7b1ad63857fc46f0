import {hasPlace} from '@/domain/entry';
import {collectionOf, lineFeature, pinFeature} from '@/domain/map/features';
import type {Entry, Point} from '@/domain/records';
import type {Timeline} from '@/domain/timeline';
import {decodeRoute} from '@/domain/walks/route';
import {inSlices, pause} from '@/services/slices';

export type EntryShapes = {pins: string; routes: string; points: Point[]};

/** Long enough for a screen, or the way back from a save, to be drawn first. */
const HEAD_START_MS = 200;
/**
 * An engine clusters all its points anew for any change. Resting in proportion
 * keeps that to a fixed share of the time, however many commits come.
 */
const REST_MS_PER_ENTRY = 0.1;

const drawnRoutes = new WeakMap<Entry, string>();

function routeOf(entry: Entry) {
  const {id, mood, route} = entry;
  const feature =
    drawnRoutes.get(entry) ??
    lineFeature({id, mood, segments: decodeRoute(route)});
  drawnRoutes.set(entry, feature);
  return feature;
}

/** Works in short slices, and gives null once it is no longer wanted. */
export async function shapesOf(entries: Timeline, isWanted: () => boolean) {
  const pins: string[] = [];
  const routes: string[] = [];
  const points: Point[] = [];
  function add(entry: Entry) {
    if (!hasPlace(entry)) return;
    points.push(entry);
    pins.push(pinFeature(entry));
    if (entry.route) routes.push(routeOf(entry));
  }
  if (!(await inSlices(entries, add, isWanted))) return null;
  return {pins: collectionOf(pins), routes: collectionOf(routes), points};
}

/** Keeps a map up with a changing timeline, skipping states that pass too fast. */
export function createShapeFeed(draw: (shapes: EntryShapes) => void) {
  let wanted: Timeline | null = null;
  let drawn: Timeline | null = null;
  let rested = Infinity;
  let running = false;

  async function catchUp() {
    running = true;
    while (wanted) {
      await pause(HEAD_START_MS);
      rested += HEAD_START_MS;
      const entries = wanted;
      if (!entries || rested < entries.length * REST_MS_PER_ENTRY) continue;
      if (entries === drawn) break;
      const shapes = await shapesOf(entries, () => wanted !== null);
      if (!shapes) continue;
      [drawn, rested] = [entries, 0];
      draw(shapes);
    }
    [running, rested] = [false, Infinity];
  }

  /** Null puts the work down until there is a timeline again. */
  return function follow(entries: Timeline | null) {
    wanted = entries;
    if (!running) void catchUp();
  };
}
