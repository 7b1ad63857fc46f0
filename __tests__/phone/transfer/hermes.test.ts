import {readFileSync} from 'node:fs';

import {readWhole} from '@/services/files/wholeFile';
import {createJob} from '@/services/slices';

import {createMemoryFiles} from '../../support/memoryFiles';
import {aJourney, iosTimeline} from '../../support/timelineFiles';
import {
  aDayOneEntry,
  gpxOf,
  journalOf,
  zipOf,
} from '../../support/transferFiles';

// Node and browsers have these. A phone lacks them, or cannot fill them with bytes.
const NOT_ON_A_PHONE = [
  'Blob',
  'CompressionStream',
  'DecompressionStream',
  'Response',
  'WebAssembly',
  'Worker',
  'crypto',
];

function loadAsOnAPhone() {
  for (const name of NOT_ON_A_PHONE)
    Object.defineProperty(globalThis, name, {value: undefined});
  return require('../../support/transfer');
}

test('every reader and the archive work with only what a phone has', async () => {
  const zip = zipOf({
    'Día.json': journalOf([
      aDayOneEntry({
        text: `# 京都\n**가${'🌋가'.repeat(900)}**`,
        photos: [{md5: 'ab'}],
      }),
    ]),
    'photos/ab.jpeg': 'pixels',
    'journey.json': {
      date_journal: 16e11,
      type: 'html',
      text: '<p>Caf&eacute;</p>',
    },
    '2022-01-01.md': '---\ntags: [tea]\n---\nNote',
    'moods.csv': 'year,date,time,mood\n2023,1. März,20:39,gut',
    'backup.daylio': btoa(
      '{"version":15,"dayEntries":[{"datetime":17e11,"note":"Log"}]}',
    ),
    'Timeline.json': iosTimeline([aJourney('Porto', '2024-01-01T10:00Z')]),
    'pier.gpx': gpxOf('<wpt lat="1" lon="2"><desc>Pier</desc></wpt>'),
  });
  const {importFile, exportArchive} = loadAsOnAPhone();
  // jest-expo has put in the streams and the decoder that Expo gives a phone.
  expect(ReadableStream).not.toBe(require('node:stream/web').ReadableStream);
  expect(() => new TextDecoder('latin1')).toThrow();

  const first = await importFile(zip);
  const second = await importFile(
    (await exportArchive(first.diary, first.media)).zip,
  );

  expect(second.entries.map(({body}) => body)).toEqual([
    `가${'🌋가'.repeat(900)}`,
    'Pier',
    'Café',
    'Note\n\n#tea',
    'Feeling gut.',
    'Log',
    'From Google Timeline.',
  ]);
  expect(second.filesOf(second.entries[0])).toEqual(['pixels']);
  expect(second.diary.store.records('groups')).toMatchObject([{name: 'Día'}]);
});

test('PDFs are joined with only what a phone has', async () => {
  loadAsOnAPhone();
  const {PDFDocument} = require('@cantoo/pdf-lib');
  const {joinPdfs} = require('@/services/files/joinPdfs');
  const onePage = await (await PDFDocument.create()).save();
  const files = createMemoryFiles(new Map([['part', onePage]]));

  await joinPdfs(['part', 'part'], 'whole', {
    title: '京都',
    files,
    job: createJob(),
  });
  const whole = await PDFDocument.load(await readWhole(files, 'whole'));
  expect([whole.getTitle(), whole.getPageCount()]).toEqual(['京都', 2]);
});

test('the ZIP library holds no dynamic import, which Hermes cannot compile', () => {
  const source = readFileSync(
    require.resolve('@zip.js/zip.js/index-native.js'),
    'utf8',
  );
  expect(source.match(/\bimport\(.*/g)).toBeNull();
});
