import {inZone, wallTime} from '@/domain/dates';
import {deviceZone} from '@/services/device';
import {formats} from '@/services/formats';

/** "today at 09:41", in the device's zone. `today` is from useToday, which follows midnight. */
export function describeInstant(instant: number, today: string) {
  const when = inZone(instant, deviceZone());
  const day =
    when.localDate === today ? 'today' : formats.shortDate(when.localDate);
  return `${day} at ${formats.time(wallTime(when))}`;
}
