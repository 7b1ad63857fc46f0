import {createCityRegister} from '../atlas/cities';
import {daysBetween} from '../dates';
import {lastDayOf} from '../entry';
import type {Timeline} from '../timeline';
import type {AttachmentsByEntry} from './covers';

/** The totals of some entries, of which there is at least one. */
export function summarise(entries: Timeline, attachments: AttachmentsByEntry) {
  const first = entries[entries.length - 1].localDate;
  const cities = createCityRegister();
  let last = first;
  let daysWritten = 0;
  let photos = 0;
  entries.forEach((entry, at) => {
    const later = entries[at - 1];
    if (lastDayOf(entry) > last) last = lastDayOf(entry);
    if (entry.localDate !== later?.localDate) daysWritten++;
    cities.of(entry);
    for (const {kind} of attachments.get(entry.id) ?? [])
      if (kind === 'photo') photos++;
  });
  return {
    first,
    last,
    days: daysBetween(first, last) + 1,
    daysWritten,
    cities: cities.count(),
    photos,
  };
}
