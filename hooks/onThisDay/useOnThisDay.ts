import {useMemo} from 'react';

import {weekOf} from '@/domain/calendar';
import {shiftDate} from '@/domain/dates';
import {memoriesOf} from '@/domain/onThisDay';
import {useOverride} from '@/hooks/common/useOverride';
import {useToday} from '@/hooks/common/useToday';
import {useTimeline} from '@/hooks/timeline/useTimeline';
import {firstWeekday} from '@/services/firstWeekday';
import {useReminderStore} from '@/store/reminderStore';

export function useOnThisDay() {
  const timeline = useTimeline();
  const today = useToday();
  const taps = useReminderStore(state => state.taps);
  // A new day, or a tap on the reminder, ends a look at another date.
  const [{date}, override] = useOverride(
    useMemo(() => ({date: today, taps}), [today, taps]),
  );
  const show = (other: string) => override({date: other, taps});

  const week = useMemo(
    () =>
      Object.fromEntries(
        weekOf(date, firstWeekday).map(day => [day, memoriesOf(timeline, day)]),
      ),
    [timeline, date],
  );
  return {
    today,
    date,
    week,
    show,
    stepWeek: (by: number) => show(shiftDate(date, by * 7)),
  };
}

export type OnThisDay = ReturnType<typeof useOnThisDay>;
