import {gzipSync} from 'fflate';

import {importFile, planOf} from '../../support/transfer';
import {bytesOf, gpxOf, zipOf} from '../../support/transferFiles';

const point = (tag, lat, time) =>
  `<${tag} lat="${lat}" lon="2.35">${time ? `<time>${time}</time>` : ''}</${tag}>`;

/** 1,112 m. */
const track = (
  inner = '',
  times = ['2024-05-01T08:00:00Z', '2024-05-01T08:04:27Z'],
) =>
  `<trk>${inner}<trkseg>${point('trkpt', 48.85, times[0])}${point('trkpt', 48.86, times[1])}</trkseg></trk>`;

const route = (lats, time?) =>
  `<rte>${lats.map(lat => point('rtept', lat, time)).join('')}</rte>`;

const read = async inner => (await importFile(gpxOf(inner))).entries;

test.each([
  'One<br/>two',
  'One&lt;br&gt;two',
  '<![CDATA[<p>One</p>\n<p><b>two</b></p>]]>',
  'One\ntwo',
])('the description %j has both its lines', async desc => {
  expect(await read(track(`<desc>${desc}</desc>`))).toMatchObject([
    {body: 'One\ntwo'},
  ]);
});

test.each([
  ['cycling', '08:04:27', 1112],
  ['', '08:04:27', 0],
  ['trail_running', '08:03:20', 0],
  ['training', '08:03:20', 1112],
])('the stated activity %j is believed', async (type, end, riddenM) => {
  const times = ['2024-05-01T08:00:00Z', `2024-05-01T${end}Z`];
  expect(await read(track(`<type>${type}</type>`, times))).toMatchObject([
    {riddenM},
  ]);
});

test('points that all share one time have none', async () => {
  const {preview} = await importFile(
    gpxOf(route([48.85, 48.86], '2025-09-18T10:00:00Z')),
  );
  expect(preview.undated).toBe(1);
});

test.each([
  ['2023-08-01T09:00:00Z', '2023-08-01'],
  ['2023-08-09T09:00:00Z', '2003-12-16'],
])(
  'a track of 16 December 2003 in a file of %s is dated %s',
  async (saved, localDate) => {
    const old = track('', ['2003-12-16T07:00:00Z', '2003-12-16T07:15:00Z']);
    expect(
      await read(`<metadata><time>${saved}</time></metadata>${old}`),
    ).toMatchObject([{localDate}]);
  },
);

test('the file’s name and description go to its one track, and a route that indexes it adds nothing', async () => {
  const about =
    '<metadata><name>Canal</name><desc>Flat</desc><author><name>A</name></author></metadata>';
  expect(await read(about + route([48.85, 48.86]) + track())).toMatchObject([
    {title: 'Canal', body: 'Flat'},
  ]);
  expect(await read(about + route([48.85, 48.9]) + track())).toHaveLength(2);
});

test('an undated waypoint takes the day of its walk', async () => {
  const {entries, preview} = await importFile(
    gpxOf(point('wpt', 48.855) + track()),
  );
  expect(preview.undated).toBe(0);
  expect(entries.map(({localDate}) => localDate)).toEqual([
    '2024-05-01',
    '2024-05-01',
  ]);
});

test('a Strava download gives its GPX activities their words and photos, and lists the rest', async () => {
  const {entries, filesOf, receipt} = await importFile(
    zipOf({
      'export/activities.csv': `Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Filename,Media
1,"May 1, 2024",Towpath,Ride,Saw a swan,activities/1.gpx.gz,media/a.jpg
2,"May 2, 2024",Hill,Walk,,activities/2.fit.gz,
3,"May 3, 2024",Gym,Workout,,,`,
      'export/activities/1.gpx.gz': gzipSync(
        new Uint8Array(bytesOf(gpxOf(track()))),
      ),
      'export/activities/2.fit.gz': 'binary',
      'export/media/a.jpg': 'swan',
      'export/routes/1.gpx': gpxOf(track('<name>One day</name>', [])),
      'export/shoes.csv': 'Shoe Name',
    }),
  );
  expect(entries).toMatchObject([
    {title: 'Towpath', body: 'Saw a swan', riddenM: 1112},
  ]);
  expect(filesOf(entries[0])).toEqual(['swan']);
  expect(receipt.skipped.map(({name, cause}) => `${name}: ${cause}`)).toEqual([
    expect.stringMatching(/^One day .* planned route/),
    expect.stringMatching(/^Hill .* FIT file/),
    expect.stringMatching(/^Gym .* no track/),
  ]);
  expect(receipt.leftOut).toMatchObject([{name: 'export/shoes.csv'}]);
});

test('a compressed GPX that unpacks without end is refused', async () => {
  const bomb = gzipSync(
    new Uint8Array(bytesOf(`<gpx>${' '.repeat(20_000_000)}`)),
  );
  await expect(planOf(bomb, {name: 'a.gpx.gz'})).rejects.toThrow(/500 times/);
});
