import UPNG from '@pdf-lib/upng';
import type {Locator, Page} from '@playwright/test';

import {withExif} from '@/__tests__/support/exif';

import {button, field, text, writeAndSave} from './support/actions';
import {longPress} from './support/map';
import {
  attach,
  choose,
  fixture,
  openOnlyEntry,
  playVideo,
  shownPhoto,
  storedFiles,
  tiles,
} from './support/media';
import {expect, test} from './support/test';

const labelsOf = (page: Page) =>
  tiles(page).evaluateAll(all => all.map(each => each.ariaLabel).sort());

const widthOf = async (locator: Locator) => (await locator.boundingBox()).width;

/** A shown photo's size, its corners' colours, and whether it has any EXIF. */
const examine = (photo: Locator) =>
  photo.evaluate(async (image: HTMLImageElement) => {
    const file = await (await fetch(image.src)).blob();
    const bitmap = await createImageBitmap(file);
    const canvas = new OffscreenCanvas(2, 2).getContext('2d');
    canvas.imageSmoothingEnabled = false;
    canvas.drawImage(bitmap, 0, 0, 2, 2);
    const bits = [...canvas.getImageData(0, 0, 2, 2).data].map(n => n >> 7);
    return {
      size: `${bitmap.width}x${bitmap.height}`,
      corners: [0, 4, 8, 12].map(at => bits.slice(at, at + 3).join('')),
      hasExif: (await file.text()).includes('Exif'),
    };
  });

test('acceptance 3: an 11th attachment and a 90 s video are refused', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await longPress(page);
  await field(page, 'Body').fill('Too much to keep');

  await attach(
    page,
    'concert.mp4',
    {name: 'blank.jpg', buffer: Buffer.alloc(0)},
    {name: 'torn.jpg', buffer: Buffer.from('not a picture')},
    {name: 'torn.mp4', buffer: Buffer.from('not a film')},
    'waves.mp4',
  );
  await expect(page.getByRole('alert')).toContainText([
    '“concert.mp4” was not added. It is 90 seconds long, and the limit is 60 seconds.',
    '“blank.jpg” was not added. The file is empty.',
    '“torn.jpg” was not added. It is damaged',
    '“torn.mp4” was not added. It is damaged',
  ]);
  await expect(tiles(page)).toHaveCount(1);
  await expect(field(page, 'Body')).toHaveValue('Too much to keep');

  await attach(page, ...Array(9).fill('corners.jpg'));
  await expect(tiles(page)).toHaveCount(10);
  let opened = false;
  page.on('filechooser', () => (opened = true));
  await button(page, 'Library').click();
  await expect(text(page, 'The limit is 10')).toBeVisible();
  expect(opened).toBe(false);

  expect(await storedFiles(page)).toHaveLength(20);
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('media is reordered, outlasts a reload, plays and zooms', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await longPress(page);
  await attach(page, 'harbour.jpg', 'waves.mp4', 'dusk.jpg');
  await page.reload();

  await button(page, 'Photo 3 of 3').click();
  await button(page, 'Remove').click();
  await button(page, /^Video 2 of 2/).click();
  await button(page, 'Move earlier').click();
  await button(page, 'Close').click();
  await expect
    .poll(() => labelsOf(page))
    .toEqual(['Photo 2 of 2', 'Video 1 of 2, 0:03']);
  await writeAndSave(page, '');
  await page.goto('/');
  await openOnlyEntry(page);

  await playVideo(page);

  await button(page, 'Next photo or video').click();
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'View Photo 2 of 2').click();
  const photo = page.getByRole('img', {name: 'Photo 2 of 2'});
  await expect.poll(() => widthOf(photo)).toBeCloseTo(390);
  await button(page, 'Zoom in').click();
  await expect.poll(() => widthOf(photo)).toBeCloseTo(780);
  await button(page, 'Close').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await storedFiles(page)).toHaveLength(4);
});

test('photos are stored upright, resized and without EXIF, and lend their date and place', async ({
  openDevice,
}) => {
  const [RED, GREEN, BLUE, WHITE] = ['100', '010', '001', '111'];
  const upright = {
    2: {size: '120x80', corners: [GREEN, RED, WHITE, BLUE]},
    5: {size: '80x120', corners: [RED, BLUE, GREEN, WHITE]},
    6: {size: '80x120', corners: [BLUE, RED, WHITE, GREEN]},
    8: {size: '80x120', corners: [GREEN, WHITE, RED, BLUE]},
  };
  const shot = notes => ({
    name: 'shot.jpg',
    buffer: withExif(fixture('corners.jpg'), notes),
  });
  const {page} = await openDevice();
  await longPress(page);

  await attach(
    page,
    shot({
      orientation: 2,
      date: '2019:06:14 08:00:00',
      point: {lat: 0, lng: 0},
    }),
  );
  await expect(button(page, 'Use date')).toBeVisible();
  await expect(button(page, 'Use place')).toBeHidden();
  await button(page, 'Use date').click();
  await expect(
    button(page, /^Date and time: 14 Jun 2019, 0?8:00/),
  ).toBeVisible();

  await attach(
    page,
    shot({orientation: 5, point: {lat: 41.1406, lng: -8.611}}),
  );
  await button(page, 'Use place').click();
  await expect(field(page, 'Place name')).toHaveValue(/Porto/);

  // Saved at once, while these are still being resized.
  await choose(
    page,
    shot({orientation: 6}),
    shot({orientation: 8}),
    'panorama.jpg',
  );
  await writeAndSave(page, '');
  await openOnlyEntry(page);
  await button(page, 'View Photo 1 of 5').click();
  for (const [index, wanted] of [
    ...Object.values(upright),
    {size: '2048x205'},
  ].entries()) {
    if (index) await button(page, 'Next photo or video').click();
    const photo = shownPhoto(page, `Photo ${index + 1} of 5`);
    expect(await examine(photo)).toMatchObject({...wanted, hasExif: false});
  }
});

test('a transparent PNG goes on white', async ({openDevice}) => {
  const {page} = await openDevice();
  const [red, blue, clear] = [
    [255, 0, 0, 255],
    [0, 0, 255, 255],
    [0, 0, 0, 0],
  ];
  // Several strips, of an odd width, since the rows of a bitmap are padded.
  const [width, height] = [301, 300];
  const rgba = Array.from({length: width * height}, (_, at) =>
    at % width > 150 ? clear : at < width * 150 ? red : blue,
  );
  const png = UPNG.encode(
    [new Uint8Array(rgba.flat()).buffer],
    width,
    height,
    0,
  );
  await longPress(page);
  await attach(page, {name: 'sticker.png', buffer: Buffer.from(png)});
  await writeAndSave(page, 'A sticker');
  await openOnlyEntry(page);
  await button(page, 'View Photo 1 of 1').click();
  expect(await examine(shownPhoto(page, 'Photo 1 of 1'))).toMatchObject({
    size: '301x300',
    corners: ['100', '111', '001', '111'],
  });
  expect(await storedFiles(page)).toHaveLength(2);
});
