import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import {cornerOf, splitLines} from '@/domain/places/cell';
import {createNeighbourFinder, openLookup} from '@/domain/places/lookup';
import {applyLookup} from '@/domain/places/naming';
import {decodeSite} from '@/domain/places/site';
import {EntrySchema} from '@/domain/records/schemas';
import {ensurePlaceIndex} from '@/functions/placeIndex/ensure';
import {readIndex} from '@/functions/src/places/indexFiles';
import {lookUpIn} from '@/scripts/lib/lookUp';

import {anEntry} from '../../support/entries';
import {gazetteer} from '../../support/gazetteer';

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
    [38.9215, -77.0422, 'Adams Morgan, Washington', 'Washington', 'US'],
    [38.9121, -77.0214, 'Shaw, Washington', 'Washington', 'US'],
    [35.0135, 135.6778, 'Arashiyama, Kyoto', 'Kyoto', 'JP'],
    [25.2582, 55.2985, 'Bur Dubai', 'Dubai', 'AE'],
    [51.4167, -116.2167, 'Alberta, Canada', null, 'CA'],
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

test('at its edges, the date line and the poles, a cell holds the same neighbours as the world', async () => {
  const {sites} = readIndex(await ensurePlaceIndex());
  const world = Array.from({length: sites.length}, (_, id) =>
    decodeSite(sites.at(id)),
  );
  const findInWorld = createNeighbourFinder(world);
  const corners = fc
    .sample(fc.nat(world.length - 1), {seed: 15, numRuns: 40})
    .map(id => cornerOf(world[id]));
  const points = [
    ...corners,
    ...corners.map(({lat, lng}) => ({lat: lat + 0.99999, lng: lng + 0.99999})),
    ...[180, -180, 179.99, -179.99].map(lng => ({lat: -16.8, lng})),
    ...[90, -90, 78].map(lat => ({lat, lng: 16})),
  ];

  const distances = neighbours => neighbours.map(({km}) => km).sort();
  for (const point of points) {
    const cell = gazetteer.cutCell(cornerOf(point));
    const findInCell = createNeighbourFinder(
      splitLines(cell.sites).map(decodeSite),
    );
    expect(distances(findInCell(point))).toEqual(distances(findInWorld(point)));
  }
});

describe('the city meant by a press', () => {
  const findCities = (lat, lng, zoom) =>
    openLookup(gazetteer.cutCell(cornerOf({lat, lng}))).findCities(
      {lat, lng},
      zoom,
    );

  test.each([
    ['in the Eixample', 15, 'Barcelona', 41.3917, 2.1649],
    ['in Liscate', 14, 'Liscate', 45.481, 9.409],
    ['in Liscate', 6, 'Milan', 45.481, 9.409],
    ['in Hoboken', 15, 'Hoboken', 40.744, -74.032],
    ['on Pisa', 5, 'Pisa', 43.71, 10.4],
    ['90 km from Madrid', 3, 'Madrid', 40.9, -2.8],
    ['in the Sahara', 12, undefined, 20, 12],
  ])('%s at zoom %d is %s', (_where, zoom, city, lat, lng) => {
    expect(findCities(lat, lng, zoom).meant?.city).toBe(city);
  });

  test('can be changed for the town underfoot, or the city nearby', () => {
    for (const zoom of [6, 14])
      expect(
        findCities(45.481, 9.409, zoom).near.map(({city}) => city),
      ).toEqual(expect.arrayContaining(['Liscate', 'Milan']));
  });
});
