import {strFromU8, unzipSync} from 'fflate';

import {anEntry} from '@/__tests__/support/entries';
import {
  aDayOneEntry,
  journalOf,
  PORTO,
  zipOf,
} from '@/__tests__/support/transferFiles';

import {button, cards, field, openTab, text} from './support/actions';
import {drawnPins} from './support/map';
import {fixture, storedFiles} from './support/media';
import {expect, test} from './support/test';
import {chooseFile, sharedFile} from './support/transfer';

const DAY_ONE = zipOf({
  'Travel.json': journalOf([
    aDayOneEntry({
      text: '# Low tide\n![](dayone-moment://A)\nThe boats <b>were</b> out\\.',
      location: PORTO,
      photos: [
        {identifier: 'A', md5: 'a'},
        {identifier: 'B', md5: 'b'},
        {md5: 'lost'},
      ],
    }),
    aDayOneEntry({creationDate: '2016-02-01T10:00:00Z', text: 'Nowhere'}),
  ]),
  'photos/a.jpeg': fixture('harbour.jpg'),
  'photos/b.jpeg': fixture('panorama.jpg'),
});

async function openTransfer(page) {
  await openTab(page, 'Settings');
  await button(page, 'Import and export').click();
}

async function importTwo(page, zip) {
  await openTransfer(page);
  await chooseFile(page, 'export.zip', zip);
  await expect(text(page, '2 entries · 2016–2019')).toBeVisible();
  await button(page, 'Import 2 entries').click();
  await expect(text(page, '2 entries imported')).toBeVisible();
}

async function exportArchive(page) {
  await button(page, /^Export an archive/).click();
  await button(page, 'Make the archive').click();
  const zip = await sharedFile(page);
  await button(page, 'Done').click();
  return zip;
}

test('a ZIP with photos comes in, shows on the map and in On This Day, and is undone', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await importTwo(page, DAY_ONE);
  await expect(button(page, '1 photo Missing from the file.')).toBeVisible();

  await page.clock.install({time: new Date('2025-06-13T12:00:00Z')});
  await page.goto('/');
  await expect.poll(() => drawnPins(page)).toHaveLength(1);
  await openTab(page, 'On This Day');
  await expect(text(page, '6 years ago')).toBeVisible();
  await expect(cards(page)).toContainText(['Low tide']);
  await expect(cards(page).locator('img')).toBeVisible();

  await openTransfer(page);
  await button(page, 'Undo the import of export.zip').click();
  await button(page, 'Undo import').click();
  await expect(text(page, '2 entries removed.')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'On This Day');
  await expect(text(page, 'No memories from this date yet.')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('an exported archive imports into another account with its photos unchanged', async ({
  openDevice,
}) => {
  const mediaIn = zip =>
    Object.entries(unzipSync(zip)).filter(([path]) =>
      path.startsWith('media/'),
    );
  const {page} = await openDevice();
  await importTwo(page, DAY_ONE);
  await button(page, 'Done').click();
  const archive = await exportArchive(page);
  expect(mediaIn(archive)).toHaveLength(2);
  await expect
    .poll(async () => (await storedFiles(page)).join())
    .not.toContain('transfer');

  const other = await openDevice();
  await importTwo(other.page, archive);
  await button(other.page, 'Done').click();
  expect(mediaIn(await exportArchive(other.page))).toEqual(mediaIn(archive));
});

test('a search goes out as an archive and as a book that prints', async ({
  openDevice,
}) => {
  const body = 'By the river <img src=x onerror=alert(1)>';
  const {page, context} = await openDevice({
    entries: [anEntry({body}), anEntry({body: 'At home'})],
  });
  await openTab(page, 'Search');
  await field(page, 'Search your diary').fill('river');
  await button(page, 'Export').click();
  await button(page, 'Make the archive').click();
  const json = strFromU8(unzipSync(await sharedFile(page))['diary.json']);
  expect(JSON.parse(json).entries).toMatchObject([{body}]);
  await button(page, 'Done').click();

  await button(page, 'Export').click();
  await page.getByRole('radio', {name: 'Book'}).click();
  await button(page, 'Make the book').click();
  const html = String(await sharedFile(page));
  const book = await context.newPage();
  await book.setContent(html);
  await expect(book.getByText(body)).toBeVisible();
  const pdf = await book.pdf({preferCSSPageSize: true});
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(5);
});
