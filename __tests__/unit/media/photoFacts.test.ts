import fc from 'fast-check';
import {readFileSync} from 'node:fs';

import {applyOffer, offerFrom} from '@/domain/media/offer';
import {readPhotoFacts} from '@/domain/media/photoFacts';

import {anEntry} from '../../support/entries';
import {withExif} from '../../support/exif';

const JPEG = readFileSync('e2e/fixtures/media/corners.jpg');
const DEVICE = {now: Date.parse('2024-05-04T09:30:00Z'), zone: 'Europe/Lisbon'};
const NAKURU = {lat: -0.3713, lng: 36.0564};

async function offerFor(notes, entry = anEntry()) {
  const facts = await readPhotoFacts(withExif(JPEG, notes));
  return offerFrom(facts, {isNew: true, entry}, DEVICE);
}

test("a photo's date keeps its own offset", async () => {
  const {when} = await offerFor({
    date: '2019:06:14 08:00:00',
    offset: '-03:30',
  });
  expect(when).toEqual({
    occurredAt: Date.parse('2019-06-14T11:30:00Z'),
    tzOffsetMin: -210,
    localDate: '2019-06-14',
  });
});

test('a date without an offset keeps the time that the camera showed', async () => {
  const {when} = await offerFor({date: '2019:06:14 00:10:00'});
  expect(when).toMatchObject({localDate: '2019-06-14', tzOffsetMin: 60});
});

test.each([false, true])(
  'a place less than a degree south keeps its sign (signed numbers: %s)',
  async signed => {
    const {point} = await offerFor({point: NAKURU, signed});
    expect(point.lat).toBeCloseTo(NAKURU.lat, 4);
    expect(point.lng).toBeCloseTo(NAKURU.lng, 4);
  },
);

test.each([null, {lat: 0, lng: 0}, {lat: 95, lng: 10}])(
  'with a place of %j the date is offered and the pin stays',
  async point => {
    const entry = anEntry();
    const offer = await offerFor({date: '2008:05:30 15:56:01', point}, entry);
    expect({...entry, ...applyOffer(entry, offer)}).toMatchObject({
      localDate: '2008-05-30',
      lat: entry.lat,
      lng: entry.lng,
    });
  },
);

test.each([
  ['an unset clock', '0000:00:00 00:00:00'],
  ['a day that does not exist', '2019:02:30 10:00:00'],
  ['the future', '2031:01:01 10:00:00'],
  ["the entry's own time", '2024:05:04 10:28:00'],
])('%s is not offered', async (_what, date) => {
  expect(await offerFor({date})).toBeUndefined();
});

test("taking a photo's place makes the entry ask for its name again", async () => {
  const entry = anEntry({lookedUp: true, city: 'Porto', countryCode: 'PT'});
  expect(
    applyOffer(entry, await offerFor({point: NAKURU}, entry)),
  ).toMatchObject({lookedUp: false, city: null, countryCode: null});
});

test('a stay keeps its nights, and a walk its pin', async () => {
  const notes = {date: '2019:12:30 18:00:00', point: NAKURU};
  const stay = anEntry({kind: 'stay', lastDate: '2024-05-07'});
  expect(applyOffer(stay, await offerFor(notes, stay)).lastDate).toBe(
    '2020-01-02',
  );
  const walk = anEntry({kind: 'walk', route: '_p~iF~ps|U_ulLnnqC'});
  expect((await offerFor(notes, walk)).point).toBeUndefined();
});

test('damaged notes never stop a photo from being read', async () => {
  const photo = withExif(JPEG, {date: '2019:06:14 08:00:00', point: NAKURU});
  const damage = fc.array(fc.tuple(fc.nat(620), fc.nat(255)), {maxLength: 30});
  await fc.assert(
    fc.asyncProperty(damage, fc.nat(photo.length), async (changes, length) => {
      const bytes = new Uint8Array(photo);
      for (const [at, value] of changes) bytes[at] = value;
      const {wall = 0, point} = await readPhotoFacts(bytes.slice(0, length));
      expect(wall).not.toBeNaN();
      expect(Math.abs(point?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    {seed: 6, numRuns: 300},
  );
});
