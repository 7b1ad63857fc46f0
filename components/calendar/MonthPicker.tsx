import {useState} from 'react';
import {Text} from 'react-native';

import ChipSet from '@/components/common/ChipSet';
import Icon from '@/components/common/Icon';
import Sheet from '@/components/common/Sheet';
import Tap from '@/components/common/Tap';
import {BAR_TEXT_SCALE} from '@/constants/theme';
import {firstOfMonth, yearOf} from '@/domain/calendar';
import type {CalendarState} from '@/hooks/calendar/useDiaryMonth';
import {useStatusAnnouncement} from '@/hooks/common/useAnnouncement';
import {formats} from '@/services/formats';

/** A chip for each of so many months, `apart` months from one to the next. */
const chipsFrom = (
  first: string,
  length: number,
  apart: number,
  name: (month: string) => string,
) =>
  Object.fromEntries(
    Array.from({length}, (_, index) => firstOfMonth(first, index * apart)).map(
      month => [month, {label: name(month)}],
    ),
  );

/** The month's name, which opens a jump to any month of the diary's years. */
export default function MonthPicker({calendar}: {calendar: CalendarState}) {
  const {month, firstYear, lastYear, showMonth} = calendar;
  const [open, setOpen] = useState(false);
  const name = formats.monthAndYear(month);
  useStatusAnnouncement(name);
  return (
    <>
      <Tap
        aria-label={`${name}. Go to another month or year`}
        className="flex-1 flex-row items-center gap-1"
        onPress={() => setOpen(true)}
      >
        <Text
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="shrink text-heading font-bold tracking-tight text-ink"
        >
          {name}
        </Text>
        <Icon name="chevron-down" tone="accent" />
      </Tap>
      {open && (
        <Sheet title="Go to" onClose={() => setOpen(false)}>
          <ChipSet
            headed
            label="Year"
            looks={chipsFrom(
              lastYear + month.slice(4),
              lastYear - firstYear + 1,
              -12,
              date => String(yearOf(date)),
            )}
            selected={[month]}
            onToggle={showMonth}
          />
          <ChipSet
            headed
            label="Month"
            looks={chipsFrom(`${yearOf(month)}-01-01`, 12, 1, formats.month)}
            selected={[month]}
            onToggle={chosen => {
              showMonth(chosen);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
