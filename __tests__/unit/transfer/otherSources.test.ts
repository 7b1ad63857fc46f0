import {decodeRoute} from '@/domain/walks/route';

import {importFile} from '../../support/transfer';
import {gpxOf, zipOf} from '../../support/transferFiles';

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
    expect(receipt.leftOut).toMatchObject([{kind: 'audio'}]);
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
        body: '',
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

  test('the track is put in order of time, and joins its trip as a walk', async () => {
    const {entries} = await importFile(
      zipOf({'locations.json': {locations}, 'trip.json': trip}),
    );
    expect(entries[2]).toMatchObject({
      kind: 'walk',
      lat: 0.01,
      distanceM: 2224,
      groupId: entries[0].groupId,
    });
  });
});

describe('GPX', () => {
  const point = (lat, time = '', tag = 'trkpt') =>
    `<${tag} lat="${lat}" lon="100.5">${time && `<time>${time}</time>`}</${tag}>`;
  const read = async inner => (await importFile(gpxOf(inner))).entries;

  test('a track becomes a walk whose segments are never joined', async () => {
    const [walk] =
      await read(`<trk><name>Temples &amp; <![CDATA[<canals>]]></name>
      <trkseg>${point(13.7)}${point(13.71, '2020-05-01T20:00:00.5Z')}</trkseg><trkseg/>
      <trkseg>${point(14.7)}${point(14.71)}</trkseg></trk>`);
    expect(walk).toMatchObject({
      kind: 'walk',
      title: 'Temples & <canals>',
      distanceM: 2224,
      lat: 13.7,
      localDate: '2020-05-02',
      tzOffsetMin: 420,
    });
    expect(decodeRoute(walk.route)).toHaveLength(2);
  });

  test('a route becomes a walk and a waypoint a moment, each under its own name', async () => {
    const entries = await read(`
      <wpt lat="13.7" lon="100.5"><time>2019-01-01T00:00:00Z</time><name>Pier</name><desc>Boats</desc><cmt>Boats</cmt></wpt>
      <rte><rtept lat="13.7" lon="100.5"><name>Turn left</name></rtept>${point(13.71, '', 'rtept')}</rte>`);
    expect(entries).toMatchObject([
      {kind: 'moment', title: 'Pier', body: 'Boats', route: null},
      {kind: 'walk', title: null, distanceM: 1112},
    ]);
  });

  test.each([
    '2020-05-01T09:00:00+07:00',
    '2020-05-01T09:00:00',
    '2020-05-01T02:00:00Z',
  ])('the time %s is nine in the morning in Bangkok', async time => {
    expect(await read(point(13.7, time, 'wpt'))).toMatchObject([
      {occurredAt: Date.parse('2020-05-01T02:00:00Z'), tzOffsetMin: 420},
    ]);
  });

  test.each(['', '1901-12-13T20:45:52.2073437Z', 'yesterday'])(
    'the time %j leads to a question about the date',
    async time => {
      const file = gpxOf(point(13.7, time, 'wpt'));
      const {preview, entries, diary} = await importFile(file, {
        date: '2015-08-09',
      });
      expect(preview).toMatchObject({undated: 1, firstYear: ''});
      expect(entries).toMatchObject([
        {
          localDate: '2015-08-09',
          occurredAt: Date.parse('2015-08-09T05:00:00Z'),
        },
      ]);
      expect(
        (await importFile(file, {diary, date: '2016-01-01'})).receipt
          .alreadyHere,
      ).toBe(1);
    },
  );

  test('a track without points is skipped with its cause', async () => {
    const {receipt} = await importFile(
      gpxOf('<trk><trkseg><trkpt lat="" lon="5"/></trkseg></trk>'),
    );
    expect(receipt).toMatchObject({
      found: 1,
      imported: 0,
      skipped: [{cause: 'It has no point on the map.'}],
    });
  });

  test('a prefix, a byte-order mark, capitals and line ends change nothing', async () => {
    const file = gpxOf(
      `<trk><desc>One\nTwo</desc><trkseg>${point(13.7)}${point(13.71)}</trkseg></trk>`,
    );
    const other = `\ufeff${file.replace(/<(\/?)(\w+)/g, (_, end, name) => `<${end}g:${name.toUpperCase()}`).replaceAll('\n', '\r\n')}`;
    const [plain, varied] = await Promise.all(
      [file, other].map(text => importFile(text, {importedAt: 1})),
    );
    expect(plain.entries).toHaveLength(1);
    expect(varied.entries).toEqual(plain.entries);
  });
});
