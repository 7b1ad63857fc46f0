import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

import {Atlas} from '@/domain/atlas/atlas';
import type {Entry} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';
import {beginTripSearch, type Trip} from '@/domain/trips/trips';
import type {AccountContext} from '@/services/account/context';
import {diffRecords} from '@/services/diary/diaryView';
import type {Naming} from '@/services/places/openNaming';
import {inSlices, pause} from '@/services/slices';

/** A lull in which an import or a first sync has probably ended. */
const LULL_MS = 2000;

/**
 * `counted` is null until every entry is in. The atlas then changes in place,
 * and each change puts it in a new object.
 */
export const initialAtlasState = () => ({
  counted: null as {atlas: Atlas} | null,
  /** Newest first. */
  tripsOf: (_: Timeline): readonly Trip[] => [],
});

/** Counts the diary once, between frames, and then only what changes. */
export function openAtlas(
  {diary, view, lifetime, afterLoad, report, hereAndNow}: AccountContext,
  naming: Pick<Naming, 'findRegions'>,
) {
  let search = beginTripSearch([], hereAndNow().localDate);
  function searchIn(timeline: Timeline) {
    if (search.timeline !== timeline)
      search = beginTripSearch(timeline, hereAndNow().localDate);
    return search;
  }

  const state = createStore<ReturnType<typeof initialAtlasState>>(() => ({
    counted: null,
    tripsOf: timeline => searchIn(timeline).finish(),
  }));
  const queue = pLimit(1);
  let latest = new Atlas();

  let resting: ReturnType<typeof setTimeout> | undefined;
  lifetime.onEnd(() => clearTimeout(resting));

  /** Ahead of need, so that no screen waits for them. */
  function findTrips() {
    const {entries} = view.state.getState();
    inSlices(
      searchIn(entries).steps(),
      () => {},
      () => lifetime.isAlive() && entries === view.state.getState().entries,
    ).catch(report('Your trips could not be found.'));
  }

  async function findRegions(atlas: Atlas) {
    const cities = atlas.cities
      .listNamesakes()
      .filter(({region}) => region === undefined);
    if (!cities.length) return;
    const regions = await naming.findRegions(cities);
    cities.forEach((city, at) => (city.region ??= regions[at]));
    await queue(() => atlas === latest && state.setState({counted: {atlas}}));
  }

  function count(gone: readonly Entry[], added: readonly Entry[]) {
    const atlas = latest;
    const isWanted = () => lifetime.isAlive() && atlas === latest;
    queue(async () => {
      await inSlices(gone, entry => atlas.count(entry, -1), isWanted);
      await inSlices(added, entry => atlas.count(entry, 1), isWanted);
      if (!isWanted()) return;
      state.setState({counted: {atlas}});
      clearTimeout(resting);
      resting = setTimeout(() => {
        findTrips();
        findRegions(atlas).catch(report('Regions could not be looked up.'));
      }, LULL_MS);
    }).catch(report('The Atlas could not be counted.'));
  }

  function recount() {
    latest = new Atlas(hereAndNow().localDate);
    // The screen draws the entries first.
    void queue(() => pause(0));
    count([], view.state.getState().entries);
  }

  afterLoad(() => {
    recount();
    diary.store.subscribe(changes => {
      const entries = diffRecords(changes, 'entries');
      if (entries) count(...entries);
    });
  });

  function catchUp(today: string) {
    if (latest.hasNightsAhead && latest.today !== today) recount();
  }

  return {state, recount, catchUp};
}
