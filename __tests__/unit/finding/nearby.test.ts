import {otherVisits} from '@/domain/nearby';

import {anEntry} from '../../support/entries';

const at = (date, lat, lng) => anEntry({at: date, lat, lng});

test('other visits are those within 150 m on other days', () => {
  const today = at('2024-05-04', 41.14, -8.61);
  const near = [
    at('2023-01-01', 41.1413, -8.61),
    at('2019-01-01', 41.14, -8.6117),
  ];
  const timeline = [
    today,
    at('2024-05-04', 41.14, -8.61),
    at('2023-06-01', 41.1414, -8.61),
    at('2023-05-01', 41.14, -8.612),
    at('2023-04-01', null, null),
    ...near,
  ];
  expect(otherVisits(timeline, today)).toEqual(near);
});

test('a spot may lie across the 180th meridian', () => {
  const west = at('2020-01-01', -16.8, -179.9996);
  expect(otherVisits([west], at('2024-01-01', -16.8, 179.9996))).toEqual([
    west,
  ]);
});

test('an entry whose date is being changed is no visit to itself', () => {
  const entry = at('2020-01-01', 1, 1);
  expect(otherVisits([entry], {...entry, localDate: '2020-01-02'})).toEqual([]);
});

test('an entry with no place is not near 0, 0', () => {
  const [placeless, atZero] = [
    at('2020-01-01', null, null),
    at('2021-01-01', 0, 0),
  ];
  expect(otherVisits([atZero], placeless)).toEqual([]);
  expect(otherVisits([placeless], atZero)).toEqual([]);
});
