import {KIND_LOOKS, MOOD_LOOKS, WEATHER_LOOKS} from '@/constants/looks';
import type {Group} from '@/domain/records/schemas';
import {NO_GROUP, type Facets} from '@/domain/search/filter';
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

function describeRange({from, to}: Facets) {
  if (from && to)
    return [`${formats.shortDate(from)} – ${formats.shortDate(to)}`];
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
