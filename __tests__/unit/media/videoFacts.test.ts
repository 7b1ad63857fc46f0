import fc from 'fast-check';

import {readVideoFacts} from '@/domain/media/videoFacts';
import {blankPosition} from '@/services/media/blankPosition';

import {createMemoryFiles} from '../../support/memoryFiles';
import {anAccount} from '../../support/nodeAccount';
import {
  androidNotes,
  aVideo,
  box,
  FRAMES,
  iPhoneNotes,
} from '../../support/videos';

const FILE = 'cache/film.mp4';
const TOKYO = {lat: expect.closeTo(35.6586), lng: expect.closeTo(139.7454)};
const utc = '2024-04-02T23:30:00Z';
const IN_TOKYO = {wall: Date.parse('2024-04-03T08:30Z'), offsetMin: 540};

const filesWith = bytes => createMemoryFiles(new Map([[FILE, bytes]]));
const factsOf = async bytes =>
  readVideoFacts(await filesWith(bytes).read(FILE), 'Europe/Lisbon');

const VIDEOS = {
  Android: aVideo({utc, notes: androidNotes('+35.6586+139.7454/')}),
  'an iPhone, exported a year later': aVideo({
    utc: '2025-01-01T00:00:00Z',
    notes: iPhoneNotes({
      'location.ISO6709': '+35.6586+139.7454+012.300/',
      creationdate: '2024-04-03T08:30:00+0900',
    }),
  }),
  'a converter': aVideo({
    utc,
    notes: [
      box(
        'udta',
        box('loci', 0, 'ln\0\0', 139.7454 * 2 ** 16, 35.6586 * 2 ** 16, 0),
      ),
    ],
  }),
};

describe.each(Object.entries(VIDEOS))('a video from %s', (_maker, video) => {
  test('gives its place, and the time on the clocks there', async () => {
    expect(await factsOf(video)).toEqual({...IN_TOKYO, point: TOKYO});
  });

  test('is stored without its place, and the original is left alone', async () => {
    const files = filesWith(video);
    const {media} = await anAccount({files});
    const attachment = await media.createAttachment({
      ...{id: 'film', entryId: 'entry', order: 0},
      ...{file: FILE, kind: 'video', keepSource: true},
    });
    const stored = files.contents.get(await media.findFile(attachment, 'full'));

    expect((await factsOf(stored)).point).toBeUndefined();
    expect(stored.includes('139.7')).toBe(false);
    expect(stored.indexOf(FRAMES)).toBe(video.indexOf(FRAMES));
    expect(stored).toHaveLength(attachment.bytes);
    expect((await factsOf(files.contents.get(FILE))).point).toEqual(TOKYO);
  });
});

test("with no place, the time is read on the device's clocks", async () => {
  expect(await factsOf(aVideo({utc}))).toEqual({
    wall: Date.parse('2024-04-03T00:30Z'),
    offsetMin: 60,
  });
});

test('an unset clock and a missing fix are no facts', async () => {
  const notes = androidNotes('+00.0000+000.0000/');
  expect(await factsOf(aVideo({notes}))).toEqual({});
  expect(await factsOf(aVideo({utc: '1970-01-01T00:00Z'}))).toEqual({});
});

test('a position in XMP is blanked too, past a box with a 64-bit size', async () => {
  const long = Buffer.concat([box('mdat', 0, 20, 'data')]).fill(1, 3, 4);
  const xmp = box('uuid', 0, 0, 0, 0, '<exif:GPSLatitude>35,39.5N<');
  const files = filesWith(Buffer.concat([long, xmp]));
  await blankPosition(files, FILE);
  expect(files.contents.get(FILE)).toEqual(
    Buffer.concat([long, box('free', Buffer.alloc(xmp.length - 8))]),
  );
});

test('no damage makes reading or blanking throw, or changes the length', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(VIDEOS)),
      fc.array(fc.tuple(fc.nat(100), fc.nat(255)), {maxLength: 6}),
      fc.nat(3),
      async (video, changes, cut) => {
        const torn = Buffer.from(video.subarray(0, video.length - cut));
        for (const [fromEnd, byte] of changes)
          torn[torn.length - 1 - fromEnd] = byte;
        await factsOf(torn);
        const files = filesWith(torn);
        await blankPosition(files, FILE);
        expect(files.contents.get(FILE)).toHaveLength(torn.length);
      },
    ),
    {seed: 1, numRuns: 300},
  ));
