import {anEntry} from '@/__tests__/support/entries';

import {
  button,
  cards,
  chip,
  chooseKind,
  countTaps,
  writeAndSave,
  field,
  openTab,
  text,
} from './support/actions';
import {longPress, mapDrawn, zoomMap} from './support/map';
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

test('a daily entry is Write here, type, Save, and gets the name that the spot always has', async ({
  openDevice,
}) => {
  const home = () => anEntry({placeName: 'Home'});
  const {page} = await openDevice({
    entries: [home(), home()],
    permissions: ['geolocation'],
    geolocation: {latitude: 41.1407, longitude: -8.611},
  });
  const taps = await countTaps(page);
  await button(page, 'Write here').click();
  await expect(field(page, 'Body')).toBeFocused();
  await page.keyboard.type('Cooked too much rice again.');
  await expect(button(page, 'City: Porto')).toBeVisible();
  expect((await field(page, 'Body').boundingBox()).y).toBeLessThan(260);
  await button(page, 'Save').click();
  expect(await taps()).toBe(2);

  await openTab(page, 'Search');
  await expect(cards(page).first()).toHaveAccessibleName(
    /^Cooked too much rice again\. · Home/,
  );
});

test('Write here goes to the place just found, and a City entry is named for the city that was meant', async ({
  openDevice,
}) => {
  const {page} = await openDevice({
    permissions: ['geolocation'],
    geolocation: {latitude: 41.1407, longitude: -8.611},
  });
  async function search(query) {
    await field(page, 'Search for a place').fill(query);
    await field(page, 'Search for a place').press('Enter');
    await mapDrawn(page);
  }
  await search('41.3917, 2.1649');
  await button(page, 'Write here').click();
  await expect(field(page, 'Place name')).toHaveValue(/, Barcelona$/);
  await chooseKind(page, 'City');
  await expect(field(page, 'Place name')).toHaveValue('Barcelona');
  await writeAndSave(page, 'Three days of tiles');

  await search('45.4813, 9.4098');
  await zoomMap(page, 5);
  await button(page, 'Write here').click();
  await chooseKind(page, 'City');
  await expect(field(page, 'Place name')).toHaveValue('Milan');
  await button(page, 'City: Milan').click();
  await page.getByRole('radio', {name: 'Monza'}).click();
  await expect(field(page, 'Place name')).toHaveValue('Monza');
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
