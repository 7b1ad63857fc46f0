import fc from 'fast-check';

import {metresBetween} from '@/domain/geo';
import {LIMITS} from '@/domain/limits';
import {regionToFit} from '@/domain/map/camera';
import {lineFeature} from '@/domain/map/features';
import {asWalk, withoutLastPoint, withPoint} from '@/domain/walks/drawing';
import {
  decodeRoute,
  encodeRoute,
  metresAlong,
  NO_ROUTE,
} from '@/domain/walks/route';

import {anEntry} from '../../support/entries';
import {ramble, spot} from '../../support/walks';

const point = fc.record(
  {
    lat: fc.integer({min: -9e6, max: 9e6}).map(value => value / 1e5),
    lng: fc.integer({min: -18e6, max: 18e6}).map(value => value / 1e5),
  },
  {noNullPrototype: true},
);

test('a walk over the antimeridian is 2,129 m, and is drawn and framed the short way', () => {
  const {route, distanceM} = encodeRoute([
    [
      {lat: -16.8, lng: 179.99},
      {lat: -16.8, lng: -179.99},
    ],
  ]);
  expect(distanceM).toBe(2129);

  const segments = decodeRoute(route);
  const [[[west], [east]]] = JSON.parse(lineFeature({segments, mood: null}))
    .geometry.coordinates;
  expect(east - west).toBeCloseTo(0.02);
  expect(
    regionToFit(segments.flat(), {width: 360, height: 112}).zoom,
  ).toBeGreaterThan(10);
});

test('a route that fits comes back point for point', () => {
  fc.assert(
    fc.property(fc.array(fc.array(point, {minLength: 2})), segments => {
      expect(decodeRoute(encodeRoute(segments).route)).toEqual(segments);
    }),
    {seed: 5},
  );
});

test('the way between two segments is not counted', () => {
  expect(
    encodeRoute([
      [spot(0), spot(100)],
      [spot(5000), spot(5200)],
    ]).distanceM,
  ).toBe(300);
});

test('lone points and points off the map make no route', () => {
  expect(
    encodeRoute([
      [],
      [spot(0)],
      [spot(0), {lat: NaN, lng: 0}, {lat: 91, lng: 0}],
    ]),
  ).toEqual(NO_ROUTE);
});

test('a damaged route gives only points that are on the map', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), fc.string(), (a, b) =>
      decodeRoute(a + b)
        .flat()
        .every(({lat, lng}) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180),
    ),
    {seed: 5},
  );
});

test.each([
  ['a ramble', ramble(100_000)],
  [
    'a zigzag',
    Array.from({length: 100_000}, (_, step) => spot(step, (step % 2) * 40)),
  ],
])(
  '%s of 100,000 points fits, and keeps its ends and its true length',
  (_name, line) => {
    const {route, distanceM} = encodeRoute([line]);
    const [kept, ...others] = decodeRoute(route);
    expect(route.length).toBeLessThanOrEqual(LIMITS.route);
    expect(distanceM).toBe(Math.round(metresAlong([line])));
    expect(others).toEqual([]);
    expect(metresBetween(kept[0], line[0])).toBeLessThan(1);
    expect(metresBetween(kept.at(-1), line.at(-1))).toBeLessThan(1);
  },
);

test('a simplified ramble keeps its bends', () => {
  const {route, distanceM} = encodeRoute([ramble(100_000)]);
  expect(metresAlong(decodeRoute(route)) / distanceM).toBeGreaterThan(0.98);
});

test('of more segments than fit, the longest stay, in order and apart', () => {
  const scraps = Array.from({length: 20_000}, (_, index) => [
    spot(index * 100),
    spot(index * 100 + 10),
  ]);
  const {route, distanceM} = encodeRoute([...scraps, [spot(-900), spot(-400)]]);
  const lengths = decodeRoute(route).map(line => metresAlong([line]));
  expect(route.length).toBeLessThanOrEqual(LIMITS.route);
  expect(distanceM).toBe(200_500);
  expect(lengths.pop()).toBeCloseTo(500, -1);
  expect(Math.max(...lengths)).toBeLessThan(12);
});

test('undo takes back exactly what a tap added, even on a simplified walk', () => {
  const walk = encodeRoute([ramble(60_000)]);
  const end = decodeRoute(walk.route)[0].at(-1);
  const longer = withPoint(walk, {...end, lat: end.lat + 0.001});
  expect(longer.distanceM - walk.distanceM).toBeCloseTo(111, -1);
  expect(withoutLastPoint({...longer, riddenM: 0})).toEqual({
    ...walk,
    riddenM: 0,
  });
});

test('undoing the last step leaves no route', () => {
  expect(withoutLastPoint(encodeRoute([[spot(0), spot(50)]]))).toMatchObject(
    NO_ROUTE,
  );
});

test('a new line takes the pin to its start, to be looked up again', () => {
  const entry = anEntry({...spot(9000), city: 'Maia', lookedUp: true});
  expect(asWalk(entry, [[spot(0), spot(50)]])).toMatchObject({
    ...spot(0),
    city: null,
    lookedUp: false,
  });
});

test('a route read coarsely keeps its ends, and passes within that spacing of every point', () => {
  const {route} = encodeRoute([ramble(300)]);
  const [whole] = decodeRoute(route);
  const [coarse] = decodeRoute(route, 40);
  expect(coarse.length).toBeLessThan(whole.length / 2);
  expect([coarse[0], coarse.at(-1)]).toEqual([whole[0], whole.at(-1)]);
  const gaps = whole.map(point =>
    Math.min(...coarse.map(kept => metresBetween(kept, point))),
  );
  expect(Math.max(...gaps)).toBeLessThan(40);
});
