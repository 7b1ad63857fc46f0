import {MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import type {Atlas} from '@/domain/atlas/atlas';
import {ALL_TIME, type Period} from '@/domain/atlas/period';
import {nameCity} from '@/domain/atlas/places';
import type {Selection} from '@/domain/atlas/selection';
import type {PlaceTally, Tally} from '@/domain/atlas/tally';
import {countryName} from '@/domain/countries';
import {joinWithDots} from '@/domain/text';
import {formats} from '@/services/formats';

export const PLACE_HEADINGS = {country: 'Countries', city: 'Cities'};

const LOOKS: Partial<Record<string, {label: string}>> = {
  ...MOOD_LOOKS,
  ...WEATHER_LOOKS,
  stay: {label: 'Stays'},
  walk: {label: 'Walks'},
};

/** Some day in the month MM, for formatting its name. */
export const dayIn = (month: string) => `2000-${month}-01`;

export const during = (subject: string, period: Period) =>
  period === ALL_TIME ? subject : `${subject} in ${period}`;

export function describeSelection(
  atlas: Atlas,
  {period, facet, key}: Selection,
) {
  if (facet === 'month')
    return period === ALL_TIME
      ? `Every ${formats.longMonth(dayIn(key))}`
      : formats.monthAndYear(`${period}-${key}-01`);
  const city = atlas.cities.get(key);
  const subject =
    facet === 'country'
      ? countryName(key)
      : city
        ? nameCity(atlas, city)
        : LOOKS[key]?.label;
  return during(subject ?? 'Entries', period);
}

/** Empty where no entry has a mood. */
export function describeMoods(tally: Tally) {
  const mood = tally.commonestMood();
  if (mood) return `most often ${MOOD_LOOKS[mood].label.toLowerCase()}`;
  return tally.hasMoods() ? 'mixed moods' : '';
}

/** "12 entries · most often calm" */
export const describeTally = (tally: Tally) =>
  joinWithDots(formats.entries(tally.entries), describeMoods(tally));

export function describeVisits(tally: PlaceTally) {
  const visits = tally.visits();
  return visits ? formats.dateRange(visits.first, visits.last) : '';
}
