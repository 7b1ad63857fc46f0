import {Atlas} from '@/domain/atlas/atlas';
import {ALL_TIME} from '@/domain/atlas/period';
import {createFormats} from '@/domain/formats';
import {kindLabel} from '@/domain/kindLabel';
import {describeLength} from '@/domain/walks/describeLength';
import {decodeRoute} from '@/domain/walks/route';

import {importFile} from '../../support/transfer';
import {gpxOf} from '../../support/transferFiles';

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

  test.each([
    ['a run', [0, 4, 8, 12], 3336, 'Walk 3.3 km'],
    [
      'a walk, a bus and a walk',
      [0, 15, 17, 32],
      2224,
      'Walk 2.2 km of 3.3 km',
    ],
    ['a drive', [0, 1, 2, 3], 0, 'Ride 3.3 km'],
    ['a plan with one time throughout', [0, 0, 0, 0], 3336, 'Walk 3.3 km'],
  ])(
    '%s keeps its length, and only what was walked counts',
    async (_, minutes, walked, label) => {
      const points = minutes.map((minute, step) =>
        point(
          13 + step / 100,
          new Date(Date.UTC(2020, 0, 1, 9, minute)).toISOString(),
        ),
      );
      const [walk] = await read(
        `<trk><trkseg>${points.join('')}</trkseg></trk>`,
      );
      const atlas = new Atlas();
      atlas.count(walk, 1);
      expect([walk.distanceM, atlas.page(ALL_TIME).distanceM]).toEqual([
        3336,
        walked,
      ]);
      const formats = createFormats({locale: 'en-GB'});
      expect(`${kindLabel(walk)} ${describeLength(walk, formats)}`).toBe(label);
    },
  );

  test('a flight with no times is ridden, and a gap between segments is not', async () => {
    const [flown] =
      await read(`<trk><trkseg>${point(13)}${point(13.01)}${point(20)}</trkseg>
      <trkseg>${point(30)}${point(30.01)}</trkseg></trk>`);
    expect(flown.distanceM - flown.riddenM).toBeCloseTo(2224, -1);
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
