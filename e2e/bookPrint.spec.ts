import {expect, test} from '@playwright/test';

import {
  aBook,
  formats,
  MIXED_DAYS,
  sentences,
  UPRIGHT,
  WIDE,
} from '@/__tests__/support/books';
import {countPages} from '@/domain/export/book/planBook';
import {TRANSFER_LIMITS} from '@/domain/transfer/limits';

import {printThrough, readSheets, squeezed} from './support/press';

/** The dates of the entries that have a picture anywhere but under their own date. */
const findStrays = ({entries, attachments}, sheets) =>
  entries
    .filter(({id, localDate}) =>
      attachments.get(id).some(photo => {
        const sheet = sheets.find(({pictures}) => pictures.includes(photo.id));
        return !sheet?.text.includes(squeezed(formats.fullDate(localDate)));
      }),
    )
    .map(entry => entry.localDate);

test('a year with a photo a day prints each on its own day’s page, in parts and volumes that a phone can hold', async ({
  page,
}) => {
  const book = aBook(
    Array.from({length: 365}, (_, day) => ({
      body: sentences(1 + ((day * 7) % 12)),
      photos: [{...(day % 3 ? WIDE : UPRIGHT), bytes: 180_000}],
    })),
  );
  const {names, volumes, printedBytes} = await printThrough(page, book);
  const sheets = await readSheets(volumes);

  expect(findStrays(book, sheets)).toEqual([]);
  expect(Math.max(...printedBytes)).toBeLessThan(TRANSFER_LIMITS.printBytes);
  expect(names).toEqual(['2025, Volume 1 of 2.pdf', '2025, Volume 2 of 2.pdf']);
  expect(sheets).toHaveLength(book.pages.length + 2 * 4);
});

for (const paper of ['a5', 'a4', 'letter'])
  test(`a mixed diary prints on ${paper} as it was laid out`, async ({
    page,
  }) => {
    const book = aBook(MIXED_DAYS, {paper});
    const sheets = await readSheets((await printThrough(page, book)).volumes);

    expect(findStrays(book, sheets)).toEqual([]);
    expect(sheets).toHaveLength(countPages(book));
    expect(sheets.map(({text}) => text).join()).toContain(
      squeezed('<img src=x onerror=alert(1)> &amp; <b>bold</b>'),
    );
  });

test('in a far wider font, no word is lost and each picture stays with its date', async ({
  page,
}) => {
  const book = aBook(MIXED_DAYS);
  const {volumes} = await printThrough(page, book, {
    styles: '.words { letter-spacing: 0.17em; }',
  });
  const sheets = await readSheets(volumes);
  const numbersIn = texts => texts.join('').match(/[abc]\d+x/g);

  expect(sheets.length).toBeGreaterThan(countPages(book));
  expect(findStrays(book, sheets)).toEqual([]);
  expect(numbersIn(sheets.map(({text}) => text))).toEqual(
    numbersIn(book.entries.map(({body}) => body)),
  );
});
