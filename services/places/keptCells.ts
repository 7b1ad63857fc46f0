import pLimit from 'p-limit';
import * as v from 'valibot';

import {DAY_MS} from '@/domain/dates';
import {sumBy} from '@/domain/lists';
import {CellSchema, type Cell} from '@/domain/places/cell';
import type {AccountContext} from '@/services/account/context';

/** Beyond the saved areas' cells. The densest cell is about 500,000 characters. */
export const MAX_KEPT_CHARACTERS = 12_000_000;
/** What a cell counts as at least, so that an ocean cannot fill the list. */
const MIN_CHARACTERS = 10_000;
/** The server's data gets better, so a cell in use is fetched again after this long. */
const FRESH_MS = 90 * DAY_MS;

const ListSchema = v.object({
  /** The one that was used longest ago comes first. */
  cells: v.array(
    v.tuple([v.string(), v.object({size: v.number(), fetchedAt: v.number()})]),
  ),
  pinned: v.array(v.string()),
});

/** The cells on this device, by their keys. Those used longest ago make room. */
export function openKeptCells({
  storedValue,
  lifetime,
  services: {now},
}: AccountContext) {
  const storedList = storedValue('placeCells', ListSchema);
  const storedCell = (key: string) =>
    storedValue(`placeCells/${key}`, CellSchema);
  const queue = pLimit(1);
  // Sign-out wipes after this, so no cell can land behind it.
  lifetime.onEnd(() => queue(() => {}));

  async function readList() {
    const stored = await storedList.read();
    return {cells: new Map(stored?.cells), pinned: new Set(stored?.pinned)};
  }
  type List = Awaited<ReturnType<typeof readList>>;
  let reading: Promise<List> | undefined;
  const list = () =>
    (reading ??= readList().catch(error => {
      reading = undefined;
      throw error;
    }));

  async function makeRoom({cells, pinned}: List) {
    const loose = [...cells].filter(([key]) => !pinned.has(key));
    let total = sumBy(loose, ([, {size}]) => size);
    for (const [key, {size}] of loose) {
      if (total <= MAX_KEPT_CHARACTERS) break;
      await storedCell(key).remove();
      cells.delete(key);
      total -= size;
    }
  }

  /** The list is written before a cell, so that a kill leaves none unlisted. */
  const change = (edit: (list: List) => void, then?: () => Promise<void>) =>
    queue(async () => {
      if (!lifetime.isAlive()) return;
      const current = await list();
      edit(current);
      await makeRoom(current);
      const {cells, pinned} = current;
      await storedList.write({cells: [...cells], pinned: [...pinned]});
      await then?.();
    });

  return {
    /** Null if it is not here, or cannot be read. */
    async read(key: string) {
      const cells = (await list().catch(() => null))?.cells;
      const note = cells?.get(key);
      if (!cells || !note) return null;
      cells.delete(key);
      cells.set(key, note);
      const cell = await storedCell(key)
        .read()
        .catch(() => null);
      const isStale = Math.abs(now() - note.fetchedAt) > FRESH_MS;
      return cell ? {cell, isStale} : null;
    },

    /** One at a time, which lets the screen draw in between. */
    async forEach(visit: (cell: Cell) => void) {
      for (const key of [...(await list()).cells.keys()]) {
        const cell = await storedCell(key).read();
        if (cell) visit(cell);
      }
    },

    keep(key: string, cell: Cell) {
      const size = Math.max(MIN_CHARACTERS, JSON.stringify(cell).length);
      return change(
        ({cells}) => {
          cells.delete(key);
          cells.set(key, {size, fetchedAt: now()});
        },
        () => storedCell(key).write(cell),
      );
    },

    /** From now on exactly these never make room. */
    pin: (keys: string[]) =>
      change(current => void (current.pinned = new Set(keys))),
  };
}
