import fc from 'fast-check';

import {Atlas} from '@/domain/atlas/atlas';
import {ALL_TIME} from '@/domain/atlas/period';
import {visitedPlaces} from '@/domain/atlas/places';
import {parseSelection, selectedEntries} from '@/domain/atlas/selection';
import {shiftDate} from '@/domain/dates';
import {encodeRoute} from '@/domain/walks/route';

import {anEntry} from '../../support/entries';
import {anAccount} from '../../support/nodeAccount';
import {settle} from '../../support/nodeEditing';
import {servingSites} from '../../support/places';

const LISBON = {lat: 38.72, lng: -9.14, city: 'Lisbon', countryCode: 'PT'};
const BERLIN = {lat: 52.52, lng: 13.4, city: 'Berlin', countryCode: 'DE'};
const OREGON = {lat: 45.52, lng: -122.68, city: 'Portland', countryCode: 'US'};
const MAINE = {...OREGON, lat: 43.66, lng: -70.26};
const NOWHERE = {lat: null, lng: null};
const FACETS = ['country', 'city', 'month', 'weather'];

const on = (day, fields) => anEntry({at: `${day}T12:00:00Z`, ...fields});

function atlasOf(entries) {
  const atlas = new Atlas();
  entries.forEach(entry => atlas.count(entry, 1));
  return atlas;
}

const rows = (atlas, period, facet) =>
  visitedPlaces(atlas, period, facet).map(({name, tally}) => ({
    name,
    entries: tally.entries,
    ...tally.visits(),
  }));

test('entries in Lisbon and Berlin, and a track between them, make 2 countries', () => {
  const track = encodeRoute([
    [LISBON, {lat: 40.42, lng: -3.7}, {lat: 48.86, lng: 2.35}, BERLIN],
  ]);
  const atlas = atlasOf([
    on('2024-05-01', LISBON),
    on('2024-05-02', {...LISBON, kind: 'walk', ...track}),
    on('2024-09-30', BERLIN),
  ]);
  for (const period of [ALL_TIME, '2024']) {
    expect(atlas.page(period).distanceM).toBe(track.distanceM);
    expect(rows(atlas, period, 'country')).toEqual([
      {name: 'Portugal', entries: 2, first: '2024-05-01', last: '2024-05-02'},
      {name: 'Germany', entries: 1, first: '2024-09-30', last: '2024-09-30'},
    ]);
  }
});

test('a stay over New Year gives each year its own nights and days', () => {
  const atlas = atlasOf([
    on('2023-12-29', {...BERLIN, kind: 'stay', lastDate: '2024-01-03'}),
  ]);
  expect(atlas.years()).toEqual(['2024', '2023']);
  expect(
    [ALL_TIME, '2023', '2024'].map(period => atlas.page(period).nights),
  ).toEqual([5, 3, 2]);
  expect(rows(atlas, '2024', 'city')).toEqual([
    {name: 'Berlin', entries: 1, first: '2024-01-01', last: '2024-01-03'},
  ]);
});

test('two cities of one name in one country are two cities', () => {
  const atlas = atlasOf(
    [OREGON, MAINE, {...OREGON, lat: 45.6}].map(place =>
      on('2024-05-01', place),
    ),
  );
  expect(rows(atlas, ALL_TIME, 'city').map(row => row.entries)).toEqual([2, 1]);
});

test('an entry with no place, or not looked up yet, counts as an entry and as no place', () => {
  const page = atlasOf([anEntry(NOWHERE), anEntry()]).page(ALL_TIME);
  expect([
    page.all.entries,
    page.country.size,
    page.city.size,
    page.unnamed,
  ]).toEqual([2, 0, 0, 1]);
});

test('a link that makes no sense leads to every entry', () => {
  for (const link of [
    {period: '2024', facet: 'month', key: '13'},
    {period: [], facet: 'constructor', key: 1},
  ])
    expect(parseSelection(link)).toMatchObject({
      period: ALL_TIME,
      facet: 'all',
    });
});

const entries = fc.array(
  fc
    .record({
      day: fc.nat(40).map(step => shiftDate('2022-12-20', step * 19)),
      nights: fc.constantFrom(0, 0, 19, 400),
      place: fc.constantFrom(LISBON, BERLIN, OREGON, MAINE, NOWHERE),
      mood: fc.constantFrom('calm', 'sad', null),
      weather: fc.constantFrom('sunny', 'foggy', null),
      distanceM: fc.constantFrom(null, 0.1, 1234.7),
    })
    .map(({day, nights, place, ...fields}) =>
      on(day, {
        ...place,
        ...fields,
        lastDate: nights ? shiftDate(day, nights) : null,
      }),
    ),
);

test('counting entries out leaves the atlas as if they had never been in', () => {
  const contents = atlas =>
    [ALL_TIME, ...atlas.years()].map(period => {
      const page = atlas.page(period);
      const tallies = facet =>
        [...page[facet].values()]
          .map(tally =>
            JSON.stringify([tally.entries, tally.moods(), tally.visits?.()]),
          )
          .sort();
      return [
        period,
        page.nights,
        page.distanceM,
        page.all.moods(),
        FACETS.map(tallies),
      ];
    });
  fc.assert(
    fc.property(entries, entries, entries, (kept, gone, later) => {
      const atlas = atlasOf([...gone, ...kept]);
      gone.forEach(entry => atlas.count(entry, -1));
      later.forEach(entry => atlas.count(entry, 1));
      expect(contents(atlas)).toEqual(contents(atlasOf([...kept, ...later])));
    }),
    {seed: 5},
  );
});

test('every row and bar opens as many entries as it counts', () => {
  fc.assert(
    fc.property(entries, timeline => {
      const atlas = atlasOf(timeline);
      for (const period of [ALL_TIME, ...atlas.years()])
        for (const facet of FACETS)
          for (const [key, tally] of atlas.page(period)[facet])
            expect(
              selectedEntries(atlas, timeline, {period, facet, key}),
            ).toHaveLength(tally.entries);
    }),
    {seed: 5},
  );
});

test('a stay that is written at check-in counts its nights as they pass', async () => {
  jest.useFakeTimers({now: Date.parse('2024-12-30T18:00Z')});
  const {diary, atlas} = await anAccount();
  await diary.saveEntry(
    anEntry({kind: 'stay', at: '2024-12-30T17:00Z', lastDate: '2025-01-03'}),
    null,
  );
  const counts = [];
  for (const today of ['2024-12-30', '2024-12-31', '2025-01-09']) {
    jest.setSystemTime(Date.parse(`${today}T18:00Z`));
    atlas.catchUp(today);
    await settle();
    const counted = atlas.state.getState().counted.atlas;
    counts.push([counted.page('all').nights, counted.years().length]);
  }
  jest.useRealTimers();
  expect(counts).toEqual([
    [0, 1],
    [1, 1],
    [4, 2],
  ]);
});

test('namesakes go by their regions, and by where they lie until those are known', async () => {
  jest.useFakeTimers();
  const towns = [
    {...OREGON, name: 'Portland', region: 'Oregon'},
    {...MAINE, name: 'Portland', region: 'Maine'},
  ];
  const {diary, atlas} = await anAccount({call: servingSites(towns)});
  const names = () =>
    rows(atlas.state.getState().counted.atlas, ALL_TIME, 'city').map(
      ({name}) => name,
    );
  await diary.put(
    'entries',
    [OREGON, MAINE].map(city => anEntry({...city, lookedUp: true})),
  );
  await jest.advanceTimersByTimeAsync(500);
  const atFirst = names();
  await jest.advanceTimersByTimeAsync(3000);
  jest.useRealTimers();

  expect(atFirst).toEqual(['Portland (east)', 'Portland (west)']);
  expect(names()).toEqual(['Portland (Maine)', 'Portland (Oregon)']);
});
