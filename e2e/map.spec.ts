import {anEntry} from '@/__tests__/support/entries';
import {MOOD_LOOKS} from '@/constants/looks';
import {DAY_MS} from '@/domain/dates';
import {formatPoint} from '@/domain/geo';
import {encodeRoute} from '@/domain/walks/route';

import {button, cards, field, text, writeAndSave} from './support/actions';
import {
  drawnLines,
  drawnPins,
  longPress,
  mapDrawn,
  mapRegion,
  pointUnder,
  tapMap,
  tapPin,
} from './support/map';
import {storedValues} from './support/storage';
import {expect, test} from './support/test';

const EMPTY = 'Long-press the map to leave your first entry.';
const SPOT = {x: 150, y: 360};

/** The share of a small square of the screen that has this colour. */
async function shareOf(page, color, {x, y}) {
  const clip = {x: x - 15, y: y - 15, width: 30, height: 30};
  const png = [...(await page.screenshot({clip}))];
  return page.evaluate(
    async ({png, color}) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      const pixels = () =>
        new Uint32Array(
          context.getImageData(0, 0, image.width, image.height).data.buffer,
        );
      context.fillStyle = color;
      context.fillRect(0, 0, 1, 1);
      const [wanted] = pixels();
      context.drawImage(image, 0, 0);
      return (
        pixels().filter(pixel => pixel === wanted).length / pixels().length
      );
    },
    {png, color},
  );
}

const counts = page =>
  expect.poll(async () => (await drawnPins(page)).map(pin => pin.count));

test('acceptance 1: a first entry leaves a calm pin where the map was pressed, also after a relaunch', async ({
  openDevice,
}) => {
  const {page} = await openDevice({paintsMap: true});
  const calm = () => shareOf(page, MOOD_LOOKS.calm.color, SPOT);
  await expect(text(page, EMPTY)).toBeVisible();
  await mapDrawn(page);
  expect(await calm()).toBe(0);

  await longPress(page, SPOT);
  await writeAndSave(page, 'Coffee by the river', 'Calm', 'Sunny');
  await expect.poll(calm).toBeGreaterThan(0.4);
  await expect(text(page, EMPTY)).toBeHidden();

  await page.reload();
  await counts(page).toEqual([1]);
  await expect.poll(calm).toBeGreaterThan(0.4);
  await expect(text(page, EMPTY)).toBeHidden();
  await tapMap(page, SPOT);
  await cards(page).click();
  await expect(button(page, 'Edit')).toBeVisible();
  for (const words of ['Coffee by the river', 'Calm', 'Sunny'])
    await expect(text(page, words)).toBeVisible();
  await counts(page).toEqual([1]);
});

test('acceptance 9: with location denied, a banner shows and a long press opens the editor at that point', async ({
  openDevice,
}) => {
  const {page} = await openDevice({permissions: []});
  await expect(text(page, 'Location is off.')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();

  await mapDrawn(page);
  const pressed = await pointUnder(page, SPOT);
  await page.route('**/fetchPlaceCells', route => route.abort());
  await longPress(page, SPOT);
  await expect(field(page, 'Place name')).toHaveAttribute(
    'placeholder',
    formatPoint(pressed),
  );
});

test('a tap on a cluster zooms until it splits, and a relaunch opens on that region', async ({
  openDevice,
}) => {
  const start = {lat: 41.14, lng: -8.62};
  const route = encodeRoute([[start, {lat: 41.141, lng: -8.62}]]);
  const {page} = await openDevice({
    paintsMap: true,
    entries: [
      anEntry({...start, kind: 'walk', mood: 'excited', ...route}),
      anEntry({lat: 41.14, lng: -8.6196, mood: 'sad'}),
    ],
  });
  await counts(page).toEqual([2]);
  const [{x, y}] = await drawnPins(page);
  for (const [mood, side] of [
    ['excited', 20],
    ['sad', -20],
  ])
    await expect
      .poll(() => shareOf(page, MOOD_LOOKS[mood].color, {x: x + side, y}))
      .toBeGreaterThan(0.05);

  await tapPin(page);
  await counts(page).toEqual([1, 1]);
  await mapDrawn(page);
  expect(await drawnLines(page)).toBe(1);

  const {zoom} = await mapRegion(page);
  await expect
    .poll(async () => Object.values(await storedValues(page)).join())
    .toContain(`"zoom":${zoom}}`);
  await expect
    .poll(async () => {
      const [, pins] = Object.entries(await storedValues(page)).find(([key]) =>
        key.endsWith('lastPins'),
      );
      return new Set(JSON.parse(pins).map(pin => pin.properties.id)).size;
    })
    .toBe(2);
  await page.reload();
  await counts(page).toEqual([1, 1]);
  expect(await mapRegion(page)).toEqual({
    lat: expect.closeTo(41.14, 4),
    lng: expect.closeTo(-8.6198, 4),
    zoom,
  });
});

test('one tap lists 300 entries at one point, newest first', async ({
  openDevice,
}) => {
  const entries = Array.from({length: 300}, (_, day) =>
    anEntry({
      title: `Day ${day + 1}.`,
      at: new Date(Date.UTC(2022, 0, 1) + day * DAY_MS).toISOString(),
    }),
  );
  const {page} = await openDevice({entries});
  await counts(page).toEqual([300]);
  await tapPin(page);

  await expect(text(page, '300 entries here')).toBeVisible();
  await expect(cards(page).first()).toContainText('Day 300.');
  expect(await cards(page).count()).toBeLessThan(50);
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(text(page, 'Day 1.')).toBeInViewport({timeout: 500});
  }).toPass({intervals: [0]});

  await button(page, 'Close').click();
  await expect(button(page, 'Write here')).toBeVisible();
});
