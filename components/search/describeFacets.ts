import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import {yearOf} from '@/domain/calendar';
import {shiftDate} from '@/domain/dates';
import type {Group} from '@/domain/records/schemas';
import {NO_GROUP, type Facets} from '@/domain/search/filter';
import {hereAndNow} from '@/services/device';
import {formats} from '@/services/formats';

export const FLAG_LOOKS = {
  starred: {label: 'Starred', icon: 'star-outline'},
  withPhotos: {label: 'With photos', icon: 'image-multiple-outline'},
  noPlace: {label: 'No place', icon: 'map-marker-off-outline'},
} as const;

export const FLAGS = Object.keys(FLAG_LOOKS) as (keyof typeof FLAG_LOOKS)[];

export const NO_GROUP_LOOK = {
  label: 'No group',
  icon: 'folder-off-outline',
} as const;

const wholeYear = (year: number) => ({
  from: `${year}-01-01`,
  to: `${year}-12-31`,
});

export const listDatePresets = (today: string) =>
  Object.entries({
    'Last 30 days': {from: shiftDate(today, -29), to: today},
    'This year': wholeYear(yearOf(today)),
    'Last year': wholeYear(yearOf(today) - 1),
  });

function describeRange({from, to}: Facets) {
  if (from && to) {
    const preset = listDatePresets(hereAndNow().localDate).find(
      ([, range]) => range.from === from && range.to === to,
    );
    return [preset?.[0] ?? formats.dateRange(from, to)];
  }
  if (from) return [`From ${formats.shortDate(from)}`];
  return to ? [`Until ${formats.shortDate(to)}`] : [];
}

/** The values that are set, by the chip that shows them. */
export const describeFacets = (facets: Facets, groups: readonly Group[]) => ({
  Mood: facets.moods.map(mood => MOOD_LOOKS[mood].label),
  Weather: facets.weathers.map(weather => WEATHER_LOOKS[weather].label),
  Dates: [...facets.years, ...describeRange(facets)],
  Group: facets.groupIds.flatMap(id =>
    id === NO_GROUP
      ? NO_GROUP_LOOK.label
      : (groups.find(group => group.id === id)?.name ?? []),
  ),
  More: [
    ...FLAGS.filter(flag => facets[flag]).map(flag => FLAG_LOOKS[flag].label),
    ...facets.kinds.map(kind => KIND_LOOKS[kind].label),
    ...facets.tags,
  ],
});
