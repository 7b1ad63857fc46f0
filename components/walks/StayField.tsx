import {memo, useState} from 'react';
import {View} from 'react-native';

import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Row from '@/components/common/Row';
import {KIND_LOOKS} from '@/constants/looks';
import {dateOf, startOf} from '@/domain/dates';
import type {Entry} from '@/domain/records';
import {hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';
import {changeEntry} from '@/store/draftStore';

type Props = Pick<Entry, 'id' | 'localDate' | 'lastDate'> & {nights: number};

export default memo(function StayField({
  id,
  localDate,
  lastDate,
  nights,
}: Props) {
  const [today] = useState(() => hereAndNow().localDate);
  const [refused, setRefused] = useState(false);
  // Written further east, the first day can be one that has not begun here.
  const latest = localDate > today ? localDate : today;

  function change(wall: number) {
    const isFuture = dateOf(wall) > latest;
    setRefused(isFuture);
    changeEntry(id, {lastDate: isFuture ? latest : dateOf(wall)});
  }

  return (
    <View className="gap-1">
      <View className="rounded-xl border border-hairline pl-3 pr-2">
        <Row
          icon={KIND_LOOKS.stay.icon}
          label="Last day"
          detail={
            localDate === latest
              ? 'First set the date above to the day you arrived'
              : `${formats.count(nights, 'night')} from ${formats.dayAndMonth(localDate)}`
          }
        >
          <DateTimeField
            label="Last day"
            mode="date"
            value={startOf(lastDate ?? localDate)}
            min={startOf(localDate)}
            max={startOf(latest)}
            onChange={change}
          />
        </Row>
      </View>
      <FieldError
        message={
          refused
            ? 'The last day cannot be in the future. It is set to today.'
            : null
        }
      />
    </View>
  );
});
