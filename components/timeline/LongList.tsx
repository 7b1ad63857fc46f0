import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';

import ListEnd from '@/components/common/ListEnd';
import {countLeading} from '@/domain/binarySearch';
import {yearTextOf} from '@/domain/calendar';
import {yearsOf} from '@/domain/entrySet';
import type {Entry} from '@/domain/records/schemas';
import type {Timeline} from '@/domain/timeline';
import {useFirstFrameDrawn} from '@/hooks/common/useFirstFrameDrawn';
import {useScrubbing} from '@/hooks/timeline/useScrubbing';

import ListCell from './ListCell';
import YearScrubber, {SCRUBBER_SIZE} from './YearScrubber';

// FlashList draws only what shows, but places every item that it is given. So
// it gets the head of the timeline, and twice as much whenever the end nears.
const FIRST_REACH = 100;

/** Fewer are as quickly scrolled through. */
const WORTH_SCRUBBING = 12;

const STAY_AT_OFFSET = {disabled: true};

export type LongListProps = Pick<
  FlashListProps<unknown>,
  'renderScrollComponent'
> & {
  entries: Timeline;
  /** What the list is of. When it changes, the list returns to its top. */
  subject?: unknown;
  header?: ReactElement;
  empty?: ReactElement;
  /** A bar below it already clears the home bar. */
  aboveBar?: boolean;
  /** Has a handle for going to a year. */
  scrubbed?: boolean;
};

type Props<Row> = LongListProps & {
  /** Must be memoised. */
  layOut(entries: Timeline): readonly Row[];
  keyOf(row: Row): string;
  /** The row's first entry. */
  entryOf(row: Row): Entry;
  renderRow(row: Row, above: Row | undefined): ReactElement;
};

const yearOfEntry = ({localDate}: Entry) => yearTextOf(localDate);

export const isWorthScrubbing = (entries: Timeline) =>
  entries.length >= WORTH_SCRUBBING &&
  yearOfEntry(entries[0]) !== yearOfEntry(entries[entries.length - 1]);

/** Virtualised rows of a timeline, as quick to open with any number of entries. */
export default function LongList<Row>({
  entries,
  layOut,
  keyOf,
  entryOf,
  renderRow,
  subject,
  header,
  empty,
  aboveBar,
  scrubbed,
  renderScrollComponent,
}: Props<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [grown, setGrown] = useState({subject, reach: FIRST_REACH});
  const reach = grown.subject === subject ? grown.reach : FIRST_REACH;
  const opened = useFirstFrameDrawn();
  const given = opened ? reach : 1;
  const rows = useMemo(
    () => layOut(entries.slice(0, given)),
    [layOut, entries, given],
  );

  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [subject]);

  const years = useMemo(
    () => (scrubbed && opened ? yearsOf(entries) : null),
    [scrubbed, opened, entries],
  );
  const {goTo, follow, ...place} = useScrubbing(list, rows, row =>
    yearOfEntry(entryOf(row)),
  );

  function goToYear(year: string) {
    const later = countLeading(
      entries.length,
      at => yearOfEntry(entries[at]) > year,
    );
    goTo(year);
    setGrown({subject, reach: Math.max(reach, later + FIRST_REACH)});
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({item, index}) => renderRow(item, rows[index - 1])}
        onEndReached={() => {
          if (opened && reach < entries.length)
            setGrown({subject, reach: reach * 2});
        }}
        onEndReachedThreshold={4}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={<ListEnd aboveBar={aboveBar} />}
        renderScrollComponent={renderScrollComponent}
        onScroll={({nativeEvent: {contentOffset}}) =>
          follow(scrubbed ? contentOffset.y : 0)
        }
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingTop: header ? 0 : 10,
          paddingBottom: 8 + (scrubbed ? SCRUBBER_SIZE.height : 0),
        }}
      />
      {years && <YearScrubber years={years} {...place} onChoose={goToYear} />}
    </>
  );
}
