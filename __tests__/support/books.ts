import {shiftDate} from '@/domain/dates';
import {planBook} from '@/domain/export/book/planBook';
import {createFormats} from '@/domain/formats';
import {encodeRoute} from '@/domain/walks/route';

import {anEntry} from './entries';
import {anAttachment} from './fakeMedia';

export const formats = createFormats({locale: 'en-GB'});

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
  days,
  {title = '2025', groups = [], set = 'year:2025', paper = 'a5'} = {},
) {
  const attachments = new Map();
  const entries = days.map(({photos = [], ...fields}, day) => {
    const at = `${shiftDate('2025-01-01', day)}T12:00:00Z`;
    const entry = anEntry({at, placeName: 'Ribeira', city: 'Porto', ...fields});
    attachments.set(
      entry.id,
      photos.map(photo => anAttachment({...photo, entryId: entry.id})),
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
    {set, paper},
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
