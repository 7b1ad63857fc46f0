import {inZone, wallInZone} from '@/domain/dates';
import {createFormats} from '@/domain/formats';

test.each([
  ['2019-06-13T20:00Z', 'Pacific/Auckland', 720, '2019-06-14'],
  ['2023-12-20T02:30Z', 'America/New_York', -300, '2023-12-19'],
  ['2024-04-16T23:00Z', 'Europe/Dublin', 60, '2024-04-17'],
  ['2024-01-01T18:15:59.999Z', 'Asia/Kathmandu', 345, '2024-01-02'],
  ['1951-10-17T23:18:30Z', 'Europe/Berlin', 60, '1951-10-18'],
  ['2024-01-01T00:00Z', 'UTC', 0, '2024-01-01'],
])('%s in %s is at offset %i on %s', (at, zone, tzOffsetMin, localDate) => {
  const occurredAt = Date.parse(at);
  expect(inZone(occurredAt, zone)).toEqual({
    occurredAt,
    tzOffsetMin,
    localDate,
  });
});

test.each([
  ['2024-03-10T01:30Z', -480],
  ['2024-03-10T03:30Z', -420],
  ['2024-11-03T00:30Z', -420],
  ['2024-11-03T02:30Z', -480],
])(
  'the clock reading %s in Los Angeles, near a change of the clocks, is at offset %i',
  (wall, offset) => {
    expect(
      wallInZone(Date.parse(wall), 'America/Los_Angeles').tzOffsetMin,
    ).toBe(offset);
  },
);

test("dates, times and distances follow the device's conventions", () => {
  const german = createFormats({locale: 'de-DE'});
  const american = createFormats({
    locale: 'en-US',
    miles: true,
    uses24HourClock: true,
  });
  expect(german.longDate('2019-04-01')).toBe('1. April 2019');
  expect(american.longDate('2019-04-01')).toBe('April 1, 2019');
  expect(american.time(Date.parse('2019-04-01T20:05Z'))).toBe('20:05');
  expect([86, 4200].map(german.distance)).toEqual(['86 m', '4,2 km']);
  expect([86, 4200].map(american.distance)).toEqual(['282 ft', '2.6 mi']);
});
