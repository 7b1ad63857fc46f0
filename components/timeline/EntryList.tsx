import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import EntryCard, {type EntryCardProps} from '@/components/entry/EntryCard';
import {useShowEntryIn} from '@/hooks/timeline/useShowEntryIn';
import {formats} from '@/services/formats';

import PeriodHeading from './PeriodHeading';
import TimelineList, {type TimelineListProps} from './TimelineList';

const PERIODS = {
  month: {heading: formats.monthAndYear, when: 'day'},
  day: {heading: formats.fullDate, when: 'time'},
} as const;

type Props = Omit<TimelineListProps, 'period' | 'renderEntry'> &
  Pick<EntryCardProps, 'onPress'> & {
    period?: keyof typeof PERIODS;
    /** Beside the first heading. */
    actions?: ReactNode;
    renderCard?(card: EntryCardProps): ReactElement;
  };

/** Cards under a heading for each month, or each day. */
export default function EntryList({
  period = 'month',
  actions,
  renderCard = card => <EntryCard {...card} />,
  onPress,
  ...list
}: Props) {
  const showEntry = useShowEntryIn(list.entries);
  const {heading, when} = PERIODS[period];
  return (
    <TimelineList
      {...list}
      period={period}
      renderEntry={(entry, opensPeriod) => (
        <View className="px-4 pb-2">
          {opensPeriod && (
            <PeriodHeading
              label={heading(entry.localDate)}
              actions={entry === list.entries[0] && actions}
            />
          )}
          {renderCard({entry, when, onPress: onPress ?? showEntry})}
        </View>
      )}
    />
  );
}
