import {useEffect, useMemo, useState} from 'react';

import {
  isFiltering,
  NO_FILTER,
  type SearchFilter,
  type SearchSource,
} from '@/domain/search/filter';
import {findPictured} from '@/domain/search/photoRows';
import type {Scan} from '@/domain/search/scan';
import type {Timeline} from '@/domain/timeline';
import {inSlices} from '@/services/slices';
import {useSearchStore} from '@/store/searchStore';

import {useSearchSource} from './useSearchSource';

const SCREENFUL = 12;

/** Entries, with the filter that they answer, which may trail the one being typed. */
const answer = (filter: SearchFilter, entries: Timeline, complete = true) => ({
  filter,
  entries,
  complete,
});

/** Scans in slices, so that a keystroke never waits for a large diary. */
function useMatches(source: SearchSource, filter: SearchFilter) {
  const searcher = useSearchStore(state => state.searcher);
  const [results, setResults] = useState(answer(NO_FILTER, [], false));

  useEffect(() => {
    if (!isFiltering(filter)) return setResults(answer(filter, source.entries));

    let wanted = true;
    let previewed = false;
    function show({matches, isDone}: Scan) {
      if (isDone) return setResults(answer(filter, matches));
      if (previewed || matches.length < SCREENFUL) return;
      previewed = true;
      const preview = answer(filter, [...matches], false);
      // When only the diary has changed, a shorter list would lose the reader's place.
      setResults(shown => (shown.filter === filter ? shown : preview));
    }
    const scan = searcher.begin(source, filter);
    void inSlices(scan.steps(), show, () => wanted);
    // Most scans end within their first slice, and are never seen to be under way.
    if (!scan.isDone) setResults(shown => ({...shown, complete: false}));
    return () => void (wanted = false);
  }, [searcher, source, filter]);

  return isFiltering(filter) ? results : answer(filter, source.entries);
}

/** What the Search screen shows. In the grid, that is the matches with photos. */
export function useSearchResults() {
  const typed = useSearchStore(state => state.filter);
  const inGrid = useSearchStore(state => state.view === 'photos');
  const source = useSearchSource(inGrid || typed.withPhotos);
  const {filter, entries, complete} = useMatches(source, typed);
  const shown = useMemo(
    () =>
      inGrid
        ? findPictured(entries, source.albums)
        : {entries, count: entries.length},
    [inGrid, entries, source],
  );
  return {source, filter, complete, matched: entries.length, ...shown};
}

export type SearchResults = ReturnType<typeof useSearchResults>;
