import {readFileSync} from 'node:fs';

import {importFile} from '../../support/transfer';
import {aDayOneEntry, journalOf, zipOf} from '../../support/transferFiles';

const aTrip = (id, year, fields = {}) => ({
  id,
  name: 'France',
  all_steps: [
    {id: id * 10, description: 'Bread', start_time: Date.UTC(year, 5) / 1000},
  ],
  ...fields,
});

test('other files in a ZIP, and fields with no home, are named in the preview and on the receipt', async () => {
  const {preview, receipt} = await importFile(
    zipOf({
      'Journal.json': journalOf([
        aDayOneEntry({
          music: {track: 'A song'},
          userActivity: {activityName: 'Biking'},
          isPinned: false,
          novelty: 1,
        }),
      ]),
      'journey.json': {
        date_journal: 16e11,
        mood: 5,
        sentiment: 0,
        music_title: '',
      },
      'photos/stray.jpg': 'pixels',
      'user.json': {name: 'A'},
    }),
  );
  for (const {leftOut} of [preview, receipt])
    expect(
      leftOut.map(({name, details}) => String(details ?? name)).sort(),
    ).toEqual([
      'mood',
      'music,activity,novelty',
      'photos/stray.jpg',
      'user.json',
    ]);
});

test.each([
  ['sunny', 'Sunny', 'sunny'],
  ['thunderstorm', 'Gewitter', 'rainy'],
  ['showers', 'Showers', 'rainy'],
  ['undefined', 'Clear', 'sunny'],
  ['cloudy-night', 'Mostly Clear', 'sunny'],
])(
  'the weather %s, described as %s, is %s',
  async (weatherCode, conditionsDescription, weather) => {
    const {entries} = await importFile(
      journalOf([
        aDayOneEntry({weather: {weatherCode, conditionsDescription}}),
      ]),
    );
    expect(entries).toMatchObject([{weather}]);
  },
);

test('an entry with no place takes its photo’s', async () => {
  const photos = [{md5: 'ab', location: {latitude: 48.85, longitude: 2.35}}];
  const {entries} = await importFile(journalOf([aDayOneEntry({photos})]));
  expect(entries).toMatchObject([{lat: 48.85, lng: 2.35}]);
});

test('a tag is added unless the text has that very tag', async () => {
  const {entries} = await importFile(
    journalOf([
      aDayOneEntry({
        text: 'Out #running with #Dog',
        tags: ['book club', 'run', 'dog', '2019'],
      }),
    ]),
  );
  expect(entries[0].body).toBe(
    'Out #running with #Dog\n\n#book-club #run #2019',
  );
});

describe.each([0, 6])('in a ZIP packed at level %d', level => {
  const [long, short] = ['concert', 'waves'].map(name =>
    readFileSync(`e2e/fixtures/media/${name}.mp4`),
  );

  test.each([
    [
      'Journey',
      {
        'a.json': {date_journal: 16e11, photos: ['a.mp4', 'b.mp4']},
        'a.mp4': long,
        'b.mp4': short,
      },
    ],
    [
      'Polarsteps',
      {
        'trip.json': aTrip(1, 2019),
        'a_10/videos/a.mp4': long,
        'a_10/videos/b.mp4': short,
      },
    ],
  ])(
    'a 90-second video from %s is never promised, and is listed once',
    async (_, files) => {
      const zip = zipOf(files, {level});
      const {preview, receipt, diary} = await importFile(zip);
      for (const told of [preview, receipt])
        expect(told).toMatchObject({
          videos: 1,
          leftOut: [{cause: expect.stringMatching(/90 seconds/)}],
        });
      expect((await importFile(zip, {diary})).preview).toMatchObject({
        videos: 0,
        leftOut: [],
      });
    },
  );
});

test('a trip’s summary and whole name end its first entry', async () => {
  const name = 'From the Channel to the Alps by slow train';
  const {entries} = await importFile(
    aTrip(1, 2019, {name, summary: 'A month off'}),
  );
  expect(entries[0].body).toBe(`Bread\n\n${name}: A month off`);
});

test('trips of one name are told apart, in one file or in two', async () => {
  const {diary} = await importFile(
    zipOf({'a/trip.json': aTrip(1, 2019), 'b/trip.json': aTrip(2, 2021)}),
  );
  const {entries} = await importFile(aTrip(3, 2021), {diary});
  expect(
    entries
      .map(({groupId}) => diary.store.record('groups', groupId).name)
      .sort(),
  ).toEqual(['France', 'France 2021', 'France 2021 (2)']);
});
