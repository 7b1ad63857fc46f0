import {View} from 'react-native';

import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import IconButton from '@/components/common/IconButton';
import Row from '@/components/common/Row';
import {firstOfMonth} from '@/domain/calendar';
import {dateOf, startOf} from '@/domain/dates';
import {rangeError} from '@/domain/search/filter';
import {hereAndNow} from '@/services/device';
import {changeFilter, useSearchStore} from '@/store/searchStore';

import {listDatePresets} from './describeFacets';

type BoundProps = {label: string; bound: 'from' | 'to'; suggested: string};

function Bound({label, bound, suggested}: BoundProps) {
  const date = useSearchStore(state => state.filter[bound]);
  const set = (value: string | null) => changeFilter({[bound]: value});
  const name = `${label.toLowerCase()} date`;
  return (
    <Row label={label}>
      {date ? (
        <View className="flex-row items-center">
          <DateTimeField
            mode="date"
            label={`${label} date`}
            value={startOf(date)}
            onChange={wall => set(dateOf(wall))}
          />
          <IconButton
            icon="close-circle"
            tone="soft"
            label={`Remove ${name}`}
            onPress={() => set(null)}
          />
        </View>
      ) : (
        <Button
          look="link"
          label={`Set ${name}`}
          onPress={() => set(suggested)}
        />
      )}
    </Row>
  );
}

export default function DatesFilter() {
  const filter = useSearchStore(state => state.filter);
  const today = hereAndNow().localDate;
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-1.5">
        {listDatePresets(today).map(([label, range]) => {
          const selected = range.from === filter.from && range.to === filter.to;
          return (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() =>
                changeFilter(selected ? {from: null, to: null} : range)
              }
            />
          );
        })}
      </View>
      <Bound
        label="Start"
        bound="from"
        suggested={firstOfMonth(filter.to ?? today)}
      />
      <Bound label="End" bound="to" suggested={today} />
      <FieldError message={rangeError(filter)} />
    </View>
  );
}
