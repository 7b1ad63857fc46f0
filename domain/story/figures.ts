import type {Formats} from '../formats';
import type {Story} from './story';

/** A story's totals, the most telling first. A journey counts its unwritten days too. */
export function listFigures(story: Story, journey: boolean, formats: Formats) {
  const {days, daysWritten, cities, metres, photos, entries} = story;
  const counted = (amount: number, one: string, many?: string) =>
    amount > 0 && formats.figure(amount, one, many);
  return [
    counted(journey ? days : daysWritten, 'day'),
    counted(cities, 'city', 'cities'),
    metres > 0 && {value: formats.distance(metres), unit: 'travelled'},
    counted(photos, 'photo'),
    counted(entries.length, 'entry', 'entries'),
  ].filter(figure => figure !== false);
}
