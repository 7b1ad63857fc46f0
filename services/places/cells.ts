import {cellKey, cornerOf, type Cell, type Corner} from '@/domain/places/cell';
import {openLookup, type Lookup} from '@/domain/places/lookup';
import {openCellNames, type NameIndex} from '@/domain/places/nameIndex';
import {CELL_BATCH} from '@/domain/places/requests';
import type {Point} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';
import {withTimeout} from '@/services/backend/timeout';
import {inSlices} from '@/services/slices';

import {openKeptCells} from './keptCells';

/** How many cells stay ready to answer, with their trees built. */
const OPEN_CELLS = 6;

type Visit = {corner: Corner; positions: number[]};

function groupByCell(points: readonly Point[]) {
  const visits = new Map<string, Visit>();
  points.forEach((point, position) => {
    const corner = cornerOf(point);
    const visit = visits.get(cellKey(corner));
    if (visit) visit.positions.push(position);
    else visits.set(cellKey(corner), {corner, positions: [position]});
  });
  return visits.values();
}

/** Place data from the device where it is kept, and otherwise from the server. */
export function openCells(context: AccountContext) {
  const {services, lifetime} = context;
  const kept = openKeptCells(context);
  const open = new Map<string, Lookup>();
  const fetching = new Map<string, Promise<Cell>>();

  /** One request, for those that are not on their way already. */
  function fetchCells(corners: Corner[]) {
    const wanted = corners.filter(corner => !fetching.has(cellKey(corner)));
    const answer = wanted.length ? services.api.fetchPlaceCells(wanted) : null;
    wanted.map(cellKey).forEach((key, position) => {
      const arrival = answer!.then(cells => cells[position]);
      fetching.set(key, arrival);
      void arrival
        .then(cell => kept.keep(key, cell))
        // A cell that could not be kept is fetched again when it is needed.
        .catch(() => {})
        .finally(() => fetching.delete(key));
    });
    return Promise.all(corners.map(corner => fetching.get(cellKey(corner))!));
  }

  function holdOpen(corner: Corner, lookup: Lookup) {
    open.delete(cellKey(corner));
    open.set(cellKey(corner), lookup);
    if (open.size > OPEN_CELLS) open.delete([...open.keys()][0]);
    return lookup;
  }

  async function openKept(corner: Corner) {
    const lookup = open.get(cellKey(corner));
    if (lookup) return holdOpen(corner, lookup);
    const found = await kept.read(cellKey(corner));
    if (found?.isStale) fetchCells([corner]).catch(() => {});
    return found && holdOpen(corner, openLookup(found.cell));
  }

  return {
    /**
     * An answer for each point, in order. It is undefined where the cell is not
     * kept, and a request failed or took longer than `timeoutMs`. A cell that
     * comes too late is still kept for the next time.
     */
    async ask<P extends Point, Answer>(
      points: readonly P[],
      question: (lookup: Lookup, point: P) => Answer,
      timeoutMs: number,
    ) {
      const answers = points.map((): Answer | undefined => undefined);
      const answerFrom = (lookup: Lookup, {positions}: Visit) =>
        inSlices(
          positions,
          at => (answers[at] = question(lookup, points[at])),
          lifetime.isAlive,
        );

      const missing: Visit[] = [];
      for (const visit of groupByCell(points)) {
        const lookup = await openKept(visit.corner);
        if (lookup) await answerFrom(lookup, visit);
        else missing.push(visit);
      }

      while (missing.length && lifetime.isAlive()) {
        const batch = missing.splice(0, CELL_BATCH);
        const cells = await withTimeout(
          fetchCells(batch.map(visit => visit.corner)),
          timeoutMs,
        ).catch(() => null);
        if (!cells) break;
        for (const [at, visit] of batch.entries())
          await answerFrom(
            holdOpen(visit.corner, openLookup(cells[at])),
            visit,
          );
      }
      return answers;
    },

    /** Rejects unless the cell is on the device afterwards. */
    async download(corner: Corner) {
      const found = await kept.read(cellKey(corner));
      if (found && !found.isStale) return;
      const [cell] = await services.api.fetchPlaceCells([corner]);
      await kept.keep(cellKey(corner), cell);
    },

    /** From now on exactly these stay, however many others are used. */
    pin: (corners: Corner[]) => kept.pin(corners.map(cellKey)),

    /** The names in every kept cell, for `searchNames`. Hold them only while searching. */
    async readNames() {
      const indexes: NameIndex[] = [];
      await kept.forEach(cell => indexes.push(openCellNames(cell)));
      return indexes;
    },
  };
}

export type Cells = ReturnType<typeof openCells>;
