import {importFile} from '../../support/transfer';
import {zipOf} from '../../support/transferFiles';

describe('Journey', () => {
  const NONE = Number.MAX_VALUE;
  const anEntry = fields => ({
    id: '1500000000000-abc',
    date_journal: Date.parse('2019-06-13T20:00:00Z'),
    timezone: 'Pacific/Auckland',
    type: 'html',
    text: '',
    ...fields,
  });

  test('an entry brings its words, time, place, weather and photos, but no mood', async () => {
    const {entries, filesOf, receipt} = await importFile(
      zipOf({
        'a.json': anEntry({
          text: '<h1>Ferry</h1><p dir="auto">Fish&nbsp;&amp; <b>chips</b></p><p></p><p>One<br>Two <a href="https://example.com">here</a></p><ol><li><p>Salt</p></li></ol><script>x()</script>',
          preview_text: 'Fish',
          lat: -36.84,
          lon: 174.77,
          address: 'Quay Street',
          weather: {id: -1, icon: '10n', degree_c: NONE},
          mood: 5,
          sentiment: 1.25,
          photos: ['a-1.jpg', 'a-2.mp3'],
        }),
        'a-1.jpg': 'deck',
        'a-2.mp3': 'horn',
      }),
    );
    expect(entries).toMatchObject([
      {
        title: 'Ferry',
        body: 'Fish & chips\n\nOne\nTwo here (https://example.com)\n1. Salt',
        localDate: '2019-06-14',
        tzOffsetMin: 720,
        lat: -36.84,
        placeName: 'Quay Street',
        weather: 'rainy',
        mood: null,
      },
    ]);
    expect(filesOf(entries[0])).toEqual(['deck']);
    expect(receipt.leftOut).toMatchObject([
      {kind: 'audio'},
      {details: ['mood', 'sentiment']},
    ]);
  });

  test('the largest number means no place, and a blank zone is the device’s', async () => {
    const {entries} = await importFile(
      anEntry({lat: NONE, lon: NONE, timezone: '', type: '', text: '**Old**'}),
    );
    expect(entries).toMatchObject([
      {lat: null, lng: null, tzOffsetMin: -300, body: 'Old'},
    ]);
  });

  test('the newer backup has a folder for each entry', async () => {
    const entry = (id, dateOfJournal) => ({
      id,
      schemaVersion: 2,
      dateOfJournal,
      text: '<p>Hi</p>',
    });
    const {entries, filesOf} = await importFile(
      zipOf({
        'one/one.json': entry('one', '2024-01-01T10:00:00.000Z'),
        'one/picture.jpg': 'first',
        'two/two.json': entry('two', '2024-01-02T10:00:00.000Z'),
      }),
    );
    expect(entries.map(filesOf)).toEqual([['first'], []]);
  });

  test('the newer backup brings its place, and its listed files in order', async () => {
    const {entries, filesOf, receipt} = await importFile(
      zipOf({
        'one/one.json': {
          id: 'one',
          dateOfJournal: '2024-01-01T20:00:00.000Z',
          timezone: 'Asia/Seoul',
          location: {lat: 37.57, lng: 126.98},
          weather: {id: 0, icon: '13d'},
          attachments: ['z.jpg', 'lost.jpg', 'a.jpg'],
        },
        'one/a.jpg': 'second',
        'one/z.jpg': 'first',
      }),
    );
    expect(entries).toMatchObject([
      {localDate: '2024-01-02', lng: 126.98, weather: 'snowy'},
    ]);
    expect(filesOf(entries[0])).toEqual(['first', 'second']);
    expect(receipt.leftOut).toMatchObject([{cause: 'Missing from the file.'}]);
  });

  test.each([
    [1_560_456_000, undefined, '2019-06-14'],
    [1_560_456_000.5, 1_560_456_000_000, '2019-06-14'],
    [500_000_000, 1_560_456_000, '1985-11-05'],
    [500_000_000, 1_560_456_000_000, '1970-01-07'],
    [-500_000_000_000, undefined, '1954-02-27'],
    [0, undefined, undefined],
  ])(
    'the time %d, modified at %s, is on %s',
    async (date_journal, date_modified, date) => {
      const {entries, receipt} = await importFile(
        anEntry({date_journal, date_modified}),
      );
      expect(entries[0]?.localDate).toBe(date);
      expect(receipt.skipped).toHaveLength(date ? 0 : 1);
    },
  );

  test('one damaged document does not stop the others', async () => {
    const {receipt} = await importFile(
      zipOf({'a.json': anEntry(), 'b.json': '{"id": "b", "date_jou'}),
    );
    expect(receipt).toMatchObject({
      found: 2,
      imported: 1,
      skipped: [
        {name: 'All of b.json', cause: expect.stringMatching(/cut off/)},
      ],
    });
  });
});

describe('Polarsteps', () => {
  const trip = {
    id: 7,
    name: 'Round the world in rather more than eighty days',
    timezone_id: 'Europe/Amsterdam',
    all_steps: [
      {
        id: 11,
        name: '',
        display_name: 'Suva',
        description: null,
        start_time: Date.parse('2023-03-01T20:00:00Z') / 1000 + 0.2504,
        timezone_id: 'Pacific/Fiji',
        location: {
          lat: -18.14,
          lon: 178.44,
          name: 'Suva',
          detail: 'Fiji',
          country_code: 'FJ',
        },
        weather_condition: 'partly-cloudy-day',
      },
      {
        id: 111,
        name: 'At sea',
        description: '*Nothing* but water',
        start_time: Date.parse('2023-03-05T20:00:00Z') / 1000,
        location: {lat: -20, lon: -170, country_code: '00'},
      },
    ],
  };
  const locations = [3, 1, 2].map(time => ({
    lat: time / 100,
    lon: 10,
    time: 1.7e9 + time,
  }));

  test('a trip becomes a group, each step in its own zone with its own photos', async () => {
    const {entries, filesOf, diary} = await importFile(
      zipOf({
        'user/user.json': {first_name: 'A'},
        'trip/world_7/trip.json': trip,
        'trip/world_7/locations.json': {locations: []},
        'trip/world_7/suva_11/photos/a.jpg.jpg': 'market',
        'trip/world_7/suva_11/videos/b.mp4': 'bus',
        'trip/world_7/renamed_111/photos/c.jpg': 'waves',
      }),
    );
    const [group] = diary.store.records('groups');
    expect(group.name).toBe('Round the world in rather…');
    expect(entries).toMatchObject([
      {
        title: 'Suva',
        body: trip.name,
        localDate: '2023-03-02',
        placeName: 'Suva, Fiji',
        countryCode: 'FJ',
        weather: 'cloudy',
        groupId: group.id,
      },
      {title: 'At sea', body: '*Nothing* but water', countryCode: null},
    ]);
    expect(entries.map(filesOf)).toEqual([['market', 'bus'], ['waves']]);
  });

  test('the track is put in order of time, and joins its trip as a walk that was not walked', async () => {
    const {entries} = await importFile(
      zipOf({'locations.json': {locations}, 'trip.json': trip}),
    );
    expect(entries[2]).toMatchObject({
      kind: 'walk',
      lat: 0.01,
      distanceM: 2224,
      riddenM: 2224,
      groupId: entries[0].groupId,
    });
  });
});
