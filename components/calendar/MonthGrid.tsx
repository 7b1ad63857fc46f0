import {createContext, useContext} from 'react';
import {Calendar, type DateData} from 'react-native-calendars';

import {staysDuring} from '@/domain/stays';
import type {CalendarState} from '@/hooks/calendar/useDiaryMonth';
import {firstWeekday} from '@/services/firstWeekday';

import DayCell from './DayCell';
import {SwipedDays} from './Paging';
import WeekdayLetters from './WeekdayLetters';

const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 2};
const FLUSH = {paddingLeft: 0, paddingRight: 0};

// The library hands a day no props of ours.
const CalendarContext = createContext<CalendarState | null>(null);

function Day({date: given}: {date?: DateData}) {
  const calendar = useContext(CalendarContext);
  if (!calendar || !given) return null;
  const date = given.dateString;
  return (
    <DayCell
      date={date}
      entries={calendar.days[date]}
      stay={staysDuring(calendar.stays, date).at(0)}
      isToday={date === calendar.today}
      selected={date === calendar.day}
      onPress={calendar.toggleDay}
    />
  );
}

export default function MonthGrid({calendar}: {calendar: CalendarState}) {
  return (
    <CalendarContext value={calendar}>
      <SwipedDays onStep={calendar.stepMonth}>
        <Calendar
          key={calendar.month}
          current={calendar.month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={WeekdayLetters}
          dayComponent={Day}
          theme={THEME}
          style={FLUSH}
        />
      </SwipedDays>
    </CalendarContext>
  );
}
