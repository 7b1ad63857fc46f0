import {countryName} from '../countries';
import type {Formats} from '../formats';
import type {Entry, Mood} from '../records/schemas';
import {listFigures} from '../story/figures';
import {openingWords} from '../story/openingWords';
import type {Story} from '../story/story';

/** What a postcard says. It never has coordinates, not even for a place with no name. */
export type Postcard = {
  place: string | null;
  /** The country, or a story's totals. */
  about: string | null;
  date: string;
  mood: Mood | null;
  title: string | null;
  words: string;
};

export const postcardOfEntry = (entry: Entry, formats: Formats): Postcard => ({
  place: entry.placeName ?? entry.city,
  about: entry.countryCode && countryName(entry.countryCode),
  date: formats.longDate(entry.localDate),
  mood: entry.mood,
  title: entry.title,
  words: openingWords(entry.body),
});

/** The mood and the words are those of one of its entries, if any may be shown. */
export const postcardOfStory = (
  story: Story,
  journey: boolean,
  entry: Entry | undefined,
  formats: Formats,
): Postcard => ({
  place: story.title,
  about: listFigures(story, journey, formats)
    .slice(0, 3)
    .map(({value, unit}) => `${value} ${unit}`)
    .join(' · '),
  date: formats.dateRange(story.first, story.last),
  mood: entry?.mood ?? null,
  title: null,
  words: openingWords(entry?.body ?? ''),
});

type Shown = {words: boolean; place: boolean};

export const leaveOff = (card: Postcard, shown: Shown): Postcard => ({
  ...card,
  ...(!shown.words && {title: null, words: ''}),
  ...(!shown.place && {place: null, about: null}),
});
