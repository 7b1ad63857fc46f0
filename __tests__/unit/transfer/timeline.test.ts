import {metresBetween} from '@/domain/geo';
import {
  applyChoices,
  defaultChoices,
  listQuestions,
} from '@/domain/import/choices';
import {Cancelled} from '@/domain/transfer/job';
import {decodeRoute} from '@/domain/walks/route';
import {createJob} from '@/services/slices';

import {anEntry} from '../../support/entries';
import {
  aJourney,
  androidTimeline,
  aVisit,
  iosTimeline,
  nightsIn,
  takeoutMonth,
  TOWNS,
} from '../../support/timelineFiles';
import {planOf} from '../../support/transfer';
import {zipOf} from '../../support/transferFiles';

const lookUp = async points =>
  points.map(point => {
    const [city, {countryCode}] = Object.entries(TOWNS).find(
      ([, town]) => metresBetween(town, point) < 10_000,
    );
    return {name: city, city, countryCode};
  });

const plan = (content, options = {}) =>
  planOf(content, {name: 'Zeitachse', lookUp, ...options});

const entriesOf = ({entries}, kind?) =>
  entries
    .map(({parts}) => parts[0].entry)
    .filter(entry => !kind || entry.kind === kind);

const proposed = async (segments, kind) =>
  entriesOf(await plan(androidTimeline(segments)), kind);

const SPRING = [
  ...nightsIn('Porto', '2019-01-01', 100),
  ...nightsIn('Kyoto', '2019-04-11', 3),
  aJourney('Kyoto', '2019-04-12T07:00Z'),
  ...nightsIn('Porto', '2019-04-15', 100),
];

test('two hundred days give a stay, two first visits and a walk, each on its own clock', async () => {
  const spring = await plan(androidTimeline(SPRING));
  const entries = entriesOf(spring);
  expect(entries).toMatchObject([
    {
      kind: 'stay',
      title: '3 nights in Kyoto',
      localDate: '2019-04-11',
      lastDate: '2019-04-14',
      tzOffsetMin: 540,
    },
    {kind: 'city', city: 'Porto', localDate: '2019-01-01'},
    // Only one hour of the first visit fell on the day of arrival.
    {kind: 'city', city: 'Kyoto', localDate: '2019-04-12', countryCode: 'JP'},
    {kind: 'walk', title: 'A walk in Kyoto', distanceM: 4000, riddenM: 0},
  ]);
  expect(decodeRoute(entries[3].route)[0]).toHaveLength(4);
  expect(spring.unread).toMatchObject([
    {name: 'The rest of 203 visits and 1 journey'},
  ]);
});

test.each([
  ['an iPhone', iosTimeline(SPRING)],
  ['Android, newest first', androidTimeline([...SPRING].reverse())],
  [
    'a Takeout',
    zipOf({
      'Takeout/2019/2019_JANUAR.json': takeoutMonth(SPRING.slice(0, 102)),
      'Takeout/2019/2019_APRIL.json': takeoutMonth(SPRING.slice(102)),
    }),
  ],
])('the same history from %s gives the same entries', async (_, file) => {
  expect(entriesOf(await plan(file))).toEqual(await proposed(SPRING));
});

test('a move is no stay, and a week in the old home is one', async () => {
  const history = [
    ...nightsIn('Porto', '2018-01-01', 365),
    ...nightsIn('Berlin', '2019-01-01', 200),
    ...nightsIn('Porto', '2019-07-20', 7),
    ...nightsIn('Berlin', '2019-07-27', 150),
  ];
  expect(await proposed(history, 'stay')).toMatchObject([
    {title: '7 nights in Porto'},
  ]);
});

test('a stay that begins after midnight counts that night, and a visit within another counts for nothing', async () => {
  const history = [
    ...nightsIn('Porto', '2019-01-01', 100),
    aVisit('Lisbon', '2019-04-12T00:30Z', 8),
    aVisit('Berlin', '2019-04-20T00:00Z', 8, {level: 1}),
  ];
  expect(await proposed(history, 'stay')).toMatchObject([
    {
      title: 'A night in Lisbon',
      localDate: '2019-04-11',
      lastDate: '2019-04-12',
    },
  ]);
});

test('a city counts on the first day that adds up to three hours', async () => {
  const history = [
    aVisit('Lisbon', '2019-01-01T10:00Z', 2),
    aVisit('Berlin', '2019-01-05T10:00Z', 2.9),
    aVisit('Lisbon', '2019-02-01T10:00Z', 2),
    aVisit('Lisbon', '2019-02-01T15:00Z', 1),
    aVisit('Lisbon', '2019-03-01T10:00Z', 9),
  ];
  expect(await proposed(history, 'city')).toMatchObject([
    {city: 'Lisbon', occurredAt: Date.parse('2019-02-01T10:00Z')},
  ]);
});

test.each([
  [{metres: 3000}, 1],
  [{way: 'RUNNING', minutes: 21}, 1],
  [{metres: 2999}, 0],
  [{metres: 370_000}, 0],
  [{way: 'CYCLING'}, 0],
  [{fixes: 0}, 0],
])('the journey %j gives %d walks', async (journey, count) => {
  expect(
    await proposed([aJourney('Porto', '2019-01-01T10:00Z', journey)], 'walk'),
  ).toHaveLength(count);
});

test('each kind has a count and can be switched off', async () => {
  const spring = await plan(androidTimeline(SPRING));
  expect(Object.fromEntries(listQuestions(spring).optional)).toEqual({
    stays: 1,
    cities: 2,
    walks: 1,
  });
  const chosen = applyChoices(spring, {
    ...defaultChoices('2026-01-01'),
    declined: ['cities', 'walks'],
  });
  expect(entriesOf(chosen)).toMatchObject([{kind: 'stay'}]);
});

test('a placeless entry is pinned by a visit or a fresh position, and otherwise left', async () => {
  const placeless = [
    '2019-04-11T20:00Z',
    '2019-04-12T07:25Z',
    '2019-04-12T10:00Z',
  ].map((time, index) =>
    anEntry({id: `e${index}`, occurredAt: Date.parse(time)}),
  );
  expect((await plan(androidTimeline(SPRING), {placeless})).pins).toEqual([
    {id: 'e0', lat: 35.0116, lng: 135.7681},
    {id: 'e1', lat: 35.0216, lng: 135.7681},
  ]);
});

test('with no names to be had, stays and walks still come, and the cities are told of', async () => {
  const offline = await plan(androidTimeline(SPRING), {
    lookUp: async points => points.map(() => undefined),
  });
  expect(entriesOf(offline).map(({title}) => title)).toEqual([
    '3 nights away',
    'A walk',
  ]);
  expect(offline.unread.at(-1).cause).toMatch(/when you are online/);
});

test('a segment that cannot be read is counted, and raw positions alone are refused', async () => {
  const {semanticSegments} = androidTimeline(SPRING);
  semanticSegments[0].startTime = 'soon';
  expect((await plan({semanticSegments})).unread[1].name).toBe('1 segment');
  await expect(plan({locations: [{latitudeE7: 1}]})).rejects.toThrow(
    /only raw positions/,
  );
});

test('a long history can be cancelled before it has all been read', async () => {
  const job = createJob();
  let bytes = 0;
  const advance = amount => {
    if ((bytes += amount) > 500_000) job.cancel();
    return job.advance(amount);
  };
  const file = {rawSignals: Array(100_000).fill({wifiScan: {}})};
  await expect(plan(file, {job: {...job, advance}})).rejects.toThrow(Cancelled);
  expect(bytes).toBeLessThan(600_000);
});
