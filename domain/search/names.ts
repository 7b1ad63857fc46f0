import {countryName} from '../countries';
import {fold} from './fold';

/** What people call a country when it is not the name that the app shows. */
const SHORT_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK, Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, America',
};

/** Every name of a country, folded. */
export const foldCountry = (code: string) =>
  fold([countryName(code), SHORT_NAMES[code]].filter(Boolean).join(', '));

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
