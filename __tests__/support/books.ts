import {randomUUID} from 'node:crypto';

import {shiftDate} from '@/domain/dates';
import {planBook} from '@/domain/export/book/planBook';
import {createFormats} from '@/domain/formats';
import type {Group} from '@/domain/records/schemas';
import {encodeRoute} from '@/domain/walks/route';

import {anEntry} from './entries';

export const formats = createFormats({locale: 'en-GB'});

const RIBEIRA = {placeName: 'Ribeira', city: 'Porto'};

export const WIDE = {width: 2048, height: 1536};
export const UPRIGHT = {width: 1536, height: 2048};
export const PANORAMA = {width: 2048, height: 500};

export const WALK = {
  kind: 'walk',
  ...encodeRoute([
    [
      {lat: 41.1406, lng: -8.611},
      {lat: 41.145, lng: -8.62},
      {lat: 41.143, lng: -8.63},
    ],
  ]),
};

/** So many sentences, each of which can be found again by its number. */
export const sentences = (count: number, mark = 'n') =>
  Array.from(
    {length: count},
    (_, at) =>
      `We went down to the harbour once more, and counted ${mark}${at}x boats.${at % 7 === 6 ? '\n\n' : ' '}`,
  )
    .join('')
    .trim();

/** An entry a day from the first of 2025. `photos` are the fields of its attachments. */
export function aBook(
  days: (Record<string, unknown> & {photos?: object[]})[],
  {title = '2025', groups = [] as Group[], ...binding} = {},
) {
  const attachments = new Map();
  const entries = days.map(({photos = [], ...fields}, day) => {
    const at = `${shiftDate('2025-01-01', day)}T12:00:00Z`;
    const entry = anEntry({at, ...RIBEIRA, ...fields});
    attachments.set(
      entry.id,
      photos.map(photo => ({
        id: randomUUID(),
        entryId: entry.id,
        kind: 'photo',
        bytes: 1,
        ...photo,
      })),
    );
    return entry;
  });
  return planBook(
    {
      title,
      entries,
      groups: new Map(groups.map(group => [group.id, group])),
      attachments,
      formats,
    },
    {set: 'year:2025', paper: 'a5', ...binding},
  );
}

const TEN_PHOTOS = [...'wuuwwwuwuw'].map(way => (way === 'w' ? WIDE : UPRIGHT));

export const MIXED_DAYS = [
  {title: 'A long day', body: sentences(140, 'a'), photos: [WIDE, UPRIGHT]},
  {body: 'Short.', mood: 'calm'},
  {title: 'Ten photos', photos: TEN_PHOTOS, ...WALK},
  {
    title: 'يوم في السوق',
    body: 'ذهبنا إلى السوق القديم في الصباح الباكر واشترينا الخبز والزيتون. '.repeat(
      60,
    ),
    placeName: 'مراكش',
    photos: [UPRIGHT],
  },
  {
    title: 'שבת',
    body: 'הלכנו לים בבוקר, והמים היו קרים מאוד. '.repeat(12),
    photos: [WIDE],
  },
  {
    title: '京都の朝',
    body: '朝早く起きて、鴨川に沿って北へ歩いた。🌸'.repeat(90),
    photos: [WIDE, WIDE, PANORAMA],
  },
  {
    title: '</h3><script>',
    body: '<img src=x onerror=alert(1)> &amp; <b>bold</b>',
    ...WALK,
  },
  {body: sentences(17, 'b'), photos: [WIDE]},
  {body: 'W'.repeat(2500), photos: [{...WIDE, kind: 'video', durationSec: 12}]},
  {body: sentences(9, 'c'), photos: [UPRIGHT, UPRIGHT, WIDE]},
  {body: '', photos: [UPRIGHT]},
];

const COMMENT_BYTES = 20_000;

/** The JPEG with comments that name an id, and make it about so many bytes heavier. */
export function weighDown(jpeg: Buffer, id: string, bytes: number) {
  const comment = Buffer.alloc(COMMENT_BYTES + 2);
  comment.writeUInt32BE(0xfffe0000 + COMMENT_BYTES);
  comment.write(`id=${id}`, 4);
  const afterHeader = 4 + jpeg.readUInt16BE(4);
  return Buffer.concat([
    jpeg.subarray(0, afterHeader),
    ...Array(Math.ceil(bytes / COMMENT_BYTES)).fill(comment),
    jpeg.subarray(afterHeader),
  ]);
}
