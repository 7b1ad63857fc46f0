import type {Page} from '@playwright/test';

import {askBucket} from '@/functions/src/media/bucket';

import {
  button,
  cards,
  openTab,
  signIn,
  text,
  writeAndSave,
} from './support/actions';
import {longPress} from './support/map';
import {
  attach,
  fakeServerFiles,
  openOnlyEntry,
  playVideo,
  shownPhoto,
  storedFiles,
} from './support/media';
import {expect, test} from './support/test';

const chooseStore = (page: Page, choice: string) =>
  page.evaluate(value => localStorage.setItem('mediaStore', value), choice);

test('the words sync while their photo fails, and Retry sends it', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await chooseStore(page, 'failing');
  await longPress(page);
  await attach(page, 'harbour.jpg');
  await page.clock.install();
  await writeAndSave(page, 'Low tide');

  await openTab(page, 'Settings');
  await button(page, /^Sync/).click();
  await expect(text(page, 'was told to fail')).toBeVisible();
  await expect(text(page, '1 file to upload')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward('02:00');
    await expect(text(page, '1 upload failed')).toBeVisible({timeout: 500});
  }).toPass();

  await page.goto('/');
  await openTab(page, 'Search');
  await expect(cards(page).getByLabel('Upload failed')).toBeVisible();
  expect(await fakeServerFiles(page)).toEqual([]);

  await chooseStore(page, 'fake');
  await cards(page).click();
  await button(page, 'Retry').click();
  await expect.poll(() => fakeServerFiles(page)).toHaveLength(2);
  await expect(text(page, /upload failed|not backed up/)).toBeHidden();
});

test('media saved in one browser shows in a second, and leaves both and the server for good', async ({
  openDevice,
}) => {
  test.skip(!process.env.MEDIA_BUCKET_URL, 'MEDIA_BUCKET_URL is not set.');
  async function openWithServer(options = {}) {
    const device = await openDevice({...options, signedIn: false});
    await chooseStore(device.page, 'real');
    await device.page.reload();
    await signIn(device.page);
    return device;
  }
  const {page: first, account} = await openWithServer();
  const onServer = () =>
    askBucket('GET', {
      query: {'list-type': '2', prefix: `users/${account.uid}/`},
    });

  await longPress(first);
  await attach(first, 'harbour.jpg', 'waves.mp4');
  await writeAndSave(first, 'Low tide');
  await expect.poll(onServer).toContain('<KeyCount>4<');

  const {page} = await openWithServer({account});
  await openOnlyEntry(page);
  await expect(shownPhoto(page, 'View Photo 1 of 2')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
  expect((await storedFiles(page)).join()).not.toContain('.mp4');
  await button(page, 'Next photo or video').click();
  await playVideo(page);

  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await openTab(page, 'Settings');
  await button(page, /^Recently deleted/).click();
  expect(await onServer()).toContain('<KeyCount>4<');
  await button(page, /^Delete for good/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Delete/})
    .click();
  await expect.poll(onServer).toContain('<KeyCount>0<');
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await first.reload();
  await expect.poll(() => storedFiles(first)).toEqual([]);
});
