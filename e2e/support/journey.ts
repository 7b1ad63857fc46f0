import {anEntry} from '@/__tests__/support/entries';
import {shiftDate} from '@/domain/dates';
import {encodeRoute} from '@/domain/walks/route';

const town = (city, countryCode, lat, lng) => ({
  ...{city, countryCode, lat, lng},
  placeName: city,
  lookedUp: true,
});
const PORTO = town('Porto', 'PT', 41.15, -8.61);
const TOKYO = town('Tokyo', 'JP', 35.68, 139.77);
export const KYOTO = town('Kyoto', 'JP', 35.01, 135.77);
const HIROSHIMA = town('Hiroshima', 'JP', 34.39, 132.46);

const LONG = 'We walked until the lamps came on. '.repeat(20);

const written = (date, place, title, fields?) =>
  anEntry({at: `${date}T09:00Z`, ...place, title, body: LONG, ...fields});

/** Twelve weeks in Porto, and then four entries in Japan, one of them private. */
export const journeyToJapan = () => [
  ...Array.from({length: 12}, (_, week) =>
    written(shiftDate('2025-12-15', week * 7), PORTO, `Week ${week}`),
  ),
  written('2026-03-10', TOKYO, 'Arrival', {mood: 'excited'}),
  written('2026-03-11', TOKYO, 'A quarrel', {resurface: false}),
  written('2026-03-13', KYOTO, 'Temples', {
    mood: 'calm',
    kind: 'walk',
    ...encodeRoute([[KYOTO, {...KYOTO, lat: 35.03}]]),
  }),
  written('2026-03-15', HIROSHIMA, 'The ferry', {mood: 'calm'}),
  written('2026-03-17', PORTO, 'Home again'),
];
