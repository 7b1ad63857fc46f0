import {importFile} from '../../support/transfer';
import {
  aDayOneEntry,
  journalOf,
  PORTO,
  zipOf,
} from '../../support/transferFiles';

describe('a file saved in another ordinary way reads the same', () => {
  const entries = [
    aDayOneEntry({
      text: '# Żółw\n今天 🌋\nTwo',
      location: PORTO,
      photos: [{md5: 'ab'}],
    }),
  ];
  const json = JSON.stringify(journalOf(entries), null, 2);
  const plain = {'Travel.json': json, 'photos/ab.jpeg': 'pixels'};
  const read = async (zip, name = 'export.zip') => {
    const {entries, filesOf, receipt} = await importFile(zip, {
      name,
      importedAt: 1,
    });
    return {entries, files: entries.map(filesOf), receipt};
  };

  test.each([
    ['with a byte-order mark', {...plain, 'Travel.json': `\ufeff${json}`}],
    [
      'with Windows line ends',
      {
        ...plain,
        'Travel.json': json
          .replaceAll('\n', '\r\n')
          .replaceAll('\\n', '\\r\\n'),
      },
    ],
    [
      'with its keys in another order',
      {...plain, 'Travel.json': {entries, metadata: {}}},
    ],
    ['in capitals', {'TRAVEL.JSON': json, 'PHOTOS/AB.JPEG': 'pixels'}],
    ['with backslashes', {'Travel.json': json, 'photos\\ab.jpeg': 'pixels'}],
    [
      'zipped again in a folder on a Mac',
      {
        'My export/Travel.json': json,
        'My export/photos/ab.jpeg': 'pixels',
        'My export/.DS_Store': 'x',
        '__MACOSX/My export/._Travel.json': '{\0',
      },
    ],
  ])('%s', async (_, files) => {
    const expected = await read(zipOf(plain));
    expect(expected.files).toEqual([['pixels']]);
    expect(await read(zipOf(files))).toEqual(expected);
  });

  test('uncompressed and under a misleading name', async () => {
    expect(await read(zipOf(plain, {level: 0}), 'walk.gpx')).toEqual(
      await read(zipOf(plain)),
    );
  });
});
