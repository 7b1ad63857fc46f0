import {hasPlace, type PlacedEntry} from '@/domain/entry';
import {chunk} from '@/domain/lists';
import {collectionOf, isSamePin, pinFeature} from '@/domain/map/features';
import type {Timeline} from '@/domain/timeline';
import {inSlices, pause} from '@/services/slices';

export type EntryShapes = {pins: string; points: PlacedEntry[]};

/** Long enough for a screen, or the way back from a save, to be drawn first. */
const HEAD_START_MS = 200;
/** A run of changes is over after a lull, which is longer in a larger diary. */
const lullMs = (entries: Timeline) => Math.min(3000, entries.length / 4);
/** During a run, a map is redrawn each time it has grown or shrunk this much. */
const GROWTH = 1.5;

/** Joined as it goes, so that the pins' texts are never all in memory apart. */
const PINS_PER_STEP = 100;

/** Works in short slices, and gives null once it is no longer wanted. */
export async function shapesOf(
  entries: Timeline,
  isWanted: () => boolean,
  earlier?: EntryShapes,
) {
  const points = entries.filter(hasPlace);
  if (
    points.length === earlier?.points.length &&
    points.every((point, at) => isSamePin(point, earlier.points[at]))
  )
    return {pins: earlier.pins, points};

  const texts: string[] = [];
  const write = (some: PlacedEntry[]) =>
    texts.push(some.map(pinFeature).join());
  if (!(await inSlices(chunk(points, PINS_PER_STEP), write, isWanted)))
    return null;
  return {pins: collectionOf(texts), points};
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
  let earlier: EntryShapes | undefined;
  let quietMs = 0;
  let running = false;

  async function catchUp(entries: Timeline) {
    if (entries === drawn) return;
    const shapes = await shapesOf(entries, () => wanted !== null, earlier);
    if (!shapes) return;
    drawn = entries;
    earlier = shapes;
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
