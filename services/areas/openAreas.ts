import pLimit from 'p-limit';
import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';

import {
  AreaSchema,
  boxesOf,
  cornersOf,
  findObstacle,
  type Area,
  type Square,
} from '@/domain/areas/area';
import {causeOf} from '@/domain/failure';
import type {AccountContext} from '@/services/account/context';
import type {Cells} from '@/services/places/cells';

/** Of the progress bar. The tiles take the rest. */
const NAMES_SHARE = 0.1;

const StoredSchema = v.object({
  /** Oldest first. */
  areas: v.array(AreaSchema),
  wifiOnly: v.boolean(),
});

type Stored = v.InferOutput<typeof StoredSchema>;

type AreasState = Stored & {
  progress: {id: string; fraction: number} | null;
  /** Why an area's download stopped, by its id. */
  failures: Partial<Record<string, string>>;
};

export const initialAreas = (): AreasState => ({
  areas: [],
  wifiOnly: true,
  progress: null,
  failures: {},
});

/** Downloads the map and the place names of each saved area, one area at a time. */
export function openAreas(context: AccountContext, cells: Cells) {
  const {services, presence, lifetime, report} = context;
  const state = createStore(initialAreas);
  const stored = context.storedValue('areas', StoredSchema);
  const queue = pLimit(1);
  let isLoaded = false;
  let running: {id: string; control: AbortController} | null = null;

  const isListed = (id: string) =>
    state.getState().areas.some(area => area.id === id);

  async function removeUnlisted(id: string) {
    if (!isListed(id))
      await services.map.tiles
        .remove(id)
        .catch(report("The area's map was not removed."));
  }

  /** A kill, or another account's sign-in, can leave the list and the tiles at odds. */
  async function load() {
    if (isLoaded) return;
    const found = await stored.read();
    const tiled = found ? await services.map.tiles.list() : [];
    const areas = (found?.areas ?? []).map(area =>
      tiled.includes(area.id) ? area : {...area, bytes: null},
    );
    state.setState({...found, areas});
    isLoaded = true;
    for (const id of tiled) await removeUnlisted(id);
  }

  const change = (edit: (before: Stored) => Partial<Stored>) =>
    queue(async () => {
      if (!lifetime.isAlive()) return;
      await load();
      const {areas, wifiOnly} = {
        ...state.getState(),
        ...edit(state.getState()),
      };
      await cells.pin(areas.flatMap(cornersOf));
      await stored.write({areas, wifiOnly});
      state.setState({areas, wifiOnly});
      updateDownloads();
    });

  async function download(area: Area, signal: AbortSignal) {
    const {id} = area;
    const show = (fraction: number) =>
      state.setState({progress: {id, fraction}});
    const corners = cornersOf(area);
    for (const [done, corner] of corners.entries()) {
      show((NAMES_SHARE * done) / corners.length);
      await cells.download(corner);
      if (signal.aborted) return;
    }
    const bytes = await services.map.tiles.download(id, boxesOf(area), {
      signal,
      onProgress: fraction => show(NAMES_SHARE + (1 - NAMES_SHARE) * fraction),
    });
    await change(({areas}) => ({
      areas: areas.map(other => (other.id === id ? {...other, bytes} : other)),
    }));
  }

  const noteFailure = (id: string, cause?: string) =>
    state.setState(({failures}) => ({failures: {...failures, [id]: cause}}));

  async function run(area: Area) {
    const control = new AbortController();
    running = {id: area.id, control};
    await download(area, control.signal).catch(
      error => control.signal.aborted || noteFailure(area.id, causeOf(error)),
    );
    // Tiles may have landed between its removal and the download's end.
    await removeUnlisted(area.id);
    running = null;
    state.setState({progress: null});
    updateDownloads();
  }

  /** Stops a download that may not go on, or starts the next that may. */
  function updateDownloads() {
    const {areas, wifiOnly, failures} = state.getState();
    const isHeld =
      !lifetime.isAlive() || (wifiOnly && presence.state.getState().cellular);
    if (running) {
      if (isHeld || !isListed(running.id)) running.control.abort();
      return;
    }
    const next = areas.find(({id, bytes}) => bytes === null && !failures[id]);
    if (next && !isHeld) void run(next);
  }

  context.afterLoad(() => queue(load).then(updateDownloads));
  presence.onWake(() => state.setState({failures: {}}));
  presence.state.subscribe(updateDownloads);
  lifetime.onEnd(() => queue(updateDownloads));

  return {
    state,

    /** Resolves once it is on the list. It downloads when it may, also after a relaunch. */
    add: ({lat, lng, sideKm}: Square, name: string) =>
      change(({areas}) => {
        const id = services.newId();
        const area = {id, name, lat, lng, sideKm, bytes: null};
        if (findObstacle(area, areas)) throw new Error('It is too large.');
        return {areas: [...areas, area]};
      }),

    /** Also cancels its download. */
    async remove(id: string) {
      await change(({areas}) => ({
        areas: areas.filter(area => area.id !== id),
      }));
      await removeUnlisted(id);
    },

    retry(id: string) {
      noteFailure(id);
      updateDownloads();
    },

    setWifiOnly: (wifiOnly: boolean) => change(() => ({wifiOnly})),
  };
}
