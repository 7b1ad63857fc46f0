import {View} from 'react-native';

import DayCell from '@/components/calendar/DayCell';
import {SwipedDays} from '@/components/calendar/Paging';
import WeekdayLetters from '@/components/calendar/WeekdayLetters';
import type {OnThisDay} from '@/hooks/onThisDay/useOnThisDay';

export default function WeekStrip({
  today,
  date,
  week,
  show,
  stepWeek,
}: OnThisDay) {
  return (
    <SwipedDays onStep={stepWeek}>
      <WeekdayLetters />
      <View className="flex-row justify-around">
        {Object.entries(week).map(([day, memories]) => (
          <DayCell
            key={day}
            date={day}
            entries={memories}
            isToday={day === today}
            selected={day === date}
            onPress={show}
          />
        ))}
      </View>
    </SwipedDays>
  );
}
