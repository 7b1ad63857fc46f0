import {anEntry} from '@/__tests__/support/entries';

import {
  button,
  cards,
  chip,
  chooseKind,
  field,
  openTab,
  text,
} from './support/actions';
import {longPress} from './support/map';
import {storedValues} from './support/storage';
import {expect, test} from './support/test';

test('acceptance 2: an empty entry is not saved, and an error appears under the body', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await longPress(page);
  await field(page, 'Body').fill('   ');
  await button(page, 'Save').click();

  const error = text(page, 'Write something, or add a photo or video.');
  await expect(error).toBeVisible();
  const body = await field(page, 'Body').boundingBox();
  expect((await error.boundingBox()).y).toBeCloseTo(body.y + body.height, -1);
  expect(Object.keys(await storedValues(page)).join()).not.toContain(
    '/entries/',
  );

  await field(page, 'Body').fill('Words');
  await expect(error).toBeHidden();
});

test('a draft comes back when the app is killed and launched again', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await longPress(page);
  await chip(page, 'Calm').click();
  await field(page, 'Body').pressSequentially('last line');
  await expect
    .poll(async () => JSON.stringify(await storedValues(page)))
    .toContain('last line');
  await page.goto('/');

  await expect(field(page, 'Body')).toHaveValue('last line');
  await expect(chip(page, 'Calm')).toBeChecked();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(
    text(page, 'Long-press the map to leave your first entry.'),
  ).toBeVisible();
});

test('an entry of 1 April stays there through five saves in Los Angeles and five in Prague', async ({
  openDevice,
}) => {
  let entries = [
    anEntry({at: '2024-04-02T06:30Z', zone: 'America/Los_Angeles'}),
  ];
  let account;
  for (const timezoneId of ['America/Los_Angeles', 'Europe/Prague']) {
    const device = await openDevice({account, entries, timezoneId});
    const {page} = device;
    [account, entries] = [device.account, []];
    await openTab(page, 'Search');
    await cards(page).click();
    for (let save = 0; save < 5; save++) {
      await button(page, 'Edit').click();
      await button(page, 'Save').click();
    }
    await expect(text(page, /1 April 2024 · 23:30/)).toBeVisible();

    await button(page, 'Edit').click();
    await button(page, /^Date and time/).click();
    await expect(page.getByLabel('Date', {exact: true})).toHaveValue(
      '2024-04-01',
    );
    await button(page, 'Done').click();
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();
    await expect(cards(page)).toContainText('1 Apr');
    await openTab(page, 'Settings');
    await expect(button(page, /^Sync .* at .* 0\spending$/)).toBeVisible();
  }
});

test('on a small phone, a refused save brings its reason into view', async ({
  openDevice,
}) => {
  const {page} = await openDevice({viewport: {width: 320, height: 568}});
  await longPress(page, {x: 160, y: 280});
  await chooseKind(page, 'Stay');
  for (const body of ['', 'On and on. '.repeat(1000)]) {
    await field(page, 'Body').fill(body);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
  }
});
