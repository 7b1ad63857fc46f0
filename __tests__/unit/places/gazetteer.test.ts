import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import {applyLookup} from '@/domain/places/naming';
import {EntrySchema} from '@/domain/records/schemas';
import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {openGazetteer} from '@/functions/src/places/gazetteer';
import {lookUpIn} from '@/scripts/lib/lookUp';

import {anEntry} from '../../support/entries';

let gazetteer;
beforeAll(async () => {
  gazetteer = openGazetteer(await ensurePlaceIndex());
}, 300_000);

const at = (lat: number, lng: number) => lookUpIn(gazetteer, {lat, lng});

describe('lookup', () => {
  test.each([
    [40.7081, -73.9571, 'Williamsburg, New York City', 'New York City', 'US'],
    [35.7148, 139.7967, 'Asakusa, Tokyo', 'Tokyo', 'JP'],
    [-33.8908, 151.2743, 'Bondi Beach, Sydney', 'Sydney', 'AU'],
    [19.355, -99.1626, 'Coyoacán, Mexico City', 'Mexico City', 'MX'],
    [51.5524, -0.2969, 'Wembley, London', 'London', 'GB'],
    [48.8584, 2.2945, 'Paris', 'Paris', 'FR'],
    [40.744, -74.032, 'Hoboken', 'Hoboken', 'US'],
    [51.47, -0.4543, 'London Heathrow Airport', 'London', 'GB'],
    [-25.3444, 131.0369, 'Near Yulara', null, 'AU'],
    [20, 12, 'Niger', null, 'NE'],
    [-90, 0, 'Antarctica', null, 'AQ'],
  ])('%d, %d is %s', (lat, lng, name, city, countryCode) => {
    expect(at(lat, lng)).toEqual({name, city, countryCode});
  });

  test('a border parts Gibraltar from Spain', () => {
    expect(at(36.1408, -5.3536)).toMatchObject({
      name: 'Gibraltar',
      countryCode: 'GI',
    });
    expect(at(36.1681, -5.3478)).toMatchObject({
      city: 'La Línea de la Concepción',
      countryCode: 'ES',
    });
  });

  test.each([
    ['east Strasbourg', 'FR', 48.576, 7.785],
    ['the Vatican', 'VA', 41.9022, 12.4539],
    ["Castel Sant'Angelo", 'IT', 41.9031, 12.4663],
    ['Macau', 'MO', 22.1976, 113.5408],
    ['Gran Canaria', 'ES', 28.14, -15.436],
    ['Pristina', 'XK', 42.6629, 21.1655],
    ['Tornio, which the coarse border misses,', 'FI', 65.8481, 24.1466],
    ['Taveuni west of 180°', 'FJ', -16.8, 179.99],
    ['Taveuni east of 180°', 'FJ', -16.8, -179.99],
    ['a boat off Nazaré', 'PT', 39.6, -9.15],
  ])('%s is in %s', (_spot, countryCode, lat, lng) => {
    expect(at(lat, lng).countryCode).toBe(countryCode);
  });

  test.each([
    ['the Gulf of Guinea', 0, 0],
    ['the North Sea', 56, 3],
    ['the Mediterranean', 35, 18],
    ['the North Pole', 90, 0],
  ])('%s has no name', (_spot, lat, lng) => {
    expect(at(lat, lng)).toBeNull();
  });

  test('of 100 well-known spots, 95 get their city and all their country', () => {
    const spots = readFileSync(path.join(__dirname, 'spots.tsv'), 'utf8')
      .trim()
      .split('\n')
      .map(line => {
        const [, lat, lng, cities, countryCode] = line.split('\t');
        return {found: at(+lat, +lng), cities: cities.split('/'), countryCode};
      });

    expect(spots).toHaveLength(100);
    expect(
      spots.filter(spot => spot.found.countryCode !== spot.countryCode),
    ).toEqual([]);
    expect(
      spots.filter(spot => spot.cities.includes(spot.found.city)).length,
    ).toBeGreaterThanOrEqual(95);
  });

  test('the answer for any point fits in an entry', () => {
    const degrees = (most: number) =>
      fc
        .integer({min: -most * 1000, max: most * 1000})
        .map(value => value / 1000);
    fc.assert(
      fc.property(fc.record({lat: degrees(90), lng: degrees(180)}), point => {
        const entry = anEntry(point);
        const fields = applyLookup(entry, point, lookUpIn(gazetteer, point));
        expect(v.is(EntrySchema, {...entry, ...fields})).toBe(true);
      }),
      {seed: 5, numRuns: 300},
    );
  });
});

describe('search', () => {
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
  ])('"%s" finds %s first', (query, name, detail) => {
    expect(gazetteer.search(query)[0]).toMatchObject({name, detail});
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
});
