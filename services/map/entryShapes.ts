import {hasPlace, type PlacedEntry} from '@/domain/entry';
import {collectionOf, pinFeature} from '@/domain/map/features';
import type {Entry} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';
import {inSlices, pause} from '@/services/slices';

export type EntryShapes = {pins: string; points: PlacedEntry[]};

/** Long enough for a screen, or the way back from a save, to be drawn first. */
const HEAD_START_MS = 200;
/** A run of changes is over after a lull, which is longer in a larger diary. */
const lullMs = (entries: Timeline) => Math.min(3000, entries.length / 4);
/** During a run, a map is redrawn each time it has grown or shrunk this much. */
const GROWTH = 1.5;

/** Works in short slices, and gives null once it is no longer wanted. */
export async function shapesOf(entries: Timeline, isWanted: () => boolean) {
  const pins: string[] = [];
  const points: PlacedEntry[] = [];
  function add(entry: Entry) {
    if (!hasPlace(entry)) return;
    points.push(entry);
    pins.push(pinFeature(entry));
  }
  if (!(await inSlices(entries, add, isWanted))) return null;
  return {pins: collectionOf(pins), points};
}

const differMuch = (a: Timeline, b: Timeline) =>
  a.length >= b.length * GROWTH || b.length >= a.length * GROWTH;

/**
 * Keeps a map up with a changing timeline. An engine clusters all its points
 * anew for any change, so drawing each commit of an import would be quadratic.
 */
export function createShapeFeed(draw: (shapes: EntryShapes) => void) {
  let wanted: Timeline | null = null;
  let drawn: Timeline | null = null;
  let quietMs = 0;
  let running = false;

  async function catchUp(entries: Timeline) {
    if (entries === drawn) return;
    const shapes = await shapesOf(entries, () => wanted !== null);
    if (!shapes) return;
    drawn = entries;
    draw(shapes);
  }

  async function followRun() {
    running = true;
    await pause(HEAD_START_MS);
    if (wanted) await catchUp(wanted);
    while (wanted) {
      const isOver = quietMs >= lullMs(wanted);
      if (isOver && wanted === drawn) break;
      if (isOver || differMuch(wanted, drawn ?? [])) await catchUp(wanted);
      await pause(HEAD_START_MS);
      quietMs += HEAD_START_MS;
    }
    running = false;
  }

  /** Null puts the work down until there is a timeline again. */
  return function follow(entries: Timeline | null) {
    wanted = entries;
    quietMs = 0;
    if (entries && entries !== drawn && !running) void followRun();
  };
}
