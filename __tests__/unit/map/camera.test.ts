import fc from 'fast-check';

import {wrapLongitude} from '@/domain/geo';
import {
  mercatorY,
  pannedBy,
  regionToFit,
  WORLD,
  ZOOM,
  zoomAround,
} from '@/domain/map/camera';

const PHONE = {width: 390, height: 600};

test('fitted points are all in view, wherever on Earth they lie', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  const offsets = fc.array(fc.tuple(between(-20, 20), between(-60, 60)), {
    minLength: 1,
  });
  fc.assert(
    fc.property(
      between(-60, 60),
      between(-180, 180),
      offsets,
      (lat, lng, around) => {
        const points = around.map(([north, east]) => ({
          lat: lat + north,
          lng: wrapLongitude(lng + east),
        }));
        const region = regionToFit(points, PHONE);
        const world = 512 * 2 ** region.zoom;
        for (const point of points) {
          const x = (wrapLongitude(point.lng - region.lng) / 360) * world;
          const y = (mercatorY(point.lat) - mercatorY(region.lat)) * world;
          expect(Math.abs(x)).toBeLessThan(PHONE.width / 2);
          expect(Math.abs(y)).toBeLessThan(PHONE.height / 2);
        }
      },
    ),
    {seed: 7},
  );
});

test('points on both sides of the antimeridian are framed the short way', () => {
  const region = regionToFit(
    [
      {lat: -16.8, lng: 179.99},
      {lat: -16.8, lng: -179.99},
    ],
    PHONE,
  );
  expect(Math.abs(region.lng)).toBeCloseTo(180);
  expect(region.zoom).toBeGreaterThan(12);
});

test('one point is framed at street level, a pole stays on the map, and none shows the world', () => {
  expect(regionToFit([{lat: 41, lng: -8}], PHONE)).toEqual({
    lat: expect.closeTo(41),
    lng: -8,
    zoom: ZOOM.street,
  });
  expect(regionToFit([{lat: 90, lng: 0}], PHONE).lat).toBeCloseTo(85.05);
  expect(regionToFit([], PHONE)).toBe(WORLD);
});

test('a place twice as wide is shown one zoom further out', () => {
  const porto = {lat: 41.15, lng: -8.61};
  expect(zoomAround(porto, 5000) - zoomAround(porto, 10_000)).toBeCloseTo(1);
});

test('panning past the antimeridian wraps the longitude', () => {
  expect(pannedBy({lat: 0, lng: 170, zoom: 0}, 128, 0)).toEqual({
    lat: 0,
    lng: -100,
    zoom: 0,
  });
});
