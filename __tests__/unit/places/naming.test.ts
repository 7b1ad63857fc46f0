import {isChanged} from '@/domain/draft';
import {applyLookup, applyLookupToDraft, movePin} from '@/domain/places/naming';
import {nameToOffer} from '@/domain/places/ownNames';
import {countPlace, findOwnPlaces} from '@/domain/places/ownPlaces';

import {anEntry} from '../../support/entries';

const PORTO = {name: 'Ribeira, Porto', city: 'Porto', countryCode: 'PT'};
const BERLIN = {name: 'Mitte, Berlin', city: 'Berlin', countryCode: 'DE'};
const IN_BERLIN = {lat: 52.52, lng: 13.405};

const named = (entry, place) => ({
  ...entry,
  ...applyLookup(entry, entry, place),
});
const moved = entry => ({...entry, ...movePin(entry, IN_BERLIN)});

test('a name that arrives leaves an untouched draft unchanged', () => {
  const opened = {entry: anEntry(), attachments: []};
  const draft = {...opened, opened, isNew: true};
  const after = {...draft, ...applyLookupToDraft(draft, draft.entry, PORTO)};

  expect(after.entry.placeName).toBe('Ribeira, Porto');
  expect(isChanged(after)).toBe(false);
});

test('a moved pin loses its looked-up name at once, and gets the new one', () => {
  const entry = moved(named(anEntry(), PORTO));
  expect(entry).toMatchObject({placeName: null, city: null, countryCode: null});
  expect(named(entry, BERLIN).placeName).toBe('Mitte, Berlin');
});

test("the diarist's own name outlasts lookups and moves", () => {
  const entry = moved(named(anEntry({placeName: 'Home'}), PORTO));
  expect(named(entry, BERLIN)).toMatchObject({
    placeName: 'Home',
    city: 'Berlin',
  });
});

test('the answer for where the pin used to be is ignored', () => {
  const entry = anEntry();
  expect(applyLookup(moved(entry), entry, PORTO)).toBeNull();
});

test("the name on offer is the last that was the diarist's own", () => {
  const near = [
    named(anEntry(), PORTO),
    anEntry({placeName: 'Home'}),
    anEntry({placeName: 'The new flat'}),
  ];
  expect(nameToOffer(named(anEntry(), PORTO), near)).toBe('Home');
  expect(nameToOffer(anEntry({placeName: 'The roof'}), near)).toBeNull();
});

test("the diary's places are found by the start of any word, the most used first", () => {
  const places = new Map();
  for (const [placeName, city] of [
    ['Home', 'Berlin'],
    ['Home', 'Porto'],
    ['Home', 'Porto'],
    ['Café São Bento', 'Porto'],
    ['JR京都駅', 'Kyoto'],
  ])
    countPlace(places, anEntry({placeName, city}));
  countPlace(places, anEntry({placeName: 'Home', lat: null, lng: null}));
  const find = query =>
    findOwnPlaces([...places.values()], query).map(
      ({name, entry, count}) => `${name} ${entry.city} ${count}`,
    );

  expect(find('ho')).toEqual(['Home Porto 2', 'Home Berlin 1']);
  expect(find('home berl')).toEqual(['Home Berlin 1']);
  expect(find('sao cafe')).toEqual(['Café São Bento Porto 1']);
  expect(find('京都')).toEqual(['JR京都駅 Kyoto 1']);
  expect(find('ome')).toEqual([]);
});
