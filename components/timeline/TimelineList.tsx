import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Entry} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';

import ListCell from './ListCell';

/** How much of a YYYY-MM-DD names each period. */
const DATE_PREFIX = {year: 4, month: 7, day: 10};

// FlashList draws only what shows, but places every item that it is given. So
// it gets the head of the timeline, and twice as much whenever the end nears.
const FIRST_REACH = 100;

const STAY_AT_OFFSET = {disabled: true};

export type TimelineListProps = Pick<
  FlashListProps<Entry>,
  'renderScrollComponent'
> & {
  entries: Timeline;
  period: keyof typeof DATE_PREFIX;
  renderEntry(entry: Entry, opensPeriod: boolean): ReactElement;
  /** What the list is of. When it changes, the list returns to its top. */
  subject?: unknown;
  header?: ReactElement;
  empty?: ReactElement;
  /** A bar below it already clears the home bar. */
  aboveBar?: boolean;
};

/** A virtualised timeline, as quick to open with any number of entries. */
export default function TimelineList({
  entries,
  period,
  renderEntry,
  subject,
  header,
  empty,
  aboveBar,
  renderScrollComponent,
}: TimelineListProps) {
  const list = useRef<FlashListRef<Entry>>(null);
  const {bottom} = useSafeAreaInsets();
  const [grown, setGrown] = useState({subject, reach: FIRST_REACH});
  const reach = grown.subject === subject ? grown.reach : FIRST_REACH;
  // FlashList fills its whole window before a frame is drawn. So that a tap is
  // answered at once, the screen opens on one card and the rest follow.
  // Not useDeferredValue: FlashList breaks if a render of it is interrupted.
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setOpened(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const given = opened ? reach : 1;
  const head = useMemo(() => entries.slice(0, given), [entries, given]);
  const periodAt = (index: number) =>
    head[index]?.localDate.slice(0, DATE_PREFIX[period]);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [subject]);

  return (
    <FlashList
      ref={list}
      data={head}
      keyExtractor={entry => entry.id}
      renderItem={({item, index}) =>
        renderEntry(item, periodAt(index) !== periodAt(index - 1))
      }
      onEndReached={() => {
        if (opened && reach < entries.length)
          setGrown({subject, reach: reach * 2});
      }}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderScrollComponent={renderScrollComponent}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: header ? 0 : 10,
        paddingBottom: 8 + (aboveBar ? 0 : bottom),
      }}
    />
  );
}
