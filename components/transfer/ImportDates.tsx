import {View} from 'react-native';

import ChipSet from '@/components/common/ChipSet';
import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import {dateOf, startOf} from '@/domain/dates';
import {
  FUTURE_DATE,
  type Choices,
  type Questions,
} from '@/domain/import/choices';
import {formats} from '@/services/formats';

type Props = {
  undated: number;
  order: Questions['dateOrder'];
  choices: Choices;
  today: string;
  onChange(change: Partial<Choices>): void;
};

/** Asks what a file leaves open about its dates. Nothing if it leaves nothing. */
export default function ImportDates({
  undated,
  order,
  choices: {date, monthFirst},
  today,
  onChange,
}: Props) {
  if (!undated && !order) return null;
  return (
    <Section label="When was this?">
      {order && (
        <View className="pb-3">
          <Row
            icon="calendar-question"
            label="Day first, or month first?"
            detail="The dates could be read either way. To import them, choose the right reading of this one."
          />
          <ChipSet
            label="Order of day and month"
            looks={{
              day: {label: formats.longDate(order.dayFirst)},
              month: {label: formats.longDate(order.monthFirst)},
            }}
            selected={monthFirst === null ? [] : [monthFirst ? 'month' : 'day']}
            onToggle={first => onChange({monthFirst: first === 'month'})}
          />
        </View>
      )}
      {undated > 0 && (
        <View className="items-start gap-1 pb-3">
          <View className="self-stretch">
            <Row
              icon="calendar-question"
              label={`${formats.entries(undated)} with no date`}
              detail="Choose the day. You can change it later."
            />
          </View>
          <DateTimeField
            label="Date"
            mode="date"
            value={startOf(date)}
            max={startOf(today)}
            onChange={wall => onChange({date: dateOf(wall)})}
          />
          <FieldError message={date > today ? FUTURE_DATE : null} />
        </View>
      )}
    </Section>
  );
}
