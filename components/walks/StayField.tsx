import {memo, useState} from 'react';
import {View} from 'react-native';

import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Row from '@/components/common/Row';
import {dateOf, startOf, wallTime} from '@/domain/dates';
import {redate} from '@/domain/draft';
import type {Entry} from '@/domain/records/schemas';
import {deviceZone, hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';
import {changeEntry, getDraft} from '@/store/draftStore';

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

  function allowedDay(wall: number) {
    const isFuture = dateOf(wall) > latest;
    setRefused(isFuture);
    return isFuture ? latest : dateOf(wall);
  }

  /** The first day is the entry's own date, which keeps its time of day. */
  function arrive(wall: number) {
    const draft = getDraft(id);
    if (!draft) return;
    const moved = startOf(allowedDay(wall)) - startOf(localDate);
    changeEntry(id, redate(draft, wallTime(draft.entry) + moved, deviceZone()));
  }

  const picker = {mode: 'date', max: startOf(latest)} as const;
  return (
    <View className="gap-1">
      <View className="rounded-xl border border-divider py-1 pl-3 pr-2">
        <Row label="First day">
          <DateTimeField
            {...picker}
            label="First day"
            value={startOf(localDate)}
            onChange={arrive}
          />
        </Row>
        <Row label="Last day" detail={formats.count(nights, 'night')}>
          <DateTimeField
            {...picker}
            label="Last day"
            value={startOf(lastDate ?? localDate)}
            min={startOf(localDate)}
            onChange={wall => changeEntry(id, {lastDate: allowedDay(wall)})}
          />
        </Row>
      </View>
      <FieldError
        message={
          refused ? 'That day is in the future, so it is set to today.' : null
        }
      />
    </View>
  );
});
