import ExifReader from 'exifreader';

import {anEntry} from '@/__tests__/support/entries';

import {button} from './support/actions';
import {attach, openOnlyEntry} from './support/media';
import {expect, test} from './support/test';
import {sharedFile} from './support/transfer';

test('an entry goes out as the postcard that is shown, and a photo by itself, neither with a position', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    entries: [anEntry({placeName: 'Ribeira', mood: 'calm'})],
  });
  const tagsOf = async (label: string) =>
    ExifReader.load(await sharedFile(page, label), {expanded: true});
  await openOnlyEntry(page);
  await button(page, 'Edit').click();
  await attach(page, 'harbour.jpg');
  await button(page, 'Save').click();
  await button(page, 'Share').click();

  const card = page.getByTestId('postcard');
  await expect(card).toContainText(
    /4 May 2024.*Ribeira.*A quiet morning.*Calm/,
  );
  await page.getByRole('switch', {name: 'Words'}).click();
  await page.getByRole('switch', {name: 'Place'}).click();
  await expect(card).not.toContainText(/Ribeira|quiet/);
  await expect(button(page, 'Share the postcard')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
  const postcard = await tagsOf('Share the postcard');
  const {height} = await card.boundingBox();
  expect(postcard.file['Image Height'].value).toBeCloseTo(height, -1);
  expect(postcard.gps).toBeUndefined();

  await button(page, 'Back').click();
  await button(page, /^View Photo/).click();
  const photo = await tagsOf('Share this photo');
  expect([photo.file.FileType.value, photo.gps]).toEqual(['jpeg', undefined]);
});
