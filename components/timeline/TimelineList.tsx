import type {ReactElement} from 'react';

import type {Entry} from '@/domain/records/schemas';

import LongList, {type LongListProps} from './LongList';

/** How much of a YYYY-MM-DD names each period. */
const DATE_PREFIX = {month: 7, day: 10};

export type TimelineListProps = LongListProps & {
  period: keyof typeof DATE_PREFIX;
  renderEntry(entry: Entry, opensPeriod: boolean): ReactElement;
};

const itself = <T,>(value: T) => value;

/** A row for each entry, which knows whether it is the first of its period. */
export default function TimelineList({
  period,
  renderEntry,
  ...list
}: TimelineListProps) {
  const periodOf = (entry?: Entry) =>
    entry?.localDate.slice(0, DATE_PREFIX[period]);
  return (
    <LongList<Entry>
      {...list}
      layOut={itself}
      entryOf={itself}
      keyOf={entry => entry.id}
      renderRow={(entry, above) =>
        renderEntry(entry, periodOf(entry) !== periodOf(above))
      }
    />
  );
}
