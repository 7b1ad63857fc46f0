import {useFocusEffect} from 'expo-router';
import {useCallback, useEffect, useState} from 'react';

import {
  isFiltering,
  NO_FILTER,
  type SearchFilter,
} from '@/domain/search/filter';
import type {Scan} from '@/domain/search/scan';
import type {Timeline} from '@/domain/timeline';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {inSlices, pause} from '@/services/slices';
import {useSearchStore} from '@/store/searchStore';

const ENTRIES_PER_STEP = 100;
const SCREENFUL = 12;
/** Long enough for the screen to be drawn, and over before a keyboard is up. */
const PREPARE_AFTER_MS = 200;

/** Entries, with the filter that they answer, which may trail the one being typed. */
const answer = (filter: SearchFilter, entries: Timeline, complete = true) => ({
  filter,
  entries,
  complete,
});

function* stepsOf(scan: Scan) {
  do yield scan.advance(ENTRIES_PER_STEP);
  while (!scan.isDone);
}

/** Scans in slices, so that a keystroke never waits for a large diary. */
export function useSearchResults(filter: SearchFilter) {
  const timeline = useTimeline();
  const searcher = useSearchStore(state => state.searcher);
  const [results, setResults] = useState(answer(NO_FILTER, timeline));

  useEffect(() => {
    if (!isFiltering(filter)) return setResults(answer(filter, timeline));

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
    const scan = searcher.begin(timeline, filter);
    void inSlices(stepsOf(scan), show, () => wanted);
    // Most scans end within their first slice, and are never seen to be under way.
    if (!scan.isDone) setResults(shown => ({...shown, complete: false}));
    return () => void (wanted = false);
  }, [searcher, timeline, filter]);

  useFocusEffect(
    useCallback(() => {
      let wanted = true;
      void pause(PREPARE_AFTER_MS).then(() => {
        if (!wanted) return;
        // A scan does this for itself. Done now, it spares the first keystroke.
        const corpus = searcher.corpusOf(timeline);
        return inSlices(
          timeline.keys(),
          at => corpus.textAt(at),
          () => wanted,
        );
      });
      return () => void (wanted = false);
    }, [searcher, timeline]),
  );

  return isFiltering(filter) ? results : answer(filter, timeline);
}
