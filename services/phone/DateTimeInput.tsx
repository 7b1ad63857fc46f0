import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import type {DateTimeInputProps} from '@/services/services';

/** Given a maximum and no minimum, Android moves any day before 1970 to then. */
const EARLIEST_OFFERED = Date.UTC(1900, 0);

export default function DateTimeInput({
  label,
  mode,
  value,
  min,
  max,
  onChange,
  renderButton,
}: DateTimeInputProps) {
  const picker = {
    mode,
    value: new Date(value),
    minimumDate: new Date(min ?? Math.min(value, EARLIEST_OFFERED)),
    maximumDate: max === undefined ? undefined : new Date(max),
    // In UTC the picker shows a wall time as it is, wherever the phone is.
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  // Android's picker is only a dialog, while iOS's is a control of its own.
  return Platform.OS === 'android' ? (
    renderButton(() => DateTimePickerAndroid.open(picker))
  ) : (
    <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
  );
}
