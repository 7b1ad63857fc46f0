import {Text, View} from 'react-native';

import {BAR_TEXT_SCALE} from '@/constants/theme';
import {weekOf} from '@/domain/calendar';
import {firstWeekday} from '@/services/firstWeekday';
import {formats} from '@/services/formats';

const ANY_WEEK = weekOf('2001-01-01', firstWeekday);

/** Hidden from screen readers, since each day says its own weekday. */
export default function WeekdayLetters() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {ANY_WEEK.map(date => (
        <Text
          key={date}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="flex-1 text-center text-caption text-soft"
        >
          {formats.weekdayLetter(date)}
        </Text>
      ))}
    </View>
  );
}
