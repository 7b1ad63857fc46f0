import type {Entry, Mood, Weather} from '@/domain/records/schemas';

import type {Landscape} from '../media/drawLandscape';

export type GroupName = 'Travel' | 'Food' | 'Family' | 'Outdoors' | 'Work';

export type Extras = Partial<Pick<Entry, 'kind' | 'resurface' | 'starred'>> & {
  group?: GroupName;
  pictures?: Landscape[];
  nights?: number;
  /** A walk's corners after its start, as latitude and longitude. */
  corners?: [number, number][];
};

/** Short for an entry. A date of "-2" is today's, two years ago. */
export type Page = [
  when: `${string} ${number}:${number}`,
  spot: [name: string, lat: number, lng: number],
  mood: Mood | null,
  weather: Weather | null,
  title: string | null,
  body: string,
  extras?: Extras,
];

export type Town = {
  city: string;
  countryCode: string;
  zone: string;
  group?: GroupName;
  pages: Page[];
};
