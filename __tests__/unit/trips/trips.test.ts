import {variedDiary} from '@/bench/lib/variedDiary';
import {shiftDate} from '@/domain/dates';
import {newestFirst} from '@/domain/timeline';
import {nameTrip} from '@/domain/trips/nameTrip';
import {beginTripSearch, daysAwayIn} from '@/domain/trips/trips';

import {anEntry} from '../../support/entries';

const town = (city, countryCode, lat, lng, zone = 'UTC') => ({
  city,
  countryCode,
  lat,
  lng,
  zone,
});
const PORTO = town('Porto', 'PT', 41.15, -8.61);
const AVEIRO = town('Aveiro', 'PT', 40.61, -8.65);
const LISBON = town('Lisbon', 'PT', 38.72, -9.14);
const SEVILLE = town('Seville', 'ES', 37.39, -5.99);
const GRANADA = town('Granada', 'ES', 37.18, -3.6);
const BERLIN = town('Berlin', 'DE', 52.52, 13.4);
const BERGEN = town('Bergen', 'NO', 60.39, 5.32);
const TOKYO = town('Tokyo', 'JP', 35.68, 139.77, 'Asia/Tokyo');
const HAKONE = town('Hakone', 'JP', 35.23, 139.1, 'Asia/Tokyo');
const KYOTO = town('Kyoto', 'JP', 35.01, 135.77, 'Asia/Tokyo');
const HONOLULU = town('Honolulu', 'US', 21.31, -157.86, 'Pacific/Honolulu');
const SUVA = town('Suva', 'FJ', -18.14, 178.44, 'Pacific/Fiji');
const APIA = town('Apia', 'WS', -13.83, -171.76, 'Pacific/Apia');
const NO_PIN = {lat: null, lng: null};

/** An entry a day: so many days at each place in turn. Null is days unwritten. */
function diaryOf(first, ...spells) {
  let day = 0;
  return spells.flatMap(([days, place]) =>
    Array.from({length: days}, () => shiftDate(first, day++)).flatMap(date =>
      place ? anEntry({at: `${date}T10:30:00Z`, ...place}) : [],
    ),
  );
}

const tripsOf = (entries, today = '2027-01-08') =>
  beginTripSearch([...entries].sort(newestFirst), today).finish();

const found = (entries, today) =>
  tripsOf(entries, today)
    .map(trip => `${nameTrip(trip)} ${trip.first} ${trip.last}`)
    .reverse();

const times = (count, ...spells) => Array(count).fill(spells).flat();

test('14 days in Japan, 3 unwritten and 1 with no pin, are one trip with all its entries', () => {
  const trips = tripsOf(
    diaryOf(
      '2026-08-01',
      [61, PORTO],
      [4, TOKYO],
      [3, null],
      [2, HAKONE],
      [1, NO_PIN],
      [4, KYOTO],
      [30, PORTO],
    ),
  );
  expect(trips).toMatchObject([{first: '2026-10-01', last: '2026-10-14'}]);
  expect(trips[0].entries).toHaveLength(11);
  expect(nameTrip(trips[0])).toBe('Japan');
});

test('an entry with no pin at either end belongs to the trip only if its clock was abroad', () => {
  expect(
    found(
      diaryOf(
        '2026-08-01',
        [60, PORTO],
        [1, NO_PIN],
        [4, TOKYO],
        [1, {...NO_PIN, zone: TOKYO.zone}],
        [1, NO_PIN],
        [30, PORTO],
      ),
    ),
  ).toEqual(['Tokyo 2026-10-01 2026-10-05']);
});

test.each([
  ['written', 90, PORTO],
  ['unwritten', 90, null],
  ['all that the diary holds', 0, PORTO],
])(
  'two weekends are two trips when the days at home are %s',
  (_, days, between) => {
    expect(
      found(
        diaryOf(
          shiftDate('2024-05-04', -days),
          [days, PORTO],
          [2, LISBON],
          [5, between],
          [1, SEVILLE],
          [1, GRANADA],
        ),
      ),
    ).toEqual([
      'Lisbon 2024-05-04 2024-05-05',
      'Seville and Granada 2024-05-11 2024-05-12',
    ]);
  },
);

test.each([30, 700])(
  'a move is no trip, and a week back in the old town %i days later is one',
  days => {
    const back = shiftDate('2020-01-01', days);
    expect(
      found(
        diaryOf(
          '2016-01-01',
          [1461, PORTO],
          [days, BERLIN],
          [7, PORTO],
          [1454 - days, BERLIN],
        ),
      ),
    ).toEqual([`Porto ${back} ${shiftDate(back, 6)}`]);
  },
);

describe('a recent move', () => {
  const NEW_HOME = {...BERLIN, placeName: 'Home'};

  /** The trips, as seen on the last of these days after a year in Porto. */
  function namesAfter(...spells) {
    const diary = diaryOf('2025-01-01', [365, PORTO], ...spells);
    return tripsOf(diary, diary.at(-1).localDate).map(nameTrip);
  }

  test.each([31, 45, 89])('is no trip after %i days there', days => {
    expect(namesAfter([days, BERLIN])).toEqual([]);
  });

  test('is no trip as soon as a place there is called Home', () => {
    expect(namesAfter([4, BERLIN])).toEqual(['Berlin']);
    expect(namesAfter([3, BERLIN], [1, NEW_HOME])).toEqual([]);
  });

  test('has trips of its own', () => {
    expect(namesAfter([35, BERLIN], [3, BERGEN])).toEqual(['Bergen']);
  });

  test('was a trip after all if one comes back', () => {
    expect(namesAfter([35, NEW_HOME], [1, PORTO])).toEqual(['Berlin']);
  });

  test('is not two visits with nothing written between them', () => {
    expect(namesAfter([3, BERLIN], [60, null], [3, BERLIN])).toEqual([
      'Berlin',
      'Berlin',
    ]);
  });

  test('is not a long stop on a journey', () => {
    expect(namesAfter([20, TOKYO], [35, KYOTO])).toEqual(['Tokyo and Kyoto']);
  });
});

test.each([
  ['apart', [1, AVEIRO], [1, PORTO], [1, AVEIRO], [4, PORTO]],
  ['in a row', [2, AVEIRO], [5, PORTO]],
  ['around an unwritten one', [1, AVEIRO], [1, null], [1, AVEIRO], [4, PORTO]],
])('work 60 km away on two days %s is no trip', (_, ...week) => {
  expect(found(diaryOf('2025-01-07', ...times(30, ...week)))).toEqual([]);
});

test('a day at work before a flight is no part of the trip', () => {
  const weeks = times(10, [5, PORTO], [2, AVEIRO]);
  expect(found(diaryOf('2025-01-04', ...weeks, [3, BERGEN], ...weeks))).toEqual(
    ['Bergen 2025-03-15 2025-03-17'],
  );
});

test('a diary written only on holidays has a trip for each, also to one place', () => {
  expect(
    found(
      diaryOf(
        '2022-08-01',
        [14, SEVILLE],
        [170, null],
        [4, BERGEN],
        [177, null],
        [14, SEVILLE],
        [100, null],
        [1, BERLIN],
      ),
    ),
  ).toEqual([
    'Seville 2022-08-01 2022-08-14',
    'Bergen 2023-02-01 2023-02-04',
    'Seville 2023-08-01 2023-08-14',
    'Berlin 2023-11-23 2023-11-23',
  ]);
});

test.each([120, 0])(
  'nine months across a continent are one trip, with %i days at home around them',
  days => {
    expect(
      found(
        diaryOf(
          shiftDate('2024-02-01', -days),
          [days, PORTO],
          [40, town('Bogotá', 'CO', 4.71, -74.07)],
          [12, null],
          [30, town('Quito', 'EC', -0.18, -78.47)],
          [45, town('Cusco', 'PE', -13.53, -71.97)],
          [18, null],
          [35, town('La Paz', 'BO', -16.49, -68.12)],
          [34, town('Santiago', 'CL', -33.45, -70.67)],
          [60, town('Buenos Aires', 'AR', -34.6, -58.38)],
          [days, PORTO],
        ),
      ),
    ).toEqual(['Colombia, Ecuador and 4 more 2024-02-01 2024-10-31']);
  },
);

test('a trip over New Year is one, and gives each year its days', () => {
  const diary = diaryOf('2025-09-01', [119, PORTO], [6, BERGEN], [9, PORTO]);
  expect(found(diary)).toEqual(['Bergen 2025-12-29 2026-01-03']);
  expect(daysAwayIn(tripsOf(diary), '2025')).toBe(3);
  expect(daysAwayIn(tripsOf(diary), '2026')).toBe(3);
});

test('a trip over the date line is one, though it ends after the day of coming home', () => {
  const trips = tripsOf([
    ...diaryOf('2025-01-01', [120, HONOLULU], [4, SUVA], [3, APIA]),
    anEntry({at: '2025-05-08T20:00:00Z', ...APIA}),
    anEntry({at: '2025-05-09T04:00:00Z', ...HONOLULU}),
  ]);
  expect(trips.map(nameTrip)).toEqual(['Suva and Apia']);
  expect(trips[0].entries).toHaveLength(8);
});

test.each([200, 0])(
  'a lone stay of 5 nights is a trip, after %i entries at home',
  days => {
    const stay = {...BERGEN, kind: 'stay', lastDate: '2025-07-06'};
    expect(
      found(diaryOf(shiftDate('2025-07-01', -days), [days, PORTO], [1, stay])),
    ).toEqual(['Bergen 2025-07-01 2025-07-06']);
  },
);

test("a new diarist's first days at home are no trip, and last year's holiday is", () => {
  expect(
    found(diaryOf('2026-06-01', [9, TOKYO], [208, null], [4, PORTO])),
  ).toEqual(['Tokyo 2026-06-01 2026-06-09']);
});

test('a day out is no trip, and an empty diary has none', () => {
  expect(
    found(diaryOf('2025-01-01', [99, PORTO], [1, AVEIRO], [9, PORTO])),
  ).toEqual([]);
  expect(found([])).toEqual([]);
  expect(found(diaryOf('2025-01-01', [3, NO_PIN]))).toEqual([]);
});

test('in a varied life, every stay lies in a trip and no entry in two', () => {
  const {entries} = variedDiary(500, 7);
  const inTrips = tripsOf(entries).flatMap(trip => trip.entries);
  const stays = entries.slice(1).filter(({kind}) => kind === 'stay');
  expect(stays.length).toBeGreaterThan(10);
  expect(stays.filter(stay => !inTrips.includes(stay))).toEqual([]);
  expect(new Set(inTrips).size).toBe(inTrips.length);
});

test('a search that a damaged row broke off still ends', () => {
  const search = beginTripSearch([null], '2027-01-08');
  expect(() => [...search.steps()]).toThrow();
  expect(search.finish()).toEqual([]);
});
