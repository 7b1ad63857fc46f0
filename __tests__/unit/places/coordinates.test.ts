import {parseCoordinates} from '@/domain/places/coordinates';

test.each([
  ['48.8584,2.2945', 48.8584, 2.2945],
  [' (48.8584, 2.2945)\n', 48.8584, 2.2945],
  ['−33.8568 151.2153', -33.8568, 151.2153],
  ['22.9519° S, 43.2105° W', -22.9519, -43.2105],
  ['s22.9519 w43.2105', -22.9519, -43.2105],
  [`48°51'30.2"N 2°17'40.2"E`, 48.8584, 2.2945],
  ['51° 30′ 2.5″ N, 0° 7′ 28.6″ W', 51.5007, -0.1246],
  ["-0°30', 10°", -0.5, 10],
  ['48,8584; 2,2945', 48.8584, 2.2945],
  ['48,8584, -2,2945', 48.8584, -2.2945],
  ['geo:48.8584,2.2945?z=16', 48.8584, 2.2945],
  ['https://www.google.com/maps/@48.8584,2.2945,17z', 48.8584, 2.2945],
  ['https://maps.apple.com/?ll=48.8584%2C2.2945', 48.8584, 2.2945],
])('%j is read as coordinates', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 4),
    lng: expect.closeTo(lng, 4),
  });
});

test.each(['91,0', '0, -180.5', "48°61'N 2°E"])('%j is out of range', text => {
  expect(parseCoordinates(text)).toBe('out-of-range');
});

test.each(['', 'paris', '48.8584', 'route 66', '1,2,3'])(
  '%j is no pair of coordinates',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
