import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import {countLeading} from '@/domain/binarySearch';
import type {Entry} from '@/domain/records/schemas';
import {useFirstFrameDrawn} from '@/hooks/common/useFirstFrameDrawn';

// FlashList places every item that it is given, so it gets a growing head.
const FIRST_REACH = 30;
/** How far below the map the entry being read lies. */
const READING_LINE = 120;

/** Which of a story's entries is being read, and a way to go to another. */
export function useReading(entries: readonly Entry[]) {
  const list = useRef<FlashListRef<Entry>>(null);
  const [reach, setReach] = useState(FIRST_REACH);
  const [index, setIndex] = useState(-1);
  const [goal, setGoal] = useState<{index: number}>();
  const opened = useFirstFrameDrawn();
  const given = opened ? reach : 1;
  const data = useMemo(() => entries.slice(0, given), [entries, given]);

  // The last entries cannot scroll up to the line, so a jump stands until one scrolls on.
  const landedAt = useRef<number | 'moving'>(NaN);
  useEffect(() => {
    if (!goal) return;
    landedAt.current = 'moving';
    void list.current?.scrollToIndex({...goal, animated: false}).then(() => {
      landedAt.current = list.current?.getAbsoluteLastScrollOffset() ?? NaN;
    });
  }, [goal]);

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {y} = nativeEvent.contentOffset;
    const {height} = nativeEvent.layoutMeasurement;
    const shown = list.current;
    if (!shown || !height || landedAt.current === 'moving') return;
    if (Math.abs(y - landedAt.current) < 2) return;

    // Towards the end the line moves down, so that every entry passes it.
    const range = Math.max(1, nativeEvent.contentSize.height - height);
    const ending = Math.max(0, 1 - (range - y) / Math.min(range, height));
    const line =
      y +
      READING_LINE +
      ending * (height - READING_LINE) -
      shown.getFirstItemOffset();
    const above = (at: number) => (shown.getLayout(at)?.y ?? Infinity) < line;
    setIndex(y > 0 ? countLeading(data.length, above) - 1 : -1);
  }

  return {
    entry: entries[index] as Entry | undefined,
    goTo(entry: Entry) {
      const to = entries.indexOf(entry);
      setReach(Math.max(reach, to + FIRST_REACH));
      setIndex(to);
      setGoal({index: to});
    },
    listProps: {
      ref: list,
      data,
      onScroll,
      onEndReached: () =>
        opened && reach < entries.length && setReach(reach * 2),
      onEndReachedThreshold: 4,
    },
  };
}
