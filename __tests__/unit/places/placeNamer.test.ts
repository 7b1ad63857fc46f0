import {movePin} from '@/domain/places/naming';
import {startNaming} from '@/services/places/placeNamer';

import {aDiary, anEntry} from '../../support/entries';

const placeAt = ({lat}) =>
  lat ? {name: `Street ${lat}`, city: `City ${lat}`, countryCode: 'PT'} : null;
const wait = (ms = 2000) => jest.advanceTimersByTimeAsync(ms);

async function begin(entries, options = {}) {
  const diary = await aDiary();
  await diary.put('entries', entries);
  jest.useFakeTimers();
  const lookUp = jest.fn(async points => points.map(placeAt));
  const onUnsaved = jest.fn();
  const namer = startNaming(diary, {
    lookUp,
    onUnsaved,
    mustWait: () => false,
    ...options,
  });
  return {
    diary,
    lookUp,
    onUnsaved,
    namer,
    stored: () => diary.store.records('entries'),
  };
}

afterEach(() => jest.useRealTimers());

test('every entry gets its city and country, and a name only if it has none', async () => {
  const {stored, lookUp} = await begin([
    anEntry({lat: 1}),
    anEntry({lat: 2, placeName: 'Home'}),
    anEntry({lat: 0}),
    anEntry({lat: null, lng: null}),
  ]);
  const [{updatedAt}] = stored();
  await wait(600_000);

  expect(stored()).toMatchObject([
    {placeName: 'Street 1', city: 'City 1', countryCode: 'PT', updatedAt},
    {placeName: 'Home', city: 'City 2', countryCode: 'PT'},
    {placeName: null, city: null, lookedUp: true},
    {placeName: null, lookedUp: false},
  ]);
  expect(lookUp).toHaveBeenCalledTimes(1);
});

test('an import is named in batches, each entry once', async () => {
  const {diary, stored, lookUp} = await begin([]);
  await wait();
  await diary.addImported(
    'entries',
    Array.from({length: 2500}, () => anEntry()),
  );
  await wait();

  expect(lookUp.mock.calls.map(([points]) => points.length)).toEqual([
    1000, 1000, 500,
  ]);
  expect(stored().every(entry => entry.city)).toBe(true);
});

test('offline it asks ever less often, and at once when the network is back', async () => {
  const {stored, lookUp, namer} = await begin([anEntry({lat: 1})]);
  lookUp.mockResolvedValue([undefined]);
  await wait(60_000);
  expect(lookUp).toHaveBeenCalledTimes(4);

  lookUp.mockResolvedValue([placeAt({lat: 1})]);
  namer.wake();
  await wait();
  expect(stored()[0].placeName).toBe('Street 1');
});

test('entries that cannot be named yet hold up none behind them', async () => {
  const far = Array.from({length: 1000}, () => anEntry({lat: 2}));
  const {stored, lookUp} = await begin([...far, anEntry({lat: 1})]);
  lookUp.mockImplementation(async points =>
    points.map(point => (point.lat === 1 ? placeAt(point) : undefined)),
  );
  await wait();
  expect(stored().filter(entry => entry.lookedUp)).toMatchObject([
    {city: 'City 1'},
  ]);
});

test('what is moved, renamed or deleted during a lookup stays so', async () => {
  const [a, b, c] = [1, 2, 3].map(lat => anEntry({lat}));
  const {diary, stored, lookUp} = await begin([a, b, c]);
  lookUp.mockImplementationOnce(async points => {
    await diary.put('entries', [
      {...a, ...movePin(a, {lat: 9, lng: 9})},
      {...b, placeName: 'Home'},
    ]);
    await diary.deleteEntries([c.id]);
    return points.map(placeAt);
  });
  await wait();

  expect(stored()).toMatchObject([
    {placeName: 'Street 9', city: 'City 9'},
    {placeName: 'Home', city: 'City 2'},
  ]);
});

test('it holds off while the diary fills from the server', async () => {
  let filling = true;
  const {lookUp} = await begin([anEntry()], {mustWait: () => filling});
  await wait();
  expect(lookUp).not.toHaveBeenCalled();

  filling = false;
  await wait();
  expect(lookUp).toHaveBeenCalledTimes(1);
});

test('a failed write is reported, and tried again', async () => {
  const {diary, stored, onUnsaved} = await begin([anEntry({lat: 1})]);
  jest.spyOn(diary, 'amend').mockRejectedValueOnce(new Error('ENOSPC'));
  await wait(10_000);

  expect(onUnsaved).toHaveBeenCalledTimes(1);
  expect(stored()[0].city).toBe('City 1');
});

test('nothing is written once it has been stopped', async () => {
  const {stored, lookUp, namer} = await begin([anEntry()]);
  lookUp.mockImplementationOnce(async points => {
    namer.stop();
    return points.map(placeAt);
  });
  await wait(60_000);
  expect(stored()[0].lookedUp).toBe(false);
});
