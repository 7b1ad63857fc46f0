// What the diarist saw in fixtures/released, newest first.

export const photo = width => `\xff\xd8${width}x600 jpeg 0.8\xff\xd9`;

const GALWAY = {
  lat: 53.2707,
  lng: -9.0568,
  placeName: 'Galway',
  city: 'Galway',
  countryCode: 'IE',
};
const UNNAMED = {placeName: null, city: null, countryCode: null};

/** `when` is the clock time and the offset where it was written. */
const entry = (when, title, body, fields = {}) => ({
  kind: 'moment',
  title,
  body,
  occurredAt: Date.parse(when),
  localDate: when.slice(0, 10),
  tzOffsetMin:
    (Date.parse(`${when.slice(0, 16)}Z`) - Date.parse(when)) / 60_000,
  lastDate: null,
  ...GALWAY,
  route: [],
  distanceM: null,
  mood: null,
  weather: null,
  group: null,
  resurface: true,
  media: [],
  ...fields,
});

const line = (...points) =>
  points.map(([lat, lng]) => ({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  }));

export const ON_SERVER = [
  entry(
    '2026-12-20T15:00+00:00',
    'From the tablet',
    'Lights going up on the square.',
    {media: [photo(806)]},
  ),
  entry('2026-10-10T20:00+01:00', 'The old flat', 'Handed back the keys.', {
    mood: 'sad',
    resurface: false,
  }),
  entry('2026-09-05T11:00+01:00', 'Market day', 'Bought plums and made jam.'),
  entry(
    '2026-08-02T18:00+01:00',
    'Along the canal',
    'Out by the locks and home by the mill.',
    {
      kind: 'walk',
      mood: 'happy',
      distanceM: 1048,
      route: [
        line([53.2707, -9.0568], [53.2735, -9.0601], [53.2762, -9.0585]),
        line([53.2771, -9.056], [53.274, -9.0552]),
      ],
    },
  ),
  entry(
    '2026-06-14T08:30+01:00',
    'Low tide',
    'The boats lay on their sides.\n\nA heron had the harbour to itself.',
    {
      mood: 'calm',
      weather: 'foggy',
      group: 'Home',
      media: [photo(801), 'a film of waves'],
    },
  ),
  entry(
    '2025-12-03T16:00+00:00',
    'Three dark days',
    'Four hours of light, and soup in all of them.',
    {
      kind: 'stay',
      lastDate: '2025-12-06',
      lat: 64.1466,
      lng: -21.9426,
      placeName: 'Guesthouse by Tjörnin',
      city: 'Reykjavík',
      countryCode: 'IS',
      mood: 'grateful',
      weather: 'snowy',
      group: 'Travel',
    },
  ),
  entry('2024-04-02T08:15+09:00', 'Blossom', '京都 before breakfast 🌸', {
    kind: 'city',
    lat: 35.0116,
    lng: 135.7681,
    placeName: 'Kyoto',
    city: 'Kyoto',
    countryCode: 'JP',
    mood: 'excited',
    weather: 'sunny',
    group: 'Travel',
  }),
  entry(
    '2019-05-18T11:00+02:00',
    'Waffles',
    'Eaten on the quay, with sugar to the elbows.',
    {
      lat: 51.0543,
      lng: 3.7174,
      placeName: 'Graslei, Ghent',
      city: 'Ghent',
      countryCode: 'BE',
      group: 'Notebook',
      media: [photo(804)],
    },
  ),
  entry(
    '2016-02-29T18:30-03:30',
    'Nowhere in particular',
    'A day that only comes every fourth year.',
    {
      lat: null,
      lng: null,
      ...UNNAMED,
      group: 'Notebook',
    },
  ),
];

export const withBody = (entries, title, body) =>
  entries.map(each => (each.title === title ? {...each, body} : each));

/** One more entry and one edit, both made offline. */
export const ON_DEVICE = [
  entry('2027-01-07T18:00+00:00', 'No signal', 'Written on the last bus.', {
    ...UNNAMED,
    mood: 'tired',
    weather: 'rainy',
    media: [photo(807)],
  }),
  ...withBody(
    ON_SERVER,
    'The old flat',
    'Handed back the keys. Kept the doormat.',
  ),
];

export const GROUPS = [
  {name: 'Travel', color: '#4A90E8'},
  {name: 'Home', color: '#7CC242'},
  {name: 'Notebook', color: '#F5C518'},
];

/** Earlier versions and Recently deleted. An undone import shows in neither. */
export const SET_ASIDE = {
  versions: [
    ['conflict', 'Bought plums and a loaf.'],
    ['deleted', 'Better left unsaid, perhaps.'],
  ],
  deleted: [
    {media: [photo(802)]},
    {title: 'Second thoughts', media: [photo(803)]},
  ],
};
