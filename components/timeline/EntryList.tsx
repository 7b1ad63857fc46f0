import {View} from 'react-native';

import SectionLabel from '@/components/common/SectionLabel';
import EntryCard, {type EntryCardProps} from '@/components/entry/EntryCard';
import {formats} from '@/services/formats';

import TimelineList, {type TimelineListProps} from './TimelineList';

const PERIODS = {
  month: {heading: formats.monthAndYear, when: 'day'},
  day: {heading: formats.fullDate, when: 'time'},
} as const;

type Props = Omit<TimelineListProps, 'period' | 'renderEntry'> &
  Pick<EntryCardProps, 'present' | 'onPress'> & {period?: keyof typeof PERIODS};

/** Cards under a heading for each month, or each day. */
export default function EntryList({
  period = 'month',
  present,
  onPress,
  ...list
}: Props) {
  const {heading, when} = PERIODS[period];
  return (
    <TimelineList
      {...list}
      period={period}
      renderEntry={(entry, opensPeriod) => (
        <View className="px-4 pb-2">
          {opensPeriod && (
            <View accessible role="heading" className="pb-2 pt-1.5">
              <SectionLabel>{heading(entry.localDate)}</SectionLabel>
            </View>
          )}
          <EntryCard
            entry={entry}
            when={when}
            present={present}
            onPress={onPress}
          />
        </View>
      )}
    />
  );
}
