import {dateOf} from '@/domain/dates';
import {formats} from '@/services/formats';
import {services, type DateTimeInputProps} from '@/services/services';

import Button from './Button';

/** The platform's own date or time picker. */
export default function DateTimeField(
  props: Omit<DateTimeInputProps, 'renderButton'>,
) {
  const {DateTimeInput} = services();
  const {mode, value} = props;
  const text =
    mode === 'date' ? formats.shortDate(dateOf(value)) : formats.time(value);
  return (
    <DateTimeInput
      {...props}
      renderButton={open => <Button look="plain" label={text} onPress={open} />}
    />
  );
}
