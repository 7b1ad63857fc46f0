import {countryName} from '../countries';
import type {Trip} from './trips';

const distinct = (names: (string | null)[]) =>
  [...new Set(names)].filter(name => name !== null);

function listNames(names: string[]) {
  if (names.length > 3)
    return `${names[0]}, ${names[1]} and ${names.length - 2} more`;
  return [names.slice(0, -1).join(', '), names.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** By its one or two cities, or else its countries, in the order of the journey. */
export function nameTrip({entries, homeCountry}: Trip) {
  const all = [...entries].reverse();
  const abroad = all.filter(
    ({countryCode}) => countryCode && countryCode !== homeCountry,
  );
  const cities = distinct((abroad.length ? abroad : all).map(({city}) => city));
  const countries = distinct(abroad.map(({countryCode}) => countryCode));
  const byCountry = countries.length && (!cities.length || cities.length > 2);
  return (
    listNames(byCountry ? countries.map(countryName) : cities) ||
    (all.find(({placeName}) => placeName)?.placeName ?? 'A trip')
  );
}
