import {anEntry} from '@/__tests__/support/entries';
import {encodeRoute} from '@/domain/walks/route';
import {createShapeFeed} from '@/services/map/entryShapes';

jest.useFakeTimers();

const idsIn = geojson =>
  JSON.parse(geojson).features.map(({properties}) => properties.id);

function aFeed() {
  const drawn = [];
  return {drawn, follow: createShapeFeed(shapes => drawn.push(shapes))};
}

test('every entry with a place gets a pin', async () => {
  const {drawn, follow} = aFeed();
  const route = encodeRoute([
    [
      {lat: 1, lng: 1},
      {lat: 1.01, lng: 1},
    ],
  ]);
  follow([
    anEntry({id: 'moment'}),
    anEntry({id: 'nowhere', lat: null, lng: null}),
    anEntry({id: 'null-island', lat: 0, lng: 0}),
    anEntry({id: 'walk', kind: 'walk', ...route}),
  ]);
  expect(drawn).toEqual([]);
  await jest.runAllTimersAsync();
  expect(idsIn(drawn[0].pins)).toEqual(['moment', 'null-island', 'walk']);
});

test('a change of words leaves the text as it was, so nothing is sent again', async () => {
  const {drawn, follow} = aFeed();
  for (const body of ['one', 'two']) {
    follow([anEntry({id: 'a', body})]);
    await jest.runAllTimersAsync();
  }
  expect(drawn[1].pins).toBe(drawn[0].pins);
});

test.each([{lat: 1}, {mood: 'sad'}, {kind: 'city'}, {id: 'b'}])(
  'a change to %j redraws the pin',
  async change => {
    const {drawn, follow} = aFeed();
    for (const fields of [{}, change]) {
      follow([anEntry({id: 'a', ...fields})]);
      await jest.runAllTimersAsync();
    }
    expect(drawn[1].pins).not.toBe(drawn[0].pins);
  },
);

test('a map that is out of sight does no work, and catches up once', async () => {
  const {drawn, follow} = aFeed();
  const entries = [anEntry()];
  follow(entries);
  follow(null);
  await jest.runAllTimersAsync();
  expect(drawn).toHaveLength(0);

  for (const timeline of [entries, null, entries]) {
    follow(timeline);
    await jest.runAllTimersAsync();
  }
  expect(drawn).toHaveLength(1);
});

test('400 commits of a first sync send each pin a few times, not hundreds', async () => {
  const {drawn, follow} = aFeed();
  const entry = anEntry();
  const diary = Array.from({length: 100_000}, (_, id) => ({
    ...entry,
    id: `${id}`,
  }));
  for (let size = 250; size <= diary.length; size += 250) {
    follow(diary.slice(0, size));
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.runAllTimersAsync();

  const sizes = drawn.map(({points}) => points.length);
  expect(sizes.at(-1)).toBe(diary.length);
  expect(sizes.reduce((a, b) => a + b)).toBeLessThan(5 * diary.length);
});
