import {yearOf} from '@/domain/calendar';
import type {Timeline} from '@/domain/timeline';
import {formats} from '@/services/formats';

/** "3 earlier entries here, first in 2019", as seen from an entry's own date. */
export function describeVisits(visits: Timeline, date: string) {
  const later = visits.filter(visit => visit.localDate > date).length;
  const earlier = visits.length - later;
  const describeCount = (count: number, when: string) =>
    `${formats.count(count, `${when} entry`, `${when} entries`)} here`;

  if (!earlier)
    return `${describeCount(later, 'later')}, ${later > 1 ? 'last ' : ''}in ${yearOf(visits[0].localDate)}`;
  const firstYear = yearOf(visits[visits.length - 1].localDate);
  const before = `${describeCount(earlier, 'earlier')}, ${earlier > 1 ? 'first ' : ''}in ${firstYear}`;
  return later ? `${before}, and ${formats.number(later)} later` : before;
}
