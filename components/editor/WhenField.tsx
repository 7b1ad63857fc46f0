import {useState} from 'react';
import {Text} from 'react-native';

import Button from '@/components/common/Button';
import DateTimeField from '@/components/common/DateTimeField';
import FieldError from '@/components/common/FieldError';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Sheet from '@/components/common/Sheet';
import Tap from '@/components/common/Tap';
import {wallTime} from '@/domain/dates';
import {FUTURE_MESSAGE, redate, type Draft} from '@/domain/draft';
import {deviceZone, hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';
import {changeEntry} from '@/store/draftStore';

function WhenSheet({draft, onClose}: {draft: Draft; onClose(): void}) {
  const {entry} = draft;
  const [now] = useState(hereAndNow);
  const [refused, setRefused] = useState(false);

  function change(wall: number) {
    const when = redate(draft, wall, deviceZone());
    const isFuture = when.occurredAt > hereAndNow().occurredAt;
    setRefused(isFuture);
    changeEntry(
      entry.id,
      isFuture ? redate(draft, latest, deviceZone()) : when,
    );
  }
  const latest = wallTime(
    draft.isNew ? now : {...now, tzOffsetMin: entry.tzOffsetMin},
  );
  const shared = {value: wallTime(entry), onChange: change};

  return (
    <Sheet title="Date and time" onClose={onClose}>
      <Row icon="calendar-blank-outline" label="Date">
        <DateTimeField label="Date" mode="date" max={latest} {...shared} />
      </Row>
      <Row
        icon="clock-outline"
        label="Time"
        detail={
          draft.isNew || entry.tzOffsetMin === now.tzOffsetMin
            ? undefined
            : 'By the clock where it was written'
        }
      >
        <DateTimeField label="Time" mode="time" {...shared} />
      </Row>
      <FieldError
        message={refused ? `${FUTURE_MESSAGE} It is set to now.` : null}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export default function WhenField({draft}: {draft: Draft}) {
  const [open, setOpen] = useState(false);
  const [today] = useState(() => hereAndNow().localDate);
  const {entry} = draft;
  const day =
    entry.localDate === today ? 'Today' : formats.shortDate(entry.localDate);
  const label = `${day}, ${formats.time(wallTime(entry))}`;

  return (
    <>
      <Tap
        aria-label={`Date and time: ${label}`}
        onPress={() => setOpen(true)}
        className="shrink grow flex-row items-center gap-2 rounded-xl bg-field px-3"
      >
        <Icon name="clock-outline" size={20} tone="soft" />
        <Text className="shrink text-label text-ink">{label}</Text>
      </Tap>
      {open && <WhenSheet draft={draft} onClose={() => setOpen(false)} />}
    </>
  );
}
