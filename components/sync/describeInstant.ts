import {inZone, wallTime} from '@/domain/dates';
import {deviceZone, hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';

/** "today at 09:41", in the device's zone. */
export function describeInstant(instant: number) {
  const when = inZone(instant, deviceZone());
  const isToday = when.localDate === hereAndNow().localDate;
  const day = isToday ? 'today' : formats.shortDate(when.localDate);
  return `${day} at ${formats.time(wallTime(when))}`;
}
