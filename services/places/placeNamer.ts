import {backoffMs} from '@/domain/backoff';
import type {PlacedEntry} from '@/domain/entry';
import {applyLookup, awaitsLookup} from '@/domain/places/naming';
import type {Place} from '@/domain/places/place';
import type {Point} from '@/domain/records/schemas';
import type {Diary} from '@/services/diary/diary';
import {inSlices} from '@/services/slices';

/** Lets a launch or a save finish first, and a burst of entries gather. */
const SETTLE_MS = 1000;
/** The most entries in one commit. */
const BATCH = 1000;
const RETRY = {firstMs: 5000, maxMs: 300_000};

type Options = {
  /** Undefined for a point that cannot be named for now. */
  lookUp(points: Point[]): Promise<(Place | null | undefined)[]>;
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

  /** Returns the entries that got no answer. */
  async function nameBatch(batch: PlacedEntry[]) {
    const places = await lookUp(batch);
    const answers = new Map<string, {point: Point; place: Place | null}>();
    places.forEach((place, at) => {
      if (place !== undefined)
        answers.set(batch[at].id, {point: batch[at], place});
    });

    if (answers.size && !stopped)
      await diary.amend('entries', [...answers.keys()], entry => {
        const {point, place} = answers.get(entry.id)!;
        return applyLookup(entry, point, place);
      });
    return batch.filter(({id}) => !answers.has(id));
  }

  /** Entries whose cells cannot be had hold up none of the others. */
  async function nameWaiting() {
    const unanswered = new Set<PlacedEntry>();
    while (!stopped) {
      const batch: PlacedEntry[] = [];
      for (const entry of waiting.values())
        if (!unanswered.has(entry) && batch.push(entry) === BATCH) break;
      if (!batch.length) return;
      for (const entry of await nameBatch(batch)) unanswered.add(entry);
    }
  }

  async function run() {
    if (mustWait()) return runIn(SETTLE_MS);
    running = true;
    await (scan ??= scanDiary());
    await nameWaiting().catch(error => stopped || onUnsaved(error));
    running = false;
    // Being offline is no fault: an entry shows its coordinates meanwhile.
    if (waiting.size) runIn(backoffMs(++failures, RETRY));
    else failures = 0;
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
