import {Atlas} from '@/domain/atlas/atlas';
import {ALL_TIME, yearToReview} from '@/domain/atlas/period';
import {newCitiesIn, visitedPlaces} from '@/domain/atlas/places';
import {tallyOf} from '@/domain/atlas/tally';
import {reviewYear} from '@/domain/atlas/year';
import {parseEntrySet, resolveEntrySet} from '@/domain/entrySet';
import {createFormats} from '@/domain/formats';
import {outlineLand} from '@/domain/map/land';
import {chooseCoverPhotos} from '@/domain/story/covers';
import {drawRoutePicture} from '@/domain/story/routePicture';
import {listScenes} from '@/domain/story/scenes';
import {composeStory} from '@/domain/story/story';
import {newestFirst} from '@/domain/timeline';

import {anEntry} from '../../support/entries';

const TOKYO = {lat: 35.68, lng: 139.77, city: 'Tokyo', countryCode: 'JP'};
const KYOTO = {lat: 35.01, lng: 135.77, city: 'Kyoto', countryCode: 'JP'};

const on = (date, id, fields) => anEntry({at: `${date}T12:00Z`, id, ...fields});

const timeline = [
  on('2025-03-01', 'earlier', TOKYO),
  on('2026-12-01', 'arrival', {...TOKYO, mood: 'excited'}),
  on('2026-12-02', 'private', {...TOKYO, starred: true, resurface: false}),
  on('2026-12-03', 'unpinned', {lat: null, lng: null}),
  on('2026-12-05', 'best', {...KYOTO, starred: true, lastDate: '2026-12-08'}),
].sort(newestFirst);
const trip = timeline.slice(0, -1);

const albums = new Map(
  Object.entries({
    arrival: ['video', 'photo', 'photo'],
    private: ['photo'],
    best: ['photo'],
  }).map(([entryId, kinds]) => [
    entryId,
    kinds.map((kind, at) => ({id: `${entryId}${at}`, entryId, kind})),
  ]),
);

const ids = list => list.map(({id}) => id);

function atlasOf(entries) {
  const atlas = new Atlas();
  entries.forEach(entry => atlas.count(entry, 1));
  return atlas;
}

test('a story reads oldest first, with a stop for each place and its totals', () => {
  const story = composeStory({title: 'Japan', entries: trip}, albums);
  expect(ids(story.entries)).toEqual([
    'arrival',
    'private',
    'unpinned',
    'best',
  ]);
  expect(story.stops.map(stop => ids(stop.entries))).toEqual([
    ['arrival', 'private'],
    ['best'],
  ]);
  expect(story).toMatchObject({days: 8, cities: 2, photos: 4});
  expect(story.metres / 1000).toBeCloseTo(370, -1);
});

test("a cover leads with a starred entry's photo, and never has one that is not to resurface", () => {
  expect(ids(chooseCoverPhotos(trip, albums, 5))).toEqual([
    'best0',
    'arrival1',
    'arrival2',
  ]);
});

test('Play passes by an entry that is not to resurface', () => {
  expect(
    listScenes(trip, albums).scenes.map(
      ({entry, photo}) => (photo ?? entry).id,
    ),
  ).toEqual(['arrival1', 'arrival2', 'unpinned', 'best0']);
});

test("a year has its days' moods, a photo for each month, and its new cities", () => {
  const {days, months} = reviewYear(timeline, albums, '2026');
  expect(days.size).toBe(4);
  expect(days.get('2026-12-01')).toBe('excited');
  expect(months.map(({photo}) => photo?.id).slice(10)).toEqual([
    undefined,
    'best0',
  ]);
  expect(newCitiesIn(atlasOf(timeline), '2026')).toMatchObject([
    {name: 'Kyoto'},
  ]);
});

test('in January the Atlas opens on the year that has just ended', () => {
  expect(yearToReview(['2027', '2026'], '2027-01-31')).toBe('2026');
  expect(yearToReview(['2027', '2026'], '2027-02-01')).toBe('2027');
  expect(yearToReview(['2027'], '2027-01-08')).toBe('2027');
});

test('four entries in four moods have no commonest', () => {
  const moods = ['happy', 'sad', 'calm', 'tired'].map(mood => ({mood}));
  expect(tallyOf(moods).commonestMood()).toBeNull();
  expect(tallyOf([...moods, {mood: 'sad'}]).commonestMood()).toBe('sad');
});

test('cities of one name are told apart', () => {
  const atlas = atlasOf(
    [
      {lat: 45.52, lng: -122.68, city: 'Portland', countryCode: 'US'},
      {lat: 43.66, lng: -70.26, city: 'Portland', countryCode: 'US'},
      {lat: 37.88, lng: -4.78, city: 'Córdoba', countryCode: 'ES'},
      {lat: -31.42, lng: -64.19, city: 'Córdoba', countryCode: 'AR'},
    ].map(anEntry),
  );
  expect(visitedPlaces(atlas, ALL_TIME, 'city').map(({name}) => name)).toEqual([
    'Córdoba (Argentina)',
    'Córdoba (Spain)',
    'Portland (east)',
    'Portland (west)',
  ]);
});

test.each([
  ['year:2025', '2025', 1],
  ['month:2026-12', 'December 2026', 4],
  ['trip:2026-11-29:2026-12-05', 'Tokyo and Kyoto', 4],
  ['group:gone', 'Deleted group', 0],
  ['list:forgotten', 'Entries', 0],
])('the set %s is called %s', (link, title, count) => {
  const found = resolveEntrySet(parseEntrySet(link), {
    timeline,
    groups: [],
    formats: createFormats({locale: 'en-GB'}),
    trips: () => [{first: '2026-12-01', last: '2026-12-08', entries: trip}],
    list: () => undefined,
  });
  expect([found.title, found.entries.length]).toEqual([title, count]);
});

test.each(['month:2026-13', 'year', 'trip:1', undefined])(
  '%j names no set',
  link => expect(parseEntrySet(link)).toBeUndefined(),
);

test.each([
  ['en-GB', '2028-12-01', '2028-12-14', '1–14 December 2028'],
  ['en-US', '2026-12-01', '2026-12-14', 'December 1–14, 2026'],
  ['ja', '2026-12-01', '2026-12-12', '2026年12月1–12日'],
  ['en-GB', '2026-03-28', '2026-04-03', '28 Mar – 3 Apr 2026'],
  ['en-GB', '2025-12-29', '2026-01-03', '29 Dec 2025 – 3 Jan 2026'],
])('in %s, %s to %s reads %s', (locale, first, last, words) => {
  expect(createFormats({locale}).dateRange(first, last)).toBe(words);
});

test('a drawn route over the date line has its stops in the picture, and land only where there is some', () => {
  const size = {width: 358, height: 120};
  const fijiAndSamoa = [
    {lat: -18.14, lng: 178.44},
    {lat: -13.83, lng: -171.76},
  ];
  const {stops, land} = drawRoutePicture(fijiAndSamoa, size);
  expect(stops[0].x).toBeGreaterThan(0);
  expect(stops[1].x).toBeGreaterThan(stops[0].x);
  expect(stops[1].x).toBeLessThan(size.width);
  expect(land).toMatch(/^(M[\d. -]+Z)+$/);
  expect(outlineLand({lat: -45, lng: -125, zoom: 5}, size)).toBe('');
});
