import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type RefObject} from 'react';

import {countLeading} from '@/domain/binarySearch';

/** Long enough to reach for the handle, after which it stops covering the words. */
const SHOWN_MS = 2500;
/** This near the top, the handle stands beside the first heading and covers nothing. */
const AT_TOP = 8;

/** Which year a list is at, whether to show that, and the way to another. */
export function useScrubbing<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  rows: readonly Row[],
  yearOf: (row: Row) => string,
) {
  const [year, setYear] = useState<string>();
  const [resting, setResting] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const wanted = useRef<string>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  // After the render in which the list is given the year's rows.
  useEffect(() => {
    const goal = wanted.current;
    if (!goal) return;
    wanted.current = undefined;
    void list.current?.scrollToIndex({
      index: countLeading(rows.length, at => yearOf(rows[at]) > goal),
      // So that rounding leaves no sliver of the later year in view.
      viewOffset: 2,
      animated: false,
    });
  });

  return {
    year,
    resting,
    goTo(goal: string) {
      wanted.current = goal;
      setYear(goal);
    },
    follow(offset: number) {
      const isAtTop = offset < AT_TOP;
      const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
      setYear(isAtTop || !row ? undefined : yearOf(row));
      setResting(false);
      clearTimeout(timer.current);
      if (!isAtTop) timer.current = setTimeout(setResting, SHOWN_MS, true);
    },
  };
}
