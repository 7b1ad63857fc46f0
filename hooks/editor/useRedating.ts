import {useState} from 'react';

import {atOffset, dateOf, startOf, wallTime} from '@/domain/dates';
import {FUTURE_MESSAGE, moveDate, redate} from '@/domain/draft';
import {useToday} from '@/hooks/common/useToday';
import {deviceZone, hereAndNow} from '@/services/device';
import {changeEntry, getDraft} from '@/store/draftStore';

import {useEntryFields} from './useDraft';

/** Pickers for the draft's day and time. A refused choice leaves both as they were. */
export function useRedating() {
  const when = useEntryFields('occurredAt', 'tzOffsetMin', 'localDate');
  const [refused, setRefused] = useState(false);
  const value = wallTime(when);
  const clockThere = () => atOffset(hereAndNow().occurredAt, when.tzOffsetMin);
  const lastDay = [useToday(), clockThere().localDate].sort()[1];

  function moveTo(wall: number) {
    const draft = getDraft(when.id);
    if (!draft) return;
    const moved = redate(draft, wall, deviceZone());
    const isFuture = moved.occurredAt > hereAndNow().occurredAt;
    setRefused(isFuture);
    if (!isFuture) changeEntry(when.id, moveDate(draft.entry, moved));
  }

  /** The time of day stays, unless it has not yet come today. */
  function moveToDay(picked: number) {
    const wall = startOf(dateOf(picked)) + value - startOf(when.localDate);
    const now = clockThere();
    moveTo(
      dateOf(wall) === now.localDate ? Math.min(wall, wallTime(now)) : wall,
    );
  }

  return {
    dayPicker: {
      mode: 'date',
      value: startOf(when.localDate),
      max: startOf(lastDay),
      onChange: moveToDay,
    },
    timePicker: {mode: 'time', value, onChange: moveTo},
    error: refused ? FUTURE_MESSAGE : null,
  } as const;
}
