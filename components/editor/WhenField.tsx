import {useState} from 'react';
import {Keyboard} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import Tag from '@/components/common/Tag';
import Tap from '@/components/common/Tap';
import {daysBetween, wallTime} from '@/domain/dates';
import {followsDevice} from '@/domain/draft';
import {useToday} from '@/hooks/common/useToday';
import {useDraft, useEntryFields} from '@/hooks/editor/useDraft';
import {useRedating} from '@/hooks/editor/useRedating';
import {deviceZone, hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';

const RECENT_DAYS = ['Today', 'Yesterday'];

function WhenSheet({onClose}: {onClose(): void}) {
  const {dayPicker, timePicker, error} = useRedating();
  const isLocal = useDraft(
    draft =>
      followsDevice(draft, deviceZone()) ||
      draft.entry.tzOffsetMin === hereAndNow().tzOffsetMin,
  );

  return (
    <Sheet title="Date and time" onClose={onClose}>
      <Row icon="calendar-blank-outline" label="Date">
        <DateTimeField label="Date" {...dayPicker} />
      </Row>
      <Row
        icon="clock-outline"
        label="Time"
        detail={isLocal ? undefined : 'By the clock where it happened'}
      >
        <DateTimeField label="Time" {...timePicker} />
      </Row>
      <FieldError message={error} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export default function WhenField() {
  const when = useEntryFields('occurredAt', 'tzOffsetMin', 'localDate');
  const [open, setOpen] = useState(false);
  const daysAgo = daysBetween(when.localDate, useToday());
  const day = RECENT_DAYS[daysAgo] ?? formats.shortDate(when.localDate);
  const label = `${day}, ${formats.time(wallTime(when))}`;

  return (
    <>
      <Tap
        aria-label={`Date and time: ${label}`}
        className="max-w-full justify-center py-1"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        {/* Beside any longer day, the time would leave the kind no room. */}
        <Tag icon="clock-outline" label={daysAgo ? day : label} />
      </Tap>
      {open && <WhenSheet onClose={() => setOpen(false)} />}
    </>
  );
}
