import {fold} from './fold';
import {namesOfCountry} from '../places/countryNames';

const HAS_FILLER_WORD = /\b(the|of)\b/i;

/** A country's names, folded. A nickname with "the" or "of" would match those words. */
export function foldCountry(code: string) {
  const [shown, ...nicknames] = namesOfCountry(code);
  return fold(
    [shown, ...nicknames.filter(name => !HAS_FILLER_WORD.test(name))].join(
      ', ',
    ),
  );
}

const ENGLISH_MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** From a month's folded name to how it stands in a date: april is -04-. */
export type Months = ReadonlyMap<string, string>;

/** In English, and in the device's language, which the headings use. */
export const listMonths = (nameMonth?: (date: string) => string): Months =>
  new Map(
    ENGLISH_MONTHS.flatMap((english, index) => {
      const part = `-${String(index + 1).padStart(2, '0')}-`;
      const local = nameMonth ? fold(nameMonth(`2000${part}01`)) : english;
      return [english, local].map(name => [name, part] as const);
    }),
  );
