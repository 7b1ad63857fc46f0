import {readFileSync} from 'node:fs';

import {withExif} from './exif';

const PICTURES = ['dusk', 'harbour', 'corners'].map(name =>
  readFileSync(`e2e/fixtures/media/${name}.jpg`),
);

export const SPOTS = {
  asakusa: {lat: 35.7148, lng: 139.7967},
  shibuya: {lat: 35.6595, lng: 139.7005},
  hakone: {lat: 35.2324, lng: 139.1069},
  gion: {lat: 35.0037, lng: 135.7788},
  fushimi: {lat: 34.9671, lng: 135.7727},
  nara: {lat: 34.6851, lng: 135.843},
  osaka: {lat: 34.6687, lng: 135.5013},
  hiroshima: {lat: 34.3955, lng: 132.4536},
};

let shot = 0;

/** A JPEG taken at this clock time, such as '2024-12-01 09:15'. */
export const aPhoto = (time = '', point = null, notes = {}) => ({
  name: `IMG_${1000 + ++shot}.jpg`,
  buffer: withExif(PICTURES[shot % PICTURES.length], {
    date: time && `${time.replaceAll('-', ':')}:00`,
    point,
    ...notes,
  }),
});

/** So many photos at one spot, five minutes apart. */
export const aBurst = (time, point, count) =>
  Array.from({length: count}, (_, index) =>
    aPhoto(
      new Date(Date.parse(`${time}Z`) + index * 300_000)
        .toISOString()
        .slice(0, 16)
        .replace('T', ' '),
      point,
    ),
  );

/** 40 photos of ten visits in Japan. */
export const JAPAN = [
  ['01 09:15', 'asakusa', 6],
  ['01 19:05', 'shibuya', 2],
  ['05 10:20', 'hakone', 3],
  ['06 07:30', 'hakone', 1],
  ['08 11:00', 'gion', 5],
  ['08 12:30', 'fushimi', 7],
  ['10 10:00', 'nara', 4],
  ['12 12:00', 'osaka', 3],
  ['12 20:00', 'osaka', 4],
  ['14 14:00', 'hiroshima', 5],
].flatMap(([time, spot, count]) =>
  aBurst(`2024-12-${time}`, SPOTS[spot], count),
);
