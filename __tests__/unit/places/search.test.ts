import {mergeResults, nameFromResult} from '@/domain/places/found';
import {openCellNames} from '@/domain/places/nameIndex';
import {kmBetween} from '@/domain/places/ranking';
import {searchNames} from '@/domain/places/search';

import {gazetteer} from '../../support/gazetteer';

test.each([
  ['munchen', 'Munich', 'Bavaria, Germany'],
  ['MÜNCHEN', 'Munich', 'Bavaria, Germany'],
  ['서울', 'Seoul', 'South Korea'],
  ['москва', 'Moscow', 'Russia'],
  ['sao paulo', 'São Paulo', 'Brazil'],
  ['springfield il', 'Springfield', 'Illinois, United States'],
  ['Springfield, Missouri, USA', 'Springfield', 'Missouri, United States'],
  ['paris', 'Paris', 'Île-de-France, France'],
  ['paris tx', 'Paris', 'Texas, United States'],
  ['san jose costa rica', 'San José', 'Costa Rica'],
  ['saint louis mo', 'St. Louis', 'Missouri, United States'],
  ['williamsburg new york', 'Williamsburg', 'New York City, United States'],
  ['lond', 'London', 'England, United Kingdom'],
  ['lhr', 'London Heathrow Airport', 'London, United Kingdom'],
  ['bali', 'Bali', 'Indonesia'],
  ['deutschland', 'Germany', 'Country'],
  ['Istanbul, Turkey', 'Istanbul', 'Türkiye'],
  ['Prague, Czech Republic', 'Prague', 'Czechia'],
  ['Dubai, UAE', 'Dubai', 'United Arab Emirates'],
  ['Great Britain', 'United Kingdom', 'Country'],
  ['Korea', 'South Korea', 'Country'],
  ['Lisbon, Lusitania', 'Lisbon', 'Portugal'],
  ['springfield illinois downtown', 'Springfield', 'Illinois, United States'],
  ['Eiffel Tower', 'Eiffel Tower', 'Paris, France'],
  ['yosemite', 'Yosemite National Park', 'United States'],
  ['mount fuji', 'Mount Fuji', 'Japan'],
  ['lake como', 'Lake Como', 'Italy'],
  ['como', 'Como', 'Lombardy, Italy'],
  ['mallorca', 'Mallorca', 'Spain'],
  ['Lake Louise', 'Lake Louise', 'Canada'],
  ['Bruges', 'Brugge', 'Flanders, Belgium'],
  ['lisbn', 'Lisbon', 'Portugal'],
  ['new yrok', 'New York City', 'New York, United States'],
  ['barcellona spain', 'Barcelona', 'Catalonia, Spain'],
  ['Hanoi', 'Hanoi', 'Vietnam'],
  ['Huế', 'Huế', 'Thừa Thiên Huế Province, Vietnam'],
  ['Ho Chi Minh City', 'Ho Chi Minh City', 'Vietnam'],
])('"%s" finds %s first', (query, name, detail) => {
  expect(gazetteer.search(query)[0]).toMatchObject({name, detail});
});

test('places that are called as typed come before those that only some language calls so', () => {
  const found = gazetteer.search('Porto', {lat: 41, lng: -9}).slice(0, 5);
  expect(found.filter(({name}) => !name.includes('Porto'))).toEqual([]);
});

test('the nearer of two namesakes comes first', () => {
  const country = near => gazetteer.search('cambridge', near)[0].countryCode;
  expect(country({lat: 42, lng: -71})).toBe('US');
  expect(country({lat: 52, lng: 0})).toBe('GB');
});

test.each(['zzzzqq', '...', '(.+)', '__proto__'])(
  '"%s" finds nothing',
  query => {
    expect(gazetteer.search(query)).toEqual([]);
  },
);

test('a country is framed whole, but without its far islands', () => {
  function frames(country: string, town: string) {
    const [frame] = gazetteer.search(country);
    return kmBetween(frame, gazetteer.search(town)[0]) <= frame.radiusM / 1000;
  }
  expect(frames('portugal', 'porto')).toBe(true);
  expect(frames('portugal', 'funchal')).toBe(false);
  expect(frames('japan', 'sapporo')).toBe(true);
  expect(frames('japan', 'kagoshima')).toBe(true);
});

test('a kept cell finds its own towns and landmarks as the server does', () => {
  const paris = [openCellNames(gazetteer.cutCell({lat: 48, lng: 2}))];
  for (const query of [
    'versailles',
    'tour eiffel',
    'париж',
    'fontainbleau',
    'ory',
  ])
    expect(searchNames(paris, query)[0]).toEqual(gazetteer.search(query)[0]);
  expect(searchNames(paris, 'tokyo')).toEqual([]);
});

test.each([
  ['paris', ['Paris', 'Paris Baguette']],
  ['pari', ['Paris Baguette']],
])(
  '"%s" puts an exact name before the diary\'s own places, and no other',
  (query, first) => {
    const own = [{name: 'Paris Baguette', exact: false}];
    const world = gazetteer.search(query, {lat: 49, lng: 2});
    const names = mergeResults(own, world).map(place => place.name);
    expect(names.slice(0, first.length)).toEqual(first);
  },
);

test('a chosen landmark names an entry at it, and a chosen town does not', () => {
  const nameAt = (query, point?) => {
    const [place] = gazetteer.search(query);
    return nameFromResult(place, point ?? place);
  };
  expect(nameAt('eiffel tower')).toBe('Eiffel Tower, Paris');
  expect(nameAt('tokyo tower')).toBe('Tokyo Tower');
  expect(nameAt('lake louise')).toBe('Lake Louise');
  expect(nameAt('eiffel tower', {lat: 48.87, lng: 2.35})).toBeNull();
  expect(nameAt('paris')).toBeNull();
});
