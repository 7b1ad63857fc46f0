import {backoffMs} from '@/domain/backoff';
import type {PlacedEntry} from '@/domain/entry';
import {applyLookup, awaitsLookup} from '@/domain/places/naming';
import type {Place} from '@/domain/places/place';
import {LOOKUP_BATCH} from '@/domain/places/requests';
import type {Point} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';
import {inSlices} from '@/services/slices';

/** Lets a launch or a save finish first, and a burst of entries gather. */
const SETTLE_MS = 1000;
const RETRY = {firstMs: 5000, mostMs: 300_000};

type Options = {
  lookUp(points: Point[]): Promise<(Place | null)[]>;
  mustWait(): boolean;
  onUnsaved(error: unknown): void;
};

/** Gives every entry that lacks them a city, a country and, if need be, a name. */
export function startNaming(
  diary: Diary,
  {lookUp, mustWait, onUnsaved}: Options,
) {
  /** In the store's order, so that a batch touches few of its pages. */
  const waiting = new Map<string, PlacedEntry>();
  let scan: Promise<unknown> | undefined;
  let running = false;
  let stopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function track(id: string) {
    const entry = diary.store.record('entries', id);
    if (entry && awaitsLookup(entry)) waiting.set(id, entry);
    else waiting.delete(id);
  }

  const scanDiary = () =>
    inSlices(
      diary.store.rows('entries'),
      ({record}) => track(record.id),
      () => !stopped,
    );

  async function nameBatch() {
    const batch: PlacedEntry[] = [];
    for (const entry of waiting.values())
      if (batch.push(entry) === LOOKUP_BATCH) break;
    const places = await lookUp(batch);
    if (stopped) return;

    const positions = new Map(batch.map(({id}, position) => [id, position]));
    await diary
      .amend('entries', [...positions.keys()], entry => {
        const position = positions.get(entry.id)!;
        return applyLookup(entry, batch[position], places[position]);
      })
      .catch(error => {
        if (!stopped) onUnsaved(error);
        throw error;
      });
  }

  async function run() {
    if (mustWait()) return runIn(SETTLE_MS);
    running = true;
    await (scan ??= scanDiary());
    try {
      while (waiting.size && !stopped) await nameBatch();
      running = false;
      failures = 0;
    } catch {
      // Being offline is no fault: an entry shows its coordinates meanwhile.
      running = false;
      runIn(backoffMs(++failures, RETRY));
    }
  }

  function runIn(ms: number) {
    clearTimeout(timer);
    if (!running && !stopped) timer = setTimeout(run, ms);
  }

  const unsubscribe = diary.store.subscribe(changes => {
    const before = waiting.size;
    for (const {collection, id} of changes)
      if (collection === 'entries') track(id);
    if (waiting.size > before) runIn(SETTLE_MS);
  });
  runIn(SETTLE_MS);

  return {
    /** The network may be back. */
    wake() {
      failures = 0;
      runIn(SETTLE_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
