import {ZOOM} from '@/domain/map/camera';
import type {Lookup} from '@/domain/places/lookup';
import {applyLookupToDraft} from '@/domain/places/naming';
import type {Point} from '@/domain/records/schemas';
import type {AccountContext} from '@/services/account/context';
import type {Drafts} from '@/services/drafts/openDrafts';
import type {Sync} from '@/services/sync/openSync';

import {openCells} from './cells';
import {startNaming} from './placeNamer';

/** How long a cell is waited for while the diarist watches, and while nobody does. */
const WATCHED_MS = 4000;
const UNWATCHED_MS = 30_000;

/** Names points on the device: drafts as they are written, and whatever was saved without a name. */
export function openNaming(
  context: AccountContext,
  sync: Sync,
  drafts: Drafts,
) {
  const {diary, presence, lifetime, afterLoad, report} = context;
  const cells = openCells(context);

  const lookUp = (points: readonly Point[], timeoutMs = WATCHED_MS) =>
    cells.ask(points, (lookup, point) => lookup.lookUp(point), timeoutMs);

  async function askAt<Answer>(
    point: Point,
    question: (lookup: Lookup) => Answer,
  ) {
    const [answer] = await cells.ask([point], question, WATCHED_MS);
    if (answer === undefined)
      throw new Error('The place names here could not be fetched.');
    return answer;
  }

  afterLoad(() => {
    const namer = startNaming(diary, {
      lookUp: points => lookUp(points, UNWATCHED_MS),
      mustWait: () => sync.state.getState().firstPullProgress !== null,
      onUnsaved: report('Place names were not saved.'),
    });
    presence.onWake(namer.wake);
    lifetime.onEnd(namer.stop);
  });

  return {
    cells,

    /**
     * A place for each point, in order: null at sea, and undefined where its
     * cell is neither kept nor fetched in time. It never rejects.
     */
    lookUp,

    /** The city meant by a press at this zoom, and others near. Rejects without the cell. */
    findCities: (point: Point, zoom: number = ZOOM.street) =>
      askAt(point, lookup => lookup.findCities(point, zoom)),

    /** The state or province of each city, in order: undefined without its cell. */
    findRegions: (cities: readonly (Point & {name: string})[]) =>
      cells.ask(
        cities,
        (lookup, city) => lookup.findRegion(city, city.name),
        UNWATCHED_MS,
      ),

    /** If it rejects, the entry saves without a name and is given one later. */
    async nameDraft(id: string, point: Point) {
      const place = await askAt(point, lookup => {
        const {entry, pinZoom = ZOOM.street} = drafts.get(id) ?? {};
        const city =
          entry?.kind === 'city' && lookup.findCities(point, pinZoom).meant;
        return city || lookup.lookUp(point);
      });
      drafts.revise(id, draft => applyLookupToDraft(draft, point, place));
    },
  };
}

export type Naming = ReturnType<typeof openNaming>;
