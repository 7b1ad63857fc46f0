import fc from 'fast-check';
import {readFileSync} from 'node:fs';

import {captureOf} from '@/domain/media/capture';
import {applyOffer, offerOf} from '@/domain/media/offer';
import {readPhotoFacts} from '@/domain/media/photoFacts';

import {anEntry} from '../../support/entries';
import {withExif, withXmp} from '../../support/exif';
import {anAccount} from '../../support/nodeAccount';
import {aPick, draftWith, relaunch} from '../../support/nodeEditing';
import {JAPAN, SPOTS} from '../../support/roll';

const JPEG = readFileSync('e2e/fixtures/media/corners.jpg');
const DEVICE = {now: Date.parse('2024-05-04T09:30:00Z'), zone: 'Europe/Lisbon'};
const NAKURU = {lat: -0.3713, lng: 36.0564};

async function offerFor(notes, entry = anEntry()) {
  const facts = await readPhotoFacts(withExif(JPEG, notes));
  const captures = {photo: captureOf(facts, DEVICE)};
  return offerOf({entry, attachments: [{id: 'photo'}], captures});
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

test("a Tokyo photo without an offset is on Tokyo's clock in Lisbon too", async () => {
  const {when} = await offerFor({
    date: '2019:06:14 08:00:00',
    point: SPOTS.asakusa,
  });
  expect(when).toMatchObject({
    occurredAt: Date.parse('2019-06-13T23:00Z'),
    tzOffsetMin: 540,
  });
});

test.each([
  [
    {date: '2019:06:14 08:00:00+09:00', created: '2020:01:01 10:00:00'},
    '2019-06-14T08:00Z',
    540,
  ],
  [
    {date: '0000:00:00 00:00:00', created: '2020:01:01 10:00:00'},
    '2020-01-01T10:00Z',
    undefined,
  ],
  [{}, '2021-03-04T05:06:07Z', -300],
])(
  'DateTimeOriginal counts, then CreateDate, then XMP: %j',
  async (notes, wall, offsetMin) => {
    const edited = withXmp(
      JPEG,
      'xmp:CreateDate="2021-03-04T05:06:07.25-05:00"',
    );
    expect(await readPhotoFacts(withExif(edited, notes))).toEqual({
      wall: Date.parse(wall),
      offsetMin,
    });
  },
);

test('the offer follows the photos that are attached now, and outlives a relaunch', async () => {
  jest.useFakeTimers();
  const first = await anAccount();
  const id = await draftWith(
    first,
    ...[JAPAN[0], JAPAN[39]].map(({name, buffer}) =>
      aPick(first, name, buffer),
    ),
  );
  const {drafts} = await relaunch(first);
  jest.useRealTimers();
  expect(offerOf(drafts.get(id)).when.localDate).toBe('2024-12-01');

  drafts.revise(id, ({attachments}) => ({attachments: attachments.slice(1)}));
  expect(offerOf(drafts.get(id)).when.localDate).toBe('2024-12-14');
  drafts.revise(id, () => ({attachments: []}));
  expect(offerOf(drafts.get(id))).toEqual({});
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
  expect(await offerFor({date})).toEqual({});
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
