import {anEntry} from '@/__tests__/support/entries';
import {spot, START} from '@/__tests__/support/walks';
import {formatPoint} from '@/domain/geo';
import {metresAlong} from '@/domain/walks/route';

import {
  button,
  cards,
  chooseKind,
  field,
  openTab,
  text,
  writeAndSave,
} from './support/actions';
import {
  drawnLines,
  longPress,
  mapDrawn,
  mapRegion,
  pointUnder,
  tapMap,
} from './support/map';
import {storedValues} from './support/storage';
import {expect, test} from './support/test';

const position = ({lat, lng}) => ({latitude: lat, longitude: lng, accuracy: 5});
const IN_PORTO = {permissions: ['geolocation'], geolocation: position(START)};

async function expectOnlyCard(page, words) {
  await openTab(page, 'Search');
  await expect(cards(page)).toHaveAccessibleName(words);
}

test('a stay from 3 to 6 December is 3 nights in Honolulu and in Auckland', async ({
  openDevice,
}) => {
  const {page, account} = await openDevice({timezoneId: 'Pacific/Honolulu'});
  await longPress(page);
  await chooseKind(page, 'Stay');
  await field(page, 'First day').fill('2023-12-03');
  await field(page, 'Last day').fill('2023-12-06');
  await expect(text(page, '3 nights')).toBeVisible();
  await writeAndSave(page, 'The inn above the pass');

  const abroad = await openDevice({account, timezoneId: 'Pacific/Auckland'});
  for (const device of [page, abroad.page]) {
    await expectOnlyCard(device, /Stay · 3 nights/);
    await cards(device).click();
    await expect(text(device, '3–6 December 2023')).toBeVisible();
  }
});

test('a walk is drawn by taps and buttons, outlives a kill, and saves without words', async ({
  openDevice,
}) => {
  const {page} = await openDevice(IN_PORTO);
  await button(page, 'Write here').click();
  await chooseKind(page, 'Walk');
  await button(page, 'Draw route').click();
  await expect(button(page, 'Undo')).toBeDisabled();

  const length = text(page, /^\d+ m$/);
  const metres = async () => parseInt(await length.innerText());
  const corners = [];
  for (const corner of [
    {x: 195, y: 380},
    {x: 120, y: 300},
    {x: 200, y: 220},
    {x: 300, y: 240},
  ]) {
    await tapMap(page, corner);
    corners.push(await pointUnder(page, corner));
    await expect.poll(metres).toBeCloseTo(metresAlong([corners]), -1);
  }
  await button(page, 'Undo').click();
  await expect
    .poll(metres)
    .toBeCloseTo(metresAlong([corners.slice(0, -1)]), -1);

  const tapped = await metres();
  await button(page, 'Move east').click();
  await button(page, 'Add point').click();
  await expect.poll(metres).toBeGreaterThan(tapped);
  const drawn = await length.innerText();
  await button(page, 'Back').click();
  await expect(text(page, `${drawn} walked`)).toBeVisible();

  await page.reload();
  await expect(text(page, `${drawn} walked`)).toBeVisible();
  await writeAndSave(page, '', 'Excited');
  await button(page, 'My location').click();
  await expect.poll(() => drawnLines(page)).toBe(1);
  await expectOnlyCard(page, new RegExp(`Walk · ${drawn}`));
});

test('a recorded walk leaves out a wild fix and a pause, and outlives a kill', async ({
  openDevice,
}) => {
  const {page, context} = await openDevice(IN_PORTO);
  const bar = page.getByRole('group', {name: 'Walk recording'});

  /** Waits until each fix is stored, since a browser may skip one that is overtaken. */
  async function pass(...points) {
    for (const point of points) {
      await context.setGeolocation(position(point));
      await expect
        .poll(
          async () =>
            Object.entries(await storedValues(page)).find(([key]) =>
              key.endsWith('recording/head'),
            )?.[1],
        )
        .toContain(String(point.lat));
    }
  }

  await button(page, 'Record a walk').click();
  await expect(bar).toBeVisible();
  await pass(spot(0), spot(20), spot(40), spot(50, 3000), spot(60));
  await expect(bar).toContainText('60 m');

  await page.reload();
  await expect(bar).toContainText('Recording');
  await pass(spot(80));
  await button(page, 'Pause').click();
  await expect(bar).toContainText('Paused');
  await context.setGeolocation(position(spot(100)));
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await pass(spot(100), spot(120), spot(140));

  await button(page, 'Stop').click();
  await button(page, 'Keep walk').click();
  await expect(text(page, '120 m walked')).toBeVisible();
  await button(page, 'Trim route').click();
  await page.getByRole('slider', {name: 'End'}).click();
  await button(page, 'Done').click();
  await expect(text(page, /^(59|60|61) m walked/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Record a walk')).toBeVisible();
  await expectOnlyCard(page, /Walk · 120 m/);
});

test('an entry with no place gets a pin, and moving the pin names it anew', async ({
  openDevice,
}) => {
  const {page} = await openDevice({entries: [anEntry({lat: null, lng: null})]});
  async function aimAt(town) {
    await page.getByPlaceholder('Search for a place').last().fill(town);
    await button(page, new RegExp(`^${town}`))
      .first()
      .click();
    await mapDrawn(page);
  }

  await openTab(page, 'Search');
  await cards(page).click();
  await button(page, 'Edit').click();
  await button(page, 'Add a pin').click();
  await aimAt('Lisbon');
  await button(page, 'Put the pin here').click();
  await expect(field(page, 'Place name')).toHaveValue(/Lisbon/);

  await button(page, 'Move the pin').click();
  await aimAt('Berlin');
  const beside = {x: 210, y: 400};
  const point = await pointUnder(page, beside);
  await tapMap(page, beside);
  await expect
    .poll(async () => formatPoint(await mapRegion(page)))
    .toBe(formatPoint(point));
  await expect(text(page, /Berlin$/)).toBeVisible();
  await button(page, 'Put the pin here').click();
  await expect(field(page, 'Place name')).toHaveValue(/Berlin/);
  await button(page, 'Save').click();
  await expect(text(page, /Berlin/)).toBeVisible();
});
