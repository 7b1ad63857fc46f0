import {View} from 'react-native';

import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Row from '@/components/common/Row';
import {dateOf, startOf} from '@/domain/dates';
import {nightsOf} from '@/domain/entry';
import {useEntryFields} from '@/hooks/editor/useDraft';
import {useRedating} from '@/hooks/editor/useRedating';
import {formats} from '@/services/formats';
import {changeEntry} from '@/store/draftStore';

/** The first day is the entry's own date. The last may lie ahead, as it does at check-in. */
export default function StayField() {
  const stay = useEntryFields('localDate', 'lastDate');
  const {id, localDate, lastDate} = stay;
  const {dayPicker, error} = useRedating();

  return (
    <View className="gap-1">
      <View className="rounded-xl border border-divider py-1 pl-3 pr-2">
        <Row label="First day">
          <DateTimeField label="First day" {...dayPicker} />
        </Row>
        <Row label="Last day" detail={formats.count(nightsOf(stay), 'night')}>
          <DateTimeField
            label="Last day"
            mode="date"
            value={startOf(lastDate ?? localDate)}
            min={startOf(localDate)}
            onChange={wall => changeEntry(id, {lastDate: dateOf(wall)})}
          />
        </Row>
      </View>
      <FieldError message={error} />
    </View>
  );
}
