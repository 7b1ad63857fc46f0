import {PORTS, PROJECT_ID} from '@/dev/addresses';
import {LOOKUP_BATCH} from '@/domain/places/requests';

import {signedInClient} from '../../support/emulatorClient';

const GIBRALTAR = {lat: 36.1408, lng: -5.3536};

let client;
beforeAll(async () => {
  client = await signedInClient();
});
afterAll(() => client.close());

test('a full batch is answered in order, with null for open sea', async () => {
  const points = Array(LOOKUP_BATCH)
    .fill(GIBRALTAR)
    .fill({lat: 0, lng: 0}, 1, 2);
  const places = await client.call('lookUpPlaces', {points});

  expect(places).toHaveLength(LOOKUP_BATCH);
  expect(places.slice(0, 2)).toEqual([
    {name: 'Gibraltar', city: 'Gibraltar', countryCode: 'GI'},
    null,
  ]);
});

test('a search answers with where the place is', async () => {
  const [best] = await client.call('searchPlaces', {query: '서울'});
  expect(best).toMatchObject({
    name: 'Seoul',
    lat: expect.closeTo(37.57, 1),
    lng: expect.closeTo(126.98, 1),
  });
});

test.each([
  ['no request', 'lookUpPlaces', null, /1 to 1000 points/],
  ['no points', 'lookUpPlaces', {points: []}, /1 to 1000 points/],
  [
    'too many points',
    'lookUpPlaces',
    {points: Array(LOOKUP_BATCH + 1).fill(GIBRALTAR)},
    /1 to 1000 points/,
  ],
  [
    'a latitude past the pole',
    'lookUpPlaces',
    {points: [{lat: 91, lng: 0}]},
    /^Latitude runs/,
  ],
  [
    'a point in words',
    'lookUpPlaces',
    {points: [{lat: '1', lng: '2'}]},
    /^Latitude runs/,
  ],
  ['a blank query', 'searchPlaces', {query: '  '}, /1 to 200 characters/],
  [
    'an endless query',
    'searchPlaces',
    {query: 'a'.repeat(201)},
    /1 to 200 characters/,
  ],
  [
    'a search off the globe',
    'searchPlaces',
    {query: '12, 181'},
    /^Latitude runs/,
  ],
])('%s is refused with the reason', async (_case, name, data, reason) => {
  await expect(client.call(name, data)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    message: expect.stringMatching(reason),
  });
});

test.each([
  ['lookUpPlaces', {points: [GIBRALTAR]}],
  ['searchPlaces', {query: 'porto'}],
])('%s refuses a caller who is not signed in', async (name, data) => {
  const response = await fetch(
    `http://127.0.0.1:${PORTS.functions}/${PROJECT_ID}/us-central1/${name}`,
    {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({data}),
    },
  );
  expect((await response.json()).error.status).toBe('UNAUTHENTICATED');
});
