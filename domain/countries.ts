import flags from 'countries-list/minimal/countries.emoji.min.json';
import names from 'countries-list/minimal/countries.en.min.json';

type ByCode = Partial<Record<string, string>>;

/** From an ISO 3166-1 alpha-2 code. Hermes has no Intl.DisplayNames. */
export const countryName = (code: string) => (names as ByCode)[code] ?? code;

export const flagOf = (code: string | null) =>
  (flags as ByCode)[code ?? ''] ?? '🌐';
