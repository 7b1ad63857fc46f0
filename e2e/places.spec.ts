import type {Page} from '@playwright/test';

import {anEntry} from '@/__tests__/support/entries';

import {
  button,
  cards,
  field,
  openTab,
  text,
  writeAndSave,
} from './support/actions';
import {longPress, mapDrawn, mapRegion, tapPin} from './support/map';
import {expect, test} from './support/test';

const HOME = {lat: 52.5163, lng: 13.3777};
const FOUR_DECIMALS = /-?\d+\.\d{4}, -?\d+\.\d{4}/;

const searchField = (page: Page) => field(page, 'Search for a place');

const expectCentre = (page: Page, {lat, lng}) =>
  expect
    .poll(() => mapRegion(page))
    .toMatchObject({lat: expect.closeTo(lat, 1), lng: expect.closeTo(lng, 1)});

async function goTo(page: Page, point) {
  await searchField(page).fill(`${point.lat}, ${point.lng}`);
  await searchField(page).press('Enter');
  await expectCentre(page, point);
}

/** No lookup is answered until the returned function is called. */
async function holdLookups(page: Page) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/fetchPlaceCells', route =>
    released.then(() => route.continue()),
  );
  return release;
}

test('place search centres the map, and an entry written there is named', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  await searchField(page).fill('zzzzqq');
  await expect(text(page, /No places found/)).toBeVisible();

  await searchField(page).fill('munchen');
  await button(page, /^Munich Bavaria, Germany/).click();
  await expectCentre(page, {lat: 48.14, lng: 11.58});

  await longPress(page);
  await writeAndSave(page, 'Pretzels in the rain');
  await tapPin(page);
  await expect(cards(page)).toContainText('Munich');

  await searchField(page).fill('eiffel');
  await button(page, /^Eiffel Tower Paris, France/).click();
  await button(page, 'Write here').click();
  await expect(field(page, 'Place name')).toHaveValue('Eiffel Tower, Paris');
});

test('after a lookup slower than 4 s the entry shows coordinates, and is named later', async ({
  openDevice,
}) => {
  const {page} = await openDevice();
  const release = await holdLookups(page);
  await goTo(page, {lat: 40.7143, lng: -73.9535});
  await longPress(page);
  await expect(field(page, 'Place name')).toHaveAttribute(
    'placeholder',
    FOUR_DECIMALS,
  );
  await writeAndSave(page, 'Bagels by the bridge');
  await tapPin(page);
  await expect(cards(page)).toContainText(FOUR_DECIMALS);

  release();
  await expect(cards(page)).toContainText('Williamsburg, New York City');
});

test("offline, the diary's own places are found and their names offered", async ({
  openDevice,
}) => {
  const {page, context} = await openDevice({
    entries: [
      anEntry({
        ...HOME,
        placeName: 'Home',
        city: 'Berlin',
        countryCode: 'DE',
        lookedUp: true,
      }),
    ],
  });
  await goTo(page, {lat: 10, lng: 10});
  await context.setOffline(true);
  await searchField(page).fill('hom');
  await expect(text(page, /You're offline, so only/)).toBeVisible();
  await button(page, /^Home 1 entry in Berlin/).click();
  await expectCentre(page, HOME);
  await mapDrawn(page);

  await button(page, 'Write here').click();
  await button(page, 'Call it “Home” again').click();
  await expect(field(page, 'Place name')).toHaveValue('Home');
});

test('the Search key takes the exact name, and a slow search says so until the map is tapped', async ({
  openDevice,
}) => {
  const bakery = {lat: 37.57, lng: 126.98, placeName: 'Paris Baguette'};
  const {page} = await openDevice({
    entries: [anEntry({...bakery, lookedUp: true})],
  });
  await searchField(page).fill('Paris');
  await searchField(page).press('Enter');
  await expectCentre(page, {lat: 48.85, lng: 2.35});

  await searchField(page).fill('porto');
  await expect(button(page, /^Porto Portugal/)).toBeVisible();
  await page.route('**/searchPlaces', () => {});
  await searchField(page).fill('kyoto');
  await expect(text(page, 'Searching…')).toBeVisible();
  await page.mouse.click(150, 600);
  await expect(text(page, 'Searching…')).toBeHidden({timeout: 3000});
});

test('in a saved area with no network, search finds its towns and a long press is named', async ({
  openDevice,
}) => {
  const {page, context} = await openDevice();
  const savedTiles = () => page.evaluate(() => caches.keys());
  await searchField(page).fill('Lisbon');
  await searchField(page).press('Enter');
  await expectCentre(page, {lat: 38.72, lng: -9.14});
  await button(page, 'Save this area').click();
  await button(page, 'Save area').click();
  await button(page, /^Lisbon Saved/).click();
  expect(await savedTiles()).toHaveLength(1);

  // After a relaunch, nothing can be left in memory.
  await page.reload();
  await mapDrawn(page);
  await context.setOffline(true);
  await searchField(page).fill('almada');
  await expect(text(page, /You're offline/)).toBeVisible();
  await button(page, /^Almada Setúbal|^Almada District/).click();
  await expectCentre(page, {lat: 38.68, lng: -9.16});
  await mapDrawn(page);
  await longPress(page);
  await expect(field(page, 'Place name')).toHaveValue(/Almada/);
  await button(page, 'Cancel').click();

  await context.setOffline(false);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, 'Everything is backed up')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await expect.poll(savedTiles).toEqual([]);
});
