import {View} from 'react-native';

import type {CalendarState} from '@/hooks/calendar/useDiaryMonth';

import MonthGrid from './MonthGrid';
import MonthPicker from './MonthPicker';
import {StepButtons} from './Paging';

/** The month on paper, down to the lip of the sheet that lists its entries. */
export default function MonthView({calendar}: {calendar: CalendarState}) {
  return (
    <View className="bg-paper">
      <View className="flex-row items-center pb-1 pl-4 pr-2">
        <MonthPicker calendar={calendar} />
        <StepButtons unit="month" onStep={calendar.stepMonth} />
      </View>
      <MonthGrid calendar={calendar} />
      <View className="h-3.5 overflow-hidden">
        <View className="h-12 rounded-t-sheet bg-wash" />
      </View>
    </View>
  );
}
