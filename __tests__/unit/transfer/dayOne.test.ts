import {wallTime} from '@/domain/dates';

import {importFile} from '../../support/transfer';
import {
  aDayOneEntry,
  journalOf,
  PORTO,
  zipOf,
} from '../../support/transferFiles';

async function one(fields, files = {}) {
  const result = await importFile(
    zipOf({'Travel.json': journalOf([aDayOneEntry(fields)]), ...files}),
  );
  return {...result, entry: result.entries[0]};
}

const clockOf = entry => new Date(wallTime(entry)).toISOString().slice(0, 16);

test('an entry brings its title, text, place, weather and tags, and its journal becomes a group', async () => {
  const {entry, diary} = await one({
    text: '# By the river\nCoffee\\.',
    location: PORTO,
    weather: {weatherCode: 'mostly-cloudy-night'},
    tags: ['slow days', 'food'],
  });
  const [group] = diary.store.records('groups');

  expect(group.name).toBe('Travel');
  expect(entry).toMatchObject({
    title: 'By the river',
    body: 'Coffee.\n\n#slow-days #food',
    lat: 41.1406,
    lng: -8.611,
    placeName: 'Ribeira, Porto',
    city: 'Porto',
    lookedUp: false,
    weather: 'cloudy',
    mood: null,
    groupId: group.id,
  });
});

test.each([
  [
    'A 30\\-minute walk \\(uphill\\)\\. C:\\\\maps',
    'A 30-minute walk (uphill). C:\\maps',
  ],
  [
    'From Android: C:\\maps, snake_case_name, 5 * 3, C++ and C++',
    'From Android: C:\\maps, snake_case_name, 5 * 3, C++ and C++',
  ],
  [
    '\u200b**Bold**\u200b, *slanted*, ++lined++ and ==lit==',
    'Bold, slanted, lined and lit',
  ],
  [
    'See \\(https://example\\.com\\)\\. **Now**',
    'See (https://example.com). Now',
  ],
  ['[The inn](https://example.com/inn)', 'The inn (https://example.com/inn)'],
  [
    '- one\n- two\n\n- [x] done\n\nThen:\n3. third',
    '• one\n• two\n\n☑ done\n\nThen:\n3. third',
  ],
  [
    '~5 km, or 6~7 & <b>more</b> &amp; <3',
    '~5 km, or 6~7 & <b>more</b> &amp; <3',
  ],
  ['2*3*4, 2m*3m*4m, `6*7` and *5*', '2*3*4, 2m*3m*4m, 6*7 and 5'],
  ['\\# not a title', '# not a title'],
])('the Markdown %j reads as %j', async (text, body) => {
  expect((await one({text})).entry).toMatchObject({title: null, body});
});

test('rich text is read where the Markdown is empty, and may be invalid', async () => {
  const contents = [
    {text: 'Lanterns\n', attributes: {line: {header: 1}}},
    {text: 'All '},
    {text: 'lit.', attributes: {bold: true}},
  ];
  expect(
    (await one({text: '', richText: JSON.stringify({contents})})).entry,
  ).toMatchObject({title: 'Lanterns', body: 'All lit.'});
  expect((await one({text: undefined, richText: '{"con'})).entry.body).toBe('');
});

test.each([
  ['2024-04-16T23:00:00Z', 'Europe/Dublin', undefined, '2024-04-17T00:00'],
  ['2024-03-31T00:30:00Z', 'Europe/Dublin', undefined, '2024-03-31T00:30'],
  ['2024-03-31T01:30:00Z', 'Europe/Dublin', undefined, '2024-03-31T02:30'],
  ['1951-10-17T10:18:42Z', 'Europe/London', undefined, '1951-10-17T11:18'],
  ['2231-05-10T17:45:00Z', 'America/Boise', PORTO, '2231-05-10T11:45'],
  ['2024-04-16T23:00:00Z', 'GMT-03:30', undefined, '2024-04-16T19:30'],
  ['2024-04-16T23:00:00Z', 'Mars/Olympus', PORTO, '2024-04-17T00:00'],
  ['2024-04-16T23:00:00Z', undefined, undefined, '2024-04-16T18:00'],
])(
  '%s in the zone %s keeps its own clock',
  async (creationDate, timeZone, location, clock) => {
    const {entry} = await one({creationDate, timeZone, location});
    expect([clockOf(entry), entry.localDate]).toEqual([
      clock,
      clock.slice(0, 10),
    ]);
  },
);

test.each([
  [undefined],
  [{latitude: 0, longitude: 0}],
  [{latitude: 91, longitude: 5}],
  [{latitude: 5}],
])('an entry at %j is kept without a pin', async location => {
  expect((await one({location})).entry).toMatchObject({lat: null, lng: null});
});

test('an unknown weather code is no weather', async () => {
  expect(
    (await one({weather: {weatherCode: 'frogs'}})).entry.weather,
  ).toBeNull();
});

test('a photo with no type is found by its stem', async () => {
  const {receipt} = await importFile(
    zipOf({
      'Journal.json': journalOf([
        aDayOneEntry(),
        aDayOneEntry({photos: [{identifier: 'A', md5: 'ab'}]}),
        aDayOneEntry(),
      ]),
      'photos/ab.jpeg': 'pixels',
    }),
  );
  expect(receipt).toMatchObject({imported: 3, photos: 1, leftOut: []});
});

test('a marker leaves the text, and its photo is attached', async () => {
  const {entry, filesOf} = await one(
    {
      text: '![](dayone-moment://AB12)\n\nLow tide',
      photos: [{identifier: 'AB12', md5: 'ab', type: 'jpeg'}],
    },
    {'photos/ab.jpg': 'tide'},
  );
  expect([entry.body, filesOf(entry)]).toEqual(['Low tide', ['tide']]);
});

test('photos and videos follow their order in the entry', async () => {
  const {entry, filesOf} = await one(
    {
      photos: [
        {md5: 'c', orderInEntry: 2},
        {md5: 'a', orderInEntry: 0},
      ],
      videos: [{md5: 'b', orderInEntry: 1, duration: 60.004}],
    },
    {
      'photos/a.jpeg': 'first',
      'videos/b.mov': 'second',
      'photos/c.png': 'third',
    },
  );
  expect(filesOf(entry)).toEqual(['first', 'second', 'third']);
});

test('a listed photo with no file keeps its entry, and the receipt says that one is missing', async () => {
  const {receipt} = await one({photos: [{identifier: 'A', md5: 'ab'}]});
  expect(receipt).toMatchObject({
    imported: 1,
    photos: 0,
    leftOut: [
      {
        kind: 'photo',
        name: '2019-06-13 · A quiet morning. (ab)',
        cause: 'Missing from the file.',
      },
    ],
  });
});

test('audio, PDFs, long videos and markers without a file are listed', async () => {
  const {receipt, entry} = await one(
    {
      text: 'Before![](dayone-moment:/audio/A1) and after![](dayone-moment://GONE)',
      videos: [{md5: 'v', duration: 90}],
      audios: [{identifier: 'A1', md5: 'a'}],
      pdfAttachments: [{md5: 'p', pdfName: 'Ticket'}],
    },
    {'videos/v.mp4': 'v', 'audios/a.m4a': 'a', 'pdfs/p.pdf': 'p'},
  );
  expect(entry.body).toBe('Before and after');
  expect(receipt.leftOut.map(({kind}) => kind)).toEqual([
    'video',
    'audio',
    'pdf',
    'photo',
  ]);
  expect(receipt.leftOut[0].cause).toMatch(/60 seconds/);
});

test('a ZIP of five one-entry files, two at the same minute, gives five entries', async () => {
  const journals = [1, 1, 2, 3, 4].map((day, index) => [
    `Journal ${index}.json`,
    journalOf([aDayOneEntry({creationDate: `2020-01-0${day}T10:00:00Z`})]),
  ]);
  const {receipt, entries} = await importFile(
    zipOf(Object.fromEntries(journals)),
  );
  expect(entries).toHaveLength(5);
  expect(receipt).toMatchObject({found: 5, imported: 5, skipped: []});
});
