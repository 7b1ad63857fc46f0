import {aPhoto, JAPAN} from '@/__tests__/support/roll';

import {
  button,
  cards,
  countTaps,
  field,
  openTab,
  text,
} from './support/actions';
import {drawnPins} from './support/map';
import {chooseWith} from './support/media';
import {expect, test} from './support/test';

const entriesOnMap = async page =>
  (await drawnPins(page)).reduce((sum, {count}) => sum + count, 0);

test('40 photos become ten named entries on the map in three taps', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  const taps = await countTaps(page);
  await chooseWith(page, 'From photos', ...JAPAN);
  await expect(text(page, '40 photos, 10 entries')).toBeVisible();
  await expect(text(page, /Tokyo to Hiroshima/)).toBeVisible();
  await expect(button(page, 'Group Japan 2024 (new)')).toBeVisible();
  await button(page, 'Add 10 entries').click();
  await button(page, 'Done').click({timeout: 60_000});

  await expect.poll(() => entriesOnMap(page)).toBe(10);
  expect(await taps()).toBe(3);

  const undated = aPhoto();
  const broken = {name: 'broken.jpg', buffer: Buffer.from('Not a picture')};
  await chooseWith(page, 'From photos', JAPAN[0], undated, broken);
  await expect(
    page.getByRole('checkbox', {name: /Already in your diary/}),
  ).not.toBeChecked();
  await expect(button(page, /^1 photo It is damaged/)).toBeVisible();
  await button(page, 'When was this?').click();
  await field(page, 'Date').fill('2024-12-24');
  await button(page, 'Use this date').click();
  await field(page, 'Add a line').fill('Home again');
  await button(page, 'Done').click();

  await page.goto('/');
  await expect(text(page, 'Home again')).toBeVisible();
  await chooseWith(page, 'Choose again', JAPAN[0], undated);
  await button(page, 'Add 1 entry').click();
  await expect(text(page, '1 entry imported')).toBeVisible();
  await button(page, 'Done').click();
  await openTab(page, 'Search');
  await expect(cards(page).first()).toHaveAccessibleName(
    /Home again.*24 Dec.*1 attachment/,
  );
});
