import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
} from '@zip.js/zip.js/index-native.js';
import fc from 'fast-check';

import {readJson} from '@/domain/import/json';
import {MB} from '@/domain/limits';

import {importFile, planOf} from '../../support/transfer';
import {
  aDayOneEntry,
  bytesOf,
  gpxOf,
  journalOf,
  zipOf,
} from '../../support/transferFiles';

const JOURNAL = bytesOf(
  journalOf([aDayOneEntry({text: 'Café'}), aDayOneEntry()]),
);
const STORED = zipOf({'Journal.json': JOURNAL}, {level: 0});

const withChanged = (bytes, words) => {
  const changed = Buffer.from(bytes);
  changed[changed.indexOf(words)] ^= 1;
  return changed;
};

test.each([
  ['an empty file', '', /is empty/],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), /not text/],
  ['other JSON', {entries: [{request: 1}]}, /not an export from/],
  ['other XML', '<kml><Placemark/></kml>', /not an export from/],
  [
    'a ZIP of text files',
    zipOf({'Journal.txt': 'Dear diary'}),
    /again as JSON/,
  ],
  ['a spreadsheet', zipOf({'xl/workbook.xml': '<workbook/>'}), /as CSV/],
  ['JSON under a comment', `// Mine\n${JOURNAL}`, /an edit/],
  ['a ZIP in a ZIP', zipOf({'export.zip': STORED}), /another ZIP/],
  ['a cut-off ZIP', STORED.subarray(0, -30), /ZIP is cut off/],
  ['a ZIP with a changed byte', withChanged(STORED, 'quiet'), /ZIP is damaged/],
  ['cut-off JSON', JOURNAL.subarray(0, -40), /JSON is cut off/],
  ['JSON without its last brace', JOURNAL.subarray(0, -1), /JSON is cut off/],
  [
    'JSON cut between entries',
    JOURNAL.subarray(0, JOURNAL.lastIndexOf('},') + 1),
    /JSON is cut off/,
  ],
  [
    'cut-off GPX',
    gpxOf('<wpt lat="1" lon="2"/>').slice(0, -8),
    /GPX is cut off/,
  ],
  ['Latin-1 text', Buffer.from(String(JOURNAL), 'latin1'), /UTF-8/],
  ['UTF-16 text', Buffer.from(`\ufeff${JOURNAL}`, 'utf16le'), /UTF-8/],
  [
    'an encrypted Journey backup',
    {dateOfJournal: '2020-01-01', encrypted: true},
    /encrypted/,
  ],
  [
    'an archive of the future',
    {format: 'inkmile', version: 2, entries: []},
    /Update the app/,
  ],
  [
    'a ZIP bomb',
    zipOf({'Journal.json': new Uint8Array(20 * MB)}),
    /500 times its size/,
  ],
  ['endlessly nested JSON', `{"entries":${'['.repeat(MB)}`, /100 levels/],
  ['endlessly nested XML', `<gpx>${'<a>'.repeat(MB)}`, /100 levels/],
])('%s is refused with its cause', async (_, content, cause) => {
  await expect(planOf(content)).rejects.toThrow(cause);
});

test('a ZIP with a password is refused with its cause', async () => {
  const zip = new ZipWriter(new Uint8ArrayWriter(), {
    password: 'secret',
    zipCrypto: true,
    useWebWorkers: false,
  });
  await zip.add('Journal.json', new Uint8ArrayReader(new Uint8Array(JOURNAL)));
  await expect(planOf(await zip.close())).rejects.toThrow(/encrypted/);
});

test('a file that unpacks to more than the ZIP says is refused', async () => {
  const zip = zipOf({'Journal.json': `{"entries":[${' '.repeat(4 * MB)}]}`});
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x01\x02') + 24);
  await expect(planOf(zip)).rejects.toThrow(/damaged/);
});

test('one endless value is refused before it fills the memory', async () => {
  async function* endless() {
    yield '{"entries":[{"text":"';
    for (const piece = 'a'.repeat(MB); ;) yield piece;
  }
  await expect(readJson(endless(), () => {})).rejects.toThrow(
    /64 MB in one piece/,
  );
});

test('bad entries are skipped, each with its cause, and the rest come in', async () => {
  const good = aDayOneEntry({tags: 'odd', photos: [null], weather: 5});
  const {receipt} = await importFile(
    journalOf([
      null,
      aDayOneEntry({creationDate: '2023-02-30T10:00:00Z'}),
      good,
      aDayOneEntry({text: 5}),
      good,
      {},
    ]),
  );
  expect(receipt).toMatchObject({found: 6, imported: 1});
  expect(receipt.skipped.map(({name, cause}) => `${name}: ${cause}`)).toEqual([
    'Entry 1 of Journal.json: It is not an entry.',
    'Entry 2 of Journal.json: Its date cannot be read.',
    'Entry 4 of Journal.json: Its “text” is missing or not valid.',
    'Entry 6 of Journal.json: Its “creationDate” is missing or not valid.',
    '2019-06-13 · A quiet morning.: The file holds it more than once.',
  ]);
});

test('a photo that is damaged in the ZIP is listed, and its entry kept', async () => {
  const zip = zipOf(
    {
      'Journal.json': journalOf([aDayOneEntry({photos: [{md5: 'ab'}]})]),
      'photos/ab.jpeg': 'pixels',
    },
    {level: 0},
  );
  const {receipt} = await importFile(withChanged(zip, 'pixels'));
  expect(receipt).toMatchObject({
    imported: 1,
    photos: 0,
    leftOut: [{cause: expect.stringMatching(/damaged/)}],
  });
});

describe('streamed JSON', () => {
  const document = fc.record({
    metadata: fc.jsonValue({maxDepth: 2}),
    entries: fc.array(fc.jsonValue({maxDepth: 3})),
    more: fc.jsonValue({maxDepth: 2}),
  });
  async function* inPieces(text, length) {
    for (let at = 0; at < text.length; at += length)
      yield text.slice(at, at + length);
  }
  const pieceLength = fc.integer({min: 1, max: 60});

  test('gives the same entries wherever its pieces end', () =>
    fc.assert(
      fc.asyncProperty(
        document,
        pieceLength,
        fc.nat(2),
        async (value, length, indent) => {
          const text = JSON.stringify(value, null, indent);
          const entries = [];
          await readJson(
            inPieces(text, length),
            (entry, key) =>
              key === 'entries' && entries.push(JSON.stringify(entry)),
          );
          expect(entries).toEqual(
            value.entries.map(entry => JSON.stringify(entry)),
          );
        },
      ),
      {seed: 8, numRuns: 300},
    ));

  test.each([
    ['[', ']'],
    ['{"a":[1],"rawSignals":[', ']}'],
  ])('lets go of any list that begins %s as it is read', async (start, end) => {
    let taken = 0;
    function* texts() {
      yield start;
      for (let given = 1; given <= 50; given++) {
        yield '{"a":1,';
        yield '"b":2},';
        expect(taken).toBeGreaterThanOrEqual(given - 1);
      }
      yield `{}${end}`;
    }
    await readJson(texts(), () => taken++);
  });

  test('is refused wherever it is cut off', () =>
    fc.assert(
      fc.asyncProperty(
        document,
        pieceLength,
        fc.nat(),
        async (value, length, cut) => {
          const text = JSON.stringify(value, null, 1);
          const start = text.slice(0, 1 + (cut % (text.length - 1)));
          await expect(
            readJson(inPieces(start, length), () => {}),
          ).rejects.toThrow(/cut off/);
        },
      ),
      {seed: 8, numRuns: 300},
    ));
});
