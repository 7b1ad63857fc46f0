import fc from 'fast-check';

import {splitText} from '@/domain/import/splitText';
import {LIMITS} from '@/domain/limits';
import {memoriesOf} from '@/domain/onThisDay';
import {newestFirst} from '@/domain/timeline';

import {importFile} from '../../support/transfer';
import {aDayOneEntry, journalOf, zipOf} from '../../support/transferFiles';

describe('nothing is cut', () => {
  test('long text and extra photos continue in further entries', async () => {
    const text = Array.from({length: 2000}, (_, index) => `word${index}`).join(
      ' ',
    );
    const names = Array.from({length: 23}, (_, index) => `p${index}`);
    const {entries, filesOf, receipt} = await importFile(
      zipOf({
        'Journal.json': journalOf([
          aDayOneEntry({
            text: `# Long\n${text}`,
            photos: names.map(md5 => ({md5})),
          }),
        ]),
        ...Object.fromEntries(names.map(name => [`photos/${name}.jpeg`, name])),
      }),
    );
    expect(entries.map(({title}) => title)).toEqual([
      'Long',
      'Long (part 2)',
      'Long (part 3)',
    ]);
    expect([...entries].reverse().sort(newestFirst)).toEqual(entries);
    expect(memoriesOf(entries, '2024-06-13')).toEqual(entries);
    expect(entries.map(({body}) => body).join('')).toBe(text);
    expect(entries.map(entry => filesOf(entry).length)).toEqual([10, 10, 3]);
    expect(entries.flatMap(filesOf)).toEqual(names);
    expect(receipt).toMatchObject({
      found: 3,
      imported: 3,
      continued: 1,
      photos: 23,
    });
  });

  test('a title that is too long stays whole in the text', async () => {
    const title = '🌋'.repeat(80);
    const {entries} = await importFile(
      journalOf([aDayOneEntry({text: `# ${title}\nHot`})]),
    );
    expect(entries).toMatchObject([
      {title: `${'🌋'.repeat(49)}…`, body: `${title}\n\nHot`},
    ]);
  });

  test('any text splits into whole characters that join up again', () =>
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.constantFrom('a', ' ', '\n', '🌋', '。'),
          size: 'large',
        }),
        text => {
          const pieces = splitText(text, 21);
          expect(pieces.join('')).toBe(text);
          expect(
            pieces.every(piece => piece.length <= 21 && piece.isWellFormed()),
          ).toBe(true);
        },
      ),
      {seed: 8},
    ));

  test('text of exactly the limit stays one entry', async () => {
    const {entries} = await importFile(
      journalOf([aDayOneEntry({text: '가'.repeat(LIMITS.body)})]),
    );
    expect(entries).toHaveLength(1);
  });
});
