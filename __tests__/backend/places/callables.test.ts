import {PORTS, PROJECT_ID} from '@/dev/addresses';
import {cornerOf} from '@/domain/places/cell';
import {openLookup} from '@/domain/places/lookup';
import {CELL_BATCH} from '@/domain/places/requests';

import {signedInClient} from '../../support/emulatorClient';

const GIBRALTAR = {lat: 36.1408, lng: -5.3536};
const CORNER = cornerOf(GIBRALTAR);
const SEA = {lat: 0, lng: 0};

let client;
beforeAll(async () => {
  client = await signedInClient();
});
afterAll(() => client.close());

test('cells come in the order asked for, and name their points', async () => {
  const corners = [CORNER, SEA];
  const [rock, sea] = await client.call('fetchPlaceCells', {corners});

  expect(openLookup(rock).lookUp(GIBRALTAR)).toEqual({
    name: 'Gibraltar',
    city: 'Gibraltar',
    countryCode: 'GI',
  });
  expect(openLookup(sea).lookUp(SEA)).toBeNull();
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
  ['no request', 'fetchPlaceCells', null, /1 to 8 cells/],
  ['no cells', 'fetchPlaceCells', {corners: []}, /1 to 8 cells/],
  [
    'too many cells',
    'fetchPlaceCells',
    {corners: Array(CELL_BATCH + 1).fill(CORNER)},
    /1 to 8 cells/,
  ],
  [
    'an exact point',
    'fetchPlaceCells',
    {corners: [GIBRALTAR]},
    /whole degrees/,
  ],
  [
    'a cell past the pole',
    'fetchPlaceCells',
    {corners: [{lat: 90, lng: 0}]},
    /whole degrees/,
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
  ['fetchPlaceCells', {corners: [CORNER]}],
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
