import {daysOfMonth, firstOfMonth, weekOf} from '@/domain/calendar';
import {memoriesOf, nearestMemories} from '@/domain/onThisDay';
import {newestFirst} from '@/domain/timeline';

import {anEntry} from '../../support/entries';

const diaryOf = (...dates) => dates.map(at => anEntry({at})).sort(newestFirst);
const datesOn = (timeline, today) =>
  memoriesOf(timeline, today).map(entry => entry.localDate);

test('an evening in New York comes back on its own date, not on the date in UTC', () => {
  const timeline = [
    anEntry({at: '2023-12-20T02:30Z', zone: 'America/New_York'}),
  ];
  expect(datesOn(timeline, '2024-12-19')).toEqual(['2023-12-19']);
  expect(datesOn(timeline, '2024-12-20')).toEqual([]);
});

test('only earlier years come back, on either side of New Year', () => {
  const timeline = diaryOf(
    '2024-12-31',
    '2023-12-31',
    '2024-01-01',
    '2030-12-31',
  );
  expect(datesOn(timeline, '2024-12-31')).toEqual(['2023-12-31']);
  expect(datesOn(timeline, '2025-01-01')).toEqual(['2024-01-01']);
});

test.each([
  ['2025-02-28', ['2020-02-28', '2020-02-29']],
  ['2100-02-28', ['2020-02-28', '2020-02-29']],
  ['2025-03-01', ['2020-03-01']],
  ['2024-02-28', ['2020-02-28']],
  ['2024-02-29', ['2020-02-29']],
])('of the days around a leap day, %s brings back %j', (today, dates) => {
  expect(
    datesOn(diaryOf('2020-02-28', '2020-02-29', '2020-03-01'), today),
  ).toEqual(dates);
});

test('an entry that is not to resurface stays away', () => {
  expect(
    datesOn([anEntry({at: '2023-05-04', resurface: false})], '2024-05-04'),
  ).toEqual([]);
});

test('the nearest memories come from either side, over New Year, and not from last week', () => {
  const timeline = [
    ...diaryOf(
      '2026-12-31',
      '2025-12-29',
      '2024-01-04',
      '2023-03-01',
      '2022-06-01',
    ),
    anEntry({at: '2020-01-03', resurface: false}),
  ];
  expect(
    nearestMemories(timeline, '2027-01-02').map(entry => entry.localDate),
  ).toEqual(['2024-01-04', '2025-12-29', '2023-03-01']);
});

test("a week begins on the locale's first weekday", () => {
  expect(weekOf('2025-01-05', 1)[0]).toBe('2024-12-30');
  expect(weekOf('2025-01-05', 0)[6]).toBe('2025-01-11');
});

test('months step across years, and have their own lengths', () => {
  expect(firstOfMonth('2024-01-31', -1)).toBe('2023-12-01');
  expect(firstOfMonth('2024-01-31', 1)).toBe('2024-02-01');
  expect(daysOfMonth('2024-02-10')).toHaveLength(29);
});
