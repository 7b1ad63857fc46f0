import {useMemo, useState} from 'react';

import {
  daysOfMonth,
  firstOfMonth,
  lastOfMonth,
  yearOf,
} from '@/domain/calendar';
import {staysDuring} from '@/domain/stays';
import {entriesBetween} from '@/domain/timeline';
import {useToday} from '@/hooks/common/useToday';
import {useTimeline} from '@/hooks/timeline/useTimeline';

export function useDiaryMonth() {
  const timeline = useTimeline();
  const today = useToday();
  // A month goes by its first day. With no day chosen, all of it is listed.
  const [{month, day}, setShown] = useState<{month: string; day?: string}>({
    month: firstOfMonth(today),
  });

  const ofMonth = useMemo(
    () => entriesBetween(timeline, month, lastOfMonth(month)),
    [timeline, month],
  );
  const days = useMemo(
    () =>
      Object.fromEntries(
        daysOfMonth(month).map(date => [
          date,
          entriesBetween(ofMonth, date, date),
        ]),
      ),
    [ofMonth, month],
  );
  const stays = useMemo(
    () => staysDuring(timeline, month, lastOfMonth(month)),
    [timeline, month],
  );
  const years = [
    timeline[0]?.localDate,
    timeline.at(-1)?.localDate,
    month,
    today,
  ].map(date => yearOf(date ?? today));

  return {
    today,
    month,
    day,
    days,
    stays,
    entries: day ? [...days[day], ...staysDuring(stays, day)] : ofMonth,
    firstYear: Math.min(...years),
    lastYear: Math.max(...years),
    showMonth: (date: string) => setShown({month: firstOfMonth(date)}),
    stepMonth: (by: number) => setShown({month: firstOfMonth(month, by)}),
    toggleDay: (date: string) =>
      setShown({month, day: date === day ? undefined : date}),
  };
}

export type CalendarState = ReturnType<typeof useDiaryMonth>;
